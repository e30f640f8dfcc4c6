import { View } from "react-native";
import type { CalendarDate } from "@/domain/calendarDate";
import { describeLatestWeighIn } from "@/domain/progress/weightText";
import { formatBodyWeight } from "@/domain/units";
import { useDiary } from "@/hooks/contexts";
import { useWeighInEditor } from "@/hooks/progress/useWeighInEditor";
import { useLatestWeighIns, type StoredWeighIn } from "@/hooks/progress/useWeighIns";
import { useLastKnownRecord } from "@/hooks/useEditForm";
import { DateField } from "../diary/DateField";
import { BodyWeightField } from "../profile/BodyWeightField";
import { SyncErrorNotice } from "../sync/SyncErrorNotice";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";

type WeighInEditorProps = {
  /** `null` adds a weigh-in. */
  weighIn: StoredWeighIn | null;
  initialDate: CalendarDate;
};

export function WeighInEditor({ weighIn, initialDate }: WeighInEditorProps) {
  const { today } = useDiary();
  const original = useLastKnownRecord(weighIn);
  const editor = useWeighInEditor(original, initialDate);
  const { bodyUnit } = editor;
  const latestWeighIn = useLatestWeighIns(1).data?.[0];
  const latestText = latestWeighIn && describeLatestWeighIn(latestWeighIn, bodyUnit, today);
  const title = original ? "Edit weight" : "Add weight";

  return (
    <Sheet label={title} hasUnsavedChanges={editor.hasUnsavedChanges}>
      <SheetScrollView>
        <SheetHeader title={title} subtitle={original ? undefined : latestText} />
        <SyncErrorNotice syncError={original?.syncError} />
        <BodyWeightField
          control={editor.form.control}
          name="weight"
          label="Weight"
          bodyUnit={bodyUnit}
          autoFocus={!original}
          returnKeyType="done"
          onSubmitEditing={editor.submitWeighIn}
        />
        <DateField date={editor.date} onChange={editor.setDate} />
        {editor.replacedWeighIn && (
          <Notice
            message={`Saving replaces this day’s ${formatBodyWeight(editor.replacedWeighIn.kg, bodyUnit)}.`}
          />
        )}
        <View className="flex-row gap-3">
          {original && (
            <Button
              variant="danger"
              icon="trash-can-outline"
              title="Delete"
              onPress={editor.deleteOriginal}
            />
          )}
          <Button title="Save" className="flex-1" onPress={editor.submitWeighIn} />
        </View>
      </SheetScrollView>
    </Sheet>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { createWeighedContent, getEntryPortion } from "@/domain/entry";
import { describeFoodOrigin } from "@/domain/portionLabel";
import type { DiaryEntry } from "@/hooks/diary/useDayEntries";
import { useEntryEditor } from "@/hooks/diary/useEntryEditor";
import { useSubmit } from "@/hooks/useSubmit";
import { SlotFields } from "../diary/SlotFields";
import { AmountFields, useAmountForm } from "../logging/AmountFields";
import { FoodReferenceValues } from "../logging/PortionFigures";
import { QuickAddFields, useQuickAddForm } from "../logging/QuickAddFields";
import { SyncErrorNotice } from "../sync/SyncErrorNotice";
import { Button } from "../ui/Button";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";

type EntrySheetProps = {
  editor: ReturnType<typeof useEntryEditor>;
  subtitle?: string;
  onSave(): unknown;
  children: ReactNode;
};

function EntrySheet({ editor, subtitle, onSave, children }: EntrySheetProps) {
  const { entry } = editor;
  return (
    <Sheet label="Edit entry" hasUnsavedChanges={editor.hasUnsavedChanges}>
      <SheetScrollView>
        <SheetHeader title={entry.nameSnapshot} subtitle={subtitle} />
        <SyncErrorNotice syncError={entry.syncError} />
        {children}
        <SlotFields slot={editor.slot} onChange={editor.setSlot} />
        {entry.type === "weighed" && <FoodReferenceValues food={getEntryPortion(entry).food} />}
        <View className="flex-row gap-3">
          <Button
            variant="danger"
            icon="trash-can-outline"
            title="Delete"
            onPress={editor.deleteEntry}
          />
          <Button title="Save" className="flex-1" onPress={onSave} />
        </View>
      </SheetScrollView>
    </Sheet>
  );
}

type WeighedEntryEditorProps = { entry: DiaryEntry & { type: "weighed" } };

export function WeighedEntryEditor({ entry }: WeighedEntryEditorProps) {
  const { food, grams } = getEntryPortion(entry);
  const form = useAmountForm({ food, grams });
  const editor = useEntryEditor(entry, form.formState.isDirty);
  const submitEntry = useSubmit(form, ({ amount }) =>
    editor.saveEntry(createWeighedContent({ food, grams: amount })),
  );
  return (
    <EntrySheet editor={editor} subtitle={describeFoodOrigin(food)} onSave={submitEntry}>
      <AmountFields form={form} food={food} onSubmit={submitEntry} />
    </EntrySheet>
  );
}

type QuickEntryEditorProps = { entry: DiaryEntry & { type: "quick" } };

export function QuickEntryEditor({ entry }: QuickEntryEditorProps) {
  const form = useQuickAddForm(entry);
  const editor = useEntryEditor(entry, form.formState.isDirty);
  const submitEntry = useSubmit(form, editor.saveEntry);
  return (
    <EntrySheet editor={editor} onSave={submitEntry}>
      <QuickAddFields form={form} onSubmit={submitEntry} />
    </EntrySheet>
  );
}

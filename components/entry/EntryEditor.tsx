import type { ReactNode } from "react";
import { View } from "react-native";
import { createEntryContent, getEntryPortion, type QuickContent } from "@/domain/entry";
import type { Food } from "@/domain/food";
import type { Portion } from "@/domain/portion";
import { describeFoodOrigin } from "@/domain/portionLabel";
import type { DiaryEntry } from "@/hooks/diary/useDayEntries";
import { useEntryEditor } from "@/hooks/diary/useEntryEditor";
import { useSubmit } from "@/hooks/useSubmit";
import { SlotFields } from "../diary/SlotFields";
import { AmountFields, useAmountEditor } from "../logging/AmountFields";
import { FoodReferenceValues } from "../logging/PortionFigures";
import { QuickAddFields, useQuickAddForm } from "../logging/QuickAddFields";
import { SyncErrorNotice } from "../sync/SyncErrorNotice";
import { Button } from "../ui/Button";
import { Sheet, SheetScrollView } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";

type EntrySheetProps = {
  editor: ReturnType<typeof useEntryEditor>;
  food?: Food;
  onSave(): unknown;
  children: ReactNode;
};

function EntrySheet({ editor, food, onSave, children }: EntrySheetProps) {
  const { entry } = editor;
  return (
    <Sheet label="Edit entry" hasUnsavedChanges={editor.hasUnsavedChanges}>
      <SheetScrollView>
        <SheetHeader title={entry.nameSnapshot} subtitle={food && describeFoodOrigin(food)} />
        <SyncErrorNotice syncError={entry.syncError} />
        {children}
        <SlotFields slot={editor.slot} onChange={editor.setSlot} />
        {food && <FoodReferenceValues food={food} />}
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

type PortionEntryEditorProps = { entry: DiaryEntry; portion: Portion };

function PortionEntryEditor({ entry, portion }: PortionEntryEditorProps) {
  const amountEditor = useAmountEditor(portion);
  const editor = useEntryEditor(entry, amountEditor.isAmountEdited);
  const submitEntry = useSubmit(amountEditor.form, ({ amount }) =>
    editor.saveEntry(amountEditor.isTouched ? createEntryContent(amount) : null),
  );
  return (
    <EntrySheet editor={editor} food={portion.food} onSave={submitEntry}>
      <AmountFields editor={amountEditor} onSubmit={submitEntry} />
    </EntrySheet>
  );
}

type EntryEditorProps = { entry: DiaryEntry };

function QuickEntryEditor({ entry }: EntryEditorProps) {
  const { form, submitContent: submitEntry } = useQuickAddForm(saveContent, entry);
  const { isDirty } = form.formState;
  const editor = useEntryEditor(entry, isDirty);

  function saveContent(content: QuickContent): Promise<void> {
    return editor.saveEntry(isDirty ? content : null);
  }

  return (
    <EntrySheet editor={editor} onSave={submitEntry}>
      <QuickAddFields form={form} onSubmit={submitEntry} />
    </EntrySheet>
  );
}

export function EntryEditor({ entry }: EntryEditorProps) {
  const portion = getEntryPortion(entry);
  return portion ? (
    <PortionEntryEditor entry={entry} portion={portion} />
  ) : (
    <QuickEntryEditor entry={entry} />
  );
}

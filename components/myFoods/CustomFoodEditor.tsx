import { useState } from "react";
import { useWatch } from "react-hook-form";
import type { Food } from "@/domain/food";
import {
  customFoodFormSchema,
  getCustomFoodValues,
  LABEL_FIELDS,
} from "@/domain/forms/customFoodForm";
import {
  barcodeField,
  CHECK_DIGIT_MESSAGE,
  findFoodByBarcode,
  hasValidCheckDigit,
} from "@/domain/products/barcode";
import { getLabelValues, type FoodDraft } from "@/domain/products/foodDraft";
import { useUnits } from "@/hooks/contexts";
import type { CustomFoodSource } from "@/hooks/myFoods/useCustomFoodSource";
import { useRecordEditor } from "@/hooks/myFoods/useRecordEditor";
import { isFieldEdited, useEditForm } from "@/hooks/useEditForm";
import { useEnergyCheck } from "@/hooks/useEnergyCheck";
import { useRecords } from "@/hooks/useRecords";
import { useSubmit } from "@/hooks/useSubmit";
import { Notice } from "../ui/Notice";
import { TextField } from "../ui/TextField";
import { EditorScreen } from "./EditorScreen";
import { LabelFields } from "./LabelFields";

function getBarcodeHint(text: string): string | undefined {
  const { data: barcode } = barcodeField.safeParse(text);
  return barcode && !hasValidCheckDigit(barcode) ? CHECK_DIGIT_MESSAGE : undefined;
}

/** The label's fields depend on each other, so all stop following a sync once one is edited. */
function useCustomFoodForm(storedDraft: FoodDraft) {
  const [foodUnit] = useState(useUnits().foodUnit);
  const [labelDraft, setLabelDraft] = useState(storedDraft);
  const { name, brand, barcode } = storedDraft;
  const draft = { ...labelDraft, name, brand, barcode };
  const form = useEditForm(customFoodFormSchema, getCustomFoodValues(draft, foodUnit));
  const isLabelEdited = () => LABEL_FIELDS.some((field) => isFieldEdited(form, field));
  if (labelDraft !== storedDraft && !isLabelEdited()) setLabelDraft(storedDraft);
  return { form, draft, isLabelEdited };
}

type CustomFoodEditorProps = { source: CustomFoodSource; onSaved?(food: Food): void };

export function CustomFoodEditor({ source, onSaved }: CustomFoodEditorProps) {
  const { record, notice, doubtfulNutrients } = source;
  const { form, draft, isLabelEdited } = useCustomFoodForm(source.draft);
  const { control } = form;
  const barcodeText = useWatch({ control, name: "barcode" });
  const { saveRecord, deleteRecord } = useRecordEditor("food", record, form.formState.isDirty);
  const { data: customFoods = [] } = useRecords("food");
  const confirmEnergy = useEnergyCheck();

  const submitFood = useSubmit(form, async (food) => {
    const newBarcode = food.barcode === record?.barcode ? null : food.barcode;
    const duplicate = newBarcode ? findFoodByBarcode(customFoods, newBarcode) : undefined;
    if (duplicate && duplicate.id !== record?.id) {
      const message = `Your food “${duplicate.name}” already has this barcode`;
      form.setError("barcode", { message }, { shouldFocus: true });
      return;
    }
    // An untouched label shows rounded values, which must not replace the stored ones.
    const { name, brand, barcode } = food;
    const keepsLabel = record && !isLabelEdited();
    if (!keepsLabel && !(await confirmEnergy(getLabelValues(food)))) return;
    const data = keepsLabel ? { ...record, name, brand, barcode } : food;
    const id = await saveRecord(data);
    if (id) onSaved?.({ ...data, id });
  });

  return (
    <EditorScreen kind="food" record={record} onSave={submitFood} onDelete={deleteRecord}>
      {notice && <Notice icon="barcode-scan" message={notice} />}
      <TextField control={control} name="name" label="Name" autoFocus={draft.name === ""} />
      <LabelFields form={form} draft={draft} doubtfulNutrients={doubtfulNutrients} />
      <TextField
        control={control}
        name="barcode"
        label="Barcode"
        placeholder="Optional"
        inputMode="numeric"
        hint={getBarcodeHint(barcodeText)}
      />
      <TextField
        control={control}
        name="brand"
        label="Brand"
        placeholder="Optional"
        autoCapitalize="words"
      />
    </EditorScreen>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import type { Food } from "@/domain/food";
import { customFoodFormSchema, getCustomFoodValues } from "@/domain/forms/customFoodForm";
import { barcodeField, findFoodByBarcode, hasValidCheckDigit } from "@/domain/products/barcode";
import { useUnits } from "@/hooks/contexts";
import type { CustomFoodSource } from "@/hooks/myFoods/useCustomFoodSource";
import { useRecordEditor } from "@/hooks/myFoods/useRecordEditor";
import { useRecords } from "@/hooks/useRecords";
import { useSubmit } from "@/hooks/useSubmit";
import { Notice } from "../ui/Notice";
import { TextField } from "../ui/TextField";
import { EditorScreen } from "./EditorScreen";
import { LabelFields } from "./LabelFields";

function getBarcodeHint(text: string): string | undefined {
  const { data: barcode } = barcodeField.safeParse(text);
  return barcode && !hasValidCheckDigit(barcode)
    ? "This number may have a typo. Compare it with the pack."
    : undefined;
}

type CustomFoodEditorProps = { source: CustomFoodSource; onSaved?(food: Food): void };

export function CustomFoodEditor({ source, onSaved }: CustomFoodEditorProps) {
  const { record, draft, notice, doubtfulNutrients } = source;
  const { foodUnit } = useUnits();
  const form = useForm({
    resolver: zodResolver(customFoodFormSchema),
    defaultValues: getCustomFoodValues(draft, foodUnit),
  });
  const { control } = form;
  const barcodeText = useWatch({ control, name: "barcode" });
  const { saveRecord, deleteRecord } = useRecordEditor("food", record, form.formState.isDirty);
  const { data: customFoods = [] } = useRecords("food");

  const submitFood = useSubmit(form, async (food) => {
    const newBarcode = food.barcode === record?.barcode ? null : food.barcode;
    const duplicate = newBarcode ? findFoodByBarcode(customFoods, newBarcode) : undefined;
    if (duplicate && duplicate.id !== record?.id) {
      const message = `Your food “${duplicate.name}” already has this barcode`;
      form.setError("barcode", { message }, { shouldFocus: true });
      return;
    }
    const id = await saveRecord(food);
    if (id) onSaved?.({ ...food, id });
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

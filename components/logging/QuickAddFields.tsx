import { useWatch } from "react-hook-form";
import type { EntryContent, QuickContent } from "@/domain/entry";
import { getQuickAddValues, quickAddFormSchema } from "@/domain/forms/quickAddForm";
import { NUTRIENT_KEYS } from "@/domain/nutrients";
import { isFieldEdited, useEditForm } from "@/hooks/useEditForm";
import { useEnergyCheck } from "@/hooks/useEnergyCheck";
import { useSubmit } from "@/hooks/useSubmit";
import { TextField } from "../ui/TextField";
import { NutrientFields } from "./NutrientFields";

/** `submitContent` validates the form, asks about unlikely values and then calls `onValid`. */
export function useQuickAddForm(
  onValid: (content: QuickContent) => unknown,
  initial?: EntryContent,
) {
  const form = useEditForm(quickAddFormSchema, getQuickAddValues(initial));
  const confirmEnergy = useEnergyCheck();
  const submitContent = useSubmit(form, async (content) => {
    const hasEditedValue = NUTRIENT_KEYS.some((key) => isFieldEdited(form, key));
    if (!hasEditedValue || (await confirmEnergy(content))) await onValid(content);
  });
  return { form, submitContent };
}

type QuickAddFieldsProps = {
  form: ReturnType<typeof useQuickAddForm>["form"];
  autoFocus?: boolean;
  onSubmit(): void;
};

export function QuickAddFields({ form, autoFocus, onSubmit }: QuickAddFieldsProps) {
  const { control } = form;
  const { isSubmitted } = form.formState;
  const calculatedKcal = quickAddFormSchema.safeParse(useWatch({ control })).data?.kcal;
  // One field's message can be answered in another, so an edit revalidates them all.
  const revalidateForm = () => isSubmitted && form.trigger();

  return (
    <>
      <NutrientFields
        form={form}
        calculatedKcal={calculatedKcal}
        autoFocus={autoFocus}
        onChange={revalidateForm}
        onSubmit={onSubmit}
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Optional"
        hint="One value is enough. Blank calories are worked out from the macros."
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

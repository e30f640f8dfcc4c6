import { useWatch } from "react-hook-form";
import { View } from "react-native";
import type { EntryContent } from "@/domain/entry";
import { getQuickAddValues, quickAddFormSchema } from "@/domain/forms/quickAddForm";
import { formatNumber } from "@/domain/numbers";
import { useEditForm } from "@/hooks/useEditForm";
import { NumberField, TextField } from "../ui/TextField";

export function useQuickAddForm(content?: EntryContent) {
  return useEditForm(quickAddFormSchema, getQuickAddValues(content));
}

type QuickAddFieldsProps = {
  form: ReturnType<typeof useQuickAddForm>;
  autoFocus?: boolean;
  onSubmit(): void;
};

export function QuickAddFields({ form, autoFocus, onSubmit }: QuickAddFieldsProps) {
  const { control } = form;
  const { isSubmitted } = form.formState;
  const calculatedKcal = quickAddFormSchema.safeParse(useWatch({ control })).data?.kcal;
  // One field's message can be answered in another, so an edit revalidates them all.
  const sharedProps = {
    control,
    onSubmitEditing: onSubmit,
    onChangeText: () => isSubmitted && form.trigger(),
  };

  return (
    <>
      <View className="flex-row gap-3">
        <NumberField
          {...sharedProps}
          name="proteinG"
          label="Protein"
          unit="g"
          autoFocus={autoFocus}
          className="flex-1"
        />
        <NumberField
          {...sharedProps}
          name="kcal"
          label="Calories"
          unit="kcal"
          inputMode="numeric"
          placeholder={calculatedKcal === undefined ? undefined : formatNumber(calculatedKcal)}
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <NumberField {...sharedProps} name="carbG" label="Carbs" unit="g" className="flex-1" />
        <NumberField {...sharedProps} name="fatG" label="Fat" unit="g" className="flex-1" />
      </View>
      <TextField
        {...sharedProps}
        name="name"
        label="Name"
        placeholder="Optional"
        hint="One value is enough. Blank calories are worked out from the macros."
      />
    </>
  );
}

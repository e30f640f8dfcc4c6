import { View } from "react-native";
import type { GoalForm } from "@/hooks/goals/useGoalForm";
import { AppText } from "../ui/AppText";
import { NumberField } from "../ui/TextField";

type GoalFieldsProps = { goalForm: GoalForm; onSubmit(): void };

export function GoalFields({ goalForm, onSubmit }: GoalFieldsProps) {
  const { form, isSplitAutomatic, updateSplit, keepSplit } = goalForm;
  const sharedProps = {
    control: form.control,
    onSubmitEditing: onSubmit,
    inputMode: "numeric",
    className: "flex-1",
  } as const;
  return (
    <>
      <View className="flex-row gap-3">
        <NumberField
          {...sharedProps}
          name="proteinGoalG"
          label="Protein goal"
          unit="g"
          onChangeText={updateSplit}
        />
        <NumberField
          {...sharedProps}
          name="kcalGoal"
          label="Calorie goal"
          unit="kcal"
          onChangeText={updateSplit}
        />
      </View>
      <View className="flex-row gap-3">
        <NumberField
          {...sharedProps}
          name="carbGoalG"
          label="Carb goal"
          unit="g"
          onChangeText={keepSplit}
        />
        <NumberField
          {...sharedProps}
          name="fatGoalG"
          label="Fat goal"
          unit="g"
          onChangeText={keepSplit}
        />
      </View>
      {isSplitAutomatic && (
        <AppText variant="small" color="subtle">
          Fat gets a quarter of your calories and carbs the rest, unless you change them.
        </AppText>
      )}
    </>
  );
}

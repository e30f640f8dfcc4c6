import { useState } from "react";
import { View } from "react-native";
import { getGoalFormValues, goalFormSchema } from "@/domain/forms/goalForm";
import type { GoalValues } from "@/domain/goal";
import { suggestCarbAndFatGoals } from "@/domain/goalSuggestion";
import { useEditForm } from "@/hooks/useEditForm";
import { AppText } from "../ui/AppText";
import { NumberField } from "../ui/TextField";

const mainGoalsSchema = goalFormSchema.pick({ proteinGoalG: true, kcalGoal: true });

export function useGoalForm(initialGoal: GoalValues) {
  return useEditForm(goalFormSchema, getGoalFormValues(initialGoal));
}

function hasSuggestedSplit({ kcalGoal, proteinGoalG, carbGoalG, fatGoalG }: GoalValues): boolean {
  const suggested = suggestCarbAndFatGoals(kcalGoal, proteinGoalG);
  return suggested.carbGoalG === carbGoalG && suggested.fatGoalG === fatGoalG;
}

type GoalFieldsProps = {
  form: ReturnType<typeof useGoalForm>;
  initialGoal: GoalValues;
  onSubmit(): void;
};

export function GoalFields({ form, initialGoal, onSubmit }: GoalFieldsProps) {
  // Carbs and fat follow the other two goals until the user sets a split of their own.
  const [hasTypedSplit, setHasTypedSplit] = useState(false);
  const isSplitAutomatic = !hasTypedSplit && hasSuggestedSplit(initialGoal);

  function updateSplit() {
    const mainGoals = mainGoalsSchema.safeParse(form.getValues()).data;
    if (!isSplitAutomatic || !mainGoals) return;
    const { carbGoalG, fatGoalG } = suggestCarbAndFatGoals(
      mainGoals.kcalGoal,
      mainGoals.proteinGoalG,
    );
    form.setValue("carbGoalG", String(carbGoalG), { shouldDirty: true });
    form.setValue("fatGoalG", String(fatGoalG), { shouldDirty: true });
  }

  const sharedProps = {
    control: form.control,
    onSubmitEditing: onSubmit,
    inputMode: "numeric",
    className: "flex-1",
  } as const;
  const keepSplit = () => setHasTypedSplit(true);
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

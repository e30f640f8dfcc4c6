import { useCallback, useEffect, useState } from "react";
import { describeMacroExcess, getGoalFormValues, goalFormSchema } from "@/domain/forms/goalForm";
import type { GoalValues } from "@/domain/goal";
import { suggestCarbAndFatGoals } from "@/domain/goalSuggestion";
import { useConfirmation } from "../useConfirmation";
import { useEditForm } from "../useEditForm";

const mainGoalsSchema = goalFormSchema.pick({ proteinGoalG: true, kcalGoal: true });

function hasSuggestedSplit({ kcalGoal, proteinGoalG, carbGoalG, fatGoalG }: GoalValues): boolean {
  const suggested = suggestCarbAndFatGoals(kcalGoal, proteinGoalG);
  return suggested.carbGoalG === carbGoalG && suggested.fatGoalG === fatGoalG;
}

export type GoalForm = ReturnType<typeof useGoalForm>;

/** A form whose untouched fields follow `goal`, and are blank while that is `null`. */
export function useGoalForm(goal: GoalValues | null) {
  const form = useEditForm(goalFormSchema, getGoalFormValues(goal));
  const requestConfirmation = useConfirmation();
  // Carbs and fat follow the other two goals until the user sets a split of their own.
  const [hasTypedSplit, setHasTypedSplit] = useState(false);
  const isSplitAutomatic = !hasTypedSplit && goal !== null && hasSuggestedSplit(goal);
  const { getValues, setValue } = form;

  const updateSplit = useCallback(() => {
    const mainGoals = mainGoalsSchema.safeParse(getValues()).data;
    if (!isSplitAutomatic || !mainGoals) return;
    const split = suggestCarbAndFatGoals(mainGoals.kcalGoal, mainGoals.proteinGoalG);
    setValue("carbGoalG", String(split.carbGoalG), { shouldDirty: true });
    setValue("fatGoalG", String(split.fatGoalG), { shouldDirty: true });
  }, [isSplitAutomatic, getValues, setValue]);

  // One main goal can change under the form while the other keeps its typed value.
  useEffect(updateSplit, [updateSplit, goal?.kcalGoal, goal?.proteinGoalG]);

  /** Resolves to whether to save `values`, after a question if their macros exceed their calories. */
  async function confirmMacros(values: GoalValues): Promise<boolean> {
    const message = describeMacroExcess(values);
    if (!message) return true;
    return requestConfirmation({
      title: "These goals don’t add up",
      message,
      confirmLabel: "Keep them",
      cancelLabel: "Change them",
    });
  }

  return {
    form,
    isSplitAutomatic,
    updateSplit,
    keepSplit: () => setHasTypedSplit(true),
    confirmMacros,
  };
}

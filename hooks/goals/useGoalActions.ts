import { acceptGoals, saveGoalEdits } from "@/db/goals";
import { describeDelay } from "@/domain/adaptiveGoals/adaptiveGoalsText";
import type { GoalValues } from "@/domain/goal";
import { formatGrams, formatKcal } from "@/domain/nutrients";
import { joinSentences } from "@/domain/text";
import { showToast } from "@/stores/toastStore";
import { useDiary, useSession } from "../contexts";
import { reportWriteFailure } from "../useSaveChanges";

/** Each action resolves to whether it was saved. */
export function useGoalActions() {
  const { store } = useSession();
  const { today } = useDiary();

  async function acceptAndAnnounce(values: GoalValues) {
    const goal = await acceptGoals(store, values, today);
    const message = joinSentences([
      `Goals set to ${formatGrams(goal.proteinGoalG)} protein and ${formatKcal(goal.kcalGoal)}.`,
      describeDelay(goal, today),
    ]);
    showToast({ tone: "success", message });
  }

  return {
    saveEdits: (edits: Partial<GoalValues>) =>
      reportWriteFailure(saveGoalEdits(store, edits, today)),
    acceptValues: (values: GoalValues) => reportWriteFailure(acceptAndAnnounce(values)),
  };
}

import { useState } from "react";
import { getGoalOnDate, hasSameValues } from "@/domain/goal";
import { buildPlan, calculateFatShare, type Plan } from "@/domain/goalSuggestion";
import { buildMeasuredPlan } from "@/domain/plan/measuredPlan";
import { getPlanSettings, type PlanSettings } from "@/domain/plan/planSettings";
import { getUsableEstimate } from "@/domain/progress/expenditure";
import { isSameJson } from "@/domain/sync/json";
import { useUpdateProfile } from "../account/useUpdateProfile";
import { useDiary } from "../contexts";
import { useExpenditure, type ExpenditureDetails } from "../progress/useExpenditure";
import { useDiscardGuard } from "../useDiscardGuard";
import { useGoalActions } from "./useGoalActions";

/** The plan's settings as edited so far, and the goals that follow from them. */
export function usePlanEditor() {
  const { profile, goalHistory, tier, today } = useDiary();
  const query = useExpenditure(today);
  const updateProfile = useUpdateProfile();
  const { acceptValues } = useGoalActions();
  const [edits, setEdits] = useState<Partial<PlanSettings>>({});
  const editedProfile = { ...profile, ...edits };
  const settings = getPlanSettings(editedProfile);
  const leaveAfterSave = useDiscardGuard(!isSameJson(settings, getPlanSettings(profile)));

  function choosePlan(expenditure: ExpenditureDetails): Plan | null {
    const estimate = tier === "paid" ? getUsableEstimate(expenditure) : null;
    if (estimate) return buildMeasuredPlan(estimate, editedProfile, goalHistory, today);
    if (expenditure.trendKg === null) return null;
    const fatShare = calculateFatShare(goalHistory);
    return buildPlan({ ...editedProfile, weightKg: expenditure.trendKg }, today, { fatShare });
  }

  const plan = query.data ? choosePlan(query.data) : null;
  const currentGoal = getGoalOnDate(goalHistory, today);

  async function saveSettings() {
    if (await updateProfile(edits)) leaveAfterSave();
  }

  async function saveSettingsAndGoals() {
    if (plan && (await acceptValues(plan.goal))) await saveSettings();
  }

  return {
    query,
    settings,
    plan,
    currentGoal,
    changesGoals: plan !== null && !hasSameValues(plan.goal, currentGoal),
    changeSettings: (changed: Partial<PlanSettings>) => setEdits({ ...edits, ...changed }),
    saveSettings,
    saveSettingsAndGoals,
  };
}

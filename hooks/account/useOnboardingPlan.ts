import { useState } from "react";
import type { CalendarDate } from "@/domain/calendarDate";
import { buildPlan, type BodyMeasurements } from "@/domain/goalSuggestion";
import { getPlanSettings, type PlanSettings } from "@/domain/plan/planSettings";
import { useGoalForm } from "../goals/useGoalForm";

export type OnboardingPlan = ReturnType<typeof useOnboardingPlan>;

/** The state of Onboarding's last step. It outlives that step, so that nothing is lost on Back. */
export function useOnboardingPlan(body: BodyMeasurements | null, today: CalendarDate) {
  const [settings, setSettings] = useState(() => getPlanSettings({}));
  const [hasConsented, setHasConsented] = useState(false);
  const plan = body && buildPlan({ ...body, ...settings }, today);
  const goalForm = useGoalForm(plan && plan.goal);

  /** A choice replaces the typed value of the goal that it determines. */
  function changeSettings(changed: Partial<PlanSettings>) {
    goalForm.form.resetField("proteinGPerKg" in changed ? "proteinGoalG" : "kcalGoal");
    goalForm.updateSplit();
    setSettings({ ...settings, ...changed });
  }

  return { plan, settings, changeSettings, goalForm, hasConsented, setHasConsented };
}

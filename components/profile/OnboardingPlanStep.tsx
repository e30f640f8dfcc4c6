import { useWatch } from "react-hook-form";
import { View } from "react-native";
import type { CalendarDate } from "@/domain/calendarDate";
import { goalFormSchema } from "@/domain/forms/goalForm";
import type { GoalValues } from "@/domain/goal";
import type { Plan } from "@/domain/goalSuggestion";
import { describeArrival } from "@/domain/plan/planText";
import { bindUnits } from "@/domain/text";
import type { BodyUnit } from "@/domain/units";
import type { OnboardingPlan } from "@/hooks/account/useOnboardingPlan";
import { useBackButton } from "@/hooks/useBackButton";
import { useSubmit } from "@/hooks/useSubmit";
import { LegalLinks } from "../account/LegalLinks";
import { PlanFields } from "../plan/PlanFields";
import { PlanStepsCard } from "../plan/PlanStepsCard";
import { SourcesNote } from "../plan/SourcesNote";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Checkbox } from "../ui/Checkbox";
import { FieldError } from "../ui/FieldError";
import { FormScreen } from "../ui/FormScreen";
import { GoalFields } from "./GoalFields";

type OnboardingPlanStepProps = OnboardingPlan & {
  plan: Plan;
  bodyUnit: BodyUnit;
  today: CalendarDate;
  onBack(): void;
  onFinish(goal: GoalValues): unknown;
};

export function OnboardingPlanStep(props: OnboardingPlanStepProps) {
  const { plan, settings, changeSettings, goalForm, hasConsented, setHasConsented } = props;
  const { bodyUnit, today, onBack, onFinish } = props;
  const { form, confirmMacros } = goalForm;
  const kcalText = useWatch({ control: form.control, name: "kcalGoal" });
  const kcalGoal = goalFormSchema.shape.kcalGoal.safeParse(kcalText).data ?? plan.goal.kcalGoal;
  const arrivalText = describeArrival(
    { ...plan, goal: { ...plan.goal, kcalGoal } },
    bodyUnit,
    today,
  );
  const isConsentMissing = form.formState.isSubmitted && !hasConsented;

  const submitGoal = useSubmit(form, async (goal) => {
    if (hasConsented && (await confirmMacros(goal))) await onFinish(goal);
  });

  useBackButton(onBack);

  const footer = (
    <>
      <Checkbox
        label="I agree to Wheypoint storing my health data (food and weight) in the EU."
        isChecked={hasConsented}
        onChange={setHasConsented}
      />
      <FieldError
        message={isConsentMissing ? "Your diary can’t be stored without this" : undefined}
      />
      <Button title="Start logging" onPress={submitGoal} />
    </>
  );

  return (
    <FormScreen title="Your plan" exit="back" onExit={onBack} footer={footer}>
      <View className="gap-1">
        <AppText variant="heading">{bindUnits(arrivalText)}</AppText>
        <AppText color="subtle">Step 2 of 2. Change anything you like.</AppText>
      </View>
      <GoalFields goalForm={goalForm} onSubmit={submitGoal} />
      <SourcesNote />
      <PlanFields settings={settings} plan={plan} bodyUnit={bodyUnit} onChange={changeSettings} />
      <PlanStepsCard plan={plan} bodyUnit={bodyUnit} today={today} />
      <LegalLinks />
    </FormScreen>
  );
}

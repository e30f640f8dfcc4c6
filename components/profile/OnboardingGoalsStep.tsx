import { useState } from "react";
import { ESTIMATE_DISCLAIMER } from "@/domain/disclaimer";
import type { GoalValues } from "@/domain/goal";
import type { BodyUnit } from "@/domain/units";
import { useBackButton } from "@/hooks/useBackButton";
import { useSubmit } from "@/hooks/useSubmit";
import { LegalLinks } from "../account/LegalLinks";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Checkbox } from "../ui/Checkbox";
import { FieldError } from "../ui/FieldError";
import { FormScreen } from "../ui/FormScreen";
import { Notice } from "../ui/Notice";
import { GoalFields, useGoalForm } from "./GoalFields";

const PROTEIN_RATE_TEXTS: Record<BodyUnit, string> = {
  kg: "2 g of protein per kg",
  lb: "about 0.9 g of protein per lb",
  st: "about 0.9 g of protein per lb",
};

type OnboardingGoalsStepProps = {
  bodyUnit: BodyUnit;
  suggestedGoal: GoalValues;
  onBack(): void;
  onFinish(goal: GoalValues): unknown;
};

export function OnboardingGoalsStep({
  bodyUnit,
  suggestedGoal,
  onBack,
  onFinish,
}: OnboardingGoalsStepProps) {
  const form = useGoalForm(suggestedGoal);
  const [hasConsented, setHasConsented] = useState(false);
  const submitGoal = useSubmit(form, (goal) => hasConsented && onFinish(goal));
  const isConsentMissing = form.formState.isSubmitted && !hasConsented;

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
    <FormScreen title="Your daily goals" exit="back" onExit={onBack} footer={footer}>
      <AppText color="subtle">
        Step 2 of 2. We suggest {PROTEIN_RATE_TEXTS[bodyUnit]} of body weight, and calories from a
        standard formula. Change any of them.
      </AppText>
      <GoalFields form={form} initialGoal={suggestedGoal} onSubmit={submitGoal} />
      <Notice message={ESTIMATE_DISCLAIMER} />
      <LegalLinks />
    </FormScreen>
  );
}

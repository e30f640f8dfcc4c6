import { useState } from "react";
import { View } from "react-native";
import { BodyFields } from "@/components/profile/BodyFields";
import { OnboardingGoalsStep } from "@/components/profile/OnboardingGoalsStep";
import { UnitsSelector } from "@/components/profile/UnitsSelector";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { LabeledField } from "@/components/ui/LabeledField";
import type { GoalValues } from "@/domain/goal";
import { buildPlan, type BodyMeasurements } from "@/domain/goalSuggestion";
import { createOnboardingChanges } from "@/domain/onboarding";
import { getDateInZone } from "@/domain/timeZone";
import { useConfirmAccountDeletion } from "@/hooks/account/useConfirmAccountDeletion";
import { useDeviceTimeZone } from "@/hooks/account/useDeviceTimeZone";
import { useOnboardingBodyForm } from "@/hooks/account/useOnboardingBodyForm";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useClockValue } from "@/hooks/useClockValue";
import { useSaveChanges } from "@/hooks/useSaveChanges";

export default function OnboardingScreen() {
  const timezone = useDeviceTimeZone() ?? "UTC";
  const today = useClockValue((nowMs) => getDateInZone(nowMs, timezone));
  const [body, setBody] = useState<BodyMeasurements | null>(null);
  const { form, units, changeUnits, submitBody } = useOnboardingBodyForm(today, setBody);
  const saveChanges = useSaveChanges();
  const signOut = useSignOut();
  const confirmAccountDeletion = useConfirmAccountDeletion();

  if (body) {
    const finishOnboarding = (goal: GoalValues) =>
      saveChanges(createOnboardingChanges({ body, goal, units, timezone }, Date.now()));
    return (
      <OnboardingGoalsStep
        units={units}
        suggestedGoal={buildPlan(body, today).goal}
        onBack={() => setBody(null)}
        onFinish={finishOnboarding}
      />
    );
  }

  return (
    <FormScreen
      title="About you"
      exit="none"
      footer={<Button title="Continue" onPress={submitBody} />}
    >
      <AppText color="subtle">
        Step 1 of 2. These give you a starting point for protein and calories.
      </AppText>
      <LabeledField label="Units">
        <UnitsSelector units={units} onChange={changeUnits} />
      </LabeledField>
      <BodyFields control={form.control} units={units} hasCurrentWeight onSubmit={submitBody} />
      <View className="flex-row flex-wrap justify-center">
        <Button variant="plain" title="Sign out" onPress={signOut} />
        <Button variant="plain" title="Delete account" onPress={confirmAccountDeletion} />
      </View>
    </FormScreen>
  );
}

import { useState } from "react";
import { View } from "react-native";
import { BodyFields } from "@/components/profile/BodyFields";
import { OnboardingGoalsStep } from "@/components/profile/OnboardingGoalsStep";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { LabeledField } from "@/components/ui/LabeledField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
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

const UNIT_SEGMENTS = [
  { value: "kg", label: "Metric" },
  { value: "lb", label: "Imperial" },
  { value: "st", label: "Stone" },
] as const;

export default function OnboardingScreen() {
  const timezone = useDeviceTimeZone() ?? "UTC";
  const today = useClockValue((nowMs) => getDateInZone(nowMs, timezone));
  const [body, setBody] = useState<BodyMeasurements | null>(null);
  const { form, bodyUnit, changeBodyUnit, submitBody } = useOnboardingBodyForm(today, setBody);
  const saveChanges = useSaveChanges();
  const signOut = useSignOut();
  const confirmAccountDeletion = useConfirmAccountDeletion();

  if (body) {
    const finishOnboarding = (goal: GoalValues) =>
      saveChanges(createOnboardingChanges({ body, goal, bodyUnit, timezone }, Date.now()));
    return (
      <OnboardingGoalsStep
        bodyUnit={bodyUnit}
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
        <SegmentedControl
          label="Units"
          segments={UNIT_SEGMENTS}
          value={bodyUnit}
          onChange={changeBodyUnit}
        />
      </LabeledField>
      <BodyFields
        control={form.control}
        bodyUnit={bodyUnit}
        hasCurrentWeight
        onSubmit={submitBody}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button variant="plain" title="Sign out" onPress={signOut} />
        <Button variant="plain" title="Delete account" onPress={confirmAccountDeletion} />
      </View>
    </FormScreen>
  );
}

import { useState } from "react";
import { BodyFields } from "@/components/profile/BodyFields";
import { OnboardingPlanStep } from "@/components/profile/OnboardingPlanStep";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { IconButton } from "@/components/ui/IconButton";
import { LabeledField } from "@/components/ui/LabeledField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { GoalValues } from "@/domain/goal";
import type { BodyMeasurements } from "@/domain/goalSuggestion";
import { createOnboardingChanges } from "@/domain/onboarding";
import { getDateInZone } from "@/domain/timeZone";
import { useConfirmAccountDeletion } from "@/hooks/account/useConfirmAccountDeletion";
import { useDeviceTimeZone } from "@/hooks/account/useDeviceTimeZone";
import { useOnboardingBodyForm } from "@/hooks/account/useOnboardingBodyForm";
import { useOnboardingPlan } from "@/hooks/account/useOnboardingPlan";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useSession } from "@/hooks/contexts";
import { useClockValue } from "@/hooks/useClockValue";
import { usePlatformUi } from "@/hooks/usePlatformUi";
import { useSaveChanges } from "@/hooks/useSaveChanges";

/** Sign out and Delete account, for a screen that cannot reach Settings. */
function AccountMenuButton() {
  const { account } = useSession();
  const { showAlert } = usePlatformUi();
  const signOut = useSignOut();
  const confirmAccountDeletion = useConfirmAccountDeletion();

  function showMenu() {
    showAlert(
      "Your account",
      account.email ?? undefined,
      [
        { text: "Cancel", style: "cancel" },
        { text: "Delete account", style: "destructive", onPress: () => confirmAccountDeletion() },
        { text: "Sign out", onPress: () => signOut() },
      ],
      { cancelable: true },
    );
  }

  return <IconButton isRound icon="dots-horizontal" label="Account menu" onPress={showMenu} />;
}

const UNIT_SEGMENTS = [
  { value: "kg", label: "Metric" },
  { value: "lb", label: "Imperial" },
  { value: "st", label: "Stone" },
] as const;

export default function OnboardingScreen() {
  const timezone = useDeviceTimeZone() ?? "UTC";
  const today = useClockValue((nowMs) => getDateInZone(nowMs, timezone));
  const [body, setBody] = useState<BodyMeasurements | null>(null);
  const [step, setStep] = useState<"body" | "plan">("body");
  const { form, bodyUnit, changeBodyUnit, submitBody } = useOnboardingBodyForm(
    today,
    (measurements) => {
      setBody(measurements);
      setStep("plan");
    },
  );
  const onboardingPlan = useOnboardingPlan(body, today);
  const { plan } = onboardingPlan;
  const saveChanges = useSaveChanges();

  if (plan && step === "plan") {
    const finishOnboarding = (goal: GoalValues) =>
      saveChanges(
        createOnboardingChanges({ inputs: plan.inputs, goal, bodyUnit, timezone }, Date.now()),
      );
    return (
      <OnboardingPlanStep
        {...onboardingPlan}
        plan={plan}
        bodyUnit={bodyUnit}
        today={today}
        onBack={() => setStep("body")}
        onFinish={finishOnboarding}
      />
    );
  }

  return (
    <FormScreen
      title="About you"
      exit="none"
      action={<AccountMenuButton />}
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
    </FormScreen>
  );
}

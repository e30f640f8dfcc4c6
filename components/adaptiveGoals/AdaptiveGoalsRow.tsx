import { HOLD_EXPLANATIONS } from "@/domain/adaptiveGoals/adaptiveGoalsText";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useHoldReason } from "@/hooks/adaptiveGoals/useHoldReason";
import { useDiary } from "@/hooks/contexts";
import { useRequestNotificationPermission } from "@/hooks/notifications/useNotificationPermissions";
import { openPaywall } from "@/hooks/navigation";
import { PaidPill } from "../billing/PaidPill";
import { ListRow } from "../ui/ListRow";
import { SwitchRow } from "../ui/SwitchRow";

export function AdaptiveGoalsRow() {
  const { tier, profile } = useDiary();
  const requestNotificationPermission = useRequestNotificationPermission();
  const updateProfile = useUpdateProfile();
  const holdReason = useHoldReason();
  const rowProps = {
    icon: "auto-fix",
    title: "Adaptive goals",
    detail: holdReason
      ? `On hold: ${HOLD_EXPLANATIONS[holdReason]}`
      : "Adjust to your expenditure and weight each Monday",
  } as const;

  async function setAdaptiveGoals(adaptiveGoals: boolean) {
    // The first adjustment can follow at once, and its notification needs the permission.
    if (adaptiveGoals) await requestNotificationPermission();
    await updateProfile({ adaptiveGoals });
  }

  if (tier === "free") {
    return (
      <ListRow {...rowProps} onPress={() => openPaywall("adaptiveGoals")}>
        <PaidPill />
      </ListRow>
    );
  }
  return <SwitchRow {...rowProps} isOn={profile.adaptiveGoals} onChange={setAdaptiveGoals} />;
}

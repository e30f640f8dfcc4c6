import { HOLD_EXPLANATIONS } from "@/domain/adaptiveGoals/adaptiveGoalsText";
import { useAdaptiveGoalsStatus, useSwitchAdaptiveGoals } from "@/hooks/goals/useAdaptiveGoals";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { PaidPill } from "../billing/PaidPill";
import { ListRow } from "../ui/ListRow";
import { SwitchRow } from "../ui/SwitchRow";

export function AdaptiveGoalsRow() {
  const { tier, profile } = useDiary();
  const { isDue, holdReason } = useAdaptiveGoalsStatus();
  const switchAdaptiveGoals = useSwitchAdaptiveGoals();

  function describeStatus(): string {
    if (holdReason) return `On hold: ${HOLD_EXPLANATIONS[holdReason]}`;
    if (tier === "paid" && profile.adaptiveGoals && !isDue) {
      return "This week’s goals are set. The next adjustment is on Monday";
    }
    return "Adjust to your expenditure and weight each Monday";
  }

  const rowProps = { icon: "auto-fix", title: "Adaptive goals", detail: describeStatus() } as const;
  if (tier === "free") {
    return (
      <ListRow {...rowProps} onPress={() => openPaywall("adaptiveGoals")}>
        <PaidPill />
      </ListRow>
    );
  }
  return <SwitchRow {...rowProps} isOn={profile.adaptiveGoals} onChange={switchAdaptiveGoals} />;
}

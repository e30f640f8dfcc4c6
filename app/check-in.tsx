import { LockedCard } from "@/components/billing/LockedCard";
import { WeeklyCheckIn } from "@/components/checkIn/WeeklyCheckIn";
import { FormScreen } from "@/components/ui/FormScreen";
import { useDiary } from "@/hooks/contexts";

export default function CheckInScreen() {
  if (useDiary().tier === "paid") return <WeeklyCheckIn />;
  return (
    <FormScreen title="Weekly check-in" exit="close">
      <LockedCard
        icon="clipboard-check-outline"
        title="What to eat next"
        description="Your real rate against your plan, what you burn against what you eat, and the goals that follow."
        illustration="line"
        reason="progress"
      />
    </FormScreen>
  );
}

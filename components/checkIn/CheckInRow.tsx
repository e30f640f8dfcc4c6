import { useCheckInNotice } from "@/hooks/checkIn/useCheckInNotice";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { openCheckIn } from "@/hooks/progress/navigation";
import { PaidPill } from "../billing/PaidPill";
import { ListRow } from "../ui/ListRow";
import { Pill } from "../ui/Pill";
import { RowGroup } from "../ui/RowGroup";

/** The way to the check-in from Progress. */
export function CheckInRow() {
  const isLocked = useDiary().tier === "free";
  const { isCheckInDue } = useCheckInNotice();
  return (
    <RowGroup>
      <ListRow
        icon="clipboard-check-outline"
        title="Weekly check-in"
        detail="What to eat next"
        onPress={isLocked ? () => openPaywall("progress") : openCheckIn}
      >
        {isLocked && <PaidPill />}
        {isCheckInDue && <Pill text="Due" />}
      </ListRow>
    </RowGroup>
  );
}

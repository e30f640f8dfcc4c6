import { z } from "zod";
import { findCurrentAdjustment } from "@/domain/adaptiveGoals/adaptiveGoals";
import { describeAdjustment, HOLD_EXPLANATIONS } from "@/domain/adaptiveGoals/adaptiveGoalsText";
import { bindUnits } from "@/domain/progress/sentences";
import { getWeekStart } from "@/domain/week";
import { useHoldReason } from "@/hooks/adaptiveGoals/useHoldReason";
import { useDiary } from "@/hooks/contexts";
import { openWeighIn } from "@/hooks/progress/navigation";
import { useLocalValue } from "@/hooks/useLocalValue";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

const DISMISSED_NOTICE_ID = { name: "dismissedAdaptiveNoticeId", schema: z.string() };

/** This week's adjustment with its old and new values, or the reason that there is none. */
export function AdaptiveGoalsNotice() {
  const { goalHistory, today } = useDiary();
  const holdReason = useHoldReason();
  const [dismissedId, saveDismissedId] = useLocalValue(DISMISSED_NOTICE_ID);
  const adjustment = findCurrentAdjustment(goalHistory, today);
  const message = adjustment
    ? describeAdjustment(adjustment, today)
    : holdReason && `Adaptive goals are on hold: ${HOLD_EXPLANATIONS[holdReason]}`;
  const noticeId = `${getWeekStart(today)}:${holdReason ?? "adjusted"}`;
  if (!message || dismissedId === undefined || dismissedId === noticeId) return null;

  return (
    <Notice icon="auto-fix" message={bindUnits(message)}>
      {holdReason === "noRecentWeighIn" && (
        <Button isCompact variant="plain" title="Add weight" onPress={() => openWeighIn()} />
      )}
      <Button
        isCompact
        variant="plain"
        title="Dismiss"
        label="Dismiss goals notice"
        onPress={() => saveDismissedId(noticeId)}
      />
    </Notice>
  );
}

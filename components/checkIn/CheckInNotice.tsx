import { describeAdjustment, HOLD_EXPLANATIONS } from "@/domain/adaptiveGoals/adaptiveGoalsText";
import { bindUnits } from "@/domain/text";
import { useCheckInNotice } from "@/hooks/checkIn/useCheckInNotice";
import { useDiary } from "@/hooks/contexts";
import { useGoalActions } from "@/hooks/goals/useGoalActions";
import { openCheckIn, openWeighIn } from "@/hooks/progress/navigation";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { PromptRow } from "../ui/PromptRow";

/** On Today: this week's adjustment, the reason that there is none, or the offer of a check-in. */
export function CheckInNotice() {
  const { today } = useDiary();
  const { isVisible, adjustment, holdReason, dismissNotice } = useCheckInNotice();
  const { acceptValues } = useGoalActions();
  if (!isVisible) return null;

  const message = adjustment
    ? describeAdjustment(adjustment, today)
    : holdReason && `Adaptive goals are on hold: ${HOLD_EXPLANATIONS[holdReason]}`;
  if (!message) {
    return (
      <PromptRow
        icon="clipboard-check-outline"
        message="Your weekly check-in is ready."
        actionTitle="Start"
        onPress={openCheckIn}
      >
        <IconButton icon="close" label="Skip this week’s check-in" onPress={dismissNotice} />
      </PromptRow>
    );
  }

  async function undoAdjustment() {
    if (adjustment && (await acceptValues(adjustment.previousGoal))) await dismissNotice();
  }

  const buttonProps = { isCompact: true, variant: "plain" } as const;
  return (
    <Notice icon="auto-fix" message={bindUnits(message)}>
      {holdReason === "noRecentWeighIn" && (
        <Button {...buttonProps} title="Add weight" onPress={() => openWeighIn()} />
      )}
      <Button {...buttonProps} title="Check in" onPress={openCheckIn} />
      {adjustment && (
        <Button {...buttonProps} title="Undo" label="Undo goal change" onPress={undoAdjustment} />
      )}
      <Button
        {...buttonProps}
        title="Dismiss"
        label="Dismiss goals notice"
        onPress={dismissNotice}
      />
    </Notice>
  );
}

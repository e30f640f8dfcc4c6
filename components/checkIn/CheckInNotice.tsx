import { View } from "react-native";
import { describeAdjustment, HOLD_EXPLANATIONS } from "@/domain/adaptiveGoals/adaptiveGoalsText";
import { bindUnits } from "@/domain/progress/sentences";
import { useCheckInNotice } from "@/hooks/checkIn/useCheckInNotice";
import { useDiary } from "@/hooks/contexts";
import { useGoalActions } from "@/hooks/goals/useGoalActions";
import { openCheckIn, openWeighIn } from "@/hooks/progress/navigation";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { Touchable } from "../ui/Touchable";

type CheckInOfferProps = { onDismiss(): unknown };

function CheckInOffer({ onDismiss }: CheckInOfferProps) {
  return (
    <View className="flex-row items-center rounded-control bg-brand/10">
      <Touchable
        onPress={openCheckIn}
        className="min-h-touch flex-1 flex-row items-center gap-2 py-2 pl-3"
      >
        <Icon name="clipboard-check-outline" />
        <AppText variant="smallStrong" color="brand" className="shrink">
          Start your weekly check-in
        </AppText>
        <Icon name="chevron-right" size={16} />
      </Touchable>
      <IconButton icon="close" label="Skip this week’s check-in" onPress={onDismiss} />
    </View>
  );
}

/** On Today: this week's adjustment, the reason that there is none, or the offer of a check-in. */
export function CheckInNotice() {
  const { today } = useDiary();
  const { isVisible, adjustment, holdReason, dismissNotice } = useCheckInNotice();
  const { acceptValues } = useGoalActions();
  if (!isVisible) return null;

  const message = adjustment
    ? describeAdjustment(adjustment, today)
    : holdReason && `Adaptive goals are on hold: ${HOLD_EXPLANATIONS[holdReason]}`;
  if (!message) return <CheckInOffer onDismiss={dismissNotice} />;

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

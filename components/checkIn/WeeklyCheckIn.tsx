import { describeDelay, explainAdjustment } from "@/domain/adaptiveGoals/adaptiveGoalsText";
import { compareRateWithPlan, describeArrival, describeLimit } from "@/domain/plan/planText";
import { describeMissingData, listDataRequirements } from "@/domain/progress/expenditureText";
import { bindUnits, joinSentences } from "@/domain/text";
import { useCheckIn, type CheckIn } from "@/hooks/checkIn/useCheckIn";
import { useDiary, useUnits } from "@/hooks/contexts";
import { openWeighIn } from "@/hooks/progress/navigation";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { GoalChangeRows } from "../plan/GoalChangeRows";
import { PaceControl } from "../plan/PlanFields";
import { SourcesNote } from "../plan/SourcesNote";
import { EnergyBalance } from "../progress/EnergyBalance";
import { MissingData } from "../progress/MissingData";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card, CardHeader } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { FormScreen } from "../ui/FormScreen";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";

type CheckInPartProps = { checkIn: CheckIn };

function GoalsCard({ checkIn }: CheckInPartProps) {
  const { today } = useDiary();
  const { bodyUnit } = useUnits();
  const { plan, pace, choosePace, adjustment, latestGoal } = checkIn;
  const change = adjustment ?? (plan && { previousGoal: latestGoal, goal: plan.goal });
  if (!change) return null;

  const note = joinSentences([
    adjustment && explainAdjustment(adjustment, plan),
    adjustment && describeDelay(adjustment.goal, today),
    plan && describeLimit(plan, bodyUnit),
    plan?.stepKcal ? describeArrival({ ...plan, goal: change.goal }, bodyUnit, today) : null,
  ]);
  return (
    <Card>
      <CardHeader icon="target" title="This week’s goals" />
      {plan && plan.stepKcal !== 0 && <PaceControl pace={pace} plan={plan} onChange={choosePace} />}
      <GoalChangeRows previousGoal={change.previousGoal} goal={change.goal} />
      <Divider />
      <AppText variant="small" color="subtle">
        {bindUnits(note)}
      </AppText>
    </Card>
  );
}

function CheckInButtons({ checkIn }: CheckInPartProps) {
  const { adjustment, plan, hasProposal, acceptProposal, declineProposal, finishCheckIn } = checkIn;
  if (adjustment) {
    return (
      <>
        <Button title="Keep these goals" onPress={() => finishCheckIn(null)} />
        <Button
          variant="neutral"
          title="Undo the change"
          onPress={() => finishCheckIn(adjustment.previousGoal)}
        />
      </>
    );
  }
  if (hasProposal) {
    return (
      <>
        <Button title="Use these goals" onPress={acceptProposal} />
        <Button variant="neutral" title="Keep my goals" onPress={declineProposal} />
      </>
    );
  }
  return (
    <>
      <Button title="Done" onPress={() => finishCheckIn(null)} />
      {!plan && <Button variant="neutral" title="Add weight" onPress={() => openWeighIn()} />}
    </>
  );
}

export function WeeklyCheckIn() {
  const { bodyUnit } = useUnits();
  const isNarrow = useIsNarrowScreen();
  const checkIn = useCheckIn();
  const { query, estimate, plan } = checkIn;
  const expenditure = query.data;
  if (!expenditure) {
    return (
      <FormScreen title="Weekly check-in" exit="close">
        <QueryPlaceholder query={query} />
      </FormScreen>
    );
  }

  const requirements = listDataRequirements(expenditure, "goals");
  const headline =
    estimate && plan
      ? compareRateWithPlan(estimate.slopeKgPerDay, plan.stepKcal, bodyUnit).join("\n")
      : "Your diary can’t set new goals yet.";
  return (
    <FormScreen title="Weekly check-in" exit="close" footer={<CheckInButtons checkIn={checkIn} />}>
      <AppText variant="heading">{bindUnits(headline)}</AppText>
      {describeMissingData(requirements) && (
        <Card>
          <MissingData requirements={requirements} />
        </Card>
      )}
      {/* A small screen has room for one card, and the buttons refer to this one. */}
      {isNarrow && <GoalsCard checkIn={checkIn} />}
      {expenditure.estimate && (
        <Card>
          <EnergyBalance title={isNarrow ? "Energy" : "Energy balance"} expenditure={expenditure} />
        </Card>
      )}
      {!isNarrow && <GoalsCard checkIn={checkIn} />}
      <SourcesNote />
    </FormScreen>
  );
}

import { GoalChangeRows } from "@/components/plan/GoalChangeRows";
import { PlanFields } from "@/components/plan/PlanFields";
import { PlanStepsCard } from "@/components/plan/PlanStepsCard";
import { SourcesNote } from "@/components/plan/SourcesNote";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card, CardHeader } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { FormScreen } from "@/components/ui/FormScreen";
import { Notice } from "@/components/ui/Notice";
import { QueryPlaceholder } from "@/components/ui/QueryPlaceholder";
import { describeArrival } from "@/domain/plan/planText";
import { useDiary, useUnits } from "@/hooks/contexts";
import { usePlanEditor } from "@/hooks/goals/usePlanEditor";
import { openWeighIn } from "@/hooks/progress/navigation";

export default function PlanScreen() {
  const { today } = useDiary();
  const { bodyUnit } = useUnits();
  const editor = usePlanEditor();
  const { query, plan } = editor;

  const footer = editor.changesGoals ? (
    <>
      <Button title="Save and use these goals" onPress={editor.saveSettingsAndGoals} />
      <Button variant="neutral" title="Save and keep my goals" onPress={editor.saveSettings} />
    </>
  ) : (
    <Button title="Save" onPress={editor.saveSettings} />
  );

  return (
    <FormScreen title="Your plan" exit="back" footer={footer}>
      <PlanFields
        settings={editor.settings}
        plan={plan}
        bodyUnit={bodyUnit}
        onChange={editor.changeSettings}
      />
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && !plan && (
        <Notice
          icon="scale-bathroom"
          message="Goals follow from your weight, and you have no weigh-in."
        >
          <Button isCompact variant="plain" title="Add weight" onPress={() => openWeighIn()} />
        </Notice>
      )}
      {plan && (
        <Card>
          <CardHeader icon="target" title="Suggested goals" />
          <GoalChangeRows previousGoal={editor.currentGoal} goal={plan.goal} />
          <Divider />
          <AppText variant="small" color="subtle">
            {describeArrival(plan, bodyUnit, today)}
          </AppText>
        </Card>
      )}
      <SourcesNote />
      {plan && <PlanStepsCard plan={plan} bodyUnit={bodyUnit} today={today} />}
    </FormScreen>
  );
}

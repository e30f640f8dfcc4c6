import { SourcesNote } from "@/components/plan/SourcesNote";
import { GoalFields } from "@/components/profile/GoalFields";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { hasSameValues } from "@/domain/goal";
import { useDiary } from "@/hooks/contexts";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { useGoalActions } from "@/hooks/goals/useGoalActions";
import { useGoalForm } from "@/hooks/goals/useGoalForm";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { pickEditedFields } from "@/hooks/useEditForm";
import { useSubmit } from "@/hooks/useSubmit";

export default function GoalsScreen() {
  const { today } = useDiary();
  const goal = useGoalOnDate(today);
  const goalForm = useGoalForm(goal);
  const { form, confirmMacros } = goalForm;
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);
  const { saveEdits } = useGoalActions();

  const submitGoal = useSubmit(form, async (values) => {
    if (!hasSameValues(values, goal) && !(await confirmMacros(values))) return;
    if (await saveEdits(pickEditedFields(form, values))) leaveAfterSave();
  });

  return (
    <FormScreen
      title="Daily goals"
      exit="back"
      footer={<Button title="Save" onPress={submitGoal} />}
    >
      <AppText color="subtle">
        Changes apply from today. Past days keep the goals they had, so your streak is safe.
      </AppText>
      <GoalFields goalForm={goalForm} onSubmit={submitGoal} />
      <SourcesNote />
    </FormScreen>
  );
}

import { GoalFields, useGoalForm } from "@/components/profile/GoalFields";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { useDiary } from "@/hooks/contexts";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { useGoalActions } from "@/hooks/goals/useGoalActions";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { pickEditedFields } from "@/hooks/useEditForm";
import { useSubmit } from "@/hooks/useSubmit";

export default function GoalsScreen() {
  const { today } = useDiary();
  const goal = useGoalOnDate(today);
  const form = useGoalForm(goal);
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);
  const { saveEdits } = useGoalActions();

  const submitGoal = useSubmit(form, async (values) => {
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
      <GoalFields form={form} initialGoal={goal} onSubmit={submitGoal} />
    </FormScreen>
  );
}

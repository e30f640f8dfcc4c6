import { formatRelativeDay } from "@/domain/calendarDate";
import type { DiarySlot } from "@/domain/entry";
import { MEAL_LABELS } from "@/domain/meal";
import { getProteinProgress } from "@/domain/nutrients";
import { useDiary } from "@/hooks/contexts";
import { useDayEntries } from "@/hooks/diary/useDayEntries";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { Button } from "../ui/Button";
import { SheetHeader } from "../ui/SheetChrome";

type AddFoodHeaderProps = { slot: DiarySlot };

export function AddFoodHeader({ slot: { date, meal } }: AddFoodHeaderProps) {
  const { today } = useDiary();
  const closeScreen = useCloseScreen();
  const { data: day } = useDayEntries(date);
  const { proteinGoalG } = useGoalOnDate(date);
  const { remainingG, isGoalMet } = getProteinProgress(day?.totals.proteinG ?? 0, proteinGoalG);
  const progressText = isGoalMet ? "Protein goal met" : `${remainingG} g protein to go`;

  return (
    <SheetHeader
      title={`Add to ${MEAL_LABELS[meal]}`}
      subtitle={
        date === today ? progressText : `${formatRelativeDay(date, today)} · ${progressText}`
      }
      action={<Button isCompact variant="plain" title="Done" onPress={closeScreen} />}
    />
  );
}

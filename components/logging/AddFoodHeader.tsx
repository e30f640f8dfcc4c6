import { formatRelativeDay } from "@/domain/calendarDate";
import { calculateGap, describeGap } from "@/domain/daySummary";
import type { DiarySlot } from "@/domain/entry";
import { MEAL_LABELS } from "@/domain/meal";
import { useDiary } from "@/hooks/contexts";
import { useDayEntries } from "@/hooks/diary/useDayEntries";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { StillYesterdayPrompt } from "../diary/StillYesterdayPrompt";
import { Button } from "../ui/Button";
import { SheetHeader } from "../ui/SheetChrome";

type AddFoodHeaderProps = { slot: DiarySlot; onChangeSlot(slot: DiarySlot): void };

export function AddFoodHeader({ slot: { date, meal }, onChangeSlot }: AddFoodHeaderProps) {
  const { today } = useDiary();
  const closeScreen = useCloseScreen();
  const { data: day } = useDayEntries(date);
  const goal = useGoalOnDate(date);
  const subtitleParts = [
    date !== today && formatRelativeDay(date, today),
    day && describeGap(calculateGap(day.totals, goal)),
  ];

  return (
    <>
      <SheetHeader
        title={`Add to ${MEAL_LABELS[meal]}`}
        subtitle={subtitleParts.filter(Boolean).join(" · ")}
        action={<Button isCompact variant="plain" title="Done" onPress={closeScreen} />}
      />
      <StillYesterdayPrompt
        date={date}
        onChangeDate={(chosenDate) => onChangeSlot({ date: chosenDate, meal })}
      />
    </>
  );
}

import type { DiarySlot } from "@/domain/entry";
import { MEAL_LABELS } from "@/domain/meal";
import { useDayGap } from "@/hooks/diary/useDayGap";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { StillYesterdayPrompt } from "../diary/StillYesterdayPrompt";
import { Button } from "../ui/Button";
import { SheetHeader } from "../ui/SheetChrome";

type AddFoodHeaderProps = { slot: DiarySlot; onChangeSlot(slot: DiarySlot): void };

export function AddFoodHeader({ slot: { date, meal }, onChangeSlot }: AddFoodHeaderProps) {
  const closeScreen = useCloseScreen();
  const { gapText } = useDayGap(date);

  return (
    <>
      <SheetHeader
        title={`Add to ${MEAL_LABELS[meal]}`}
        subtitle={gapText}
        action={<Button isCompact variant="plain" title="Done" onPress={closeScreen} />}
      />
      <StillYesterdayPrompt
        date={date}
        onChangeDate={(chosenDate) => onChangeSlot({ date: chosenDate, meal })}
      />
    </>
  );
}

import { View } from "react-native";
import { addCalendarDays, isDateInRange } from "@/domain/calendarDate";
import type { DiarySlot } from "@/domain/entry";
import type { Portion } from "@/domain/portion";
import { MEAL_LABELS } from "@/domain/meal";
import { formatGrams, sumNutrients } from "@/domain/nutrients";
import { useDiary } from "@/hooks/contexts";
import { useDayEntries } from "@/hooks/diary/useDayEntries";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { CONTINUOUS_CORNERS } from "../ui/Card";
import { LogChip } from "./LogChip";
import { UsualFoodChips } from "./UsualFoodChips";

type SameAsYesterdayChipProps = { slot: DiarySlot };

function SameAsYesterdayChip({ slot }: SameAsYesterdayChipProps) {
  const { today, visibleDates } = useDiary();
  const { logContents } = useLogFood();
  const previousDate = addCalendarDays(slot.date, -1);
  const { data: previousDay } = useDayEntries(previousDate);
  const entries =
    previousDay?.entries.filter(({ date, meal }) => date === previousDate && meal === slot.meal) ??
    [];
  if (entries.length === 0 || !isDateInRange(previousDate, visibleDates)) return null;

  const dayName = slot.date === today ? "yesterday" : "the day before";
  const mealLabel = MEAL_LABELS[slot.meal];
  return (
    <LogChip
      icon="history"
      title={`Same as ${dayName}`}
      detail={[
        `${formatGrams(sumNutrients(entries).proteinG)} protein`,
        ...entries.map((entry) => entry.nameSnapshot),
      ].join(" · ")}
      meal={slot.meal}
      onPress={() => logContents(entries, slot, `Logged ${mealLabel} from ${dayName}`)}
    />
  );
}

type MealFooterProps = { slot: DiarySlot; isEmpty: boolean; usualPortions: Portion[] };

/** The bottom of a meal's card, with one-tap offers while the meal is empty. */
export function MealFooter({ slot, isEmpty, usualPortions }: MealFooterProps) {
  return (
    <View className="min-h-2 justify-end overflow-hidden">
      {/* Taller than the footer, which can be shorter than the corner radius. */}
      <View
        className="absolute inset-x-0 -top-4 bottom-0 rounded-b-card bg-card"
        style={CONTINUOUS_CORNERS}
      />
      {isEmpty && (
        <View className="gap-1.5 px-2 pb-2">
          <SameAsYesterdayChip slot={slot} />
          {usualPortions.length > 0 && <UsualFoodChips slot={slot} portions={usualPortions} />}
        </View>
      )}
    </View>
  );
}

import { memo } from "react";
import { View } from "react-native";
import { addCalendarDays, isDateInRange } from "@/domain/calendarDate";
import { formatWholeProtein } from "@/domain/daySummary";
import type { DiarySlot } from "@/domain/entry";
import { isSameSlot } from "@/domain/loggingSlot";
import { MEAL_LABELS, type Meal } from "@/domain/meal";
import { describeEntries } from "@/domain/planning";
import { calculatePortionNutrients, type Portion } from "@/domain/portion";
import { formatPortionQuantity } from "@/domain/portionLabel";
import { isSameJson } from "@/domain/sync/json";
import { useDiary, useUnits } from "@/hooks/contexts";
import { useMealEntries } from "@/hooks/diary/useDayEntries";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { AppText } from "../ui/AppText";
import { CONTINUOUS_CORNERS } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { blockScreenTouches } from "../ui/TouchBlocker";

type LogChipProps = {
  icon: IconName;
  title: string;
  detail: string;
  meal: Meal;
  onPress(): unknown;
};

/** As wide as its text needs, so chips share a row only when each can be read. */
function LogChip({ icon, title, detail, meal, onPress }: LogChipProps) {
  return (
    <Touchable
      aria-label={`${MEAL_LABELS[meal]}: add ${title}, ${detail}`}
      onPress={() => {
        blockScreenTouches();
        onPress();
      }}
      className="min-h-12 max-w-full grow flex-row items-center gap-1.5 rounded-control bg-raised px-2.5 py-1.5"
    >
      <Icon name={icon} size={16} />
      <View className="shrink">
        <AppText variant="smallStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="tiny" color="subtle" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const SameAsYesterdayChip = memo(function SameAsYesterdayChip(slot: DiarySlot) {
  const { today, loggableDates } = useDiary();
  const { logContents } = useLogFood();
  const previousDate = addCalendarDays(slot.date, -1);
  const entries =
    useMealEntries(previousDate, slot.meal)?.filter((entry) => !("totalOf" in entry)) ?? [];
  if (entries.length === 0 || !isDateInRange(previousDate, loggableDates)) return null;

  const dayName = slot.date === today ? "yesterday" : "the day before";
  return (
    <LogChip
      icon="history"
      title={`Same as ${dayName}`}
      detail={describeEntries(entries)}
      meal={slot.meal}
      onPress={() => logContents(entries, slot, `Logged ${MEAL_LABELS[slot.meal]} from ${dayName}`)}
    />
  );
});

type UsualFoodChipProps = DiarySlot & { portion: Portion; onLogged(meal: Meal): void };

/** Habits are rebuilt after each log, so an unchanged portion is a new object. */
function areChipPropsEqual(previous: UsualFoodChipProps, next: UsualFoodChipProps): boolean {
  return (
    isSameSlot(previous, next) &&
    previous.onLogged === next.onLogged &&
    isSameJson(previous.portion, next.portion)
  );
}

const UsualFoodChip = memo(function UsualFoodChip({
  portion,
  onLogged,
  ...slot
}: UsualFoodChipProps) {
  const amountText = formatPortionQuantity(portion, useUnits().foodUnit);
  const proteinText = formatWholeProtein(calculatePortionNutrients(portion).proteinG);
  const { logPortion } = useLogFood();
  return (
    <LogChip
      icon="plus"
      title={portion.food.name}
      detail={`${amountText} · ${proteinText} protein`}
      meal={slot.meal}
      onPress={async () => (await logPortion(portion, slot)) && onLogged(slot.meal)}
    />
  );
}, areChipPropsEqual);

type MealFooterProps = {
  slot: DiarySlot;
  isEmpty: boolean;
  usualPortions: Portion[];
  onUsualFoodLogged(meal: Meal): void;
};

/** The bottom of a meal's card, with its one-tap offers. */
export function MealFooter({ slot, isEmpty, usualPortions, onUsualFoodLogged }: MealFooterProps) {
  return (
    <View className="flex-row flex-wrap gap-1.5 overflow-hidden px-3 pb-3">
      {/* Taller than the footer, which can be shorter than the corner radius. */}
      <View
        className="absolute inset-x-0 -top-4 bottom-0 rounded-b-card bg-card"
        style={CONTINUOUS_CORNERS}
      />
      {isEmpty && <SameAsYesterdayChip {...slot} />}
      {usualPortions.map((portion) => (
        <UsualFoodChip
          key={portion.food.id}
          {...slot}
          portion={portion}
          onLogged={onUsualFoodLogged}
        />
      ))}
    </View>
  );
}

import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { memo, useCallback, useRef } from "react";
import type { CalendarDate } from "@/domain/calendarDate";
import type { DiarySlot } from "@/domain/entry";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import { listUnloggedUsualPortions } from "@/domain/habits/usualFoods";
import { MEALS, type Meal } from "@/domain/meal";
import { sumNutrients } from "@/domain/nutrients";
import type { Portion } from "@/domain/portion";
import { useDiary } from "@/hooks/contexts";
import type { DiaryDay, DiaryEntry } from "@/hooks/diary/useDayEntries";
import { useFoodHabits } from "@/hooks/diary/useFoodHabits";
import { useCurrentMeal } from "@/hooks/diary/useLoggingSlot";
import { useToastStore } from "@/stores/toastStore";
import { Button } from "../ui/Button";
import { TAB_LIST_PROPS } from "../ui/TabScreen";
import { DayHeader } from "./DayHeader";
import { EntryRow } from "./EntryRow";
import { MealFooter } from "./MealFooter";
import { MealHeader, type MealHeaderProps } from "./MealHeader";

const MAX_CURRENT_MEAL_CHIPS = 3;
const MAX_EMPTY_MEAL_CHIPS = 2;

/** About the height of an entry or a toast. */
const ROW_HEIGHT = 60;

type DayItem =
  | { type: "mealHeader"; key: string; props: MealHeaderProps }
  | { type: "entry"; key: string; entry: DiaryEntry; isFirst: boolean }
  | {
      type: "mealFooter";
      key: string;
      slot: DiarySlot;
      isEmpty: boolean;
      usualPortions: Portion[];
    };

/** Empty meals offer their usual foods, and `currentMeal` goes on offering them as it fills. */
function buildDayItems(day: DiaryDay, habits: FoodHabit[], currentMeal: Meal | null): DayItem[] {
  return MEALS.flatMap((meal): DayItem[] => {
    const slot = { date: day.date, meal };
    const entries = day.entries.filter((entry) => entry.meal === meal);
    const isEmpty = entries.length === 0;
    const { proteinG, kcal } = sumNutrients(entries);
    const maxChipCount = meal === currentMeal ? MAX_CURRENT_MEAL_CHIPS : MAX_EMPTY_MEAL_CHIPS;
    const usualPortions =
      isEmpty || meal === currentMeal
        ? listUnloggedUsualPortions(habits, meal, entries).slice(0, maxChipCount)
        : [];
    return [
      { type: "mealHeader", key: `${meal}-header`, props: { ...slot, isEmpty, proteinG, kcal } },
      ...entries.map((entry, index): DayItem => ({
        type: "entry",
        key: entry.id,
        entry,
        isFirst: index === 0,
      })),
      { type: "mealFooter", key: `${meal}-footer`, slot, isEmpty, usualPortions },
    ];
  });
}

/** Scrolls just enough that the chips of `meal` stay clear of the toasts once it gains a row. */
function scrollClearOfToasts(list: FlashListRef<DayItem> | null, meal: Meal): void {
  const index = list?.props.data?.findIndex(
    (item) => item.type === "mealFooter" && item.slot.meal === meal,
  );
  const layout = index === undefined ? undefined : list?.getLayout(index);
  if (!list || !layout) return;
  const toastCount = useToastStore.getState().toasts.length;
  const itemBottom = list.getFirstItemOffset() + layout.y + layout.height + ROW_HEIGHT;
  const offset = itemBottom + toastCount * ROW_HEIGHT - list.getWindowSize().height;
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
}

type CopyDayButtonProps = { date: CalendarDate };

const CopyDayButton = memo(function CopyDayButton({ date }: CopyDayButtonProps) {
  return (
    <Button
      variant="plain"
      icon="content-copy"
      title="Copy this day"
      className="mt-2"
      onPress={() => router.navigate({ pathname: "/copy-day", params: { date } })}
    />
  );
});

type DayListProps = { day: DiaryDay };

export function DayList({ day }: DayListProps) {
  const { today } = useDiary();
  const currentMeal = useCurrentMeal();
  const { data: habits } = useFoodHabits();
  const list = useRef<FlashListRef<DayItem>>(null);
  const scrollToChips = useCallback((meal: Meal) => scrollClearOfToasts(list.current, meal), []);

  function renderDayItem({ item }: { item: DayItem }) {
    switch (item.type) {
      case "mealHeader":
        return <MealHeader {...item.props} />;
      case "entry":
        return <EntryRow entry={item.entry} isFirst={item.isFirst} />;
      case "mealFooter":
        return (
          <MealFooter
            slot={item.slot}
            isEmpty={item.isEmpty}
            usualPortions={item.usualPortions}
            onUsualFoodLogged={scrollToChips}
          />
        );
    }
  }

  return (
    <FlashList
      {...TAB_LIST_PROPS}
      ref={list}
      data={buildDayItems(day, habits ?? [], day.date === today ? currentMeal : null)}
      renderItem={renderDayItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={<DayHeader day={day} habits={habits} />}
      ListFooterComponent={day.entries.length > 0 ? <CopyDayButton date={day.date} /> : null}
    />
  );
}

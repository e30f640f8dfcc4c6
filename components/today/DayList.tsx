import { FlashList } from "@shopify/flash-list";
import { memo } from "react";
import { View } from "react-native";
import type { DiarySlot } from "@/domain/entry";
import type { Portion } from "@/domain/portion";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import { listUnloggedUsualPortions } from "@/domain/habits/usualFoods";
import { MEAL_LABELS, MEALS, type Meal } from "@/domain/meal";
import { sumNutrients } from "@/domain/nutrients";
import { useDiary } from "@/hooks/contexts";
import { useCurrentMeal } from "@/hooks/diary/useCurrentMeal";
import type { DiaryDay, DiaryEntry } from "@/hooks/diary/useDayEntries";
import { EmptyState } from "../ui/EmptyState";
import { SectionLabel } from "../ui/SectionLabel";
import { EntryRow } from "./EntryRow";
import { LogShortcuts } from "./LogShortcuts";
import { MealFooter } from "./MealFooter";
import { MealHeader } from "./MealHeader";
import { RingsCard } from "./RingsCard";
import { TodayNotices } from "./TodayNotices";
import { UsualFoodChips } from "./UsualFoodChips";

const MAX_CURRENT_MEAL_CHIPS = 4;
const MAX_EMPTY_MEAL_CHIPS = 2;

// The bottom padding lets the last meal scroll clear of a toast.
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 56 };
const NO_SCROLL_ANCHORING = { disabled: true };

type DayItem =
  | { type: "mealHeader"; key: string; slot: DiarySlot; proteinG: number | null }
  | { type: "entry"; key: string; entry: DiaryEntry; isFirst: boolean }
  | {
      type: "mealFooter";
      key: string;
      slot: DiarySlot;
      isEmpty: boolean;
      usualPortions: Portion[];
    };

/** `featuredMeal` has its chips above the meals, so its card does not repeat them. */
function buildDayItems(day: DiaryDay, habits: FoodHabit[], featuredMeal: Meal | null): DayItem[] {
  return MEALS.flatMap((meal): DayItem[] => {
    const slot = { date: day.date, meal };
    const entries = day.entries.filter((entry) => entry.meal === meal);
    const isEmpty = entries.length === 0;
    const usualPortions =
      isEmpty && meal !== featuredMeal
        ? listUnloggedUsualPortions(habits, meal, entries).slice(0, MAX_EMPTY_MEAL_CHIPS)
        : [];
    return [
      {
        type: "mealHeader",
        key: `${meal}-header`,
        slot,
        proteinG: isEmpty ? null : sumNutrients(entries).proteinG,
      },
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

function renderDayItem({ item }: { item: DayItem }) {
  switch (item.type) {
    case "mealHeader":
      return <MealHeader {...item.slot} proteinG={item.proteinG} />;
    case "entry":
      return <EntryRow entry={item.entry} isFirst={item.isFirst} />;
    case "mealFooter":
      return (
        <MealFooter slot={item.slot} isEmpty={item.isEmpty} usualPortions={item.usualPortions} />
      );
  }
}

type DayListProps = { day: DiaryDay; habits?: FoodHabit[] };

export const DayList = memo(function DayList({ day, habits = [] }: DayListProps) {
  const { today } = useDiary();
  const currentSlot = { date: day.date, meal: useCurrentMeal() };
  const featuredMeal = day.date === today ? currentSlot.meal : null;
  const featuredPortions = featuredMeal
    ? listUnloggedUsualPortions(habits, featuredMeal, day.entries)
    : [];

  return (
    <FlashList
      data={buildDayItems(day, habits, featuredMeal)}
      renderItem={renderDayItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <View className="gap-3">
          <TodayNotices />
          <RingsCard day={day} />
          <LogShortcuts {...currentSlot} />
          {featuredPortions.length > 0 && (
            <View className="gap-2 pt-1">
              <SectionLabel>{`Usual for ${MEAL_LABELS[currentSlot.meal]}`}</SectionLabel>
              <UsualFoodChips
                slot={currentSlot}
                portions={featuredPortions.slice(0, MAX_CURRENT_MEAL_CHIPS)}
              />
            </View>
          )}
          {day.entries.length === 0 && (
            <View className="-mb-7 -mt-6">
              <EmptyState
                icon="silverware-fork-knife"
                message="Nothing logged yet — scan or search to start."
              />
            </View>
          )}
        </View>
      }
    />
  );
});

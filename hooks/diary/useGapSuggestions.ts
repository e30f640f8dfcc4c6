import type { CalendarDate } from "@/domain/calendarDate";
import { suggestGapPortions } from "@/domain/habits/gapSuggestions";
import { getHabitPortion } from "@/domain/habits/usualFoods";
import { sumGrams } from "@/domain/nutrients";
import { combineQueryStatuses } from "../useStoreQuery";
import { useDayEntries } from "./useDayEntries";
import { useProteinStaples } from "./useFoodCatalog";
import { useGoalOnDate } from "./useGoalOnDate";
import { useFoodHabits } from "./useFoodHabits";

export function useGapSuggestions(date: CalendarDate) {
  const dayQuery = useDayEntries(date);
  const goal = useGoalOnDate(date);
  const habitsQuery = useFoodHabits();
  const staplesQuery = useProteinStaples();
  const status = combineQueryStatuses([dayQuery, habitsQuery, staplesQuery]);
  const staples = staplesQuery.data?.map(({ food }) => food);
  const day = dayQuery.data;
  const habits = habitsQuery.data;
  if (!day || !habits || !staples) return { ...status, data: undefined };

  const gap = {
    proteinG: sumGrams([goal.proteinGoalG, -day.totals.proteinG]),
    kcal: goal.kcalGoal - day.totals.kcal,
  };
  const usualPortions = habits.filter((habit) => habit.logCount > 0).map(getHabitPortion);
  const suggestions = suggestGapPortions(gap, usualPortions, staples);
  return { ...status, data: { gap, suggestions } };
}

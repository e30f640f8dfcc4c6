import { loadFoodTable } from "@/data/foodTable";
import type { CalendarDate } from "@/domain/calendarDate";
import { suggestGapPortions } from "@/domain/habits/gapSuggestions";
import { getHabitPortion } from "@/domain/habits/usualFoods";
import { sumGrams } from "@/domain/nutrients";
import { combineQueryStatuses } from "../useStoreQuery";
import { useDayEntries } from "./useDayEntries";
import { useGoalOnDate } from "./useGoalOnDate";
import { useFoodHabits } from "./useFoodHabits";

export function useGapSuggestions(date: CalendarDate) {
  const dayQuery = useDayEntries(date);
  const goal = useGoalOnDate(date);
  const habitsQuery = useFoodHabits();
  const status = combineQueryStatuses([dayQuery, habitsQuery]);
  const day = dayQuery.data;
  const habits = habitsQuery.data;
  if (!day || !habits) return { ...status, data: undefined };

  const gap = {
    proteinG: sumGrams([goal.proteinGoalG, -day.totals.proteinG]),
    kcal: goal.kcalGoal - day.totals.kcal,
  };
  const usualPortions = habits.filter((habit) => habit.logCount > 0).map(getHabitPortion);
  const suggestions = suggestGapPortions(gap, usualPortions, loadFoodTable().listProteinStaples());
  return { ...status, data: { gap, suggestions } };
}

import { loadFoodTable } from "@/data/foodTable";
import type { CalendarDate } from "@/domain/calendarDate";
import { suggestGapPortions } from "@/domain/habits/gapSuggestions";
import { getHabitPortion } from "@/domain/habits/usualFoods";
import { sumGrams } from "@/domain/nutrients";
import { useDayEntries } from "./useDayEntries";
import { useGoalOnDate } from "./useGoalOnDate";
import { useFoodHabits } from "./useFoodHabits";

/** `undefined` while loading. */
export function useGapSuggestions(date: CalendarDate) {
  const { data: day } = useDayEntries(date);
  const goal = useGoalOnDate(date);
  const habits = useFoodHabits();
  if (!day || !habits) return undefined;

  const gap = {
    proteinG: sumGrams([goal.proteinGoalG, -day.totals.proteinG]),
    kcal: goal.kcalGoal - day.totals.kcal,
  };
  const usualPortions = habits.filter((habit) => habit.logCount > 0).map(getHabitPortion);
  return {
    gap,
    suggestions: suggestGapPortions(gap, usualPortions, loadFoodTable().listProteinStaples()),
  };
}

import type { Entry } from "../entry";
import type { Meal } from "../meal";
import { calculatePortionNutrients, getDefaultPortion, type Portion } from "../portion";
import type { FoodHabit } from "./foodHabits";

export function getHabitPortion({ food, lastPortion }: FoodHabit): Portion {
  return lastPortion ?? getDefaultPortion(food);
}

/** A portion with this much protein ranks as high as one without any that is eaten twice as often. */
const RANK_DOUBLING_PROTEIN_G = 10;

/** The foods eaten at `meal`, each at its last amount for that meal, ranked by habit and protein. */
export function listUsualPortions(habits: FoodHabit[], meal: Meal): Portion[] {
  const rankedPortions = habits.flatMap(({ meals }) => {
    const mealHabit = meals[meal];
    if (!mealHabit) return [];
    const { proteinG } = calculatePortionNutrients(mealHabit.lastPortion);
    const rank = mealHabit.score * (1 + proteinG / RANK_DOUBLING_PROTEIN_G);
    return [{ rank, portion: mealHabit.lastPortion }];
  });
  return rankedPortions.sort((left, right) => right.rank - left.rank).map(({ portion }) => portion);
}

/** The user's foods that they have not eaten at `meal`. */
export function listOtherPortions(habits: FoodHabit[], meal: Meal): Portion[] {
  return habits.filter((habit) => !habit.meals[meal]).map(getHabitPortion);
}

/** The usual portions of `meal` whose food is not in that meal among `dayEntries`. */
export function listUnloggedUsualPortions(
  habits: FoodHabit[],
  meal: Meal,
  dayEntries: Entry[],
): Portion[] {
  const loggedFoodIds = new Set(
    dayEntries.flatMap((entry) => (entry.meal === meal ? (entry.foodId ?? []) : [])),
  );
  return listUsualPortions(habits, meal).filter(({ food }) => !loggedFoodIds.has(food.id));
}

import type { Entry } from "../entry";
import type { Portion } from "../food";
import type { Meal } from "../meal";
import { calculateNutrients } from "../nutrients";
import type { FoodHabit } from "./foodHabits";

export function getHabitPortion({ food, lastGrams }: FoodHabit): Portion {
  return { food, grams: lastGrams ?? food.defaultPortionG };
}

/** A portion with this much protein ranks as high as one without any that is eaten twice as often. */
const RANK_DOUBLING_PROTEIN_G = 10;

/** The foods eaten at `meal`, each at its last amount for that meal, ranked by habit and protein. */
export function listUsualPortions(habits: FoodHabit[], meal: Meal): Portion[] {
  const rankedPortions = habits.flatMap(({ food, meals }) => {
    const mealHabit = meals[meal];
    if (!mealHabit) return [];
    const { proteinG } = calculateNutrients(food, mealHabit.lastGrams);
    const rank = mealHabit.score * (1 + proteinG / RANK_DOUBLING_PROTEIN_G);
    return [{ rank, portion: { food, grams: mealHabit.lastGrams } }];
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
    dayEntries.flatMap((entry) =>
      entry.meal === meal && entry.type === "weighed" ? [entry.foodId] : [],
    ),
  );
  return listUsualPortions(habits, meal).filter(({ food }) => !loggedFoodIds.has(food.id));
}

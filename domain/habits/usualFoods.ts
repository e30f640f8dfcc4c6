import type { Entry } from "../entry";
import type { Portion } from "../food";
import type { Meal } from "../meal";
import type { FoodHabit } from "./foodHabits";

export function getHabitPortion({ food, lastGrams }: FoodHabit): Portion {
  return { food, grams: lastGrams ?? food.defaultPortionG };
}

/** The foods eaten at `meal`, most usual first, each at its last amount for that meal. */
export function listUsualPortions(habits: FoodHabit[], meal: Meal): Portion[] {
  return habits
    .flatMap(({ food, meals }) => (meals[meal] ? [{ food, ...meals[meal] }] : []))
    .sort((left, right) => right.score - left.score)
    .map(({ food, lastGrams }) => ({ food, grams: lastGrams }));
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

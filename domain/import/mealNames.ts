import { getMealAtTime, type Meal } from "../meal";

type MealPatterns = [Meal, RegExp][];

/** Snacks come first, for "After dinner snack". */
const MEAL_NAMES: MealPatterns = [
  ["snack", /snack|zwischenmahlzeit|collation|merienda/],
  ["breakfast", /breakfast|brekkie|frühstück|petit.déjeuner|desayuno|ontbijt|colazione/],
  ["lunch", /lunch|brunch|mittag|déjeuner|almuerzo|pranzo/],
  ["dinner", /dinner|supper|abend|dîner|diner|cena/],
];

/** Names that suggest a meal less surely than a time does. */
const VAGUE_MEAL_NAMES: MealPatterns = [
  ["breakfast", /morning|^(meal ?)?#?1$|first meal/],
  ["lunch", /midday|\bnoon|^(meal ?)?#?2$|second meal/],
  ["dinner", /evening|^(meal ?)?#?3$|third meal/],
];

function matchMeal(patterns: MealPatterns, mealName: string): Meal | undefined {
  return patterns.find(([, pattern]) => pattern.test(mealName))?.[0];
}

/** Our meal for another app's `mealName` (in lower case, or blank), eaten at `time` if known. */
export function resolveMeal(mealName: string, time: string | null): Meal {
  return (
    matchMeal(MEAL_NAMES, mealName) ??
    (time ? getMealAtTime(time) : matchMeal(VAGUE_MEAL_NAMES, mealName)) ??
    "snack"
  );
}

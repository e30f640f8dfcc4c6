import type { Entry } from "../entry";
import type { FoodCategory } from "../foodCategory";
import type { Meal } from "../meal";
import { KCAL_PER_GRAM } from "../nutrients";
import { calculatePortionNutrients, getDefaultPortion, type Portion } from "../portion";
import type { FoodHabit, MealHabit } from "./foodHabits";

/** A portion with this much protein ranks as high as one without any that is eaten twice as often. */
const RANK_DOUBLING_PROTEIN_G = 10;

const PROTEIN_SOURCE = { minPortionProteinG: 5, minShareOfKcal: 0.2 };
const MAX_PROTEIN_FOODS = 30;

const TREAT_CATEGORIES: FoodCategory[] = ["alcohol", "drink", "sweet", "dessert", "snack", "pizza"];

/** More than a pint of beer has, for foods without a category. */
const MIN_FIRST_DAY_PROTEIN_G = 3.5;

function getHabitPortion({ food, lastPortion }: FoodHabit): Portion {
  return lastPortion ?? getDefaultPortion(food);
}

/** Whether someone would eat `portion` for its protein. */
function isProteinSource(portion: Portion): boolean {
  const { proteinG, kcal } = calculatePortionNutrients(portion);
  return (
    portion.food.category !== "vegetable" &&
    proteinG >= PROTEIN_SOURCE.minPortionProteinG &&
    proteinG * KCAL_PER_GRAM.protein >= kcal * PROTEIN_SOURCE.minShareOfKcal
  );
}

/** The last portions of the protein sources that the user logs most. */
export function listProteinPortions(habits: FoodHabit[]): Portion[] {
  return habits
    .flatMap(({ lastPortion }) => lastPortion ?? [])
    .filter(isProteinSource)
    .slice(0, MAX_PROTEIN_FOODS);
}

/** Drinks, treats and condiments are usual at a meal only from their second day there. */
function isUsual(mealHabit: MealHabit | undefined): mealHabit is MealHabit {
  if (!mealHabit) return false;
  const { dates, lastPortion } = mealHabit;
  if (dates.size > 1) return true;
  return (
    !TREAT_CATEGORIES.some((category) => category === lastPortion.food.category) &&
    calculatePortionNutrients(lastPortion).proteinG >= MIN_FIRST_DAY_PROTEIN_G
  );
}

/** The usual foods of `meal`, each at its last amount for that meal, ranked by habit and protein. */
export function listUsualPortions(habits: FoodHabit[], meal: Meal): Portion[] {
  return habits
    .map(({ meals }) => meals[meal])
    .filter(isUsual)
    .map(({ score, lastPortion: portion }) => {
      const { proteinG } = calculatePortionNutrients(portion);
      return { portion, rank: score * (1 + proteinG / RANK_DOUBLING_PROTEIN_G) };
    })
    .sort((left, right) => right.rank - left.rank)
    .map(({ portion }) => portion);
}

/** The user's foods that are not usual at `meal`. */
export function listOtherPortions(habits: FoodHabit[], meal: Meal): Portion[] {
  return habits.filter(({ meals }) => !isUsual(meals[meal])).map(getHabitPortion);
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

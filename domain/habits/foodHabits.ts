import { toEpochDay, type CalendarDate } from "../calendarDate";
import { getEntryPortion, type Entry } from "../entry";
import { compareEntriesByLogOrder } from "../entryOrder";
import type { Food } from "../food";
import type { Meal } from "../meal";
import { repeatPortion, type Portion } from "../portion";

/** How the user logs one food at one meal. */
export type MealHabit = { score: number; dates: Set<CalendarDate>; lastPortion: Portion };

/** How the user logs one food. */
export type FoodHabit = {
  food: Food;
  logCount: number;
  /** The most recent amount; `null` for an own food that has not been logged. */
  lastPortion: Portion | null;
  /** Logs at any meal, each weighted by how recent it is. */
  score: number;
  meals: Partial<Record<Meal, MealHabit>>;
};

const SCORE_HALF_LIFE_DAYS = 14;

/**
 * Returns a function from a food's snapshot to its current version: the user's correction of a
 * product, the edited custom food or recipe, or `undefined` for a deleted one.
 */
export function createCurrentFoodLookup(customFoods: Food[], products: Food[]) {
  const foodsById = new Map([...customFoods, ...products].map((food) => [food.id, food]));
  const customFoodsByBarcode = new Map(customFoods.map((food) => [food.barcode, food]));
  return (food: Food): Food | undefined => {
    if (food.source === "custom" || food.source === "recipe") return foodsById.get(food.id);
    const correction = food.barcode ? customFoodsByBarcode.get(food.barcode) : undefined;
    return correction ?? foodsById.get(food.id) ?? food;
  };
}

type HabitSources = {
  entries: Entry[];
  customFoods: Food[];
  products: Food[];
  today: CalendarDate;
};

/** One habit for each food that the user has logged, created or scanned; highest score first. */
export function buildFoodHabits({
  entries,
  customFoods,
  products,
  today,
}: HabitSources): FoodHabit[] {
  const findCurrentFood = createCurrentFoodLookup(customFoods, products);
  const habitsByFoodId = new Map<string, FoodHabit>();

  function findOrCreateHabit(snapshot: Food): FoodHabit | undefined {
    const food = findCurrentFood(snapshot);
    if (!food) return undefined;
    const habit = habitsByFoodId.get(food.id) ?? {
      food,
      logCount: 0,
      lastPortion: null,
      score: 0,
      meals: {},
    };
    habitsByFoodId.set(food.id, habit);
    return habit;
  }

  // The newest entry gives the last portion, so older ones of the same food and meal only count.
  const habitsByMealAndFood = new Map<string, { habit: FoodHabit; mealHabit: MealHabit }>();
  function startMealHabit(entry: Entry) {
    const loggedPortion = getEntryPortion(entry);
    const habit = loggedPortion && findOrCreateHabit(loggedPortion.food);
    if (!habit) return undefined;
    const lastPortion = repeatPortion(loggedPortion, habit.food);
    habit.lastPortion ??= lastPortion;
    const mealHabit = (habit.meals[entry.meal] ??= { score: 0, dates: new Set(), lastPortion });
    return { habit, mealHabit };
  }

  const todayEpochDay = toEpochDay(today);
  for (const entry of [...entries].sort(compareEntriesByLogOrder).reverse()) {
    const key = `${entry.meal}:${entry.foodId}`;
    const habitPair = habitsByMealAndFood.get(key) ?? startMealHabit(entry);
    if (!habitPair) continue;
    habitsByMealAndFood.set(key, habitPair);
    const weight = 0.5 ** ((todayEpochDay - toEpochDay(entry.date)) / SCORE_HALF_LIFE_DAYS);
    habitPair.habit.logCount += 1;
    habitPair.habit.score += weight;
    habitPair.mealHabit.score += weight;
    habitPair.mealHabit.dates.add(entry.date);
  }
  for (const food of [...customFoods, ...products]) findOrCreateHabit(food);

  return [...habitsByFoodId.values()].sort((left, right) => right.score - left.score);
}

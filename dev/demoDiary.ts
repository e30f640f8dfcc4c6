import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from "pure-rand";
import { v5 as createNameBasedUuid } from "uuid";
import { addCalendarDays, listDates, type CalendarDate } from "@/domain/calendarDate";
import { createEntryContent } from "@/domain/entry";
import { GRAMS_RANGE } from "@/domain/food";
import { suggestCarbAndFatGoals } from "@/domain/goalSuggestion";
import { MEALS, type Meal } from "@/domain/meal";
import { clampToRange, roundHalfUp } from "@/domain/numbers";
import { DEFAULT_REMINDER_TIME, type Profile } from "@/domain/profile";
import type { RecordChange } from "@/domain/sync/record";
import {
  createGoalChange,
  createProfileChange,
  createWeighInChange,
} from "@/domain/sync/recordChanges";
import { createGramsPortion } from "@/domain/portion";
import { getInstantInZone } from "@/domain/timeZone";
import { getWeekdayIndex } from "@/domain/week";
import { getMenuPortions, WEEKDAY_MENUS, WEEKEND_MENUS, type MenuPortion } from "./demoMenus";
import { listStapleFoods } from "./tableFoods";

const ID_NAMESPACE = "0b6f3d52-8c1a-4e7b-a3d9-5f2c7e9b1a64";
const PROTEIN_GOAL_G = 160;
const KCAL_GOAL = 2400;
const SATURDAY_INDEX = 5;
const MS_PER_HOUR = 3_600_000;
const MEAL_HOURS: Record<Meal, number> = { breakfast: 8, lunch: 13, snack: 16, dinner: 19 };

/** An exponential approach, which is a gentle cut over months and still plausible over years. */
const WEIGHT_CURVE = { finalKg: 76, totalLossKg: 12, timeConstantDays: 240 };

type DemoDiaryOptions = {
  endDate: CalendarDate;
  dayCount: number;
  timeZone: string;
  /** May be fractional, such as `50_000 / 3650`. Defaults to each day's menus: about 14. */
  entriesPerDay?: number;
  /** Defaults to 0. */
  customFoodCount?: number;
  seed?: number;
};

type DiaryContext = DemoDiaryOptions & { seed: number; startDate: CalendarDate };
type MealPortion = MenuPortion & { meal: Meal };

function deriveId({ seed }: DiaryContext, name: string): string {
  return createNameBasedUuid(`${seed}:${name}`, ID_NAMESPACE);
}

function createRandom(context: DiaryContext, name: string): RandomGenerator {
  return xoroshiro128plus(Number.parseInt(deriveId(context, name).slice(0, 8), 16));
}

function getItemCyclically<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error("items must not be empty");
  return item;
}

function generateOnboardingRecords({ startDate, timeZone }: DiaryContext): RecordChange[] {
  const profile: Profile = {
    sex: "m",
    birthYear: 1993,
    heightCm: 181,
    targetWeightKg: 80,
    adaptiveGoals: false,
    reminderOn: false,
    reminderTime: DEFAULT_REMINDER_TIME,
    timezone: timeZone,
    units: "metric",
    createdAt: getInstantInZone(startDate, "00:00", timeZone),
  };
  const goalValues = {
    proteinGoalG: PROTEIN_GOAL_G,
    kcalGoal: KCAL_GOAL,
    ...suggestCarbAndFatGoals(KCAL_GOAL, PROTEIN_GOAL_G),
  };
  return [
    createProfileChange(profile),
    createGoalChange({ date: startDate, source: "manual", ...goalValues }),
  ];
}

function generateCustomFoods(context: DiaryContext): RecordChange[] {
  const staples = listStapleFoods();
  return Array.from({ length: context.customFoodCount ?? 0 }, (_, index) => {
    const { id: stapleId, ...staple } = getItemCyclically(staples, index);
    const batchNumber = Math.floor(index / staples.length) + 1;
    const brand = batchNumber === 1 ? "Meal prep" : `Meal prep ${batchNumber}`;
    return {
      kind: "food",
      id: deriveId(context, `food:${stapleId}:${batchNumber}`),
      data: { ...staple, source: "custom", externalId: null, brand },
    };
  });
}

function generateWeighIn(
  context: DiaryContext,
  date: CalendarDate,
  dayIndex: number,
): RecordChange {
  const { finalKg, totalLossKg, timeConstantDays } = WEIGHT_CURVE;
  const trendKg = finalKg + totalLossKg * Math.exp(-dayIndex / timeConstantDays);
  const noiseKg =
    unsafeUniformIntDistribution(-45, 45, createRandom(context, `weight:${date}`)) / 100;
  return createWeighInChange({ date, kg: roundHalfUp(trendKg + noiseKg, 1) });
}

function chooseDayPortions(context: DiaryContext, date: CalendarDate): MealPortion[] {
  const random = createRandom(context, `menu:${date}`);
  const menus = getWeekdayIndex(date) >= SATURDAY_INDEX ? WEEKEND_MENUS : WEEKDAY_MENUS;
  return MEALS.flatMap((meal) => {
    const menuIndex = unsafeUniformIntDistribution(0, menus[meal].length - 1, random);
    return getMenuPortions(getItemCyclically(menus[meal], menuIndex)).map(({ food, grams }) => ({
      meal,
      food,
      grams: (grams * unsafeUniformIntDistribution(85, 112, random)) / 100,
    }));
  });
}

/** Samples `portions` evenly to `entryCount`, and scales the grams to keep a similar day total. */
function resamplePortions(portions: MealPortion[], entryCount: number): MealPortion[] {
  const step = portions.length / entryCount;
  return Array.from({ length: entryCount }, (_, index) => {
    const portion = getItemCyclically(portions, Math.floor(index * step));
    return { ...portion, grams: clampToRange(Math.round(portion.grams * step), GRAMS_RANGE) };
  });
}

function generateEntries(
  context: DiaryContext,
  date: CalendarDate,
  dayIndex: number,
): RecordChange[] {
  const portions = chooseDayPortions(context, date);
  const { entriesPerDay = portions.length, timeZone } = context;
  const entryCount =
    Math.round((dayIndex + 1) * entriesPerDay) - Math.round(dayIndex * entriesPerDay);
  const midnightMs = getInstantInZone(date, "00:00", timeZone);

  return resamplePortions(portions, entryCount).map(({ meal, food, grams }, index) => ({
    kind: "entry",
    id: deriveId(context, `entry:${date}:${index}`),
    data: {
      date,
      meal,
      createdAt: midnightMs + MEAL_HOURS[meal] * MS_PER_HOUR + index,
      ...createEntryContent(createGramsPortion(food, grams)),
    },
  }));
}

/**
 * A profile, a goal, custom foods, and each day's weigh-in and entries. With the same seed and
 * first day, a longer diary contains every record of a shorter one unchanged.
 */
export function generateDemoDiary(options: DemoDiaryOptions): RecordChange[] {
  const startDate = addCalendarDays(options.endDate, 1 - options.dayCount);
  const context = { ...options, seed: options.seed ?? 1, startDate };
  return [
    ...generateOnboardingRecords(context),
    ...generateCustomFoods(context),
    ...listDates({ from: startDate, to: options.endDate }).flatMap((date, dayIndex) => [
      generateWeighIn(context, date, dayIndex),
      ...generateEntries(context, date, dayIndex),
    ]),
  ];
}

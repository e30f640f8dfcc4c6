import type { Gap } from "../daySummary";
import { combineDietClasses, isAllowedByDiet, type Diet } from "../diet";
import type { Food } from "../food";
import { sumGrams } from "../nutrients";
import { getDefaultPortion, getPortionSize, type Portion } from "../portion";
import type { DietClass, TableFood } from "../search/foodTable";
import { listRealisticPortions, type PortionOption } from "./realisticPortions";

/** A protein food that might be suggested: one of the user's own, or a staple from the table. */
export type GapFood = { usualPortion: Portion; isOwn: boolean; dietClass: DietClass | null };

export type GapPreferences = { diet: Diet; hiddenFoods: Pick<Food, "id" | "name">[] };

type CostedOption = PortionOption & { cost: number };

/** A food that may be suggested. `options` is ordered smallest first, and none costs under `cost`. */
type GapCandidate = {
  food: Food;
  isMainCourse: boolean;
  cost: number;
  options: CostedOption[];
};

/** One food or two. `shortfallG` is the protein still missing; 0 when they reach the goal. */
export type GapSuggestion = { portions: Portion[]; shortfallG: number };

type RankedSuggestion = GapSuggestion & { cost: number };

const MAX_SUGGESTIONS = 3;

/** Well under the 0.1 g to which protein is stored. */
const FLOAT_TOLERANCE_G = 0.001;

/** Orders the suggestions that reach the goal, lowest sum first. Two own foods cost about one staple. */
const COSTS = {
  ownFood: 1,
  staple: 2.5,
  /** For each position down the list of foods. */
  position: 0.02,
  /** For twice the usual amount. */
  enlargement: 0.8,
  perKcal: 0.001,
  /** For a pair of the same kind, such as chicken and turkey. */
  similarPair: 2,
};

/** `ingredients` has the table's record, if any, of each ingredient of a recipe. */
type FoodWithTableData = {
  portion: Portion;
  tableFood: TableFood | null;
  ingredients?: (TableFood | null)[];
};

/** The user's foods, each with what the table knows of it, then the staples that they lack. */
export function listGapFoods(ownFoods: FoodWithTableData[], staples: TableFood[]): GapFood[] {
  const usedEntryIds = new Set<number>();
  function createGapFood(food: FoodWithTableData, isOwn: boolean): GapFood[] {
    const { portion: usualPortion, tableFood, ingredients = [] } = food;
    if (!tableFood) {
      const dietClass = combineDietClasses(ingredients.map((item) => item?.diet ?? null));
      return [{ usualPortion, isOwn, dietClass }];
    }
    if (usedEntryIds.has(tableFood.entryId)) return [];
    usedEntryIds.add(tableFood.entryId);
    return [{ usualPortion, isOwn, dietClass: tableFood.diet }];
  }

  return [
    ...ownFoods.flatMap((food) => createGapFood(food, true)),
    ...staples.flatMap((tableFood) =>
      createGapFood({ portion: getDefaultPortion(tableFood.food), tableFood }, false),
    ),
  ];
}

/** The diet of a food that the table does not classify is known only to the user who logged it. */
function isSuggestible({ usualPortion, isOwn, dietClass }: GapFood, preferences: GapPreferences) {
  const { food } = usualPortion;
  // Each region's table has its own record of a food, under the same name.
  if (preferences.hiddenFoods.some(({ id, name }) => id === food.id || name === food.name)) {
    return false;
  }
  return (isOwn && dietClass === null) || isAllowedByDiet(dietClass, preferences.diet);
}

/** `foods` is ordered most usual first, and has each food once. */
export function buildGapCandidates(foods: GapFood[], preferences: GapPreferences): GapCandidate[] {
  return foods
    .filter((food) => isSuggestible(food, preferences))
    .map(({ usualPortion, isOwn, dietClass }, index) => {
      const foodCost = (isOwn ? COSTS.ownFood : COSTS.staple) + index * COSTS.position;
      const options = listRealisticPortions(usualPortion).map((option) => {
        const sizeRatio = getPortionSize(option.portion) / getPortionSize(usualPortion);
        const sizeCost = Math.max(0, sizeRatio - 1) * COSTS.enlargement;
        return { ...option, cost: foodCost + sizeCost + option.kcal * COSTS.perKcal };
      });
      const isMainCourse = dietClass === "meat" || dietClass === "pescatarian";
      return { food: usualPortion.food, isMainCourse, cost: foodCost, options };
    });
}

function createSuggestion(options: CostedOption[], gap: Gap, extraCost = 0): RankedSuggestion {
  return {
    portions: options.map(({ portion }) => portion),
    shortfallG: Math.max(0, sumGrams([gap.proteinG, ...options.map(({ proteinG }) => -proteinG)])),
    cost: options.reduce((total, { cost }) => total + cost, extraCost),
  };
}

/** The smallest portion that closes `gap` within its calories, or else the nearest. */
function findSingleSuggestion({ options }: GapCandidate, gap: Gap): RankedSuggestion | undefined {
  const optionsWithinKcal = options.filter(({ kcal }) => kcal <= gap.kcal);
  const option =
    optionsWithinKcal.find(({ proteinG }) => proteinG >= gap.proteinG) ?? optionsWithinKcal.at(-1);
  return option && createSuggestion([option], gap);
}

function isSimilarPair(first: GapCandidate, second: GapCandidate): boolean {
  if (first.isMainCourse && second.isMainCourse) return true;
  return first.food.category !== undefined && first.food.category === second.food.category;
}

/** The cheapest amounts of both foods that close `gap` within its calories, if under `maxCost`. */
function findPairSuggestion(first: GapCandidate, second: GapCandidate, gap: Gap, maxCost: number) {
  const pairCost = isSimilarPair(first, second) ? COSTS.similarPair : 0;
  let best: CostedOption[] | undefined;
  let bestCost = maxCost - pairCost;
  // As the first portion shrinks, the smallest second portion that closes the gap can only grow.
  let secondIndex = 0;
  for (const option of [...first.options].reverse()) {
    const missingG = gap.proteinG - option.proteinG - FLOAT_TOLERANCE_G;
    let secondOption = second.options[secondIndex];
    while (secondOption && secondOption.proteinG < missingG)
      secondOption = second.options[++secondIndex];
    if (!secondOption) break;
    if (option.kcal + secondOption.kcal > gap.kcal || option.cost + secondOption.cost >= bestCost)
      continue;
    best = [option, secondOption];
    bestCost = option.cost + secondOption.cost;
  }
  best?.sort((left, right) => right.proteinG - left.proteinG);
  return best && createSuggestion(best, gap, pairCost);
}

function findBestSuggestion(gap: Gap, candidates: GapCandidate[]): GapSuggestion | undefined {
  const singles = candidates.map((candidate) => findSingleSuggestion(candidate, gap));
  let [best] = singles
    .filter((suggestion) => suggestion !== undefined)
    .sort((left, right) => left.shortfallG - right.shortfallG || left.cost - right.cost);

  // Only foods with a shortfall of their own are paired.
  const pairCandidates = candidates.filter((_, index) => singles[index]?.shortfallG);
  for (const [index, first] of pairCandidates.entries()) {
    for (const second of pairCandidates.slice(index + 1)) {
      const maxCost = best?.shortfallG === 0 ? best.cost : Infinity;
      if (first.cost + second.cost < maxCost)
        best = findPairSuggestion(first, second, gap, maxCost) ?? best;
    }
  }
  return best;
}

/**
 * Up to `maxCount` suggestions within the calories of `gap`, with no food in more than one. If any
 * food or pair can close the gap, the first suggestion does.
 */
export function suggestForGap(
  gap: Gap,
  candidates: GapCandidate[],
  maxCount = MAX_SUGGESTIONS,
): GapSuggestion[] {
  const best = gap.proteinG > 0 && maxCount > 0 && findBestSuggestion(gap, candidates);
  if (!best) return [];
  const others = candidates.filter(({ food }) => !best.portions.some((used) => used.food === food));
  return [best, ...suggestForGap(gap, others, maxCount - 1)];
}

/** Words that start a table food's name and keep their capital within a sentence. */
const PROPER_NAME = /^(Greek|Quorn|Swiss|[A-Z]{2})/;

function getShortName({ name, source, brand }: Food, startsSentence: boolean): string {
  const [shortName = name] = name.split(/, | \(/);
  const isNamedByUser = source === "custom" || source === "recipe" || source === "import";
  if (startsSentence || isNamedByUser || brand || PROPER_NAME.test(shortName)) return shortName;
  return shortName.charAt(0).toLowerCase() + shortName.slice(1);
}

/** "Salmon and skyr would do it", or "Start with salmon" if it leaves a shortfall. */
export function summarizeSuggestion({ portions, shortfallG }: GapSuggestion): string {
  const names = portions
    .map(({ food }, index) => getShortName(food, index === 0 && shortfallG === 0))
    .join(" and ");
  return shortfallG === 0 ? `${names} would do it` : `Start with ${names}`;
}

import { GRAMS_RANGE, type Food, type WeighedFood } from "../food";
import { roundHalfUp } from "../numbers";
import { calculateNutrients, KCAL_PER_GRAM } from "../nutrients";
import {
  createGramsPortion,
  getDefaultPortion,
  type Portion,
  type WeighedPortion,
} from "../portion";

/** What is left of the day's goals. */
export type Gap = { proteinG: number; kcal: number };

/** `shortfallG` is the protein still missing after this portion; 0 when it reaches the goal. */
export type GapSuggestion = Portion & { shortfallG: number };

const MAX_SUGGESTIONS = 3;
const MIN_PROTEIN_SHARE_OF_KCAL = 0.2;
const MIN_PROTEIN_PER_100G = 3;

/** A realistic portion is from half to twice the usual one. */
const REALISTIC_FACTORS = { min: 0.5, max: 2 };

/** A portion grows beyond the usual one only up to this much protein. */
const MAX_ENLARGED_PROTEIN_G = 75;

/** Servings up to this size, such as eggs, scoops and slices, are suggested whole. */
const MAX_COUNTED_SERVING_G = 70;

function isProteinSource({ protein100, kcal100 }: WeighedFood): boolean {
  return (
    protein100 >= MIN_PROTEIN_PER_100G &&
    protein100 * KCAL_PER_GRAM.protein >= kcal100 * MIN_PROTEIN_SHARE_OF_KCAL
  );
}

/** The usual amount and the round amounts near it, smallest first. */
function listRealisticGrams({ food, grams: usualGrams }: WeighedPortion): number[] {
  const stepGrams =
    food.serving && food.serving.grams <= MAX_COUNTED_SERVING_G ? food.serving.grams : 10;
  const maxGrams = Math.min(usualGrams * REALISTIC_FACTORS.max, GRAMS_RANGE.max);
  const roundAmounts = Array.from({ length: Math.floor(maxGrams / stepGrams) }, (_, index) =>
    roundHalfUp((index + 1) * stepGrams, 3),
  ).filter((grams) => grams >= usualGrams * REALISTIC_FACTORS.min);
  return [usualGrams, ...roundAmounts].sort((left, right) => left - right);
}

/** The smallest realistic portion that closes `gap` within its calories, or else the nearest. */
function fitPortionToGap(usualPortion: WeighedPortion, gap: Gap): GapSuggestion | undefined {
  const { food } = usualPortion;
  const candidates = listRealisticGrams(usualPortion)
    .map((grams) => ({ grams, ...calculateNutrients(food, grams) }))
    .filter(({ kcal }) => kcal <= gap.kcal)
    .filter(
      ({ grams, proteinG }) => grams <= usualPortion.grams || proteinG <= MAX_ENLARGED_PROTEIN_G,
    )
    .map(({ grams, proteinG }) => ({
      ...createGramsPortion(food, grams),
      shortfallG: Math.max(0, roundHalfUp(gap.proteinG - proteinG, 1)),
    }));
  return candidates.find(({ shortfallG }) => shortfallG === 0) ?? candidates.at(-1);
}

function rankSuggestions(portions: Portion[], gap: Gap): GapSuggestion[] {
  return portions
    .filter((portion) => portion.grams !== null)
    .filter(({ food }) => isProteinSource(food))
    .flatMap((portion) => fitPortionToGap(portion, gap) ?? [])
    .sort((left, right) => left.shortfallG - right.shortfallG);
}

/** `usualPortions` is ordered most usual first, which breaks ties. `staples` fill the remainder. */
export function suggestGapPortions(
  gap: Gap,
  usualPortions: Portion[],
  staples: Food[],
): GapSuggestion[] {
  if (gap.proteinG <= 0) return [];
  const staplePortions = staples
    .filter((staple) => !usualPortions.some(({ food }) => food.id === staple.id))
    .map(getDefaultPortion);
  return [...rankSuggestions(usualPortions, gap), ...rankSuggestions(staplePortions, gap)].slice(
    0,
    MAX_SUGGESTIONS,
  );
}

import { hasWeight } from "../food";
import { isDrinkCategory } from "../foodCategory";
import { isInRange } from "../numbers";
import { getDefaultPortion, getPortionSize } from "../portion";
import { GRAMS_PER_UNIT, LIQUID_UNITS } from "../units";
import { findUnit } from "./amountUnits";
import { isBaseOf } from "./dishHeadings";
import type { FoodLookup } from "./foodLookup";
import { MAIN_CATEGORIES, MEAT_CATEGORIES } from "./foodWords";
import { isDescription, type TextPhrase } from "./phraseMerging";
import { hasOwnAmount } from "./phrases";
import type { TypedAmount } from "./typedAmount";
import { resolveTypedPortion, type AmountSettings } from "./typedPortion";

// Decides which of two foods owns the amount between them: "milk 300ml whey", "banana 30g whey".

/** A weight under this many servings of the food before it may be that of the food after it. */
const MIN_OWN_SERVING_COUNT = 1 / 3;
const NEXT_SERVING_COUNT_RANGE = { min: 0.75, max: 3 };

// A misfit is the absolute logarithm of a count of servings, plus these penalties.
const UNUSUAL_UNIT_PENALTY = 0.7;
const UNKNOWN_UNIT_PENALTY = 1.5;
const MIN_DECISIVE_MISFIT = 0.5;

type Fit = { servingCount: number; misfit: number };
type FitCalculator = (phrase: TextPhrase, amount: TypedAmount) => Promise<Fit | null>;

function createFitCalculator(lookup: FoodLookup, settings: AmountSettings): FitCalculator {
  return async ({ text }, amount) => {
    const match = await lookup.findBestMatch(text);
    if (!match) return null;
    const { food, ownItem } = match;
    const typed = resolveTypedPortion(food, { terms: text, amount }, settings);
    if (typed.amountError) return null;

    const unit = amount.unit ?? "";
    const usualPortion = ownItem?.usualPortion ?? getDefaultPortion(food);
    const servingCount = getPortionSize(typed.portion) / getPortionSize(usualPortion);
    const usualUnit = usualPortion.unit ?? (hasWeight(food) ? food.serving?.name : null);
    const isDrink = isDrinkCategory(food.category);
    const isUsualUnit =
      findUnit(usualUnit ?? "") === unit || (isDrink && (LIQUID_UNITS.has(unit) || unit === "cup"));
    const isUnknownUnit = typed.isEstimated || (LIQUID_UNITS.has(unit) && !isDrink);
    const penalty = isUnknownUnit ? UNKNOWN_UNIT_PENALTY : isUsualUnit ? 0 : UNUSUAL_UNIT_PENALTY;
    return { servingCount, misfit: Math.abs(Math.log(servingCount)) + penalty };
  };
}

function markAmbiguous(amount: TypedAmount, first: TextPhrase, second: TextPhrase): TypedAmount {
  const error = `“${amount.wording.join(" ")}” could be for ${first.text} or ${second.text}. Add a comma`;
  return { ...amount, error };
}

/** Questions a text's only amount if it is a weight directly before meat: "rice 6 oz chicken". */
async function questionSoleWeight(phrases: TextPhrase[], lookup: FoodLookup) {
  const [phrase, ...otherPhrases] = phrases.filter(hasOwnAmount);
  const amount = phrase?.amount;
  if (!phrase || !amount?.isTrailing || !amount.isBetweenFoods || otherPhrases.length > 0)
    return phrases;
  const next = phrases[phrases.indexOf(phrase) + 1];
  if (!next || !GRAMS_PER_UNIT.has(amount.unit ?? "")) return phrases;
  const findCategory = async ({ text }: TextPhrase) =>
    (await lookup.findBestMatch(text))?.food.category ?? "";
  if (
    MAIN_CATEGORIES.has(await findCategory(phrase)) ||
    !MEAT_CATEGORIES.has(await findCategory(next))
  )
    return phrases;
  return phrases.map((other) =>
    other === phrase ? { ...phrase, amount: markAmbiguous(amount, phrase, next) } : other,
  );
}

/** The grams of "bar 20g protein" or "bar (20g protein)". */
function findStatedProtein(phrase?: TextPhrase, next?: TextPhrase): TypedAmount | null {
  if (!phrase || !next || !/^(protein|eiwei(ß|ss))$/i.test(next.text)) return null;
  if (next.amount) return next.link === "detail" && next.amount.unit === "g" ? next.amount : null;
  const { amount } = phrase;
  return amount?.unit === "g" && amount.isTrailing && amount.isBetweenFoods ? amount : null;
}

/** A food's stated protein is neither its weight nor protein powder. */
function questionStatedProtein(phrases: TextPhrase[]): TextPhrase[] {
  return phrases.flatMap((phrase, index) => {
    if (findStatedProtein(phrases[index - 1], phrase)) return [];
    const amount = findStatedProtein(phrase, phrases[index + 1]);
    if (!amount) return [phrase];
    const error = `“${amount.quantity} g” could be its protein or its weight. Choose the amount`;
    return [{ ...phrase, amount: { ...amount, error } }];
  });
}

/**
 * Moves a weight that is too small for the food before it to the food after it. The later amounts
 * of the run move with it: "porridge 60g oats 150g yogurt".
 */
async function moveWeightsForward(typedPhrases: TextPhrase[], calculateFit: FitCalculator) {
  const phrases = [...typedPhrases];
  for (let index = 0; index < phrases.length; index++) {
    const [phrase, next] = [phrases[index], phrases[index + 1]];
    if (!phrase?.amount?.isTrailing || !next || !GRAMS_PER_UNIT.has(phrase.amount.unit ?? ""))
      continue;
    const endIndex = phrases.findIndex(
      ({ amount }, laterIndex) =>
        laterIndex >= index && !(amount?.isTrailing && amount.isBetweenFoods),
    );
    if (phrases[endIndex]?.amount !== null) continue;
    const ownFit = await calculateFit(phrase, phrase.amount);
    if (ownFit && ownFit.servingCount >= MIN_OWN_SERVING_COUNT) continue;
    const nextFit = isDescription(next) ? null : await calculateFit(next, phrase.amount);
    if (!ownFit || !nextFit || !isInRange(nextFit.servingCount, NEXT_SERVING_COUNT_RANGE)) continue;

    const run = phrases.slice(index, endIndex + 1);
    const shiftedRun = run.map((runPhrase, runIndex) => {
      const amount = run[runIndex - 1]?.amount;
      return amount
        ? { ...runPhrase, link: "stop" as const, amount: { ...amount, isTrailing: false } }
        : { ...runPhrase, amount: null };
    });
    phrases.splice(index, run.length, ...shiftedRun);
  }
  return phrases;
}

/**
 * Moves a measure to the food before it, if it fits that one better. One that fits both stands
 * on the side that the text's previous amount does, and without such an amount it is questioned.
 */
async function moveMeasuresBack(typedPhrases: TextPhrase[], calculateFit: FitCalculator) {
  const phrases = [...typedPhrases];
  for (let index = 1; index < phrases.length; index++) {
    const [previous, phrase] = [phrases[index - 1], phrases[index]];
    const amount = phrase?.amount;
    if (!previous || previous.amount || !phrase || !amount?.unit) continue;
    if (!amount.isBetweenFoods || amount.isTrailing) continue;
    const previousFit = await calculateFit(previous, amount);
    const ownFit = await calculateFit(phrase, amount);
    if (!previousFit || !ownFit || isBaseOf(phrase.text, previous.text)) continue;

    const gain = ownFit.misfit - previousFit.misfit;
    const fitsBoth = Math.abs(gain) < MIN_DECISIVE_MISFIT;
    const earlierAmount = phrases.slice(0, index).findLast(hasOwnAmount)?.amount;
    if (fitsBoth && !earlierAmount) {
      phrases[index] = { ...phrase, amount: markAmbiguous(amount, previous, phrase) };
    } else if (fitsBoth ? earlierAmount?.isTrailing : gain > 0) {
      phrases[index - 1] = { ...previous, amount: { ...amount, isTrailing: true } };
      phrases[index] = { ...phrase, link: "comma", amount: null };
    }
  }
  return phrases;
}

/** `phrases` with each amount that stands between two foods on the one that it fits. */
export async function assignAmounts(
  phrases: TextPhrase[],
  lookup: FoodLookup,
  settings: AmountSettings,
): Promise<TextPhrase[]> {
  const calculateFit = createFitCalculator(lookup, settings);
  const weighedPhrases = await moveWeightsForward(questionStatedProtein(phrases), calculateFit);
  return moveMeasuresBack(await questionSoleWeight(weighedPhrases, lookup), calculateFit);
}

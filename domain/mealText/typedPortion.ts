import pluralize from "pluralize";
import { GRAMS_RANGE, hasWeight, type Food, type ServingFood, type WeighedFood } from "../food";
import { formatNumber, roundHalfUp } from "../numbers";
import {
  createPortion,
  findPortionError,
  getDefaultPortion,
  SERVING_UNIT,
  type Portion,
} from "../portion";
import type { Region } from "../search/region";
import { GRAMS_PER_UNIT, type FoodUnit } from "../units";
import { BULK_UNITS, findUnit, isAbsoluteUnit } from "./amountUnits";
import { PRODUCE_CATEGORIES } from "./foodWords";
import type { TypedAmount } from "./typedAmount";
import {
  findDescribedMeasure,
  findPieceWeight,
  findSizedMeasure,
  findSizeWeight,
  findUnitWeight,
  getServingWeight,
  resizeWeight,
  type UnitWeight,
} from "./unitWeights";

/** What was typed for one food: `terms` name it. */
export type FoodQuery = { terms: string; amount: TypedAmount | null };

export type AmountSettings = { region: Region; foodUnit: FoodUnit };

/** With an `amountError`, which is text for the user, `portion` is the usual one instead. */
export type TypedPortion = { portion: Portion; amountError: string | null; isEstimated: boolean };

type Conversion = { portion: Portion | null; isEstimated?: boolean; error?: string };

// Bounds for reading a number that has no unit.
const MAX_SERVING_COUNT = 4;
const MAX_LARGE_PIECE_COUNT = 12;
const MAX_COUNTED_GRAMS = 750;
const MAX_COUNTED_GRAMS_WITH_OUNCES = 400;
const MIN_UNAMBIGUOUS_GRAMS = 20;
const MIN_SHARE_OF_SERVING = 1 / 3;
/** A piece below this share of a serving is not what "a popcorn" or "2 rice" means. */
const MIN_UNNAMED_PIECE_SHARE = 1 / 6;
/** With food in ounces, a number is grams once its ounces would exceed this many servings. */
const MAX_SERVINGS_IN_OUNCES = 6;

/** Shakes are sold by their protein, so "30g protein shake" is not a weight. */
const MAX_SHAKE_PROTEIN_G = 50;
const MIN_SHAKE_GRAMS = 200;

/** The share of a can's net weight that is left after draining. */
const DRAINED_FISH_SHARE = 0.75;
const DRAINED_SHARE = 0.6;
const DRAINED_NAME = /drained|abgetropft|(bohnen|erbsen|linsen), dose|im eigenen saft/i;
/** Pulses in their liquid have less protein than this. */
const MIN_DRAINED_LEGUME_PROTEIN_100 = 6.5;

const PIECE_COUNT_IN_NAME = /\b(\d{1,2})(?![\d.%/"]| ?(?:oz|fl|in\b|inch|lb|g\b|cheese))/i;

function listWords(terms: string): string[] {
  return terms.toLowerCase().split(" ");
}

function hasPlural(terms: string): boolean {
  return listWords(terms).some((word) => /[^su]s$/.test(word) || word === "eier");
}

/** The measure that `terms` name: the slice of "2 pizza slices", the egg of "3 egg omelette". */
function findNamedPiece(food: WeighedFood, { terms, amount }: FoodQuery): UnitWeight | undefined {
  const words = listWords(terms.split(/,| with/)[0] ?? "");
  const startsWithEggs = words[0] === "eggs" || (words[0] === "egg" && !hasPlural(terms));
  const nouns = startsWithEggs && amount?.form !== "article" ? ["egg"] : [];
  return [...nouns, ...words.slice(-1)]
    .map((word) => findUnit(word) ?? pluralize.singular(word))
    .flatMap((noun) => (noun === "packet" ? [noun, "pouch"] : noun))
    .filter((noun) => !isAbsoluteUnit(noun) && noun !== amount?.size)
    .map((noun) => findSizedMeasure(food, noun, amount?.size ?? null))
    .find(Boolean);
}

function findCountedWeight(food: WeighedFood, terms: string, amount: TypedAmount): UnitWeight {
  const { quantity, size } = amount;
  // "A large fries" is a serving, and not one fry.
  const isOneServing = quantity <= 1 && hasPlural(terms);
  const namedPiece = isOneServing ? undefined : findNamedPiece(food, { terms, amount });
  if (namedPiece && !namedPiece.isEstimated && size !== "medium") return namedPiece;

  const piece = findPieceWeight(food);
  const isCountable =
    piece &&
    ((quantity > 1 && hasPlural(terms)) ||
      quantity > MAX_SERVING_COUNT ||
      piece.grams >= food.defaultPortionG * MIN_UNNAMED_PIECE_SHARE);
  const unnamedPiece = isCountable
    ? findSizedMeasure(food, findUnit(piece.unit) ?? piece.unit.toLowerCase(), size)
    : undefined;
  // "1 cauliflower" is a whole one, for which a serving is only a guess.
  const isWholeProduce = !hasPlural(terms) && PRODUCE_CATEGORIES.has(food.category ?? "");
  return (
    findSizeWeight(food, size) ??
    namedPiece ??
    unnamedPiece ??
    resizeWeight({ ...getServingWeight(food), isEstimated: isWholeProduce }, size)
  );
}

/** What a number without a unit is for `food`: a count of `piece`, a weight, or unclear. */
function classifyNumeral(
  food: WeighedFood,
  piece: UnitWeight,
  { terms, amount }: FoodQuery & { amount: TypedAmount },
  foodUnit: FoodUnit,
): "count" | "g" | "oz" | "unclear" {
  const { quantity, isTrailing } = amount;
  const hasPieces = piece.unit !== SERVING_UNIT;
  const countedGrams = quantity * piece.grams;
  const countsPlural =
    hasPieces &&
    hasPlural(terms) &&
    (quantity <= MAX_LARGE_PIECE_COUNT || (!isTrailing && countedGrams <= MAX_COUNTED_GRAMS));
  if (countsPlural) return "count";

  if (foodUnit === "oz") {
    const isPieceNamed = listWords(terms).includes(piece.unit.split(" ").at(-1) ?? "");
    const isCount = isTrailing
      ? quantity <= 1 || (isPieceNamed && countedGrams <= MAX_COUNTED_GRAMS_WITH_OUNCES)
      : quantity <= MAX_SERVING_COUNT;
    if (isCount) return "count";
    const servingCount = (quantity * (GRAMS_PER_UNIT.get("oz") ?? 1)) / food.defaultPortionG;
    if (servingCount <= MAX_SERVINGS_IN_OUNCES) return "oz";
    return quantity >= MIN_UNAMBIGUOUS_GRAMS ? "g" : "unclear";
  }

  if (quantity <= MAX_SERVING_COUNT) return "count";
  if (quantity >= MIN_UNAMBIGUOUS_GRAMS) return "g";
  const canBeCount = hasPieces && countedGrams <= MAX_COUNTED_GRAMS;
  const canBeGrams =
    (isTrailing || !hasPlural(terms)) && quantity >= food.defaultPortionG * MIN_SHARE_OF_SERVING;
  if (canBeCount && canBeGrams && !isTrailing) return "count";
  if (canBeCount === Boolean(canBeGrams)) return "unclear";
  return canBeCount ? "count" : "g";
}

/** The share of a menu item that a count of its pieces is: 6 of "10 Chicken McNuggets". */
function convertPieceCount(food: Food, { quantity, unit }: TypedAmount): Conversion | null {
  const pieceCount = Number(PIECE_COUNT_IN_NAME.exec(food.name)?.[1]);
  const countsPieces = unit === "piece" || (unit === null && quantity > 2 && quantity <= 50);
  if (food.source !== "menustat" || !countsPieces || !(pieceCount > 1)) return null;
  const servingCount = roundHalfUp(quantity / pieceCount, 3);
  return { portion: createPortion(food, { quantity: servingCount, unit: SERVING_UNIT }) };
}

function isDrained({ name, category, protein100 }: WeighedFood): boolean {
  return (
    DRAINED_NAME.test(name) ||
    (category === "legume" && protein100 >= MIN_DRAINED_LEGUME_PROTEIN_100)
  );
}

/** The weight on a can includes the liquid, which the values of a drained food do not. */
function convertCanWeight(
  food: WeighedFood,
  terms: string,
  { quantity, unit, wording }: TypedAmount,
): Conversion | null {
  const unitGrams = GRAMS_PER_UNIT.get(unit ?? "");
  const isCan = wording.some((word) => findUnit(word) === "can");
  if (!unitGrams || !isCan || !isDrained(food) || /drained|abgetropft/i.test(terms)) return null;
  const share = food.category === "fish" ? DRAINED_FISH_SHARE : DRAINED_SHARE;
  const grams = Math.round(quantity * unitGrams * share);
  return { portion: createPortion(food, { quantity: grams, unit: "g" }), isEstimated: true };
}

function convertWeighedAmount(
  food: WeighedFood,
  query: FoodQuery & { amount: TypedAmount },
  { region, foodUnit }: AmountSettings,
): Conversion {
  const { form, quantity, unit, size, wording } = query.amount;
  const isShake = food.category === "supplement" && food.defaultPortionG >= MIN_SHAKE_GRAMS;
  if (isShake && unit === "g" && quantity <= MAX_SHAKE_PROTEIN_G) {
    return {
      portion: null,
      error: `“${quantity} g” could be its protein or its weight. Type x1 for one serving`,
    };
  }
  const typedWords = [...wording, ...listWords(`${size ?? ""} ${query.terms.replaceAll(",", "")}`)];
  const weight =
    findDescribedMeasure(food, typedWords, unit) ??
    (unit
      ? findUnitWeight(food, { unit, size }, region)
      : findCountedWeight(food, query.terms, query.amount));
  const reading = form === "numeral" ? classifyNumeral(food, weight, query, foodUnit) : "count";
  if (reading === "unclear") {
    const number = formatNumber(quantity, 2);
    const weightWord = foodUnit === "g" ? "grams" : "ounces";
    const error = `“${number}” could be ${weightWord} or servings. Type ${number} ${foodUnit} or x${number}`;
    return { portion: null, error };
  }
  if (reading !== "count") return { portion: createPortion(food, { quantity, unit: reading }) };
  // Half a teaspoon of a dried herb is less than an entry can hold.
  if (quantity > 0 && quantity * weight.grams < GRAMS_RANGE.min && !GRAMS_PER_UNIT.has(weight.unit))
    return {
      portion: createPortion(food, { quantity: GRAMS_RANGE.min, unit: "g" }),
      isEstimated: true,
    };
  const portion = createPortion(food, { quantity, unit: weight.unit }, weight.grams);
  return { portion, isEstimated: weight.isEstimated };
}

function convertServingAmount(
  food: ServingFood,
  { quantity, unit, form }: TypedAmount,
): Conversion {
  const servingUnit = food.servingSize?.unit ?? SERVING_UNIT;
  const knownUnit = findUnit(servingUnit) ?? servingUnit;
  const isWeight =
    isAbsoluteUnit(unit) ||
    (form === "numeral" && quantity >= MIN_UNAMBIGUOUS_GRAMS && servingUnit === SERVING_UNIT);
  if (isWeight && unit !== knownUnit) {
    return {
      portion: null,
      error: `“${food.name}” has no known weight. Type a number of servings`,
    };
  }
  const mayCountPieces = unit === "piece" || form === "numeral";
  if (servingUnit === SERVING_UNIT && mayCountPieces && quantity > MAX_SERVING_COUNT) {
    return {
      portion: null,
      error: `“${food.name}” is listed by the serving. Type x2 for two servings`,
    };
  }
  const countsServingUnit =
    unit === knownUnit || ((unit === null || unit === "piece") && !BULK_UNITS.has(knownUnit));
  return {
    portion: createPortion(food, {
      quantity,
      unit: countsServingUnit ? servingUnit : SERVING_UNIT,
    }),
  };
}

/** The portion of `food` that `query` asks for. Without an amount it is `usualPortion`. */
export function resolveTypedPortion(
  food: Food,
  { terms, amount: typedAmount }: FoodQuery,
  settings: AmountSettings,
  usualPortion: Portion = getDefaultPortion(food),
): TypedPortion {
  if (!typedAmount || typedAmount.error) {
    return { portion: usualPortion, amountError: typedAmount?.error ?? null, isEstimated: false };
  }
  // The size of "Fries, large" is already in its values.
  const isSizeInName = typedAmount.size && food.name.toLowerCase().includes(typedAmount.size);
  const quantity = roundHalfUp(typedAmount.quantity, 3);
  const amount = { ...typedAmount, quantity, size: isSizeInName ? null : typedAmount.size };

  const {
    portion,
    error,
    isEstimated = false,
  } = convertPieceCount(food, amount) ??
  (hasWeight(food)
    ? (convertCanWeight(food, terms, amount) ??
      convertWeighedAmount(food, { terms, amount }, settings))
    : convertServingAmount(food, amount));
  const amountError = error ?? (portion && findPortionError(portion));
  return portion && !amountError
    ? { portion, amountError: null, isEstimated }
    : { portion: usualPortion, amountError, isEstimated: false };
}

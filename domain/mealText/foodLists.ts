import { CLASS_TERMS, DISH_TERMS } from "../search/lexicon";
import { splitWords } from "../search/terms";
import { isBaseOf } from "./dishHeadings";
import { getLastNoun, listTerms, type FoodLookup, type Match } from "./foodLookup";
import {
  ACCOMPANIMENT_TERMS,
  DISH_CATEGORIES,
  FLAVOUR_TERMS,
  FLAVOURED_CATEGORIES,
  INGREDIENT_CATEGORIES,
  isBreadAndSpread,
  MEAT_CATEGORIES,
  PRODUCE_CATEGORIES,
  SEASONING_TERMS,
  SIDE_TERMS,
} from "./foodWords";
import { countUntypedTerms, hasGeneralizedTerm, hasSameSubject, hasWord } from "./labelComparison";
import { isPlural } from "./nameSpans";
import type { FoodWord } from "./textItems";
import { joinTokens } from "./tokens";

// Tells a list of food names, such as "eggs toast coffee", from one name that consists of several.

/** A name's last noun, and the category of its food. */
type NamedFood = { noun: string; category: string };

const MAX_UNTYPED_TERM_COUNT = 1;

export function findEachMatch(names: FoodWord[][], lookup: FoodLookup) {
  return Promise.all(
    names.map(async (name) => lookup.findBestMatch(await lookup.selectText(name))),
  );
}

function isIngredient({ noun, category }: NamedFood): boolean {
  return INGREDIENT_CATEGORIES.has(category) && noun !== "potato" && noun !== "cereal";
}

/** Whether one of the two can say what the other is made from or tastes of: "turkey chorizo". */
function canFormName(first: NamedFood, second: NamedFood): boolean {
  // Produce comes in no flavours, but in varieties: "plum tomato", "chestnut mushrooms".
  if (PRODUCE_CATEGORIES.has(second.category) && !DISH_TERMS.has(second.noun)) {
    return CLASS_TERMS.has(second.noun)
      ? isIngredient(first)
      : first.category === "fruit" && second.category === "vegetable";
  }
  const isMeatProduct =
    MEAT_CATEGORIES.has(first.category) &&
    (MEAT_CATEGORIES.has(second.category) || second.category === "fat");
  const endsInFlavour =
    second.category === "dessert" ||
    (/^(bar|supplement|yogurt)$/.test(first.category) &&
      SEASONING_TERMS.has(second.noun) &&
      !SIDE_TERMS.has(second.noun));
  return (
    isIngredient(first) ||
    isMeatProduct ||
    endsInFlavour ||
    first.category === second.category ||
    [first, second].some(({ category }) => DISH_CATEGORIES.has(category))
  );
}

/** Whether the last of `names` only says again what the one before it is: "bran flakes cereal". */
export async function repeatsFood(names: FoodWord[][], lookup: FoodLookup): Promise<boolean> {
  const [previous, last] = await findEachMatch(names.slice(-2), lookup);
  const isClassName = listTerms(joinTokens(names.at(-1) ?? [])).every((term) =>
    CLASS_TERMS.has(term),
  );
  return (
    previous?.food.id === last?.food.id ||
    (isClassName &&
      previous?.food.category === last?.food.category &&
      FLAVOURED_CATEGORIES.has(last?.food.category ?? ""))
  );
}

/** Whether `names` are a list. `isNamed` says that the table has one food for all of them. */
export async function isFoodList(
  names: FoodWord[][],
  isNamed: boolean,
  lookup: FoodLookup,
): Promise<boolean> {
  const nouns = names.map((name) => getLastNoun(joinTokens(name)));
  const isSide = (index: number) => SIDE_TERMS.has(nouns.at(index) ?? "");
  const sideCount = nouns.filter((noun) => SIDE_TERMS.has(noun)).length;
  const areSides =
    sideCount > 2 || (sideCount === names.length && !FLAVOUR_TERMS.has(nouns[0] ?? ""));
  const lastNoun = names.at(-1)?.length === 1 ? (nouns.at(-1) ?? "") : "";
  const endsInAccompaniment = ACCOMPANIMENT_TERMS.has(lastNoun);
  if (names.length === 2 && isBreadAndSpread(nouns[0] ?? "", lastNoun)) return true;
  if ((isNamed && !areSides) || (DISH_TERMS.has(lastNoun) && !endsInAccompaniment)) return false;

  const matches = await findEachMatch(names, lookup);
  const foods = nouns.map((noun, index) => ({
    noun,
    category: matches[index]?.food.category ?? "",
  }));
  const [first, second] = foods;
  const [beforeLast, last] = foods.slice(-2);
  if (!first || !second || !beforeLast || !last || (await repeatsFood(names, lookup))) return false;
  if (SEASONING_TERMS.has(first.noun) && second.category !== "fruit") return false;
  if (areSides) return true;
  if (endsInAccompaniment) return !isIngredient(beforeLast);
  if (names.length === 2) return !canFormName(first, second);
  const isFlavoured = FLAVOUR_TERMS.has(beforeLast.noun) && FLAVOURED_CATEGORIES.has(last.category);
  return !isFlavoured || isSide(-1) || isSide(-3);
}

/** The first plural that ends a food before the last: in "eggs bagel", but not "eggs omelette". */
export function findInnerPlural(names: FoodWord[][]): FoodWord | undefined {
  return names
    .slice(0, -1)
    .filter((name, index) => !isBaseOf(joinTokens(name), joinTokens(names[index + 1] ?? [])))
    .flatMap((name) => name.slice(-1))
    .find(({ word }) => isPlural(word));
}

/** Whether `match` is what `text` names, and not another food that happens to have its words. */
export function isNamedBy(
  { label, food, ownItem }: Match,
  text: string,
  innerPlural: FoodWord | undefined,
): boolean {
  if (ownItem) return true;
  if (food.brand) return splitWords(food.brand).some((word) => hasWord(text, word));
  if (innerPlural && !hasWord(label, innerPlural.word)) return false;
  if (food.category === "dish" && label.includes(" with ")) return false;
  // A label of one word is the text in another spacing: "water melon".
  if (listTerms(label).length === 1) return true;
  return (
    hasSameSubject(label, text) &&
    !hasGeneralizedTerm(label, text) &&
    countUntypedTerms(label, text) <= MAX_UNTYPED_TERM_COUNT
  );
}

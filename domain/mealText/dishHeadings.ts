import { isOptionalTerm } from "../search/label";
import { createTermSet, DISH_TERMS } from "../search/lexicon";
import { isAbsoluteUnit } from "./amountUnits";
import { getLastNoun, listExpandedTerms, listTerms, type FoodLookup } from "./foodLookup";
import { BASES_BY_DISH, BREAD_TERMS, OAT_TERMS, PORRIDGE_TERMS } from "./foodWords";
import type { TextPhrase } from "./phraseMerging";
import { hasOwnAmount } from "./phrases";

/** Words of a dish's name that are no ingredient of it. */
const STYLE_TERMS = createTermSet("breakfast burrito fruit garden green mixed side");
/** Dishes that consist of whatever is listed after them, and have no base to look for. */
const ASSEMBLED_DISH = /\b(stir fry|parfait|platter|hash|skillet|trail mix)$/i;

function isOatsOfPorridge(text: string, dishText: string): boolean {
  return OAT_TERMS.has(getLastNoun(text)) && PORRIDGE_TERMS.has(getLastNoun(dishText));
}

/** Whether `text` names what the dish in `dishText` is made from: the eggs of an omelette. */
export function isBaseOf(text: string, dishText: string): boolean {
  if (isOatsOfPorridge(text, dishText)) return true;
  const bases = BASES_BY_DISH.get(getLastNoun(dishText));
  return bases !== BREAD_TERMS && listTerms(text).some((term) => bases?.has(term));
}

/** The phrases that say what is in `dish`, up to the next that surely is another food. */
function listParts(dish: TextPhrase, laterPhrases: TextPhrase[]): TextPhrase[] {
  const [next] = laterPhrases;
  // "Shake 2 scoops whey 300ml milk" lists its parts without a link.
  const isBareHeading =
    !dish.amount && next?.link === "stop" && next.linkText === "" && hasOwnAmount(next);
  const opensList =
    ["with", "madeOf", "detail"].includes(next?.link ?? "") ||
    (isBareHeading && laterPhrases.some(({ text }) => isBaseOf(text, dish.text)));
  if (!opensList || isAbsoluteUnit(dish.amount?.unit ?? null)) return [];
  const endIndex = laterPhrases.findIndex(
    ({ link, linkText }) => link === "stop" && linkText !== "",
  );
  return laterPhrases
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter(({ link }) => link !== "without");
}

/** Whether `parts` have what the dish is named after, such as the ham of a ham sandwich. */
function isFillingListed(dish: TextPhrase, parts: TextPhrase[]): boolean {
  const text = dish.text
    .replace(/\w*burgers?$/i, "beef patty $&")
    .replace(/hot ?dogs?$/i, "frankfurter frank sausage bun")
    .replace(/^protein/i, "whey powder");
  const fillings = listTerms(text)
    .slice(0, -1)
    .filter((term) => !isOptionalTerm(term) && !STYLE_TERMS.has(term));
  const listedTerms = parts.flatMap((part) => listExpandedTerms(part.text));
  return fillings.length === 0 || fillings.some((term) => listedTerms.includes(term));
}

/** Whether `part` is the dish again, in full: "a bowl of cereal with 45 g of Cheerios". */
async function restatesDish(dish: TextPhrase, part: TextPhrase, lookup: FoodLookup) {
  const noun = getLastNoun(dish.text);
  const food = (await lookup.findBestMatch(part.text))?.food;
  return (
    getLastNoun(part.text) === noun ||
    isOatsOfPorridge(part.text, dish.text) ||
    (Boolean(food?.brand) && noun === "cereal" && food?.category === "grain")
  );
}

/**
 * The phrase to leave out so that a dish and its ingredients do not count twice: the dish of "a
 * sandwich with 2 slices of bread and 50 g ham", or the bread of "a ham sandwich on 2 slices of rye".
 */
export async function findDoubleCount(
  dish: TextPhrase,
  laterPhrases: TextPhrase[],
  lookup: FoodLookup,
): Promise<TextPhrase | null> {
  const parts = listParts(dish, laterPhrases);
  const [firstPart] = parts;
  if (!firstPart) return null;
  // In "ham sandwich on rye (150 g)", the amount is the sandwich's.
  const measuredParts = parts.filter(
    (part) => hasOwnAmount(part) && (!part.amount?.isTrailing || parts.length > 1),
  );
  for (const part of measuredParts) if (await restatesDish(dish, part, lookup)) return dish;

  const noun = getLastNoun(dish.text);
  const isItemized = firstPart.amount !== null && parts.filter(({ amount }) => amount).length > 1;
  const bases = BASES_BY_DISH.get(noun);
  if (!bases) {
    const isRecipe =
      firstPart.link === "madeOf" &&
      DISH_TERMS.has(noun) &&
      !/^(filled|stuffed)/.test(firstPart.linkText);
    return isItemized &&
      (isRecipe || ASSEMBLED_DISH.test(dish.text)) &&
      isFillingListed({ ...dish, text: dish.text.replace(ASSEMBLED_DISH, "dish") }, parts)
      ? dish
      : null;
  }

  const base = parts.find(({ text }) => listTerms(text).some((term) => bases.has(term)));
  if (bases !== BREAD_TERMS) {
    const isListed = base
      ? measuredParts.includes(firstPart) || isItemized || parts.length > 2
      : isItemized && firstPart.link === "madeOf";
    return isListed && isFillingListed(dish, parts) ? dish : null;
  }

  const isOnBase = base?.link === "with" && measuredParts.includes(base);
  if (!base || !(isItemized || isOnBase || measuredParts.includes(firstPart))) return null;
  const isComplete =
    isFillingListed(dish, parts) ||
    (isItemized && firstPart.link === "madeOf") ||
    measuredParts.length > 3;
  if (parts.length > 1 && isComplete) return dish;
  return hasOwnAmount(base) && (base.link === "with" || base.link === "madeOf") ? base : null;
}

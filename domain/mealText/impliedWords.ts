import { calculatePortionNutrients, getDefaultPortion } from "../portion";
import { COOKING_TERMS, DISH_TERMS, UNCOOKED_TERMS } from "../search/lexicon";
import { GRAMS_PER_UNIT } from "../units";
import { findUnit } from "./amountUnits";
import { getLastNoun, hasUnrequestedBrand, listTerms, type FoodLookup } from "./foodLookup";
import { hasOtherMeat, hasSameSubject } from "./labelComparison";
import { isDescription, type TextPhrase } from "./phraseMerging";
import { hasOwnAmount } from "./phrases";
import { invertLists, parseSet } from "./wordLists";

// Adds to each phrase's search text what the rest of the text implies about its food.

/** The word for the form of a food that a unit implies, and what a name of that form contains. */
const FORMS_BY_UNIT = new Map([
  ["can", { word: "canned", pattern: /canned|tinned|dose|konserve/i }],
  ["ear", { word: "cob", pattern: /cob/i }],
  ["pint", { word: "beer", pattern: /beer|lager/i }],
  ["slice", { word: "slices", pattern: /deli|slices/i }],
]);

/** The spice that a word means when it is measured in one of `SPICE_UNITS`. */
const SPICES_BY_WORD = invertLists({
  "black pepper": "pepper, ground pepper, cracked pepper",
  "cayenne pepper": "red pepper, ground red pepper",
  "chili powder": "chili, chilli, chile",
  "curry powder": "curry",
  "ground cloves": "clove, cloves",
  "ground coriander": "coriander",
  "ground paprika": "paprika",
  "vanilla extract": "vanilla",
});
const SPICE_UNITS = parseSet("pinch, sprinkle, tbsp, tsp");

const HOT_CEREAL = /^(oatmeal|porridge|grits|cream (rice|wheat))$/i;
/** A serving of hot cereal weighs at most this before cooking, and more after it. */
const MAX_DRY_CEREAL_GRAMS = 100;

const CHAIN_SAMPLE_SIZE = 8;
const ASSEMBLED_BOWL = / (burrito )?bowl$/i;
const SANDWICH_BREAD = /\b(bread|bun|roll|rye|sourdough|wheat|white|wholemeal)$/i;
const PROTEIN_SHAKE = /^(protein|whey|eiwei(ß|ss)) ?(shake|smoothie)$/i;
const SHAKE_LIQUID = /(\bmilk|\bwater|\bjuice|milch|wasser)\b/i;
const PROTEIN_POWDER = /\b(whey|powder|casein|isolate)\b|pulver\b/i;

/** A can of beans is canned, and a slice of turkey is deli meat. */
async function addUnitForm(phrase: TextPhrase, lookup: FoodLookup): Promise<TextPhrase> {
  const form = phrase.amount?.wording
    .map((word) => FORMS_BY_UNIT.get(findUnit(word) ?? ""))
    .find(Boolean);
  const match = form && (await lookup.findBestMatch(phrase.text));
  if (!form || !match?.isExact || match.ownItem || form.pattern.test(match.food.name))
    return phrase;
  const text = `${phrase.text}, ${form.word}`;
  const formMatch = await lookup.findBestMatch(text);
  const isFormFound =
    formMatch?.isExact &&
    !formMatch.food.brand &&
    form.pattern.test(formMatch.food.name) &&
    hasSameSubject(formMatch.label, text) &&
    !hasOtherMeat(formMatch.food.name, `${text} ${match.food.name}`);
  return isFormFound ? { ...phrase, text } : phrase;
}

/** A teaspoon of pepper is the spice, and so is the pepper that is listed after salt. */
function addSpiceForm(phrase: TextPhrase, previous: TextPhrase | undefined): TextPhrase {
  const isSeasoning = phrase.amount
    ? SPICE_UNITS.has(phrase.amount.unit ?? "")
    : /\b(salt|salz)$/i.test(previous?.text ?? "");
  const isFresh = phrase.words.some(({ word }) => word === "fresh");
  const text = isSeasoning && !isFresh ? SPICES_BY_WORD.get(phrase.text.toLowerCase()) : undefined;
  return text ? { ...phrase, text } : phrase;
}

/** "80g oatmeal" is weighed dry. */
function addDryForm(phrase: TextPhrase): TextPhrase {
  const { quantity = 0, unit = null } = phrase.amount ?? {};
  const grams = quantity * (GRAMS_PER_UNIT.get(unit ?? "") ?? 0);
  return HOT_CEREAL.test(phrase.text) && grams > 0 && grams <= MAX_DRY_CEREAL_GRAMS
    ? { ...phrase, text: `${phrase.text}, dry` }
    : phrase;
}

async function isChain(text: string, lookup: FoodLookup): Promise<boolean> {
  const brand = (await lookup.findBestMatch(text))?.food.brand;
  if (!brand || listTerms(brand).join("") !== listTerms(text).join("")) return false;
  return (await lookup.findMatches(text, CHAIN_SAMPLE_SIZE)).some(
    ({ food }) => food.source === "menustat",
  );
}

/** A number can pick a brand's item instead of measuring it: "6 McNuggets", "Core Power 42g". */
async function addItemNumber(phrase: TextPhrase, lookup: FoodLookup): Promise<TextPhrase> {
  const { quantity = 0, unit = null } = phrase.amount ?? {};
  const canBeInName =
    Number.isInteger(quantity) &&
    quantity > 2 &&
    quantity <= 50 &&
    [null, "piece", "g"].includes(unit);
  const match = canBeInName ? await lookup.findBestMatch(phrase.text) : null;
  if (!match?.food.brand || match.ownItem) return phrase;
  const text = `${phrase.text} ${quantity}`;
  const item = await lookup.findBestMatch(text);
  if (
    !item?.isExact ||
    item.food.brand !== match.food.brand ||
    !listTerms(item.label).includes(`${quantity}`)
  )
    return phrase;
  const { proteinG } = calculatePortionNutrients(getDefaultPortion(item.food));
  const isInName =
    unit === "g"
      ? Math.abs(proteinG - quantity) <= 1 && !PROTEIN_POWDER.test(item.label)
      : item.food.source === "menustat";
  return isInName ? { ...phrase, text, amount: null } : phrase;
}

/** A chain that stands alone, as in "McDonald's 10 nuggets and fries", sells the other foods. */
async function addChain(phrases: TextPhrase[], lookup: FoodLookup): Promise<TextPhrase[]> {
  for (const chain of phrases.length > 1 ? phrases.filter((phrase) => !hasOwnAmount(phrase)) : []) {
    if (!(await isChain(chain.text, lookup))) continue;
    const items = phrases.filter((phrase) => phrase !== chain);
    const nearestIndex = Math.max(0, phrases.indexOf(chain) - 1);
    const chainItems = await Promise.all(
      items.map(async (phrase, index) => {
        const text = `${chain.text} ${phrase.text}`;
        const mayBeChainItem =
          chain.link === "detail" ? index === nearestIndex : phrase.link !== "without";
        return mayBeChainItem && (await lookup.findBestMatch(text))?.isExact
          ? { ...phrase, text }
          : phrase;
      }),
    );
    if (chainItems.some((item, index) => item !== items[index])) return chainItems;
    // The chain's name stays in the nearest food, which then shows as only similar.
    return items.map((item, index) =>
      index === nearestIndex ? { ...item, text: `${chain.text} ${item.text}` } : item,
    );
  }
  return phrases;
}

function isCooked(text: string): boolean {
  return listTerms(text).some((term) => COOKING_TERMS.has(term));
}

/** A recipe weighs its meat, grains and vegetables before cooking. Its beans are usually canned. */
async function addRawForm(phrase: TextPhrase, lookup: FoodLookup): Promise<TextPhrase> {
  const match =
    lookup.prefersRaw && !isCooked(phrase.text) ? await lookup.findBestMatch(phrase.text) : null;
  if (!match || match.ownItem || !isCooked(match.food.name) || /bean|chickpea/i.test(phrase.text))
    return phrase;
  const text = `raw ${phrase.text}`;
  const rawMatch = await lookup.findBestMatch(text);
  const isRawFound =
    rawMatch?.isExact &&
    !rawMatch.food.brand &&
    listTerms(rawMatch.food.name).some((term) => UNCOOKED_TERMS.has(term));
  return isRawFound ? { ...phrase, text } : phrase;
}

/** "Turkey on rye" is a sandwich. */
async function addSandwich(phrase: TextPhrase, next: TextPhrase | undefined, lookup: FoodLookup) {
  const isOnBread =
    next?.linkText === "on" && SANDWICH_BREAD.test(next.text) && !hasOwnAmount(next);
  const isFilling = !hasOwnAmount(phrase) && phrase.link !== "with" && phrase.link !== "madeOf";
  const noun = getLastNoun(phrase.text);
  if (!isOnBread || !isFilling || (DISH_TERMS.has(noun) && noun !== "salad")) return phrase;
  const text = `${phrase.text} sandwich`;
  const match = await lookup.findBestMatch(text);
  return match?.isExact && !hasUnrequestedBrand(match, text) && hasSameSubject(match.label, text)
    ? { ...phrase, text }
    : phrase;
}

/** A protein shake that is made with milk or water is powder, and not a bottled drink. */
function addPowder(phrase: TextPhrase, laterPhrases: TextPhrase[]): TextPhrase {
  const [next] = laterPhrases;
  const ingredients = laterPhrases.map(({ text }) => text).join(" ");
  const isMixed =
    PROTEIN_SHAKE.test(phrase.text) &&
    !hasOwnAmount(phrase) &&
    (next?.link === "with" || next?.link === "madeOf" || next?.amount?.isBetweenFoods) &&
    SHAKE_LIQUID.test(ingredients) &&
    !PROTEIN_POWDER.test(ingredients);
  return isMixed ? { ...phrase, text: "whey protein", amount: null } : phrase;
}

/** A chain's bowl with a list of contents is those contents: "Chipotle bowl with steak and rice". */
async function dropChainBowl(phrases: TextPhrase[], lookup: FoodLookup): Promise<TextPhrase[]> {
  const [bowl, ...contents] = phrases;
  if (!bowl || !ASSEMBLED_BOWL.test(bowl.text) || contents.length < 2) return phrases;
  const text = bowl.text.replace(ASSEMBLED_BOWL, "");
  const isListed = contents[0]?.link !== "and" && (await isChain(text, lookup));
  return isListed ? [{ ...bowl, text }, ...contents] : phrases;
}

export async function addImpliedWords(phrases: TextPhrase[], lookup: FoodLookup) {
  const chainPhrases = await addChain(await dropChainBowl(phrases, lookup), lookup);
  const hasSandwich = phrases.some(({ text }) => /sandwich/i.test(text));
  return Promise.all(
    chainPhrases.map(async (typedPhrase, index) => {
      const laterPhrases = chainPhrases.slice(index + 1);
      const [next] = laterPhrases;
      let phrase = addPowder(addSpiceForm(typedPhrase, chainPhrases[index - 1]), laterPhrases);
      if (!hasSandwich) phrase = await addSandwich(phrase, next, lookup);
      phrase = await addUnitForm(phrase, lookup);
      const isCookedLater = next && isDescription(next) && isCooked(next.text);
      if (!isDescription(phrase) && !isCookedLater)
        phrase = await addRawForm(addDryForm(phrase), lookup);
      return addItemNumber(phrase, lookup);
    }),
  );
}

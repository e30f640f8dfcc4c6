import pluralize from "pluralize";
import { roundHalfUp } from "./numbers";

/** The singular spellings of each unit symbol, besides the symbol itself. */
const SYMBOL_SPELLINGS = {
  mg: ["milligram"],
  g: ["gm", "gr", "gram", "gramm", "gramme"],
  kg: ["kilo", "kilogram", "kilogramm", "kilogramme"],
  oz: ["ounce"],
  lb: ["pound"],
  st: ["stone"],
  ml: ["milliliter", "millilitre"],
  cl: ["centiliter", "centilitre"],
  dl: ["deciliter", "decilitre"],
  l: ["liter", "litre"],
  "fl oz": ["floz", "fluid ounce"],
  tsp: ["teaspoon"],
  tbsp: ["tbs", "tablespoon"],
  kcal: ["cal", "calorie", "kilocalorie"],
  kj: ["kilojoule"],
  cm: ["centimeter", "centimetre"],
  m: ["meter", "metre"],
  in: ["inch", "inches"],
  ft: ["foot", "feet"],
};

export const SYMBOLS_BY_SPELLING = new Map(
  Object.entries(SYMBOL_SPELLINGS).flatMap(([symbol, spellings]) =>
    [symbol, ...spellings].flatMap((spelling): [string, string][] => [
      [spelling, symbol],
      [`${spelling}s`, symbol],
    ]),
  ),
);

/** A last word that has no plural: a size, or a state such as "diced" or "boneless". */
const TRAILING_ADJECTIVE =
  /\b(mini|miniature|small|medium|regular|large|jumbo|thin|thick|whole|tall|grande|venti|size|child|sharing|frozen|\w+[^e]ed|\w+less)$/;

const PREPOSITIONAL_PHRASE = /^(.+?)( (?:of|in|with|without) .+)$/;

/** A noun that the rest of the name qualifies: "cup diced", "slice of pie". */
const LEADING_NOUN = /^(cup|slice|piece|can|scoop|serving)(s?)(?=,? )/;

/** The symbol or singular noun that `text` spells: "oz" for "Ounces", "cookie" for "cookies". */
export function normalizeUnitName(text: string): string {
  const spelling = text
    .toLowerCase()
    .replace(/\.(?!\d)|\s/g, " ")
    .replace(/ +/g, " ")
    .trim();
  const symbol = SYMBOLS_BY_SPELLING.get(spelling);
  if (symbol) return symbol;
  return LEADING_NOUN.test(spelling)
    ? spelling.replace(LEADING_NOUN, "$1")
    : pluralize.singular(spelling);
}

/** `unit` as it follows the number `quantity`: "egg", "eggs", "tbsp", "cups diced". */
export function inflectUnit(unit: string, quantity: number): string {
  if (roundHalfUp(quantity, 2) <= 1) return unit;
  if (LEADING_NOUN.test(unit)) return unit.replace(LEADING_NOUN, "$1s");
  const [, noun, phrase] = PREPOSITIONAL_PHRASE.exec(unit) ?? [];
  if (noun) return inflectUnit(noun, quantity) + phrase;
  const words = unit.split(" ");
  const hasSymbol = [words[0], words.at(-1)].some((word = "") =>
    Object.hasOwn(SYMBOL_SPELLINGS, word),
  );
  return hasSymbol || TRAILING_ADJECTIVE.test(unit) ? unit : pluralize(unit);
}

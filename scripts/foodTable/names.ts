import { isOptionalTerm } from "@/domain/search/label";
import { createTermSet } from "@/domain/search/lexicon";
import { extractTerms } from "@/domain/search/terms";
import { capitalize } from "@/domain/text";

export type Rewrite = [pattern: RegExp, replacement: string];

/** Applies `rewrites` in order, then repairs the spacing and commas and capitalises the result. */
export function applyRewrites(name: string, rewrites: Rewrite[]): string {
  const text = rewrites
    .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), name)
    .replace(/\s+/g, " ")
    .replace(/( ?,)+ /g, ", ")
    .replace(/ ?\( ?\)/g, "")
    .replace(/^[,\- ]+|[,\-& ]+$/g, "");
  return capitalize(text);
}

/** "KIT KAT Bar" becomes "Kit Kat Bar". Abbreviations such as BBQ stay. */
export function convertCapitals(text: string): string {
  return text.replace(/\b(?!BBQ|BLT|BMT|BCAA|MCT|UHT|HMB|DHA)([A-Z][A-Z']{2,}|OF|OH)\b/g, (word) =>
    word.charAt(0).concat(word.slice(1).toLowerCase()),
  );
}

/** Nouns that tables put before their variety, as in "Cheese, Cheddar". */
const INDEX_NOUNS = createTermSet(`
  bagel bean bhaji biryani biscuit bread burger burrito cabbage cake candy casserole cereal cheese
  cheesecake chutney cobbler cookie cracker crumble curry doughnut dressing empanada enchilada
  fajita flan flour gravy lentil lettuce liver muffin mushroom noodle oil olive omelette pancake
  pickle pie pilau pizza pudding quesadilla quiche rice risotto roll salad samosa sauce sausage
  scone soup squash stew strudel syrup taco tamale tart tortilla vinegar waffle wine
`);
const STATE =
  /\d|[()/]|^(with|from|no|made|in|on)\b|\b(or|canned|dried|dry|fat|sodium|free|instant|diet|light|prepared|enriched|retail|all|other|refrigerated|unsweetened|sweetened|reduced|low|mature|meat)\b/i;

/** "Soup, tomato, canned" becomes "Tomato soup, canned". */
export function invertIndexName(name: string): string {
  const [noun = "", variety = "", ...details] = name.split(", ");
  const nounTerms = extractTerms(noun);
  const varietyTerms = extractTerms(variety);
  const isInvertible =
    nounTerms.every((term) => INDEX_NOUNS.has(term)) &&
    !noun.includes(" with ") &&
    varietyTerms.length <= 3 &&
    !varietyTerms.every(isOptionalTerm) &&
    !STATE.test(variety);
  if (!isInvertible) return name;
  const hasNoun = nounTerms.every((term) => varietyTerms.some((other) => other.endsWith(term)));
  return applyRewrites(
    [hasNoun ? variety : `${variety} ${noun.toLowerCase()}`, ...details].join(", "),
    [],
  );
}

/** British words and their American counterparts. */
const WORD_PAIRS: [british: string, american: string][] = [
  ["aubergine", "eggplant"],
  ["courgettes", "zucchini"],
  ["courgette", "zucchini"],
  ["prawns", "shrimp"],
  ["prawn", "shrimp"],
  ["beetroot", "beet"],
  ["wholemeal", "whole wheat"],
  ["flavour", "flavor"],
  ["savoury", "savory"],
  ["fibre", "fiber"],
  ["chilli", "chili"],
  ["lasagne", "lasagna"],
  ["omelette", "omelet"],
  ["pitta", "pita"],
];

function replaceWords(name: string, pairs: [string, string][]): string {
  const rewrites = pairs.map(([word, replacement]): Rewrite => [
    new RegExp(`\\b${word}(?=(s|ed)?\\b)`, "gi"),
    replacement,
  ]);
  return applyRewrites(name, rewrites);
}

const REGIONAL_WORD = new RegExp(`${WORD_PAIRS.flat().join("|")}|mince|ground`, "i");

export function convertToAmerican(name: string): string {
  if (!REGIONAL_WORD.test(name)) return name;
  const groundName = name.replace(
    /^(Beef|Pork|Lamb|Veal|Turkey|Chicken),? mince\b/,
    (_, meat) => `Ground ${meat.toLowerCase()}`,
  );
  return replaceWords(groundName, WORD_PAIRS);
}

export function convertToBritish(name: string): string {
  if (!REGIONAL_WORD.test(name)) return name;
  const minceName = name
    .replace(/^(Beef|Pork|Lamb|Veal|Turkey|Chicken|Bison), ground\b/, "$1 mince")
    .replace(/\bshrimps?(?=,|$| and| with)/gi, "prawns");
  const pairs = WORD_PAIRS.filter(([british]) => !british.endsWith("s"));
  return replaceWords(
    minceName,
    pairs.map(([british, american]) => [american, british]),
  );
}

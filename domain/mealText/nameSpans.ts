import { getHead } from "../search/terms";
import { isBaseOf } from "./dishHeadings";
import { listTerms, type FoodLookup } from "./foodLookup";
import { FORM_WORDS } from "./foodWords";
import { hasWord, LABEL_LINK } from "./labelComparison";
import type { FoodWord } from "./textItems";
import { joinTokens } from "./tokens";
import { parseSet } from "./wordLists";

export const MAX_NAME_WORD_COUNT = 3;
const MIN_MISSPELLED_WORD_LENGTH = 5;

/** Possessives that are typed without an apostrophe: "goats cheese". */
const POSSESSIVES = parseSet("calves, cows, ducks, ewes, goats, hens, lambs, pigs, quails, sheeps");

export function isPlural(word: string): boolean {
  return /[^isu]s$/.test(word) && !POSSESSIVES.has(word);
}

/** Such a word names a food only where none follows it: "minced onions" have no beef. */
function isAdjective({ word }: FoodWord): boolean {
  return FORM_WORDS.has(word) || word === "ground" || word === "tart";
}

/** Whether `span` is a name only because plurals are ignored: "oats milk" is not oat milk. */
async function hasStrayPlural(span: FoodWord[], lookup: FoodLookup): Promise<boolean> {
  const plural = span.slice(0, -1).find(({ word }) => isPlural(word));
  if (!plural || isBaseOf(plural.text, joinTokens(span))) return false;
  const match = await lookup.findBestMatch(joinTokens(span));
  if (!match || match.food.brand) return false;
  return !hasWord(match.label, plural.word);
}

/** Whether `span` is a whole name but for its spelling: "chiken breast". */
async function isMisspelledName(span: FoodWord[], lookup: FoodLookup): Promise<boolean> {
  const text = joinTokens(span);
  const match = await lookup.findBestMatch(text);
  if (!match?.isExact || match.food.brand) return false;
  const head = getHead(match.label);
  return !LABEL_LINK.test(head) && listTerms(head).length === listTerms(text).length;
}

async function listUnknownWords(words: FoodWord[], lookup: FoodLookup): Promise<FoodWord[]> {
  const kinds = await lookup.classifyWords(words);
  return words.filter(
    ({ word }, index) => kinds[index] === "unknown" && word.length >= MIN_MISSPELLED_WORD_LENGTH,
  );
}

/** The ranges of `words` that are whole food names, in the order of their starts. */
async function listNameSpans(words: FoodWord[], allowsTypos: boolean, lookup: FoodLookup) {
  const spans = words.flatMap((_, start) =>
    words
      .slice(start, start + MAX_NAME_WORD_COUNT)
      .map((__, length) => ({ start, end: start + length + 1 })),
  );
  const areListed = await lookup.isFoodName(
    spans.map(({ start, end }) => joinTokens(words.slice(start, end))),
  );
  const unknownWords =
    allowsTypos && areListed.includes(true) ? await listUnknownWords(words, lookup) : [];
  const areNames = await Promise.all(
    spans.map(async ({ start, end }, index) => {
      const span = words.slice(start, end);
      if (end < words.length && span.every(isAdjective)) return false;
      if (areListed[index]) return !(await hasStrayPlural(span, lookup));
      const mayBeMisspelled = span.length <= 2 && span.some((word) => unknownWords.includes(word));
      return mayBeMisspelled && isMisspelledName(span, lookup);
    }),
  );
  return spans.filter((_, index) => areNames[index]);
}

/** The fewest whole food names that `words` consist of, each with the descriptions before it. */
export async function splitIntoNames(
  words: FoodWord[],
  allowsTypos: boolean,
  lookup: FoodLookup,
): Promise<FoodWord[][] | null> {
  const splitsByEnd = new Map<number, FoodWord[][]>([[0, []]]);
  for (const { start, end } of await listNameSpans(words, allowsTypos, lookup)) {
    let firstIndex = start;
    while (!splitsByEnd.has(firstIndex) && FORM_WORDS.has(words[firstIndex - 1]?.word ?? ""))
      firstIndex -= 1;
    const earlierNames = splitsByEnd.get(firstIndex);
    if (earlierNames && earlierNames.length + 1 < (splitsByEnd.get(end)?.length ?? Infinity)) {
      splitsByEnd.set(end, [...earlierNames, words.slice(firstIndex, end)]);
    }
  }
  return splitsByEnd.get(words.length) ?? null;
}

import { groupBy } from "../collections";
import { listTerms, type FoodLookup } from "./foodLookup";
import { FIXED_NAMES } from "./foodWords";
import { isFillerWord, matchConnective } from "./nonFoodWords";
import { compactText, type OwnItem } from "./ownItems";
import { ARTICLES, readQuantity } from "./quantity";
import { tokenizeText, type Token } from "./tokens";
import { createSequenceMatcher, type SequenceMatcher } from "./wordLists";

const MAX_BRAND_WORD_COUNT = 3;
const PREFIX_LENGTH = 3;
const ENDS_IN_AMOUNT = /(\d|two|three|four)[a-wyz]{0,8}$/;

function createNameMatcher(names: string[]): SequenceMatcher<true> {
  return createSequenceMatcher(new Map(names.map((name) => [name, true])));
}

const matchFixedName = createNameMatcher(FIXED_NAMES);

const prefixIndexes = new WeakMap<OwnItem[], Map<string, OwnItem[]>>();

/** The items whose name could be in `compactedText`, found without a scan of all of them. */
function listCandidateItems(compactedText: string, ownItems: OwnItem[]): OwnItem[] {
  const itemsByPrefix =
    prefixIndexes.get(ownItems) ??
    groupBy(ownItems, ({ compactName }) => compactName.slice(0, PREFIX_LENGTH));
  prefixIndexes.set(ownItems, itemsByPrefix);
  const prefixes = Array.from(compactedText, (_, index) =>
    compactedText.slice(index, index + PREFIX_LENGTH),
  );
  return [...new Set(prefixes)].flatMap((prefix) => itemsByPrefix.get(prefix) ?? []);
}

/** The own names that `text` spells in full, such as "Impact Whey 1kg". */
function listOwnNames(text: string, ownItems: OwnItem[]): string[] {
  const compactedText = compactText(text);
  return (
    listCandidateItems(compactedText, ownItems)
      .filter(({ compactName }) => compactedText.includes(compactName))
      // In "2 eggs and toast", the number counts eggs and not a saved "Eggs and toast".
      .filter(
        ({ kind, compactName }) =>
          kind === "food" || !ENDS_IN_AMOUNT.test(compactedText.split(compactName)[0] ?? ""),
      )
      .map(({ name }) =>
        tokenizeText(name)
          .map(({ word }) => word)
          .join(" "),
      )
      // A saved meal called "Lunch" is not what "eggs for lunch" means.
      .filter((name) => name.includes(" ") || name === compactedText)
  );
}

function isGrammarWord(word: string): boolean {
  return (
    ARTICLES.has(word) || word === "the" || word === "of" || matchConnective([word], 0) !== null
  );
}

/** The brands in `words` that would otherwise lose a word: "Kind", "Two Good", "Rice-A-Roni". */
async function listBrandNames(words: string[], lookup: FoodLookup): Promise<string[]> {
  const isGrammar = words.map(isGrammarWord);
  const isAmbiguous = words.map(
    (word, index) => isGrammar[index] || isFillerWord(word) || readQuantity([word]) !== null,
  );
  const spans: { name: string; nextWord: string }[] = [];
  words.forEach((word, start) => {
    if (isGrammar[start] || word === "one" || !/^[a-z]/.test(word)) return;
    const lastEnd = Math.min(words.length, start + MAX_BRAND_WORD_COUNT);
    for (let end = start + 1; end <= lastEnd && /^[a-z&]/.test(words[end - 1] ?? ""); end++) {
      if (isGrammar[end - 1] || !isAmbiguous.slice(start, end).includes(true)) continue;
      spans.push({
        name: words.slice(start, end).join(" "),
        nextWord: isAmbiguous[end] ? "" : (words[end] ?? ""),
      });
    }
  });

  const areNames = spans.length > 0 ? await lookup.isFoodName(spans.map(({ name }) => name)) : [];
  const brandNames: string[] = [];
  for (const { name, nextWord } of spans.filter(
    (span, index) => areNames[index] && (span.nextWord || span.name.includes(" ")),
  )) {
    const match = await lookup.findBestMatch(`${name} ${nextWord}`.trim());
    const brandKey = listTerms(match?.food.brand ?? "").join("");
    if (match?.isExact && brandKey.startsWith(listTerms(name).join(""))) brandNames.push(name);
  }
  return brandNames;
}

/** Matchers for the runs of `tokens` that are names, whatever else their words could mean. */
export async function createNameMatchers(
  text: string,
  tokens: Token[],
  ownItems: OwnItem[],
  lookup: FoodLookup,
) {
  const brandNames = await listBrandNames(
    tokens.map(({ word }) => word),
    lookup,
  );
  return [matchFixedName, createNameMatcher([...listOwnNames(text, ownItems), ...brandNames])];
}

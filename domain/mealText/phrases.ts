import { GRAMS_PER_UNIT } from "../units";
import { isAbsoluteUnit } from "./amountUnits";
import { PROSE_WORDS, type Link } from "./nonFoodWords";
import { readItems, type AmountItem, type FoodWord, type TextItem } from "./textItems";
import type { Token } from "./tokens";
import { multiplyAmounts, reconcileAmounts, type TypedAmount } from "./typedAmount";
import type { SequenceMatcher } from "./wordLists";

/** A run of food words with its amount. One food can span several phrases. */
export type Phrase = {
  link: Link;
  /** The words of the link, such as "made with". */
  linkText: string;
  words: FoodWord[];
  amount: TypedAmount | null;
  /** Whether the phrase is in talk about something else: "after the game". */
  isAside: boolean;
};

/** A larger bare number between two foods is the weight of the first: "chicken 200 rice". */
const MAX_LEADING_COUNT = 30;

const LINKS_BY_STRENGTH: Link[] = [
  "comma",
  "and",
  "or",
  "detail",
  "with",
  "madeOf",
  "stop",
  "without",
];

export function hasFoodWords({ words }: Pick<Phrase, "words">): boolean {
  return words.some(({ isOptional }) => !isOptional);
}

export function hasOwnAmount({ amount }: Phrase): boolean {
  return amount !== null && amount.form !== "article";
}

/** Whether the amount at `index` belongs to `phrase`, before it, and not to the words after it. */
function isTrailingAmount(
  items: TextItem[],
  index: number,
  item: AmountItem,
  phrase: Phrase,
): boolean {
  const endIndex = items.findIndex(
    ({ type }, itemIndex) => itemIndex > index && type !== "word" && type !== "amount",
  );
  const laterItems = items
    .slice(index + 1, endIndex < 0 ? undefined : endIndex)
    .filter((later) => later.type !== "word" || !later.word.isOptional);
  if (item.amount.form === "article") return false;
  if (laterItems[0]?.type !== "word") return true;
  if (
    phrase.isAside ||
    item.nextWord === "of" ||
    (phrase.amount && phrase.amount.form !== "article")
  )
    return false;
  const { form, quantity, unit, isTrailing = false } = item.amount;
  const isWeight =
    GRAMS_PER_UNIT.has(unit ?? "") || (form === "numeral" && quantity > MAX_LEADING_COUNT);
  const nextAmount = laterItems.find((later) => later.type === "amount")?.amount;
  const isNextTrailing = nextAmount?.form === "measure" && nextAmount.isTrailing;
  return isTrailing || isWeight || isNextTrailing || laterItems.at(-1)?.type === "amount";
}

/** Whether `phrase` is complete without a food: "without any extras", "a few other things". */
function endsInProse({ words }: Phrase): boolean {
  return PROSE_WORDS.has(words.at(-1)?.word ?? "");
}

function createPhrase(link: Link, isAside: boolean, linkText = ""): Phrase {
  return { link, linkText, words: [], amount: null, isAside };
}

function markPreambleAsAside(phrases: Phrase[]): void {
  const startIndex = phrases.findLastIndex(({ linkText }) => linkText === ".");
  const sentence = phrases.slice(Math.max(0, startIndex));
  if (
    sentence.some(
      ({ amount, linkText }) => linkText === "verb" || (amount && amount.form !== "article"),
    )
  )
    return;
  for (const phrase of sentence) phrase.isAside = true;
}

function assemblePhrases(items: TextItem[]): Phrase[] {
  let phrase = createPhrase("stop", false);
  const phrases = [phrase];

  function startPhrase(link: Link, isAside: boolean, linkText = "") {
    const hasAmount = phrase.amount && (phrase.amount.form !== "article" || link === "stop");
    if (
      hasFoodWords(phrase) ||
      (hasAmount && phrase.words.length === 0 && linkText !== "side of")
    ) {
      phrase = createPhrase(link, isAside, linkText);
      phrases.push(phrase);
      return;
    }
    // Links in a row, or around words of taste: ", along with", "a rich and creamy soup".
    phrase.isAside = isAside;
    if (
      LINKS_BY_STRENGTH.indexOf(link) > LINKS_BY_STRENGTH.indexOf(phrase.link) ||
      (linkText === "verb" && phrase.link === "stop") ||
      ((phrase.link === "without" || phrase.link === "madeOf") && endsInProse(phrase))
    ) {
      Object.assign(phrase, { link, linkText });
    }
  }

  function addAmount(item: AmountItem, index: number) {
    const isBetweenFoods =
      hasFoodWords(phrase) &&
      !phrase.isAside &&
      item.nextWord !== "of" &&
      items[index + 1]?.type === "word";
    if (hasFoodWords(phrase) && !isTrailingAmount(items, index, item, phrase)) {
      const { isAside } = phrase;
      // In "a frosted glass of milk", the words before the unit describe the glass.
      phrase.isAside ||=
        phrase.amount?.form === "article" &&
        item.nextWord === "of" &&
        item.amount.wording.length === 1;
      startPhrase("stop", isAside);
    }
    if (!hasFoodWords(phrase) && endsInProse(phrase)) phrase.amount = null;
    const isPerPiece = item.nextWord === "each" || item.nextWord === "apiece";
    const isMultiplied =
      isPerPiece ||
      (!hasFoodWords(phrase) && isAbsoluteUnit(item.amount.unit) && !phrase.amount?.unit);
    const amount =
      phrase.amount && isMultiplied
        ? multiplyAmounts(phrase.amount, item.amount)
        : reconcileAmounts(phrase.amount, { ...item.amount, isPerPiece });
    phrase.amount = { ...amount, isTrailing: hasFoodWords(phrase), isBetweenFoods };
    phrase.isAside &&= item.amount.form === "article";
  }

  items.forEach((item, index) => {
    if (item.type === "word") {
      if (phrase.amount?.isTrailing) startPhrase("comma", false);
      phrase.words.push(item.word);
    } else if (item.type === "amount") {
      addAmount(item, index);
    } else if (item.type === "link") {
      const staysAside =
        phrase.isAside && item.link !== "stop" && item.link !== "comma" && item.text !== ":";
      startPhrase(item.link, staysAside, item.text);
    } else {
      // The phrases before a sentence's verb are not foods: "Feeling tired, I had".
      if (item.type === "verb" || item.type === "pronoun") markPreambleAsAside(phrases);
      startPhrase("stop", item.type === "aside" || item.type === "pronoun", item.type);
    }
  });
  return phrases;
}

/** Whether the amount of `phrase`, which has no food words, is that of the `previous` food. */
function followsFood(
  { link, linkText, amount }: Phrase,
  previous: Phrase,
  isLast: boolean,
): boolean {
  const isAppended =
    link === "comma" ||
    linkText === ":" ||
    (linkText === "aside" && isAbsoluteUnit(amount?.unit ?? null));
  if (link === "detail" || (isLast && (isAppended || !hasOwnAmount(previous)))) return true;
  return isAppended && !isAbsoluteUnit(previous.amount?.unit ?? null);
}

/** Gives each amount without food words to its neighbour: "rice, 200 g", "a cup (240 ml) of milk". */
function attachStandaloneAmounts(allPhrases: Phrase[]): Phrase[] {
  const phrases = allPhrases.filter(
    (phrase) =>
      hasFoodWords(phrase) ||
      hasOwnAmount(phrase) ||
      (!phrase.amount && phrase.words.some(({ size }) => size)),
  );
  const foodPhrases: Phrase[] = [];
  const leadingPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = foodPhrases.findLast(({ link, isAside }) => link !== "without" && !isAside);
    if (hasFoodWords(phrase)) {
      const { link, linkText } = leadingPhrases[0] ?? phrase;
      const leadingAmounts = leadingPhrases.splice(0).flatMap(({ amount }) => amount ?? []);
      const amount = hasOwnAmount(phrase)
        ? phrase.amount
        : leadingAmounts.reduce(reconcileAmounts, phrase.amount);
      foodPhrases.push({ ...phrase, link, linkText, amount });
    } else if (
      previous &&
      leadingPhrases.length === 0 &&
      followsFood(phrase, previous, phrase === phrases.at(-1))
    ) {
      if (phrase.amount)
        previous.amount = reconcileAmounts(previous.amount, { ...phrase.amount, isTrailing: true });
      else previous.words.push(...phrase.words);
    } else if (phrase.amount) {
      leadingPhrases.push(phrase);
    }
  }
  return foodPhrases;
}

function markProseWord(item: TextItem): TextItem {
  const isProseWord = item.type === "word" && PROSE_WORDS.has(item.word.word);
  return isProseWord ? { ...item, word: { ...item.word, isOptional: true } } : item;
}

/**
 * Splits `tokens` at links and amounts, and finds the meal that they name. Words that one of
 * `nameMatchers` accepts stay together as food words.
 */
export function readPhrases(tokens: Token[], nameMatchers: SequenceMatcher<true>[]) {
  const items = readItems(tokens, nameMatchers);
  const meals = items.flatMap((item) => (item.type === "meal" && item.meal) || []);
  const isSentence = items.some((item) =>
    item.type === "link" ? item.link === "madeOf" : item.type !== "word" && item.type !== "amount",
  );
  const phrases = assemblePhrases(isSentence ? items.map(markProseWord) : items);
  return { phrases: attachStandaloneAmounts(phrases), meal: meals[0] ?? null, isSentence };
}

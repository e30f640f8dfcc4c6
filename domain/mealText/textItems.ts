import type { Meal } from "../meal";
import { DISH_TERMS } from "../search/lexicon";
import { matchSize, type Size } from "./amountUnits";
import { FORM_WORDS } from "./foodWords";
import {
  findNamedMeal,
  isFunctionWord,
  isOptionalWord,
  matchConnective,
  NAME_UNITS,
  NON_FOOD_UNITS,
  type Link,
} from "./nonFoodWords";
import { isNumeral, readQuantity } from "./quantity";
import type { Token } from "./tokens";
import { isSizeName, multiplyAmounts, readAmount, type TypedAmount } from "./typedAmount";
import type { SequenceMatcher } from "./wordLists";

/** A word that may describe a food. An optional one counts only where it is in the food's name. */
export type FoodWord = Token & { isOptional: boolean; size?: Size };

export type AmountItem = { type: "amount"; amount: TypedAmount; nextWord: string };
export type TextItem =
  | AmountItem
  | { type: "word"; word: FoodWord }
  | { type: "link"; link: Link; text: string }
  | { type: "meal"; meal: Meal | null }
  | { type: "verb" | "pronoun" | "aside" };

/** Stands for each word of a fixed name, so that no rule takes it for an amount or a link. */
const NAME_MASK = "name";
const MAX_MULTIPLIER = 12;
const LEAN_PERCENTAGE = /^(85|9[03-79])$/;
const MINCE_WORD = /^(ground|minced?)$/;

function maskNames(tokens: Token[], nameMatchers: SequenceMatcher<true>[]): string[] {
  const words = tokens.map(({ word }) => word);
  const maskedWords = [...words];
  words.forEach((word, index) => {
    const previousWords = words.slice(Math.max(0, index - 2), index);
    const isLeanPercentage =
      (LEAN_PERCENTAGE.test(word) &&
        previousWords.some((previousWord) => MINCE_WORD.test(previousWord)) &&
        readAmount(words, index, false)?.amount.form === "numeral") ||
      (/^[7-9]\d$/.test(word) && words[index + 1] === "lean");
    const isNumberInName = NAME_UNITS.has(words[index + 1] ?? "") && readQuantity([word]);
    const isZeroFat =
      word === "0" && index > 0 && readAmount(words, index, false)?.amount.form === "numeral";
    if (isLeanPercentage || isZeroFat || isNumberInName) maskedWords[index] = NAME_MASK;
    for (const matchName of nameMatchers) {
      maskedWords.fill(NAME_MASK, index, index + (matchName(words, index)?.wordCount ?? 0));
    }
  });
  return maskedWords;
}

function readItem(tokens: Token[], words: string[], index: number): [TextItem | null, number] {
  const word = words[index] ?? "";
  if (NON_FOOD_UNITS.has(words[index + 1] ?? "") && readQuantity([word])) return [null, 2];
  if (/^\d+([ap]m|k)$/.test(word) || !/[\da-z\u00df-\uffff.,:+&/()]/.test(word)) return [null, 1];

  const meal = findNamedMeal(words, index);
  if (meal) {
    const isOtherTime = /^(after|before|until|post|pre|nach|vor)$/.test(words[index - 1] ?? "");
    return [
      { type: "meal", meal: isOtherTime ? null : meal },
      matchConnective(words, index)?.wordCount ?? 1,
    ];
  }

  const previousWord = words[index - 1] ?? ".";
  const isPhraseStart =
    isFunctionWord(previousWord) ||
    Boolean(matchConnective([previousWord], 0) ?? findNamedMeal(words, index - 1));
  const amountMatch = readAmount(words, index, isPhraseStart);
  if (amountMatch) {
    const { amount, wordCount } = amountMatch;
    if (amount.form === "article" && /^(bit|touch|hint|lot)$/.test(words[index + 1] ?? ""))
      return [null, 1];
    return [{ type: "amount", amount, nextWord: words[index + wordCount] ?? "" }, wordCount];
  }

  // "A salad of 80 g apple" lists what the salad is made of.
  if (word === "of" && isNumeral(words[index + 1]) && DISH_TERMS.has(previousWord)) {
    return [{ type: "link", link: "madeOf", text: word }, 1];
  }
  const connective = matchConnective(words, index);
  if (connective) {
    const { value, wordCount } = connective;
    if (value === "verb" || value === "pronoun" || value === "aside")
      return [{ type: value }, wordCount];
    const text = words.slice(index, index + wordCount).join(" ");
    return [{ type: "link", link: value, text }, wordCount];
  }

  const size = matchSize(words, index);
  if (size) {
    // The table's names have these sizes as they are.
    const text = /^(grande|venti|regular)$/.test(word) ? word : size.value;
    const sizeWord = { text, word, isOptional: true, size: size.value };
    return [{ type: "word", word: sizeWord }, size.wordCount];
  }
  const token = tokens[index];
  // The participle of "dusted with" or "dunked in" says nothing about either food.
  const isLinkVerb =
    /[^e]ed$/.test(word) &&
    word.length > 5 &&
    /^(with|in)$/.test(words[index + 1] ?? "") &&
    !FORM_WORDS.has(word);
  if (!token || isFunctionWord(word) || isLinkVerb) return [null, 1];
  return [
    {
      type: "word",
      word: { ...token, isOptional: isOptionalWord(word) || isSizeName(words, index) },
    },
    1,
  ];
}

function isMultiplier({ form, quantity }: TypedAmount): boolean {
  return form !== "measure" && quantity <= MAX_MULTIPLIER;
}

/** Classifies `tokens`. Words that one of `nameMatchers` accepts are always food words. */
export function readItems(tokens: Token[], nameMatchers: SequenceMatcher<true>[]): TextItem[] {
  const words = maskNames(tokens, nameMatchers);
  const items: TextItem[] = [];
  for (let index = 0; index < words.length;) {
    const [item, wordCount] = readItem(tokens, words, index);
    const previous = items.at(-1);
    if (item?.type === "amount" && previous?.type === "amount" && isMultiplier(previous.amount)) {
      const amount = multiplyAmounts(previous.amount, item.amount);
      if (words[index - 1] === "1" && isNumeral(words[index]) && words[index]?.length === 3) {
        amount.error ??= `“1 ${words[index]}” could be 1${words[index]} or ${words[index]}. Type just one`;
      }
      items[items.length - 1] = { ...item, amount };
    } else if (item) {
      items.push(item);
    }
    index += wordCount;
  }
  return items;
}

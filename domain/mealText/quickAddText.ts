import type { QuickAddValues } from "../forms/quickAddForm";
import { capitalize } from "../text";
import { findNamedMeal, isFunctionWord, matchConnective } from "./nonFoodWords";
import { ARTICLES } from "./quantity";
import { joinTokens, tokenizeText } from "./tokens";
import { invertLists } from "./wordLists";

const FIELDS_BY_LABEL = invertLists({
  kcal: "kcal, kcals, cal, cals, calories, kalorien, kj",
  proteinG: "p, pro, prot, protein, proteins, eiweiß, eiweiss",
  carbG: "c, carb, carbs, carbohydrate, carbohydrates, kh, kohlenhydrate",
  fatG: "f, fat, fats, fett",
});

const LABEL = [...FIELDS_BY_LABEL.keys()].join("|");
const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const VALUE_BEFORE_LABEL = new RegExp(
  String.raw`(${NUMBER}) ?(?:(?:g|grams?|gramm) ?(?:of )?)?(${LABEL})(?![a-zäöüß])`,
  "gi",
);
const LABEL_BEFORE_VALUE = new RegExp(
  String.raw`\b(${LABEL}) ?[:=]? ?(${NUMBER})(?: ?(?:g|grams?|gramm))?(?![\da-z%])`,
  "gi",
);

/** Protein directly after a name is that food's: "wrap 35g protein", but not "oats with 30g protein". */
const PROTEIN_AFTER_NAME = new RegExp(
  String.raw`([a-zäöüß]+) \(?${NUMBER} ?(?:g|grams?|gramm) (?:of )?(?:protein|eiwei(?:ß|ss))\)?\s*$`,
  "i",
);

function endsInStatedProtein(text: string): boolean {
  const [, previousWord] = PROTEIN_AFTER_NAME.exec(text) ?? [];
  return previousWord !== undefined && !matchConnective([previousWord.toLowerCase()], 0);
}

type QuickAddText = {
  values: Partial<QuickAddValues>;
  /** Whether the text also reads as an amount of a food, as "30g protein" does. */
  mayBeFood: boolean;
};

function readValues(text: string, isLabelFirst: boolean): QuickAddText | null {
  const values: Partial<QuickAddValues> = {};
  let valueCount = 0;
  const otherText = text.replace(
    isLabelFirst ? LABEL_BEFORE_VALUE : VALUE_BEFORE_LABEL,
    (_, first: string, second: string) => {
      const [label, value] = isLabelFirst ? [first, second] : [second, first];
      const field = FIELDS_BY_LABEL.get(label.toLowerCase());
      if (field) values[field] = /kj/i.test(label) ? `${value} kJ` : value;
      valueCount += 1;
      return " ";
    },
  );
  if (valueCount === 0 || valueCount > Object.keys(values).length || /\d/.test(otherText))
    return null;

  const tokens = tokenizeText(otherText);
  const words = tokens.map(({ word }) => word);
  const isNameWord = words.map(
    (word, index) =>
      !ARTICLES.has(word) &&
      !isFunctionWord(word) &&
      !matchConnective([word], 0) &&
      !findNamedMeal(words, index),
  );
  const nameTokens = tokens.slice(isNameWord.indexOf(true), isNameWord.lastIndexOf(true) + 1);
  const mayBeFood = valueCount === 1 && values.kcal === undefined;
  // "30g protein powder" and "2 c rice" are amounts of foods.
  if (mayBeFood && nameTokens.length > 0 && !endsInStatedProtein(text)) return null;
  const name = joinTokens(nameTokens).replaceAll(" ,", ",");
  return { values: { ...values, name: capitalize(name) }, mayBeFood };
}

/** The Quick add fields that `text` states: "40p 500 kcal", "burrito, protein 35 g, fat 20 g". */
export function readQuickAddText(text: string): QuickAddText | null {
  return readValues(text, false) ?? readValues(text, true);
}

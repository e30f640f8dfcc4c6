import { calculatePortionNutrients, getDefaultPortion } from "../portion";
import { hasUnrequestedBrand, listTerms, type FoodLookup } from "./foodLookup";
import { DISH_CATEGORIES, MAIN_INGREDIENT_TERMS } from "./foodWords";
import type { Mention, TextPhrase } from "./phraseMerging";

/** A serving with this much protein has a meat of its own. */
const MIN_MEAT_DISH_PROTEIN_G = 22;

/**
 * Reads "burrito with chicken" as a chicken burrito. If the table has the dish only with other
 * meat, that one is similar: adding the chicken to it would count two meats.
 */
export async function findDishVariety(
  mention: Mention,
  next: TextPhrase,
  lookup: FoodLookup,
): Promise<Mention | null> {
  const dish = mention.match;
  const isMainIngredient = MAIN_INGREDIENT_TERMS.has(listTerms(next.text).join(" "));
  if (!dish || !isMainIngredient || next.link !== "with" || next.amount) return null;

  const { name, category = "" } = dish.food;
  const { proteinG } = calculatePortionNutrients(getDefaultPortion(dish.food));
  const hasMeat =
    proteinG >= MIN_MEAT_DISH_PROTEIN_G ||
    listTerms(name).some((term) => MAIN_INGREDIENT_TERMS.has(term));
  const isRiceOrPastaDish = hasMeat && (category === "rice" || category === "pasta");
  if (!DISH_CATEGORIES.has(category) && !isRiceOrPastaDish) return null;

  const text = `${next.text} ${mention.text}`;
  const match = await lookup.findBestMatch(text);
  if (match?.isExact && !hasUnrequestedBrand(match, text)) return { ...mention, text, match };
  if (!hasMeat) return null;
  return {
    ...mention,
    text: `${mention.text} with ${next.text}`,
    match: { ...dish, isExact: false, unmatchedWords: [next.text] },
  };
}

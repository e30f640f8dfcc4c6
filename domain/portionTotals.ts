import type { Portion } from "./food";
import { calculateNutrients, sumNutrients, type Nutrients } from "./nutrients";

/** What logging each of `portions` would add to the day. */
export function sumPortions(portions: Portion[]): Nutrients {
  return sumNutrients(portions.map(({ food, grams }) => calculateNutrients(food, grams)));
}

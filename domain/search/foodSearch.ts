import { getDefaultPortion, repeatPortion, type Portion } from "../portion";
import type { FindOptions, FoodFinder, OwnItem } from "./foodFinder";
import { parseFoodQuery, type FoodQuery } from "./foodQuery";
import type { PersonalFood } from "./personalFood";
import { resolveQueryPortion } from "./queryGrams";

export type FoodSearchResult = FoodQuery & { own: Portion[]; table: Portion[] };

export async function searchFoods(
  finder: FoodFinder,
  text: string,
  options: FindOptions<OwnItem & PersonalFood>,
): Promise<FoodSearchResult> {
  const query = parseFoodQuery(text);
  const rows = (await finder.findFoods(query.terms, options)).flatMap(({ ownItem, tableFood }) => {
    const food = tableFood?.food ?? ownItem?.food;
    if (!food) return [];
    const usual = ownItem?.lastPortion
      ? repeatPortion(ownItem.lastPortion, food)
      : getDefaultPortion(food);
    return { ...resolveQueryPortion(query.amount, usual), isOwn: ownItem !== null };
  });
  return {
    ...query,
    amountError: query.amountError ?? rows[0]?.error ?? null,
    own: rows.filter(({ isOwn }) => isOwn).map(({ portion }) => portion),
    table: rows.filter(({ isOwn }) => !isOwn).map(({ portion }) => portion),
  };
}

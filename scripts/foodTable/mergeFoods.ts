import { parseLabel } from "@/domain/search/label";
import { createTermSet, NEUTRAL_TERMS } from "@/domain/search/lexicon";
import { getBrandKey } from "./brands";
import type { CommonFood } from "./commonFoods";
import { getFoodKey, type SourceFood } from "./sourceFood";

/** Records of one food, most preferred first. */
export type FoodGroup = { members: [SourceFood, ...SourceFood[]]; commonFood?: CommonFood };

/** How far two records' figures may differ: the larger over the smaller, beyond a small margin. */
const MAX_RATIOS = { equalName: 2.2, sameName: 1.6, similarName: 1.2, sameSource: 1.05 };

const WATER_COOKING_TERMS = createTermSet("boiled steamed cooked");
const DEFAULT_STATE_TERMS = createTermSet("raw fresh whole regular drained ripe peeled -fat -salt");

function getNameKeys(name: string, brand = "") {
  const terms = parseLabel(name)
    .map(({ term }) => (WATER_COOKING_TERMS.has(term) ? "cooked" : term))
    .filter((term) => brand !== "" || !NEUTRAL_TERMS.has(term));
  // "Milk chocolate" and "Chocolate milk" have the same terms but are far apart in their figures.
  const getKey = (keyTerms: string[]) =>
    `${getBrandKey(brand)}: ${[...new Set(keyTerms)].sort().join(" ")}`;
  return {
    sameName: getKey(terms),
    similarName: `~${getKey(terms.filter((term) => !DEFAULT_STATE_TERMS.has(term)))}`,
  };
}

function hasCloseFigures(left: SourceFood, right: SourceFood, maxRatio: number): boolean {
  const isClose = (first: number, second: number, margin: number) =>
    Math.max(first, second) <= Math.min(first, second) * maxRatio + margin;
  return (
    isClose(left.nutrients.kcal, right.nutrients.kcal, 12) &&
    isClose(left.nutrients.proteinG, right.nutrients.proteinG, 1.2)
  );
}

/**
 * Groups the records of each food. A curated food starts with its listed codes. Any other record
 * joins the first group that has its name and about its figures.
 */
export function mergeFoods(sourceFoods: SourceFood[], commonFoods: CommonFood[]): FoodGroup[] {
  const remainingFoods = new Map(sourceFoods.map((food) => [getFoodKey(food), food]));
  const groupsByKey = new Map<string, FoodGroup[]>();
  function addKeys(group: FoodGroup, keys: string[]) {
    for (const key of keys) groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), group]);
  }
  function takeFood(key = ""): SourceFood {
    const food = remainingFoods.get(key);
    if (!food) throw new Error(`Common food ${key} is listed twice or is not in its source`);
    // A product that lends its figures to a generic food also stays a product.
    if (food.source === "branded")
      return { ...food, code: `${food.code}-generic`, brand: undefined, barcodes: [] };
    remainingFoods.delete(key);
    return food;
  }

  const groups = commonFoods.map((commonFood): FoodGroup => {
    const [firstCode, ...otherCodes] = commonFood.codes;
    const group: FoodGroup = {
      commonFood,
      members: [takeFood(firstCode), ...otherCodes.map(takeFood)],
    };
    const names = [commonFood.name, commonFood.us_name, ...group.members.map(({ name }) => name)];
    const aliases = commonFood.aliases.filter((alias) => !/[~:]/.test(alias));
    addKeys(
      group,
      names.filter(Boolean).flatMap((name) => Object.values(getNameKeys(name))),
    );
    addKeys(
      group,
      aliases.map((alias) => getNameKeys(alias).similarName),
    );
    return group;
  });

  for (const food of remainingFoods.values()) {
    const isProduct = food.brand !== undefined || food.source === "branded";
    const keys = getNameKeys(food.name, isProduct ? (food.brand ?? "unbranded") : "");
    const findGroup = (kind: keyof typeof keys) =>
      groupsByKey.get(keys[kind])?.find(({ members, commonFood }) => {
        if (isProduct) return kind === "sameName";
        // A source that lists two foods under different names tells them apart.
        const sibling = members.find(({ source }) => source === food.source);
        if (sibling)
          return (
            sibling.name === food.name || hasCloseFigures(sibling, food, MAX_RATIOS.sameSource)
          );
        const hasEqualName = !commonFood && members[0].name === food.name;
        return hasCloseFigures(
          members[0],
          food,
          hasEqualName ? MAX_RATIOS.equalName : MAX_RATIOS[kind],
        );
      });
    const group = food.isHidden ? undefined : (findGroup("sameName") ?? findGroup("similarName"));
    if (group) {
      group.members.push(food);
    } else {
      const newGroup: FoodGroup = { members: [food] };
      groups.push(newGroup);
      if (!food.isHidden) addKeys(newGroup, Object.values(keys));
    }
  }
  return groups;
}

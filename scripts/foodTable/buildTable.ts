import {
  POPULARITY,
  type FoodRow,
  type FoodTableData,
  type Popularity,
} from "@/domain/search/foodTable";
import { buildWordPostings } from "@/domain/search/wordPostings";
import type { CommonFood } from "./commonFoods";
import { correctName, listAlternativeNames, shortenName } from "./displayName";
import { findPortionRule, type PortionRule } from "./portionRules";
import { packNutrients, type SourceFood } from "./sourceFood";

/** Baby food, brands of water, and produce sampled on Martinique or Réunion. */
const RARE_GROUPS = /^(11|0601|02010[45]|02040[56])/;
/** Produce, grains, fresh meat, fish, eggs, milk, cheese, fats, herbs and spices. */
const PLAIN_GROUPS = /^(02|0301|040[125-8]|0410|050[13]|09|100[56])/;

function getGroupPopularity(groupCode: string): Popularity {
  if (RARE_GROUPS.test(groupCode)) return POPULARITY.rare;
  return PLAIN_GROUPS.test(groupCode) ? POPULARITY.plain : POPULARITY.prepared;
}

function getFoodKey({ source, code }: Pick<SourceFood, "source" | "code">): string {
  return `${source}:${code}`;
}

/** Builds the table: the common foods in their own order, then Ciqual's others, shortest first. */
export function buildTable(
  sourceFoods: SourceFood[],
  commonFoods: CommonFood[],
  portionRules: PortionRule[],
): FoodTableData {
  const remainingFoods = new Map(sourceFoods.map((food) => [getFoodKey(food), food]));
  const usedNames = new Set<string>();

  function reserveName(candidates: string[]): string {
    const name = candidates.find((candidate) => !usedNames.has(candidate.toLowerCase()));
    if (!name) throw new Error(`Duplicate food name "${candidates[0]}"`);
    usedNames.add(name.toLowerCase());
    return name;
  }

  function buildCommonRow(commonFood: CommonFood): FoodRow {
    const { source, code, tier, name, portion_g, measures, aliases } = commonFood;
    const key = getFoodKey(commonFood);
    const food = remainingFoods.get(key);
    if (!food) throw new Error(`Common food ${key} is listed twice or is not in its source`);
    remainingFoods.delete(key);
    const popularity = tier === "common" ? POPULARITY.common : POPULARITY.staple;
    const nutrients = packNutrients(food.nutrients);
    return [source, code, reserveName([name]), nutrients, portion_g, measures, popularity, aliases];
  }

  function buildOtherRow(food: SourceFood): FoodRow {
    const shortName = shortenName(food.name);
    const name = reserveName([
      shortName,
      correctName(food.name),
      `${shortName} (Ciqual ${food.code})`,
    ]);
    const { portion_g, measures } = findPortionRule(food, portionRules);
    const popularity = getGroupPopularity(food.groupCode);
    const nutrients = packNutrients(food.nutrients);
    // In a dish, a one-word alternative is an ingredient: "Fish or seafood au gratin".
    const aliases = listAlternativeNames(name).filter(
      (alias) => popularity === POPULARITY.plain || alias.includes(" "),
    );
    return [food.source, food.code, name, nutrients, portion_g, measures, popularity, aliases];
  }

  const commonRows = commonFoods.map(buildCommonRow);
  const otherRows = [...remainingFoods.values()]
    .filter((food) => food.source === "ciqual")
    .map(buildOtherRow)
    .sort(([, , leftName], [, , rightName]) => leftName.length - rightName.length);
  const rows = [...commonRows, ...otherRows];
  return {
    rows,
    wordPostings: buildWordPostings(rows.map(([, , name, , , , , aliases]) => [name, ...aliases])),
    proteinStaples: commonFoods
      .filter((food) => food.tier === "protein")
      .map((food) => [food.source, food.code]),
  };
}

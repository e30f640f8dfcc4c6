import { describe, expect, it } from "vitest";
import { getAcceptedRank, PROJECT_QUERY_SET_PATH, readQuerySet } from "./querySet";
import { listNames, searchFoods } from "./searchFixture";

describe("table ranking", () => {
  it.each([
    ["a prefix", "blueb", "Blueberries, raw"],
    ["a plural", "brownies", "Brownie"],
    ["reversed words", "butter almond", "Almond butter"],
    ["word order", "chocolate milk", "Chocolate milk"],
    ["missing accents", "creme fraiche", "Crème fraîche"],
    ["accents and capitals", "GRUYÈRE", "Gruyère"],
    ["a dropped letter", "cucmber", "Cucumber, raw"],
    ["swapped letters", "salomn", "Salmon, cooked"],
    ["a US name", "ground turkey", "Turkey mince, cooked"],
    ["a UK name", "tinned salmon", "Salmon, canned, drained"],
    ["joined words", "oatmilk", "Oat milk"],
    ["a split word", "water melon", "Watermelon, raw"],
    ["an uncooked food", "raw rice", "White rice, dry"],
    ["a descriptive word", "organic banana", "Banana, raw"],
    ["a word that prefixes another", "lard", "Lard or pork fat"],
    ["a dish with an ingredient that its name lacks", "banana pancakes", "Pancakes"],
    ["a brand used as a food's name", "quest bar", "Protein bar"],
  ])("handles %s: %j", (_case, query, expectedName) => {
    expect(listNames(searchFoods(query).table)[0]).toBe(expectedName);
  });

  it.each(["", "  ", "180g", "qqqqzzzz"])("finds nothing for %j", (query) => {
    expect(searchFoods(query)).toMatchObject({ own: [], table: [] });
  });

  it("returns at most 20 foods", () => {
    expect(searchFoods("cheese").table).toHaveLength(20);
  });

  it.each([
    [1, 0.9],
    [3, 0.97],
  ])("ranks an accepted food within %d for a share of %d of the query set", (maxRank, minShare) => {
    const ranks = readQuerySet(PROJECT_QUERY_SET_PATH).map((labelledQuery) =>
      getAcceptedRank(labelledQuery, searchFoods(labelledQuery.query)),
    );
    expect(ranks.filter((rank) => rank <= maxRank).length / ranks.length).toBeGreaterThan(minShare);
  });
});

import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  findAcceptedRank,
  PROJECT_QUERY_SET_PATH,
  readQuerySet,
  searchShownFoods,
} from "./querySet";
import { catalog, findFirst, findFoods, findNames } from "./searchFixture";

describe("the first result", () => {
  it.each([
    ["a prefix", "blueb", "Blueberries, raw"],
    ["the first letter of a second word", "peanut b", "Peanut butter"],
    ["a plural", "brownies", "Brownie"],
    ["reversed words", "butter almond", "Almond butter"],
    ["word order", "chocolate milk", "Chocolate milk"],
    ["missing accents", "creme fraiche", "Crème fraîche"],
    ["accents and capitals", "GRUYÈRE", "Gruyère"],
    ["a dropped letter", "cucmber", "Cucumber, raw"],
    ["swapped letters", "salomn", "Salmon, cooked"],
    ["several wrong letters", "mozerela", "Mozzarella"],
    ["a US name", "ground turkey", "Turkey mince, cooked"],
    ["a UK name", "tinned salmon", "Salmon, canned, drained"],
    ["joined words", "oatmilk", "Oat milk"],
    ["a split word", "water melon", "Watermelon, raw"],
    ["an uncooked food", "raw rice", "White rice, dry"],
    ["a descriptive word", "organic banana", "Banana, raw"],
    ["a word that prefixes another", "lard", "Lard"],
    ["a lean-to-fat ratio", "ground beef 93/7", "Beef mince, 7% fat, cooked"],
    ["a negation", "chicken thigh without skin", "Chicken thigh, skinless, roasted"],
    ["a synonym", "jacket potato", "Jacket potato"],
    ["a German name", "hüttenkäse", "Hüttenkäse"],
    ["German without umlauts", "haehnchenbrust", "Hähnchenbrust, gegrillt"],
  ])("is exact for %s: %j", async (_case, text, name) => {
    expect(await findFirst(text)).toMatchObject({ name, isExact: true });
  });

  it("is the uncooked form for a recipe", async () => {
    expect(await findFirst("rice", { prefersRaw: true })).toMatchObject({
      name: "White rice, dry",
    });
  });

  it("is an accepted food for the project's everyday searches", { timeout: 120_000 }, async () => {
    const missedQueries: string[] = [];
    for (const labelledQuery of readQuerySet(PROJECT_QUERY_SET_PATH)) {
      const foods = await searchShownFoods(catalog, labelledQuery.query, labelledQuery.region);
      const rank = await findAcceptedRank(catalog, labelledQuery, foods.slice(0, 1));
      if (rank > 1) missedQueries.push(labelledQuery.query);
    }
    expect(missedQueries).toEqual(["olive oli"]);
  });
});

describe("the region", () => {
  it.each([
    ["chips", "US", "Potato chips"],
    ["chips", "GB", "Chips, chip shop"],
    ["bacon", "US", "Bacon, cooked"],
    ["bacon", "GB", "Back bacon"],
    ["5% mince", "US", "Ground beef, 95% lean, cooked"],
    ["zucchini", "GB", "Courgette, cooked"],
  ] as const)("picks the food and its words for %j in %s", async (text, region, name) => {
    expect(await findFirst(text, { region })).toMatchObject({ name });
  });

  it.each([
    ["US", "usda"],
    ["GB", "cofid"],
    ["DE", "bls"],
    ["EU", "ciqual"],
  ] as const)("%s takes a banana from %s", async (region, source) => {
    expect(await findFirst("banana", { region })).toMatchObject({ source });
  });

  it.each([
    ["US", 355],
    ["GB", 330],
  ] as const)("%s has a can of %d ml", async (region, defaultPortionG) => {
    expect(await findFirst("cola", { region })).toMatchObject({ defaultPortionG });
  });
});

describe("a brand or chain", () => {
  it.each([
    ["premier protein", "Premier Protein"],
    ["fairlife milk", "Fairlife"],
    ["quest bar", "Quest"],
    ["chipotle chicken bowl", "Chipotle"],
    ["in n out double double", "In-N-Out"],
    ["chickfila nuggets", "Chick-fil-A"],
    ["big mac", "McDonald's"],
  ])("leads when %j names it", async (text, brand) => {
    expect(await findFirst(text, { region: "US" })).toMatchObject({ brand, isExact: true });
  });

  it("reads a repeated word of the chain's name as the item's", async () => {
    expect(await findFirst("taco bell chicken taco", { region: "US" })).toMatchObject({
      name: "Soft Taco with Chicken",
    });
  });

  it("finds a shake by its grams of protein", async () => {
    expect(await findFirst("core power 42g", { region: "US" })).toMatchObject({
      name: "Protein Chocolate Elite",
      isExact: true,
    });
  });

  it("is not exact for a chain's name alone when it has no best-known item", async () => {
    expect(await findFirst("sheetz", { region: "US" })).toMatchObject({
      brand: "Sheetz",
      isExact: false,
    });
  });

  it.each(["protein bar", "chicken sandwich", "milk", "taco", "chili", "greek yogurt"])(
    "does not lead for the plain query %j",
    async (text) => {
      expect(await findFirst(text, { region: "US" })).toMatchObject({ brand: null });
    },
  );
});

describe("a food that the table lacks", () => {
  it.each([
    ["an unknown brand", "zorblax cottage cheese", ["zorblax"]],
    ["a brand with a similar food", "myprotein whey", ["myprotein"]],
    ["a dish that is a letter from a rare food", "laing", ["laing"]],
    ["a chain's item that its menu lacks", "five guys cheeseburger", ["five", "guys"]],
    ["a dish that only a chain has", "loaded potato skins", ["loaded", "potato", "skins"]],
  ])("is not exact for %s: %j", async (_case, text, unmatchedWords) => {
    expect(await findFirst(text)).toMatchObject({ isExact: false, unmatchedWords });
  });

  it("does not complete a whole word that follows an unknown one", async () => {
    expect(await findFirst("zorblax bar")).toMatchObject({ name: "Protein bar" });
  });

  it("leads with the most similar food", async () => {
    expect(await findFirst("zorblax cottage cheese")).toMatchObject({
      name: "Cottage cheese",
      unmatchedWords: ["zorblax"],
    });
  });

  it.each(["", "  ", ",", "qqqqzzzz"])("gives nothing for %j", async (text) => {
    expect(await findFoods(text)).toEqual([]);
  });
});

describe("the results", () => {
  it("are all exact or all similar, whatever the text", async () => {
    const word = fc.oneof(
      fc.constantFrom("chicken", "with", "no", "quest", "2%", "käse", "bar", "c", ",", "in n out"),
      fc.string({ unit: "grapheme", maxLength: 8 }),
    );
    const property = fc.asyncProperty(fc.array(word, { maxLength: 16 }), async (words) => {
      const matches = await findFoods(words.join(" "));
      expect(new Set(matches.map(({ isExact }) => isExact)).size).toBeLessThanOrEqual(1);
    });
    await fc.assert(property, { seed: 12, numRuns: 150 });
  });

  it("are at most 20", async () => {
    expect(await findFoods("cheese")).toHaveLength(20);
  });

  it("hold one raw banana", async () => {
    const names = await findNames("banana");
    expect(names.filter((name) => /^bananas?(, raw)?( \(.*)?$/i.test(name ?? ""))).toEqual([
      "Banana, raw",
    ]);
  });
});

import { describe, expect, it } from "vitest";
import { readFirstChoice, readTerms, readTypedFoods } from "./readerFixture";

describe("a dish with a meat", () => {
  it.each([
    ["burrito with chicken", ["chicken burrito"]],
    ["curry with chicken and rice", ["chicken curry", "rice"]],
    ["2 tacos with steak", ["steak tacos"]],
  ])("is that variety of the dish in %j", async (text, expected) => {
    expect(await readTerms(text)).toEqual(expected);
  });

  it("is only similar if the table has just a variety with other meat", async () => {
    expect(await readTypedFoods("biryani with duck, naan")).toMatchObject([
      { terms: "biryani with duck", choice: { isExact: false, unmatchedWords: ["duck"] } },
      { terms: "naan" },
    ]);
  });

  it.each([
    ["burger with bacon", ["burger", "bacon"]],
    ["greek salad with salmon", ["greek salad", "salmon"]],
    ["mashed potatoes with steak", ["mashed potatoes", "steak"]],
    ["burrito with 100g chicken", ["burrito", "chicken"]],
  ])("stays two foods in %j", async (text, expected) => {
    expect(await readTerms(text)).toEqual(expected);
  });
});

it.each(["banana, bar 20g protein, apple", "banana, bar (20g protein), apple"])(
  "the stated protein in %j is questioned, and adds no powder",
  async (text) => {
    expect(await readTypedFoods(text)).toMatchObject([
      { terms: "banana" },
      { terms: "bar", choice: { amountError: expect.stringContaining("could be its protein") } },
      { terms: "apple" },
    ]);
  },
);

it.each([
  ["2 eggs scrambled with cheese", 130],
  ["3 eggs omelette", 180],
  ["3 Eier Rührei", 165],
])("%j counts eggs, not servings", async (text, grams) => {
  expect((await readFirstChoice(text)).portion.grams).toBe(grams);
});

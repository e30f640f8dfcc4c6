import { describe, expect, it } from "vitest";
import type { ReadOptions } from "@/domain/mealText/readSearchText";
import { readFirstChoice, readTerms } from "./readerFixture";

async function readRow(text: string, options?: Partial<ReadOptions>) {
  const { portion, isExact, isEstimated, amountError } = await readFirstChoice(text, options);
  return { name: portion.food.name, grams: portion.grams, isExact, isEstimated, amountError };
}

const STATED = { isExact: true, isEstimated: false, amountError: null };
const ESTIMATED = { ...STATED, isEstimated: true };

describe("a recipe's line", () => {
  it.each([
    ["US", "1 tsp pepper", "Black pepper", 2.3],
    ["US", "1 pepper", "Bell pepper, raw", 120],
    ["US", "1 tsp chili", "Chili powder", 2.7],
    ["US", "1 tbsp curry", "Curry powder", 6.3],
    ["US", "1 tsp red pepper flakes", "Cayenne pepper", 1.8],
    ["DE", "1 TL Paprika", "Paprika, ground", 2.3],
    ["US", "4 slices bacon", "Bacon, raw", 100],
    ["GB", "4 rashers bacon", "Back bacon, raw", 120],
    ["GB", "1 leek", "Leek, raw", 120],
    ["GB", "1 beef stock cube", "Beef stock cube", 10],
    ["US", "1 rib celery", "Celery, raw", 40],
    ["US", "1 stalk lemongrass", "Lemongrass", 15],
    ["US", "1 bunch green onions", "Green onion, raw", 100],
    ["DE", "1 Stange Lauch", "Lauch, roh", 120],
    ["DE", "2 Knoblauchzehen", "Knoblauch", 6],
    ["DE", "1 Becher Schmand", "Schmand", 200],
  ] as const)("in %s, %j, is %s", async (region, text, name, grams) => {
    expect(await readRow(text, { region, prefersRaw: true })).toEqual({ ...STATED, name, grams });
  });

  it.each([
    ["US", "1 bunch cilantro", "Cilantro, fresh", 40],
    ["US", "1 bunch asparagus", "Asparagus, raw", 300],
    ["DE", "1/2 Bund Petersilie", "Petersilie", 20],
    ["DE", "2 Zweige Rosmarin", "Rosmarin", 2],
    ["GB", "thumb of ginger", "Ginger, raw", 15],
    ["US", "1 bulb garlic", "Garlic, raw", 36],
    ["US", "1/2 tsp oregano", "Oregano, dried", 1],
    ["DE", "1 Msp. Zimt", "Zimt", 1],
    ["US", "1 (15 oz) can kidney beans", "Kidney beans, canned, drained", 255],
    ["GB", "2 x 400g tins chickpeas", "Chickpeas, canned, drained", 480],
    ["US", "15 oz can black beans", "Black beans, canned", 255],
    ["US", "5 oz can tuna", "Tuna, canned in water, drained", 106],
  ] as const)("in %s, %j, is an estimated weight of %s", async (region, text, name, grams) => {
    expect(await readRow(text, { region, prefersRaw: true })).toEqual({
      ...ESTIMATED,
      name,
      grams,
    });
  });

  it("that says pepper after salt is the spice", async () => {
    expect(await readTerms("salt\npepper")).toEqual(["salt", "black pepper"]);
  });
});

it.each([
  ["US", "fruit punch", "Fruit punch", 244],
  ["US", "2 slices of prepackaged deli ham", "Ham, cooked", 56],
  ["GB", "a shot of baileys", "Irish cream liqueur", 25],
  ["GB", "quarter pounder", "Quarter Pounder with cheese burger, takeaway", 200],
  ["US", "tuna packet x2", "Tuna, canned in water, drained", 150],
  ["US", "80g oatmeal", "Oats, dry", 80],
  ["US", "250g oatmeal", "Oatmeal, cooked with water", 250],
  ["US", "cream of rice 60g", "Cream of rice, dry", 60],
  ["US", "one fifty grams of rice", "White rice, cooked", 150],
] as const)("in %s, %j is %s", async (region, text, name, grams) => {
  expect(await readRow(text, { region })).toEqual({ ...STATED, name, grams });
});

import { describe, expect, it } from "vitest";
import { createFoodItem } from "@/domain/mealText/ownItems";
import { scalePortion } from "@/domain/portion";
import { buildFood, buildServingFood } from "../support/records";
import { readFirstChoice, readTypedFoods } from "./readerFixture";

describe("a typed amount", () => {
  it.each([
    ["chicken 180", 180, "g"],
    ["6 oz salmon", 6, "oz"],
    ["2 eggs", 2, "egg"],
    ["eggs 6", 6, "egg"],
    ["1,5 scoops whey", 1.5, "scoop"],
    ["whey 40", 40, "g"],
    ["half a banana", 0.5, "banana"],
    ["2 pizza slices", 2, "slice"],
    ["20 almonds", 20, "almond"],
    ["almonds 20", 20, "g"],
    ["7 up 500ml", 500, "ml"],
    ["a sausage", 1, "sausage"],
    ["a pancake", 1, "pancake"],
    ["a chicken thigh", 1, "thigh"],
    ["teaspoon honey", 1, "tsp"],
    ["1 block tofu", 1, "block"],
    ["1 head cabbage", 1, "head"],
    ["2 slices head cheese", 2, "slice"],
  ])("in %j is %d %s", async (text, quantity, unit) => {
    expect(await readFirstChoice(text)).toMatchObject({
      portion: { quantity, unit },
      amountError: null,
    });
  });

  it.each([
    ["an egg", "egg", 1, "egg"],
    ["a couple of eggs", "egg", 2, "egg"],
    ["a scoop whey", "whey", 1, "scoop"],
    ["~200g chicken", "chicken", 200, "g"],
  ])("in %j outranks the amount last logged", async (text, terms, quantity, unit) => {
    const { portion } = await readFirstChoice(terms);
    const ownItems = [createFoodItem(portion.food, 1, scalePortion(portion, 3))];
    expect(await readFirstChoice(text, { ownItems })).toMatchObject({
      ownItem: ownItems[0],
      portion: { quantity, unit },
    });
  });

  it.each([
    ["chicken 8", 8, "oz"],
    ["chicken breast 8", 8, "oz"],
    ["eggs 3", 3, "egg"],
    ["banana 2", 2, "banana"],
    ["chicken 180", 180, "g"],
  ])("in %j is %d %s with food in ounces", async (text, quantity, unit) => {
    expect((await readFirstChoice(text, { foodUnit: "oz" })).portion).toMatchObject({
      quantity,
      unit,
    });
  });

  it.each([
    ["a pint of water", "US", 473],
    ["a pint of water", "GB", 568],
    ["a pint of lager", "GB", 568],
    ["a pint of lager", "DE", 500],
    ["a pint of cola", "DE", 500],
    ["a shot of vodka", "EU", 40],
    ["a shot of orange juice", "EU", 40],
    ["a can of diet cola", "US", 355],
    ["a can of diet cola", "DE", 330],
  ] as const)("in %j has the size used in %s", async (text, region, millilitres) => {
    const { portion } = await readFirstChoice(text, { region });
    expect(portion.grams! / millilitres).toBeCloseTo(1, 1);
  });

  it.each([
    "2% milk",
    "7 up",
    "half and half",
    "chicken leg quarter",
    "4 cheese pizza",
    "pound cake",
  ])("is absent from the food name %j", async (text) => {
    expect(await readTypedFoods(text)).toMatchObject([{ terms: text, amount: null }]);
  });

  it.each([
    ["Impact Whey 1kg", 25],
    ["impact whey 1 kg 40g", 40],
  ])("is absent from the custom food's name in %j", async (text, grams) => {
    const ownItems = [createFoodItem(buildFood({ name: "Impact Whey 1kg", defaultPortionG: 25 }))];
    expect(await readFirstChoice(text, { ownItems })).toMatchObject({
      ownItem: ownItems[0],
      portion: { grams },
    });
  });

  it("applies to a custom food through its named serving", async () => {
    const food = buildFood({ name: "Qwxzy isolate", serving: { name: "Scoop", grams: 25 } });
    const { portion } = await readFirstChoice("2 scoops qwxzy", {
      ownItems: [createFoodItem(food)],
    });
    expect(portion.grams).toBe(50);
  });

  it("is marked as an estimate in a measure that the food lacks", async () => {
    const ownItems = [createFoodItem(buildFood({ name: "Qwxzy" }))];
    expect((await readFirstChoice("1 cup qwxzy", { ownItems })).isEstimated).toBe(true);
  });

  it.each([
    ["rice 9000g", "Enter 1 to 5,000 g"],
    ["0 g rice", "Enter 1 to 5,000 g"],
    ["10 rice", "grams or servings"],
    ["30g protein shake", "its protein or its weight"],
    ["chicken 8", "grams or servings"],
  ])("is questioned in %j", async (text, message) => {
    expect((await readFirstChoice(text)).amountError).toContain(message);
  });

  it("is questioned as a weight of a food that has none", async () => {
    const ownItems = [createFoodItem(buildServingFood({ name: "Qwxzy" }))];
    expect((await readFirstChoice("200g qwxzy", { ownItems })).amountError).toContain(
      "no known weight",
    );
  });
});

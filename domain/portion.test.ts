import { describe, expect, test } from "vitest";
import { buildFood, buildServingFood } from "@/test/support/records";
import { createServingNutrition } from "./food";
import {
  calculatePortionNutrients,
  createGramsPortion,
  createPortion,
  getDefaultPortion,
  repeatPortion,
  scalePortion,
  sumPortions,
} from "./portion";

test("one of the two cookies in a serving has half its nutrients", () => {
  const food = buildServingFood({ servingSize: { quantity: 2, unit: "cookie" } });
  const portion = createPortion(food, { quantity: 1, unit: "cookie" });

  expect(portion && calculatePortionNutrients(portion)).toEqual({
    kcal: 325,
    proteinG: 21,
    carbG: 35,
    fatG: 10,
  });
});

test("a food without a weight has no portion in grams", () => {
  expect(createPortion(buildServingFood(), { quantity: 100, unit: "g" })).toBeNull();
});

describe("fibre", () => {
  const unknownFibre = getDefaultPortion(buildFood());

  test("is the sum of the foods that state it", () => {
    const oats = createGramsPortion(buildFood({ fibre100: 10.1 }), 40);

    expect(sumPortions([oats, unknownFibre, oats]).fibreG).toBe(8);
  });

  test("is unknown, not 0, when no food states it", () => {
    expect(sumPortions([unknownFibre])).not.toHaveProperty("fibreG");
  });
});

describe("after a 60 g bar is corrected to 45 g", () => {
  const buildBar = (grams: number) =>
    buildFood({ defaultPortionG: grams, serving: { name: "bar", grams } });

  test("two bars stay two bars", () => {
    const portion = repeatPortion(createGramsPortion(buildBar(60), 120), buildBar(45));

    expect(portion).toMatchObject({ quantity: 2, unit: "bar", grams: 90 });
  });

  test("an unnamed default portion follows", () => {
    const lastPortion = getDefaultPortion(buildFood({ defaultPortionG: 60 }));

    expect(repeatPortion(lastPortion, buildFood({ defaultPortionG: 45 })).grams).toBe(45);
  });

  test("a weighed amount stays", () => {
    const lastPortion = { food: buildBar(60), quantity: 60, unit: "g", grams: 60 };

    expect(repeatPortion(lastPortion, buildBar(45)).grams).toBe(60);
  });
});

test("the number of servings survives the removal of a food's weight", () => {
  const lastPortion = scalePortion(getDefaultPortion(buildFood()), 2);

  expect(repeatPortion(lastPortion, buildServingFood())).toMatchObject({
    quantity: 2,
    unit: "serving",
    grams: null,
  });
});

describe("a food from the values of a serving", () => {
  const oil = { kcal: 130, proteinG: 0, carbG: 0, fatG: 14 };

  test("is trimmed to the range where the label's rounding exceeds it", () => {
    expect(createServingNutrition(oil, { grams: 13.6 })).toMatchObject({
      kcal100: 900,
      fat100: 100,
    });
  });

  test("has no weight if the stated one cannot hold the values", () => {
    expect(createServingNutrition(oil, { grams: 5 })).toEqual({ perServing: oil });
  });
});

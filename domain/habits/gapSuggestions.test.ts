import fc from "fast-check";
import { expect, test } from "vitest";
import { buildFood } from "@/test/support/records";
import { calculateNutrients } from "../nutrients";
import { suggestGapPortions } from "./gapSuggestions";

const chicken = { food: buildFood({ name: "Chicken", protein100: 30, kcal100: 140 }), grams: 150 };
const whey = {
  food: buildFood({
    name: "Whey",
    protein100: 80,
    kcal100: 380,
    serving: { name: "scoop", grams: 30 },
  }),
  grams: 30,
};
const rice = { food: buildFood({ name: "Rice", protein100: 3, kcal100: 150 }), grams: 200 };

test("a suggestion is the smallest round portion that reaches the goal", () => {
  expect(suggestGapPortions({ proteinG: 65, kcal: 900 }, [chicken], [])).toMatchObject([
    { grams: 220, shortfallG: 0 },
  ]);
});

test("a counted food is suggested in whole servings", () => {
  expect(suggestGapPortions({ proteinG: 30, kcal: 900 }, [whey], [])).toMatchObject([
    { grams: 60 },
  ]);
});

test("a large gap gets a realistic portion and its shortfall", () => {
  expect(suggestGapPortions({ proteinG: 150, kcal: 2400 }, [chicken], [])).toMatchObject([
    { grams: 250, shortfallG: 75 },
  ]);
});

test("a portion that reaches the goal outranks a more usual one that does not", () => {
  const suggestions = suggestGapPortions({ proteinG: 65, kcal: 900 }, [whey, chicken], []);

  expect(suggestions.map(({ food }) => food.name)).toEqual(["Chicken", "Whey"]);
});

test("a user with no protein food is offered staples", () => {
  expect(suggestGapPortions({ proteinG: 20, kcal: 900 }, [rice], [chicken.food])).toMatchObject([
    { food: chicken.food },
  ]);
});

test("a met goal gets no suggestions", () => {
  expect(suggestGapPortions({ proteinG: 0, kcal: 900 }, [chicken], [])).toEqual([]);
});

test("no suggestion exceeds the calories left", () => {
  const gapArbitrary = fc.record({
    proteinG: fc.integer({ min: 1, max: 400 }),
    kcal: fc.integer({ min: -100, max: 500 }),
  });
  const property = fc.property(gapArbitrary, (gap) => {
    const overBudget = suggestGapPortions(gap, [chicken, whey], []).filter(
      ({ food, grams }) => calculateNutrients(food, grams).kcal > gap.kcal,
    );
    expect(overBudget).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

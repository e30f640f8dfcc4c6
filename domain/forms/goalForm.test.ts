import fc from "fast-check";
import { expect, it } from "vitest";
import { buildGoal } from "@/test/support/records";
import { suggestCarbAndFatGoals } from "../goalSuggestion";
import { describeMacroExcess } from "./goalForm";

it("queries macros that exceed the calorie goal", () => {
  expect(describeMacroExcess(buildGoal("2027-01-08", { carbGoalG: 400 }))).toBe(
    "Your protein, carbs and fat come to 2,803 kcal, but your calorie goal is 2,400 kcal.",
  );
});

it("does not query the rounding of a suggested split", () => {
  const kcalGoals = fc.integer({ min: 1200, max: 6000 });
  const property = fc.property(
    kcalGoals,
    fc.integer({ min: 20, max: 225 }),
    (kcalGoal, proteinGoalG) => {
      const split = suggestCarbAndFatGoals(kcalGoal, proteinGoalG);
      expect(describeMacroExcess({ kcalGoal, proteinGoalG, ...split })).toBeNull();
    },
  );
  fc.assert(property, { seed: 1 });
});

import { describe, expect, it } from "vitest";
import { buildFood } from "@/test/support/records";
import { createEntryContent, entrySchema, getEntryPortion } from "./entry";
import {
  calculatePortionNutrients,
  createGramsPortion,
  createPortion,
  getDefaultPortion,
} from "./portion";
import { createRecipeFood, isRecipe, type RecipeYield } from "./recipe";

/** 338 g of protein and 3,040 kcal. */
function buildChili(recipeYield: RecipeYield) {
  const beef = buildFood({ protein100: 16.9, kcal100: 152, carb100: 5, fat100: 7 });
  const recipe = { id: "6f0c3a52-8d1e-4b7a-9c55-0a1b2c3d4e5f", name: "Chili", ...recipeYield };
  return createRecipeFood(recipe, [createGramsPortion(beef, 2000)]);
}

describe("isRecipe", () => {
  it("needs a cooked weight or servings", () => {
    const yields = [{}, { cookedGrams: 2500 }, { servingCount: 6 }];
    expect(yields.map(isRecipe)).toEqual([false, true, true]);
  });
});

describe("createRecipeFood", () => {
  it("gives 54.1 g of protein in 400 g of a 2,500 g pot with 338 g", () => {
    const food = buildChili({ cookedGrams: 2500 });
    const portion = createPortion(food, { quantity: 400, unit: "g" })!;
    expect(calculatePortionNutrients(portion)).toMatchObject({ proteinG: 54.1, kcal: 486 });
  });

  it("defaults to one serving, which is a share of the cooked weight", () => {
    const food = buildChili({ cookedGrams: 2500, servingCount: 6 });
    const portion = getDefaultPortion(food);
    expect(portion).toMatchObject({ quantity: 1, unit: "serving", grams: 416.667 });
    expect(calculatePortionNutrients(portion).proteinG).toBe(56.3);
  });

  it("invents no weight for a recipe that has only servings", () => {
    const portion = getDefaultPortion(buildChili({ servingCount: 4 }));
    expect(portion.grams).toBeNull();
    expect(calculatePortionNutrients(portion)).toMatchObject({ proteinG: 84.5, kcal: 760 });
  });

  it("ignores a cooked weight that cannot hold the ingredients", () => {
    const food = buildChili({ cookedGrams: 250, servingCount: 4 });
    expect(getDefaultPortion(food).grams).toBeNull();
  });

  it.each([{ cookedGrams: 2500 }, { servingCount: 6 }])(
    "logs %o as one valid entry",
    (recipeYield) => {
      const content = createEntryContent(getDefaultPortion(buildChili(recipeYield)));
      const entry = entrySchema.parse({
        ...content,
        date: "2027-01-08",
        meal: "lunch",
        createdAt: 1,
      });
      expect(getEntryPortion(entry)?.food).toMatchObject({ name: "Chili", source: "recipe" });
    },
  );
});

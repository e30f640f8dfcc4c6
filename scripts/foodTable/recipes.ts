import path from "node:path";
import { z } from "zod";
import { FOOD_CATEGORIES } from "@/domain/foodCategory";
import { mapNutrients, type FoodNutrients } from "@/domain/nutrients";
import { readCsv } from "./readCsv";
import { getFoodKey, type SourceFood } from "./sourceFood";

const rowSchema = z.object({
  code: z.string(),
  category: z.enum(FOOD_CATEGORIES),
  name: z.string(),
  /** "source:code=amount": grams as eaten, or servings of a chain's item. */
  parts: z.string().transform((cell) => cell.split(" ").map((part) => part.split("="))),
});

/**
 * Dishes that no source lists, as sums of foods that one does: a chain's order from its published
 * parts, or a home dish from a typical recipe.
 */
export function composeRecipeFoods(sourceFoods: SourceFood[]): SourceFood[] {
  const foodsByKey = new Map(sourceFoods.map((food) => [getFoodKey(food), food]));
  return readCsv(path.join(__dirname, "recipes.csv"), rowSchema, ";").map(
    ({ code, category, name, ...row }) => {
      const parts = row.parts.map(([key = "", amount]) => {
        const food = foodsByKey.get(key);
        if (!food) throw new Error(`Recipe ${code} has the unknown part ${key}`);
        return { food, amount: Number(amount) };
      });
      const sumParts = (getValue: (food: SourceFood) => number | null | undefined) =>
        parts.reduce((total, { food, amount }) => total + (getValue(food) ?? 0) * amount, 0);
      const brand = parts.every(({ food }) => food.source === "menustat")
        ? parts[0]?.food.brand
        : undefined;
      const totalAmount = brand ? 1 : sumParts(() => 1);
      const nutrients = mapNutrients(
        (key) => sumParts((food) => food.nutrients[key]) / totalAmount,
      );
      const isWeighed = parts.every(({ food }) => food.portion.grams);
      const orderG = isWeighed ? sumParts(({ portion }) => portion.grams) : null;
      return {
        source: brand ? "menustat" : "estimate",
        code,
        name,
        brand,
        category,
        nutrients: nutrients as FoodNutrients,
        portion: { grams: brand ? orderG : totalAmount, measures: [] },
      };
    },
  );
}

import { PER_100G_RANGES } from "@/domain/nutrientSchemas";
import { roundHalfUp } from "@/domain/numbers";
import type { FoodRow, TableSource } from "@/domain/search/foodTable";

export type SourceNutrients = { kcal: number; protein: number; carb: number; fat: number };

/** A food as its source publishes it. `groupCode` is Ciqual's most specific group, else "". */
export type SourceFood = {
  source: TableSource;
  code: string;
  name: string;
  groupCode: string;
  nutrients: SourceNutrients;
};

/** Rounds to two decimals and trims the fat of pure fats whose macros add up to over 100 g. */
export function packNutrients(nutrients: SourceNutrients): FoodRow[3] {
  const protein = roundHalfUp(nutrients.protein, 2);
  const carb = roundHalfUp(nutrients.carb, 2);
  const fat = roundHalfUp(Math.min(nutrients.fat, PER_100G_RANGES.fatG.max - protein - carb), 2);
  return [roundHalfUp(Math.min(nutrients.kcal, PER_100G_RANGES.kcal.max), 2), protein, carb, fat];
}

import type { RecordPortion, TableSource } from "@/data/foodTableFormat";
import type { FoodCategory } from "@/domain/foodCategory";
import { KCAL_PER_GRAM, type FoodNutrients } from "@/domain/nutrients";

/** One record of one source. */
export type SourceFood = {
  source: TableSource;
  code: string;
  /** In everyday words. */
  name: string;
  /** The source's own description, where it has words that `name` drops. */
  description?: string;
  /** `name` as search reads it, where its punctuation would mislead. */
  searchName?: string;
  germanName?: string;
  brand?: string;
  /** Words that are true of the food although its name lacks them. */
  impliedText?: string;
  category: FoodCategory;
  /** Per 100 g, but per serving for MenuStat. Carbohydrate excludes fibre. */
  nutrients: FoodNutrients;
  portion: RecordPortion;
  /** Added to the prior of the food's source. */
  priorOffset?: number;
  /** A hidden food resolves by its code but is not searched. */
  isHidden?: boolean;
  barcodes?: string[];
};

export function getFoodKey({ source, code }: Pick<SourceFood, "source" | "code">): string {
  return `${source}:${code}`;
}

type UsRow = Record<"carbohydrate_g" | "fibre_g" | "fat_g" | "kcal" | "protein_g", number | null>;

/** US tables count fibre as carbohydrate. Gives `null` when energy or protein is unknown. */
export function convertUsNutrients(row: UsRow): FoodNutrients | null {
  const { kcal, protein_g: proteinG, carbohydrate_g: totalCarbG, fibre_g: fibreG } = row;
  if (kcal === null || proteinG === null) return null;
  const carbG = totalCarbG === null ? null : Math.max(0, totalCarbG - (fibreG ?? 0));
  return { kcal, proteinG, carbG, fatG: row.fat_g, fibreG };
}

const ENERGY_TOLERANCE = { share: 0.25, kcal: 30 };

/** Polyols and allulose count as carbohydrate but have little energy, so only excess is an error. */
export function hasPlausibleEnergy({
  kcal,
  proteinG,
  carbG,
  fatG,
  fibreG,
}: FoodNutrients): boolean {
  const minKcal = proteinG * KCAL_PER_GRAM.protein + (fatG ?? 0) * KCAL_PER_GRAM.fat + (carbG ?? 0);
  const maxKcal = minKcal + ((carbG ?? 0) + (fibreG ?? 0)) * (KCAL_PER_GRAM.carb - 1);
  const tolerance = Math.max(ENERGY_TOLERANCE.kcal, kcal * ENERGY_TOLERANCE.share);
  const hasAllMacros = carbG !== null && fatG !== null;
  return kcal >= minKcal - tolerance && (!hasAllMacros || kcal <= maxKcal + tolerance);
}

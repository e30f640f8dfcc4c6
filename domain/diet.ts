import { z } from "zod";
import type { DietClass } from "./search/foodTable";

export const DIETS = ["anything", "pescatarian", "vegetarian", "vegan"] as const;
export const dietSchema = z.enum(DIETS);
export type Diet = z.infer<typeof dietSchema>;

export const DEFAULT_DIET: Diet = "anything";

export const DIET_LABELS: Record<Diet, string> = {
  anything: "Anything",
  pescatarian: "Pescatarian",
  vegetarian: "Vegetarian",
  vegan: "Vegan",
};

/** `dietClass` is the strictest diet that allows a food. An unknown one is treated as meat. */
export function isAllowedByDiet(dietClass: DietClass | null, diet: Diet): boolean {
  const strictestDiet = dietClass === null || dietClass === "meat" ? "anything" : dietClass;
  return DIETS.indexOf(diet) <= DIETS.indexOf(strictestDiet);
}

/** The class of a dish: that of its least permitted ingredient, or `null` if none is classified. */
export function combineDietClasses(dietClasses: (DietClass | null)[]): DietClass | null {
  const orderedClasses = ["meat", "pescatarian", "vegetarian", "vegan"] as const;
  return orderedClasses.find((dietClass) => dietClasses.includes(dietClass)) ?? null;
}

import { router } from "expo-router";
import type { Food } from "@/domain/food";
import type { LimitedRecordKind } from "@/domain/freeLimits";
import type { NutrientKey } from "@/domain/nutrients";
import type { FoodDraft } from "@/domain/products/foodDraft";
import { createResultRoute } from "../resultRoute";

const EDITOR_PATHS = { food: "/custom-food", savedMeal: "/saved-meal" } as const;

/** Edits the custom food or saved meal `id`, or starts an empty one. */
export function openRecordEditor(kind: LimitedRecordKind, id?: string): void {
  router.navigate({ pathname: EDITOR_PATHS[kind], params: id ? { id } : {} });
}

export type CustomFoodRequest = {
  draft: FoodDraft;
  /** Tells the user why the editor opened. */
  notice?: string;
  doubtfulNutrients?: NutrientKey[];
};

/** The Custom Food editor, started from a draft, returns the food that it saved. */
export const { open: openPrefilledFood, useRequest: useCustomFoodRequest } = createResultRoute<
  CustomFoodRequest,
  Food
>("/custom-food");

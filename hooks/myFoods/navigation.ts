import { router } from "expo-router";
import type { DiarySlot } from "@/domain/entry";
import type { Food } from "@/domain/food";
import type { NutrientKey } from "@/domain/nutrients";
import type { Portion } from "@/domain/portion";
import type { FoodDraft } from "@/domain/products/foodDraft";
import { createResultRoute } from "../resultRoute";

/** A recipe is stored, and counts towards the free limit, as a saved meal. */
export type MealEditorKind = "savedMeal" | "recipe";
export type EditorKind = "food" | MealEditorKind;

/** Edits the custom food, saved meal or recipe `id`, or starts an empty one. */
export function openRecordEditor(kind: EditorKind, id?: string): void {
  const params = id ? { id } : {};
  if (kind === "food") router.navigate({ pathname: "/custom-food", params });
  else router.navigate({ pathname: "/saved-meal", params: { ...params, kind } });
}

export function openNewRecipe(name: string): void {
  router.navigate({ pathname: "/saved-meal", params: { kind: "recipe", name } });
}

/** Adds foods to the meal or recipe being edited. */
export function openMealFoodPicker(kind: MealEditorKind): void {
  router.navigate({ pathname: "/meal-food", params: { kind } });
}

export type MealPortionRequest = { name: string; portions: Portion[]; slot: DiarySlot };

/** Logs the part of a saved meal that the user chooses, and returns it. */
export const { open: openMealPortion, useRequest: useMealPortionRequest } = createResultRoute<
  MealPortionRequest,
  Portion[]
>("/meal-portion");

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

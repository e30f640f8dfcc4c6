import { router } from "expo-router";
import type { LimitedRecordKind } from "@/domain/freeLimits";
import { setCustomFoodRequest, type CustomFoodRequest } from "@/stores/customFoodRequestStore";
import { setMealAmountDraft, type MealAmountDraft } from "@/stores/mealDraftStore";

const EDITOR_PATHS = { food: "/custom-food", savedMeal: "/saved-meal" } as const;

/** Edits the custom food or saved meal `id`, or starts an empty one. */
export function openRecordEditor(kind: LimitedRecordKind, id?: string): void {
  router.navigate({ pathname: EDITOR_PATHS[kind], params: id ? { id } : {} });
}

export function openPrefilledFood(request: CustomFoodRequest): void {
  setCustomFoodRequest(request);
  openRecordEditor("food");
}

export function openMealAmount(draft: MealAmountDraft): void {
  setMealAmountDraft(draft);
  router.navigate("/meal-amount");
}

import { create } from "zustand";
import type { Food } from "@/domain/food";
import type { FoodDraft, LabelNutrient } from "@/domain/products/foodDraft";

export type CustomFoodRequest = {
  draft: FoodDraft;
  /** Tells the user why the editor opened. */
  notice?: string;
  doubtfulNutrients?: LabelNutrient[];
  /** Runs after the editor has saved the food and closed. */
  onSaved?(food: Food): void;
};

/** What the Custom Food editor opens with. The editor clears it once it has read it. */
export const useCustomFoodRequestStore = create<{ request: CustomFoodRequest | null }>(() => ({
  request: null,
}));

export function setCustomFoodRequest(request: CustomFoodRequest | null): void {
  useCustomFoodRequestStore.setState({ request });
}

import { create } from "zustand";
import type { Portion } from "@/domain/portion";
import { dismissMealDraftToasts } from "./toastStore";

type MealDraft = { items: Portion[] | null };

/** Shared by the Saved Meal editor and its sheets. `items` is `null` while no editor is open. */
export const useMealDraftStore = create<MealDraft>(() => ({ items: null }));

export function resetMealDraft(items: Portion[] | null): void {
  useMealDraftStore.setState({ items });
  dismissMealDraftToasts();
}

export function updateMealItems(update: (items: Portion[]) => Portion[]): void {
  useMealDraftStore.setState(({ items }) => ({ items: items && update(items) }));
}

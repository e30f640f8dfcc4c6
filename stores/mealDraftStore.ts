import { create } from "zustand";
import type { Portion } from "@/domain/portion";
import { dismissMealDraftToasts } from "./toastStore";

/** The portion in the amount sheet. `itemIndex` is `null` for a food not yet in the meal. */
export type MealAmountDraft = { portion: Portion; itemIndex: number | null; onSaved?(): void };

type MealDraft = { items: Portion[] | null; amountDraft: MealAmountDraft | null };

/** Shared by the Saved Meal editor and its sheets. `items` is `null` while no editor is open. */
export const useMealDraftStore = create<MealDraft>(() => ({ items: null, amountDraft: null }));

export function resetMealDraft(items: Portion[] | null): void {
  useMealDraftStore.setState({ items, amountDraft: null });
  dismissMealDraftToasts();
}

export function updateMealItems(update: (items: Portion[]) => Portion[]): void {
  useMealDraftStore.setState(({ items }) => ({ items: items && update(items) }));
}

export function setMealAmountDraft(amountDraft: MealAmountDraft): void {
  useMealDraftStore.setState({ amountDraft });
}

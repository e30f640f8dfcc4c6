import { router } from "expo-router";
import type { DiarySlot } from "@/domain/entry";
import type { PaywallReason } from "@/domain/freeLimits";
import { setPortionDraft, type PortionDraft } from "@/stores/portionDraftStore";

export const ADD_FOOD_TABS = ["search", "scan", "quick", "meals"] as const;
export type AddFoodTab = (typeof ADD_FOOD_TABS)[number];

// These use `navigate`, not `push`, so that a double tap opens one screen.

export function openAddFood(slot: DiarySlot, tab: AddFoodTab = "search"): void {
  router.navigate({ pathname: "/add", params: { ...slot, tab } });
}

export function openPortion(draft: PortionDraft): void {
  setPortionDraft(draft);
  router.navigate("/portion");
}

export function openEntry(id: string): void {
  router.navigate({ pathname: "/entry/[id]", params: { id } });
}

export function openPaywall(reason?: PaywallReason): void {
  router.navigate({ pathname: "/paywall", params: { reason } });
}

/** Closes every sheet and modal above the tabs, and shows the Today tab. */
export function returnToToday(): void {
  router.dismissTo("/");
}

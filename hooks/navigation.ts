import { router } from "expo-router";
import type { DiarySlot } from "@/domain/entry";
import type { PaywallReason } from "@/domain/freeLimits";
import type { Portion } from "@/domain/portion";
import { createResultRoute } from "./resultRoute";
import type { FoodSearchOptions } from "./search/useFoodSearch";

export const ADD_FOOD_TABS = ["search", "scan", "quick", "meals"] as const;
export type AddFoodTab = (typeof ADD_FOOD_TABS)[number];

// These use `navigate`, not `push`, so that a double tap opens one screen.

export function openAddFood(slot: DiarySlot, tab: AddFoodTab = "search"): void {
  router.navigate({ pathname: "/add", params: { ...slot, tab } });
}

export type PortionDraft = {
  portion: Portion;
  slot: DiarySlot;
  /** After saving, return to Today instead of the sheet that opened Portion. */
  returnsToToday?: boolean;
};

/** Portion logs the amount that the user chooses, and returns it. */
export const { open: openPortion, useRequest: usePortionRequest } = createResultRoute<
  PortionDraft,
  Portion
>("/portion");

type AmountRequest = {
  portion: Portion;
  submitTitle: string;
  /** Adds a button that returns "removed". */
  removeTitle?: string;
};

/** The amount editor returns the amount that the user chooses, and writes nothing. */
export const { open: openAmountEditor, useRequest: useAmountRequest } = createResultRoute<
  AmountRequest,
  Portion | "removed"
>("/meal-amount");

/** The swap sheet returns the portions that replace a row of a typed meal. An empty list removes it. */
export const { open: openFoodSwap, useRequest: useFoodSwapRequest } = createResultRoute<
  FoodSearchOptions & { title: string },
  Portion[]
>("/swap-food");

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

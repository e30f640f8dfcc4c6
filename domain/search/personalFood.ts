import type { Food } from "../food";

/** A custom food, a scanned product or a recently logged food of any source. */
export type PersonalFood = { food: Food; logCount: number; lastGrams: number | null };

import type { Food } from "../food";
import type { Portion } from "../portion";

/** A custom food, a scanned product or a recently logged food of any source. */
export type PersonalFood = { food: Food; logCount: number; lastPortion: Portion | null };

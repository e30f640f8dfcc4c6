import type { Portion } from "@/domain/portion";
import { createResultRoute } from "../resultRoute";
import type { FoodSearchOptions } from "./useFoodSearch";

/** Resolves to the portions that replace a row of a typed meal. An empty list removes the row. */
export const swapFoodRoute = createResultRoute<FoodSearchOptions & { title: string }, Portion[]>(
  "/swap-food",
);

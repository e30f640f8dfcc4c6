import type { FoodSearchResult } from "@/domain/search/foodSearch";
import type { FoodRowActions } from "../logging/FoodRow";

type ProductResultsProps = { result: FoodSearchResult; actions: FoodRowActions };

export function ProductResults(_props: ProductResultsProps) {
  return null;
}

import type { FoodSearchResult } from "@/domain/search/foodSearch";
import { ProductResults } from "../products/ProductResults";
import { AppText } from "../ui/AppText";
import { Notice } from "../ui/Notice";
import type { FoodRowActions } from "./FoodRow";
import { FoodSection } from "./FoodSection";

type SearchResultsProps = { result: FoodSearchResult; actions: FoodRowActions };

export function SearchResults({ result, actions }: SearchResultsProps) {
  const { own, table, terms, amountError } = result;
  // A tap must not log another amount than the one typed, so it opens the editor instead.
  const rowActions = amountError ? { ...actions, onPick: actions.onAdjust } : actions;

  return (
    <>
      {amountError && <Notice tone="error" message={amountError} />}
      <FoodSection title="Yours" portions={own} actions={rowActions} />
      <FoodSection title="Common foods" portions={table} actions={rowActions} />
      {own.length + table.length === 0 && (
        <AppText color="subtle" className="py-4 text-center">
          {terms ? `No common food matches “${terms}”.` : "Now type the food’s name."}
        </AppText>
      )}
      {terms !== "" && <ProductResults result={result} actions={rowActions} />}
    </>
  );
}

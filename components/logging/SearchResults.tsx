import { useState } from "react";
import type { FoodSearchResult } from "@/domain/search/foodSearch";
import { ProductResults } from "../products/ProductResults";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import type { FoodRowActions } from "./FoodRow";
import { FoodSection } from "./FoodSection";

/** Few enough to leave the product search and "Create a custom food" within reach. */
const COLLAPSED_ROW_COUNT = 5;

type SearchResultsProps = { result: FoodSearchResult; actions: FoodRowActions };

export function SearchResults({ result, actions }: SearchResultsProps) {
  const { own, table, terms, amountError } = result;
  // A tap must not log another amount than the one typed, so it opens the editor instead.
  const rowActions = amountError ? { ...actions, onPick: actions.onAdjust } : actions;
  const [expandedTerms, setExpandedTerms] = useState<string | null>(null);
  const shownPortions = terms === expandedTerms ? table : table.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenRowCount = table.length - shownPortions.length;

  return (
    <>
      {amountError && <Notice tone="error" message={amountError} />}
      <FoodSection title="Yours" portions={own} actions={rowActions} />
      <FoodSection title="Common foods" portions={shownPortions} actions={rowActions} />
      {hiddenRowCount > 0 && (
        <Button
          variant="plain"
          icon="chevron-down"
          title={`Show ${hiddenRowCount} more`}
          className="-my-3"
          onPress={() => setExpandedTerms(terms)}
        />
      )}
      {own.length + table.length === 0 && (
        <AppText color="subtle" className="py-4 text-center">
          {terms ? `No common food matches “${terms}”.` : "Now type the food’s name."}
        </AppText>
      )}
      {terms !== "" && <ProductResults result={result} actions={rowActions} />}
    </>
  );
}

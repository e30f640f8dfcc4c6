import { Keyboard, View } from "react-native";
import type { Food } from "@/domain/food";
import { getDefaultPortion } from "@/domain/portion";
import { EMPTY_FOOD_DRAFT } from "@/domain/products/foodDraft";
import type { FoodSearchResult } from "@/domain/search/foodSearch";
import { resolveQueryPortion } from "@/domain/search/queryGrams";
import { openPrefilledFood } from "@/hooks/myFoods/navigation";
import { useProductSearch } from "@/hooks/products/useProductSearch";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { FoodRowActions } from "../logging/FoodRow";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { SectionLabel } from "../ui/SectionLabel";
import { describeLookupFailure } from "./describeLookupFailure";
import { ProductRows } from "./ProductRows";
import { StatusMessage } from "./StatusMessage";

type ProductResultsProps = { result: FoodSearchResult; actions: FoodRowActions };

/** The last section of the search results. */
export function ProductResults({ result: { terms, amount }, actions }: ProductResultsProps) {
  const { data: products, error, isFetching, refetch } = useProductSearch(terms);
  const isOnline = useIsOnline();

  function searchProducts() {
    Keyboard.dismiss();
    void refetch({ cancelRefetch: false });
  }

  function adjustCreatedFood(food: Food) {
    actions.onAdjust(resolveQueryPortion(amount, getDefaultPortion(food)).portion);
  }

  async function createFood() {
    const name = terms.charAt(0).toUpperCase() + terms.slice(1);
    const food = await openPrefilledFood({ draft: { ...EMPTY_FOOD_DRAFT, name } });
    if (food) adjustCreatedFood(food);
  }

  return (
    <View className="gap-2">
      <SectionLabel className="pt-2">Packaged products</SectionLabel>
      {!products && (error || !isOnline) && (
        <StatusMessage {...describeLookupFailure(error, isOnline)} />
      )}
      {!products && isOnline && (
        <Button
          variant="tinted"
          icon="cloud-search-outline"
          title={error ? "Try again" : `Search products for “${terms}”`}
          isBusy={isFetching}
          onPress={searchProducts}
        />
      )}
      {products?.length === 0 && (
        <AppText color="subtle" className="py-2 text-center">
          {`No product matches “${terms}”.`}
        </AppText>
      )}
      {products && products.length > 0 && (
        <ProductRows products={products} amount={amount} actions={actions} />
      )}
      <Button variant="neutral" icon="plus" title="Create a custom food" onPress={createFood} />
    </View>
  );
}

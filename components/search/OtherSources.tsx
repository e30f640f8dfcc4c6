import { Keyboard, View } from "react-native";
import type { Food } from "@/domain/food";
import { resolveTypedPortion, type FoodQuery } from "@/domain/mealText/typedPortion";
import { EMPTY_FOOD_DRAFT } from "@/domain/products/foodDraft";
import { capitalize } from "@/domain/text";
import { openNewRecipe, openPrefilledFood } from "@/hooks/myFoods/navigation";
import { useCurrentFoodLookup } from "@/hooks/myFoods/useCurrentFoodLookup";
import { useProductSearch } from "@/hooks/products/useProductSearch";
import type { FoodSearch } from "@/hooks/search/useFoodSearch";
import { useIsOnline } from "@/hooks/useIsOnline";
import { FoodRow, type FoodRowActions } from "../logging/FoodRow";
import { describeLookupFailure } from "../products/describeLookupFailure";
import { ProductCredit } from "../products/ProductCredit";
import { StatusMessage } from "../products/StatusMessage";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { DividedRows } from "../ui/Divider";
import { SectionLabel } from "../ui/SectionLabel";

type SourceProps = { search: FoodSearch; query: FoodQuery; actions: FoodRowActions };

function ProductRows({ products, search, query, actions }: SourceProps & { products: Food[] }) {
  const findCurrentFood = useCurrentFoodLookup();
  return (
    <View>
      <DividedRows>
        {products.map((product, index) => {
          const food = findCurrentFood?.(product) ?? product;
          const { portion, amountError, isEstimated } = resolveTypedPortion(
            food,
            query,
            search.settings,
          );
          const needsReview = amountError !== null || isEstimated;
          return (
            <FoodRow
              key={index}
              {...actions}
              portion={portion}
              note={needsReview ? "Tap to set the amount" : undefined}
              needsReview={needsReview}
            />
          );
        })}
      </DividedRows>
      <ProductCredit />
    </View>
  );
}

/** Where to get a food that the table lacks: product search, a new food or a new recipe. */
export function OtherSources({ title, ...sourceProps }: SourceProps & { title: string }) {
  const { search, query, actions } = sourceProps;
  const { data: products, error, isFetching, refetch } = useProductSearch(query.terms);
  const isOnline = useIsOnline();
  const name = capitalize(query.terms);

  function searchProducts() {
    Keyboard.dismiss();
    void refetch({ cancelRefetch: false });
  }

  async function createFood() {
    const food = await openPrefilledFood({ draft: { ...EMPTY_FOOD_DRAFT, name } });
    if (food) actions.onAdjust(resolveTypedPortion(food, query, search.settings).portion);
  }

  return (
    <View className="gap-2">
      <SectionLabel className="pb-1 pt-2">
        {products?.length ? "Packaged products" : title}
      </SectionLabel>
      {!products && (error || !isOnline) && (
        <StatusMessage {...describeLookupFailure(error, isOnline)} />
      )}
      {!products && isOnline && (
        <Button
          variant="tinted"
          icon="cloud-search-outline"
          title={error ? "Try again" : "Search packaged products"}
          isBusy={isFetching}
          onPress={searchProducts}
        />
      )}
      {products?.length === 0 && (
        <AppText color="subtle" className="py-2 text-center">
          {`No product matches “${query.terms}”.`}
        </AppText>
      )}
      {products && products.length > 0 && <ProductRows {...sourceProps} products={products} />}
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="neutral"
          icon="plus"
          title="New food"
          className="flex-1"
          onPress={createFood}
        />
        <Button
          isCompact
          variant="neutral"
          icon="pot-steam"
          title="New recipe"
          className="flex-1"
          onPress={() => openNewRecipe(name)}
        />
      </View>
    </View>
  );
}

import { Fragment } from "react";
import { View } from "react-native";
import type { Food } from "@/domain/food";
import { getDefaultPortion } from "@/domain/portion";
import type { QueryAmount } from "@/domain/search/foodQuery";
import { resolveQueryPortion } from "@/domain/search/queryGrams";
import { useCurrentFoodLookup } from "@/hooks/myFoods/useCurrentFoodLookup";
import { FoodRow, type FoodRowActions } from "../logging/FoodRow";
import { Divider } from "../ui/Divider";
import { ProductCredit } from "./ProductCredit";

type ProductRowsProps = { products: Food[]; amount: QueryAmount | null; actions: FoodRowActions };

export function ProductRows({ products, amount, actions }: ProductRowsProps) {
  const findCurrentFood = useCurrentFoodLookup();
  return (
    <View className="-my-2">
      {products.map((product, index) => {
        const food = findCurrentFood?.(product) ?? product;
        const { portion, error } = resolveQueryPortion(amount, getDefaultPortion(food));
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <FoodRow
              {...actions}
              portion={portion}
              note={error ? "Tap to set the amount" : undefined}
              onPick={error ? actions.onAdjust : actions.onPick}
            />
          </Fragment>
        );
      })}
      <ProductCredit />
    </View>
  );
}

import { onlineManager, useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import type { Food } from "@/domain/food";
import { getDefaultPortion, repeatPortion, type Portion } from "@/domain/portion";
import { CHECK_DIGIT_MESSAGE, hasValidCheckDigit } from "@/domain/products/barcode";
import { EMPTY_FOOD_DRAFT } from "@/domain/products/foodDraft";
import type { ProductLookup } from "@/domain/products/productReply";
import { resolveBarcode } from "@/services/products/resolveBarcode";
import { useServices, useSession } from "../contexts";
import { useFoodHabits } from "../diary/useFoodHabits";
import { openPrefilledFood, type CustomFoodRequest } from "../myFoods/navigation";

function buildEditorRequest(
  lookup: Exclude<ProductLookup, { outcome: "found" }>,
  barcode: string,
): CustomFoodRequest {
  if (lookup.outcome === "notFound") {
    const typoWarning = hasValidCheckDigit(barcode) ? "" : `${CHECK_DIGIT_MESSAGE}\n`;
    const notice = `${typoWarning}Product not found — create it?`;
    return { draft: { ...EMPTY_FOOD_DRAFT, barcode }, notice };
  }
  const { draft, doubtfulNutrients } = lookup;
  const notice =
    doubtfulNutrients.length > 0
      ? "The values on Open Food Facts don’t add up. Check them against the label."
      : "Open Food Facts has only part of this product. Fill in the rest from the label.";
  return { draft, doubtfulNutrients, notice };
}

/** Looks up a barcode and passes its food to `onFound`, by way of Custom Food where that is needed. */
export function useBarcodeLookup(onFound: (portion: Portion) => unknown) {
  const { store } = useSession();
  const { products, foodCatalog: foodTable } = useServices();
  const navigation = useNavigation();
  const { data: habits } = useFoodHabits();
  const mutation = useMutation({
    mutationFn: (barcode: string) =>
      resolveBarcode(barcode, { store, products, foodTable, isOnline: onlineManager.isOnline() }),
  });

  function openFood(food: Food) {
    const lastPortion = habits?.find((habit) => habit.food.id === food.id)?.lastPortion;
    onFound(lastPortion ? repeatPortion(lastPortion, food) : getDefaultPortion(food));
  }

  async function createAndOpenFood(request: CustomFoodRequest) {
    const food = await openPrefilledFood(request);
    if (food) openFood(food);
  }

  function openResult(lookup: ProductLookup, barcode: string) {
    if (!navigation.isFocused()) return;
    if (lookup.outcome === "found") openFood(lookup.food);
    else void createAndOpenFood(buildEditorRequest(lookup, barcode));
  }

  return {
    isPending: mutation.isPending,
    failure: mutation.isError ? { barcode: mutation.variables, error: mutation.error } : null,
    lookUpBarcode: (barcode: string) => mutation.mutate(barcode, { onSuccess: openResult }),
    enterLabel: (barcode: string) => createAndOpenFood({ draft: { ...EMPTY_FOOD_DRAFT, barcode } }),
    dismissFailure: mutation.reset,
  };
}

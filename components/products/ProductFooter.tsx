import { View } from "react-native";
import type { Food } from "@/domain/food";
import { createFoodDraft } from "@/domain/products/foodDraft";
import { openPrefilledFood } from "@/hooks/myFoods/navigation";
import { Button } from "../ui/Button";
import { ProductCredit } from "./ProductCredit";

type ProductFooterProps = { food: Food; onCorrected(food: Food): void };

/** Ends the Portion sheet of a product. */
export function ProductFooter({ food, onCorrected }: ProductFooterProps) {
  async function correctProduct() {
    const correctedFood = await openPrefilledFood({
      draft: createFoodDraft(food),
      notice: "Fix what’s wrong, and this barcode will open your version from now on.",
    });
    if (correctedFood) onCorrected(correctedFood);
  }

  return (
    <View className="-my-2 flex-row items-center justify-between gap-2">
      <View className="shrink">
        {food.source === "off" && <ProductCredit barcode={food.barcode} />}
      </View>
      <Button isCompact variant="plain" title="Correct values" onPress={correctProduct} />
    </View>
  );
}

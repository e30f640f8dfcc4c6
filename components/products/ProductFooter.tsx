import { View } from "react-native";
import type { DiarySlot } from "@/domain/entry";
import type { Food, WeighedFood } from "@/domain/food";
import { replacePortionFood } from "@/domain/portion";
import { createFoodDraft } from "@/domain/products/foodDraft";
import { openPrefilledFood } from "@/hooks/myFoods/navigation";
import { setPortionDraft, usePortionDraftStore } from "@/stores/portionDraftStore";
import { Button } from "../ui/Button";
import { ProductCredit } from "./ProductCredit";

type ProductFooterProps = { food: WeighedFood; slot: DiarySlot };

/** Ends the Portion sheet of a product. */
export function ProductFooter({ food, slot }: ProductFooterProps) {
  const draft = usePortionDraftStore((state) => state.draft);

  function showCorrectedFood(correctedFood: Food) {
    if (!draft) return;
    setPortionDraft({ ...draft, portion: replacePortionFood(draft.portion, correctedFood), slot });
  }

  function correctProduct() {
    openPrefilledFood({
      draft: createFoodDraft(food),
      notice: "Fix what’s wrong, and this barcode will open your version from now on.",
      onSaved: showCorrectedFood,
    });
  }

  return (
    <View className="-my-2 flex-row items-center justify-between gap-2">
      <ProductCredit barcode={food.barcode} />
      <Button isCompact variant="plain" title="Correct values" onPress={correctProduct} />
    </View>
  );
}

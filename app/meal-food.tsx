import { Redirect } from "expo-router";
import pluralize from "pluralize";
import { View } from "react-native";
import { FoodPicker } from "@/components/logging/FoodPicker";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { formatGrams } from "@/domain/nutrients";
import { sumPortions } from "@/domain/portion";
import { useCurrentMeal } from "@/hooks/diary/useLoggingSlot";
import { addMealItem, addMealItemWithAmount } from "@/hooks/myFoods/mealItemActions";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useMealDraftStore } from "@/stores/mealDraftStore";

export default function MealFoodSheet() {
  const items = useMealDraftStore((state) => state.items);
  const currentMeal = useCurrentMeal();
  const closeScreen = useCloseScreen();
  if (!items) return <Redirect href="/foods" />;

  return (
    <Sheet label="Add to meal" isFullHeight>
      <View className="px-4 pb-3">
        <SheetHeader
          title="Add to meal"
          subtitle={`${pluralize("food", items.length, true)} · ${formatGrams(sumPortions(items).proteinG)} protein`}
          action={<Button isCompact variant="plain" title="Done" onPress={closeScreen} />}
        />
      </View>
      <FoodPicker
        meal={currentMeal}
        actionVerb="Add"
        onPick={addMealItem}
        onAdjust={addMealItemWithAmount}
      />
    </Sheet>
  );
}

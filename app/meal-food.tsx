import { Redirect } from "expo-router";
import pluralize from "pluralize";
import { View } from "react-native";
import { FoodPicker } from "@/components/search/FoodPicker";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { formatGrams } from "@/domain/nutrients";
import { sumPortions, type Portion } from "@/domain/portion";
import { useCurrentMeal } from "@/hooks/diary/useLoggingSlot";
import { addMealItems, addMealItemWithAmount } from "@/hooks/myFoods/mealItemActions";
import { useFoodSearch } from "@/hooks/search/useFoodSearch";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useMealDraftStore } from "@/stores/mealDraftStore";

export default function MealFoodSheet() {
  const items = useMealDraftStore((state) => state.items);
  const currentMeal = useCurrentMeal();
  const closeScreen = useCloseScreen();
  const search = useFoodSearch({ isFoodsOnly: true });
  if (!items) return <Redirect href="/foods" />;

  function addPortions(portions: Portion[]) {
    if (!addMealItems(portions)) return;
    if (search.reading?.kind === "meal") closeScreen();
    else search.changeText("");
  }

  async function addWithAmount(portion: Portion) {
    if (await addMealItemWithAmount(portion)) search.changeText("");
  }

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
        search={search}
        meal={currentMeal}
        actionVerb="Add"
        onPick={addPortions}
        onAdjust={addWithAmount}
      />
    </Sheet>
  );
}

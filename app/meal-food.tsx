import { Redirect } from "expo-router";
import pluralize from "pluralize";
import { useState } from "react";
import { View } from "react-native";
import { ScanTab } from "@/components/scanner/ScanTab";
import { FoodPicker } from "@/components/search/FoodPicker";
import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { formatGrams } from "@/domain/nutrients";
import { sumPortions, type Portion } from "@/domain/portion";
import { useCurrentMeal } from "@/hooks/diary/useLoggingSlot";
import { addMealItems, addMealItemWithAmount } from "@/hooks/myFoods/mealItemActions";
import { useMealEditorKind } from "@/hooks/myFoods/useMealEditorSource";
import { useFoodSearch } from "@/hooks/search/useFoodSearch";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useMealDraftStore } from "@/stores/mealDraftStore";

const TAB_SEGMENTS = [
  { value: "search", label: "Search" },
  { value: "scan", label: "Scan" },
];

export default function MealFoodSheet() {
  const items = useMealDraftStore((state) => state.items);
  const currentMeal = useCurrentMeal();
  const closeScreen = useCloseScreen();
  const isForRecipe = useMealEditorKind() === "recipe";
  const title = isForRecipe ? "Add ingredients" : "Add to meal";
  const [tab, setTab] = useState("search");
  const search = useFoodSearch({ isFoodsOnly: true, prefersRaw: isForRecipe });
  const hasTypedList = search.rows.length > 0;
  const leaveAfterAdding = useDiscardGuard(hasTypedList, {
    title: "Discard this list?",
    message: "Its foods haven’t been added yet. The button under the list adds them.",
  });
  if (!items) return <Redirect href="/foods" />;

  function addPortions(portions: Portion[]) {
    if (!addMealItems(portions)) return;
    if (search.reading?.kind === "meal") leaveAfterAdding();
    else search.changeText("");
  }

  async function addWithAmount(portion: Portion) {
    if (await addMealItemWithAmount(portion)) search.changeText("");
  }

  return (
    <Sheet label={title} isFullHeight hasUnsavedChanges={hasTypedList}>
      <View className="gap-3 px-4 pb-3">
        <SheetHeader
          title={title}
          subtitle={`${pluralize("food", items.length, true)} · ${formatGrams(sumPortions(items).proteinG)} protein`}
          action={<Button isCompact variant="plain" title="Done" onPress={closeScreen} />}
        />
        <SegmentedControl
          label="How to add"
          segments={TAB_SEGMENTS}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === "scan" ? (
        <ScanTab onFound={addMealItemWithAmount} />
      ) : (
        <FoodPicker
          search={search}
          meal={currentMeal}
          actionVerb="Add"
          placeholder={isForRecipe ? "Try “1 kg chicken, 2 onions”" : undefined}
          onPick={addPortions}
          onAdjust={addWithAmount}
        />
      )}
    </Sheet>
  );
}

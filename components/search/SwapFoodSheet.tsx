import { View } from "react-native";
import type { Portion } from "@/domain/portion";
import { useCurrentMeal } from "@/hooks/diary/useLoggingSlot";
import { openAmountEditor } from "@/hooks/navigation";
import { useFoodSearch, type FoodSearchOptions } from "@/hooks/search/useFoodSearch";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { SheetHeader } from "../ui/SheetChrome";
import { FoodPicker } from "./FoodPicker";

type SwapFoodSheetProps = FoodSearchOptions & {
  title: string;
  onResolve(portions: Portion[]): void;
};

export function SwapFoodSheet({ title, onResolve, ...searchOptions }: SwapFoodSheetProps) {
  const search = useFoodSearch(searchOptions);
  const currentMeal = useCurrentMeal();
  const closeScreen = useCloseScreen();

  function pickPortions(portions: Portion[]) {
    closeScreen();
    onResolve(portions);
  }

  async function adjustPortion(portion: Portion) {
    const result = await openAmountEditor({ portion, submitTitle: "Use this amount" });
    if (result && result !== "removed") pickPortions([result]);
  }

  return (
    <Sheet label="Swap food" isFullHeight>
      <View className="gap-3 px-4 pb-3">
        <SheetHeader title="Swap or remove" subtitle={title} />
        <Button
          variant="danger"
          icon="trash-can-outline"
          title="Remove from this meal"
          onPress={() => pickPortions([])}
        />
      </View>
      <FoodPicker
        search={search}
        meal={currentMeal}
        actionVerb="Use"
        onPick={pickPortions}
        onAdjust={adjustPortion}
      />
    </Sheet>
  );
}

import pluralize from "pluralize";
import { useState } from "react";
import { View } from "react-native";
import { createEntryContent, type DiarySlot } from "@/domain/entry";
import type { GapSuggestion } from "@/domain/habits/gapSuggestions";
import { formatGrams, formatKcal } from "@/domain/nutrients";
import { calculatePortionNutrients, sumPortions, type Portion } from "@/domain/portion";
import { describeFoodBrand, formatPortionAmount } from "@/domain/portionLabel";
import { useUnits } from "@/hooks/contexts";
import { useFoodCategory } from "@/hooks/diary/useFoodCatalog";
import { useHiddenFoods } from "@/hooks/diary/useGapSuggestions";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { openPortion } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { FoodIcon } from "../logging/FoodIcon";
import { FoodName } from "../logging/FoodRow";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { CONTINUOUS_CORNERS } from "../ui/Card";
import { Touchable } from "../ui/Touchable";
import { blockScreenTouches } from "../ui/TouchBlocker";

type SuggestedFoodRowProps = { portion: Portion; slot: DiarySlot; isOnlyFood: boolean };

function SuggestedFoodRow({ portion, slot, isOnlyFood }: SuggestedFoodRowProps) {
  const { food } = portion;
  const category = useFoodCategory(food);
  const { hideFood } = useHiddenFoods();
  const amountText = formatPortionAmount(portion, useUnits().foodUnit);
  const proteinText = `${formatGrams(calculatePortionNutrients(portion).proteinG)} protein`;
  const labelParts = [
    `Change amount of ${food.name}`,
    describeFoodBrand(food),
    amountText,
    proteinText,
  ];

  return (
    <View className="flex-row items-center gap-1">
      <Touchable
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => openPortion({ portion, slot, returnsToToday: isOnlyFood })}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-1"
      >
        <FoodIcon food={{ source: food.source, category }} />
        <View className="flex-1">
          <FoodName food={food} />
          <View className="flex-row flex-wrap gap-x-1">
            <AppText variant="small" color="subtle">
              {amountText} ·
            </AppText>
            <AppText variant="smallStrong" color="brand">
              {proteinText}
            </AppText>
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Don’t suggest this: ${food.name}`}
        onPress={() => {
          blockScreenTouches();
          return hideFood(food);
        }}
        className="min-h-touch w-12 justify-center"
      >
        <AppText variant="tiny" color="subtle" maxFontSizeMultiplier={1.1} className="text-center">
          Don’t suggest
        </AppText>
      </Touchable>
    </View>
  );
}

type GapSuggestionCardProps = { slot: DiarySlot; suggestion: GapSuggestion };

export function GapSuggestionCard({ slot, suggestion }: GapSuggestionCardProps) {
  const { portions, shortfallG } = suggestion;
  const { logContents } = useLogFood();
  const closeScreen = useCloseScreen();
  const isPair = portions.length > 1;
  const names = portions.map(({ food }) => food.name).join(" and ");
  const title = isPair ? "Log both" : "Log";

  async function logAndClose() {
    if (await logContents(portions.map(createEntryContent), slot, `Logged ${names}`)) closeScreen();
  }

  return (
    <View className="rounded-card bg-screen py-2 pl-3 pr-2" style={CONTINUOUS_CORNERS}>
      {portions.map((portion) => (
        <SuggestedFoodRow
          key={portion.food.id}
          portion={portion}
          slot={slot}
          isOnlyFood={!isPair}
        />
      ))}
      <View className="mt-1 flex-row items-center gap-1.5">
        <View className="flex-1">
          <AppText variant="smallStrong" color={shortfallG === 0 ? "positive" : "foreground"}>
            {shortfallG === 0 ? "Reaches your goal" : `Leaves ${Math.ceil(shortfallG)} g to go`}
          </AppText>
          <AppText variant="small" color="subtle">
            {formatKcal(sumPortions(portions).kcal)}
          </AppText>
        </View>
        <Button
          variant="tinted"
          icon="plus"
          title={title}
          label={`${title} ${names}`}
          onPress={logAndClose}
        />
      </View>
    </View>
  );
}

export function HiddenFoodList() {
  const { hiddenFoods, restoreFood } = useHiddenFoods();
  const [isOpen, setIsOpen] = useState(false);
  if (hiddenFoods.length === 0) return null;

  if (!isOpen) {
    const title = `Show ${pluralize("hidden food", hiddenFoods.length, true)}`;
    return <Button variant="plain" title={title} onPress={() => setIsOpen(true)} />;
  }
  return (
    <View>
      {hiddenFoods.map(({ id, name }) => (
        <View key={id} className="flex-row items-center gap-2">
          <AppText color="subtle" numberOfLines={2} className="flex-1">
            {name}
          </AppText>
          <Button
            isCompact
            variant="plain"
            title="Suggest again"
            label={`Suggest again: ${name}`}
            onPress={() => restoreFood(id)}
          />
        </View>
      ))}
    </View>
  );
}

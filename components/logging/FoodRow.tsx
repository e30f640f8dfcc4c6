import { View } from "react-native";
import { formatGrams, formatKcal } from "@/domain/nutrients";
import { calculatePortionNutrients, type Portion } from "@/domain/portion";
import { formatPortionCount, formatPortionSize } from "@/domain/portionLabel";
import { useUnits } from "@/hooks/contexts";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";
import { ValueButton } from "../ui/ValueButton";
import { NutrientLine } from "./NutrientLine";

export type FoodRowActions = {
  /** Starts each row's accessible name: "Log" or "Add". */
  actionVerb: string;
  onPick(portion: Portion): unknown;
  /** Opens the amount editor, from the amount button or a long press. */
  onAdjust(portion: Portion): unknown;
};

type FoodRowProps = FoodRowActions & { portion: Portion; note?: string };

export function FoodRow({ portion, note, actionVerb, onPick, onAdjust }: FoodRowProps) {
  const { food } = portion;
  const weight = formatPortionSize(portion, useUnits().foodUnit);
  const nutrients = calculatePortionNutrients(portion);
  const servings = formatPortionCount(portion);
  const labelParts = [
    `${actionVerb} ${food.name}`,
    food.brand,
    `${formatGrams(nutrients.proteinG)} protein`,
    formatKcal(nutrients.kcal),
    servings,
    note,
    weight,
  ];

  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        ignoresDoubleTap
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => onPick(portion)}
        onLongPress={() => onAdjust(portion)}
        className="min-h-[60px] flex-1 justify-center py-2.5"
      >
        <AppText numberOfLines={3}>
          {food.name}
          {food.brand && <AppText color="subtle"> · {food.brand}</AppText>}
        </AppText>
        <NutrientLine nutrients={nutrients} suffix={servings} />
        {note && (
          <AppText variant="small" color="subtle">
            {note}
          </AppText>
        )}
      </Touchable>
      <ValueButton
        value={weight}
        label={`Change amount of ${food.name}, ${weight}`}
        onPress={() => onAdjust(portion)}
      />
    </View>
  );
}

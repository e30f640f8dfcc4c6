import { View } from "react-native";
import type { MealRow } from "@/domain/mealText/mealRows";
import { calculatePortionNutrients, type Portion } from "@/domain/portion";
import { formatPortionQuantity, formatPortionSize } from "@/domain/portionLabel";
import type { FoodUnit } from "@/domain/units";
import { useUnits } from "@/hooks/contexts";
import { FoodIcon } from "../logging/FoodIcon";
import { FoodName } from "../logging/FoodRow";
import { NutrientLine } from "../logging/NutrientLine";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { ValueButton } from "../ui/ValueButton";
import { describeResultKind } from "./resultNotes";

export function getRowWarning({ terms, choice }: MealRow, foodUnit: FoodUnit): string | null {
  if (!choice) return "Not found. Tap to search for it";
  if (choice.amountError) return choice.amountError;
  if (!choice.isExact)
    return `Only similar: no match for “${choice.unmatchedWords.join(" ") || terms}”`;
  return choice.isEstimated ? `Estimated at ${formatPortionSize(choice.portion, foodUnit)}` : null;
}

type TypedMealRowProps = { row: MealRow; onSwap(): void; onAdjust(portion: Portion): void };

export function TypedMealRow({ row, onSwap, onAdjust }: TypedMealRowProps) {
  const { foodUnit } = useUnits();
  const { choice } = row;
  const name = choice?.portion.food.name ?? row.terms;
  const warning = getRowWarning(row, foodUnit);
  const isReady = choice !== null && !choice.amountError;
  const quantity = isReady ? formatPortionQuantity(choice.portion, foodUnit) : "Amount";

  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        accessibilityHint="Swaps or removes this food"
        onPress={onSwap}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5"
      >
        {choice ? (
          <FoodIcon food={choice.ownItem?.kind === "quickAdd" ? null : choice.portion.food} />
        ) : (
          <View className="size-9 items-center justify-center rounded-full bg-danger/15">
            <Icon name="help" color="dangerText" />
          </View>
        )}
        <View className="flex-1">
          {choice ? (
            <FoodName food={choice.portion.food} kind={describeResultKind(choice)} />
          ) : (
            <AppText numberOfLines={3}>{name}</AppText>
          )}
          {isReady && <NutrientLine nutrients={calculatePortionNutrients(choice.portion)} />}
          {warning && (
            <AppText variant="small" color={isReady && choice.isExact ? "subtle" : "dangerText"}>
              {warning}
            </AppText>
          )}
        </View>
        {!choice && <Icon name="chevron-right" color="subtle" />}
      </Touchable>
      {choice && (
        <View className="max-w-[40%]">
          <ValueButton
            value={quantity}
            label={`Change amount of ${name}, ${quantity}`}
            onPress={() => onAdjust(choice.portion)}
          />
        </View>
      )}
    </View>
  );
}

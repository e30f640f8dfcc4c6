import { StyleSheet, View } from "react-native";
import { fontFamilies, textSizes } from "@/constants/theme";
import type { Food } from "@/domain/food";
import {
  getServingGrams,
  parseAmountGrams,
  stepAmount,
  type AmountInput,
} from "@/domain/forms/amountForm";
import { getServingNoun } from "@/domain/portionLabel";
import { FOOD_WEIGHT_UNITS } from "@/domain/units";
import { AppText } from "../ui/AppText";
import { BaseInput } from "../ui/BaseInput";
import { IconButton } from "../ui/IconButton";

const styles = StyleSheet.create({
  amount: {
    fontFamily: fontFamilies.bold,
    fontSize: textSizes.figure[0],
    textAlign: "right",
    flex: 4,
  },
});

function getUnitLabel(food: Food, amount: AmountInput): string {
  if (amount.unit !== "servings") return FOOD_WEIGHT_UNITS[amount.unit].label;
  return getServingNoun(food, (parseAmountGrams(food, amount).value ?? 0) / getServingGrams(food));
}

type AmountStepperProps = {
  food: Food;
  amount: AmountInput;
  autoFocus?: boolean;
  onChange(amount: AmountInput): void;
  onSubmit(): void;
};

export function AmountStepper({ food, amount, autoFocus, onChange, onSubmit }: AmountStepperProps) {
  const unitLabel = getUnitLabel(food, amount);
  return (
    <View className="flex-row items-center gap-1.5 rounded-control bg-raised p-2">
      <IconButton
        icon="minus-circle-outline"
        label="Less"
        onPress={() => onChange(stepAmount(food, amount, -1))}
      />
      <BaseInput
        aria-label={`Amount (${unitLabel})`}
        autoFocus={autoFocus}
        inputMode="decimal"
        maxLength={12}
        selectTextOnFocus
        style={styles.amount}
        value={amount.text}
        onChangeText={(text) => onChange({ ...amount, text, exactGrams: null })}
        onSubmitEditing={onSubmit}
      />
      <AppText variant="cardTitle" color="subtle" numberOfLines={2} className="flex-[3] pt-2">
        {unitLabel}
      </AppText>
      <IconButton
        icon="plus-circle-outline"
        color="brand"
        label="More"
        onPress={() => onChange(stepAmount(food, amount, 1))}
      />
    </View>
  );
}

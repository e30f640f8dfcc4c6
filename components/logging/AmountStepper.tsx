import { Platform, StyleSheet, View } from "react-native";
import { fontFamilies, textSizes } from "@/constants/theme";
import { parseAmountInput, stepAmount, type AmountInput } from "@/domain/forms/amountForm";
import type { Portion } from "@/domain/portion";
import { inflectUnit } from "@/domain/unitNames";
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

/** The smallest keypads with the slash and the space of "1 1/2". */
const FRACTION_KEYPAD = Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad";
const DECIMAL_UNITS = ["g", "ml"];

type AmountStepperProps = {
  initial: Portion;
  amount: AmountInput;
  autoFocus?: boolean;
  onChange(amount: AmountInput): void;
  onSubmit(): void;
};

export function AmountStepper({
  initial,
  amount,
  autoFocus,
  onChange,
  onSubmit,
}: AmountStepperProps) {
  const { value: portion } = parseAmountInput(initial, amount);
  const unitLabel = inflectUnit(amount.unit, portion?.quantity ?? 0);
  const hasTypedUnit = /\p{L}/u.test(amount.text);
  return (
    <View className="flex-row items-center gap-1.5 rounded-control bg-raised p-2">
      <IconButton
        icon="minus-circle-outline"
        label="Less"
        onPress={() => onChange(stepAmount(initial, amount, -1))}
      />
      <BaseInput
        aria-label={`Amount (${unitLabel})`}
        autoFocus={autoFocus}
        keyboardType={DECIMAL_UNITS.includes(amount.unit) ? "decimal-pad" : FRACTION_KEYPAD}
        autoCorrect={false}
        maxLength={24}
        selectTextOnFocus
        style={styles.amount}
        value={amount.text}
        onChangeText={(text) => onChange({ ...amount, text, exactQuantity: null })}
        onSubmitEditing={onSubmit}
      />
      <AppText variant="cardTitle" color="subtle" numberOfLines={2} className="flex-[3] pt-2">
        {hasTypedUnit ? "" : unitLabel}
      </AppText>
      <IconButton
        icon="plus-circle-outline"
        color="brand"
        label="More"
        onPress={() => onChange(stepAmount(initial, amount, 1))}
      />
    </View>
  );
}

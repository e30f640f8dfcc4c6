import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** The look of a `ValueButton`, for a row that is itself the button. */
export function ValueBox({ value }: { value: string }) {
  return (
    <View className="min-h-touch flex-row items-center gap-1 rounded-control bg-raised pl-3 pr-2">
      <AppText variant="strong" isNumeric className="shrink py-1">
        {value}
      </AppText>
      <Icon name="chevron-down" size={16} color="subtle" />
    </View>
  );
}

type ValueButtonProps = { value: string; label: string; onPress(): unknown };

/** Shows a value, such as an amount or a time, and opens its editor. */
export function ValueButton({ value, label, onPress }: ValueButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <ValueBox value={value} />
    </Touchable>
  );
}

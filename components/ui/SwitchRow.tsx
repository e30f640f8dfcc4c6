import { Switch } from "react-native";
import { colors } from "@/constants/theme";
import { playLightHaptic } from "@/services/haptics";
import { ListRow, type ListRowProps } from "./ListRow";

type SwitchRowProps = Pick<ListRowProps, "title" | "detail" | "icon"> & {
  isOn: boolean;
  onChange(isOn: boolean): unknown;
};

// react-native-web reads the thumb's on-state colour from `activeThumbColor`.
const SWITCH_COLORS = {
  trackColor: { false: colors.floating, true: colors.brand },
  ios_backgroundColor: colors.floating,
  thumbColor: colors.foreground,
  activeThumbColor: colors.foreground,
};

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  function handleChange(nextValue: boolean) {
    playLightHaptic();
    onChange(nextValue);
  }

  return (
    <ListRow {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        hitSlop={12}
        value={isOn}
        onValueChange={handleChange}
        {...SWITCH_COLORS}
      />
    </ListRow>
  );
}

import { colors } from "@/constants/theme";
import { usePlatformUi } from "@/hooks/usePlatformUi";
import { playLightHaptic } from "@/services/haptics";
import { ListRow, type ListRowProps } from "./ListRow";

type SwitchRowProps = Pick<ListRowProps, "title" | "detail" | "icon"> & {
  isOn: boolean;
  onChange(isOn: boolean): unknown;
};

const SWITCH_COLORS = {
  trackColor: { false: colors.floating, true: colors.brand },
  ios_backgroundColor: colors.floating,
  thumbColor: colors.foreground,
};

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { Switch } = usePlatformUi();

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

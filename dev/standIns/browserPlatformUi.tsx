import type { CSSProperties } from "react";
import { Switch, TextInput, View, type SwitchProps } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { DateTimePickerProps, PlatformUi } from "@/hooks/usePlatformUi";
import { showBrowserAlert } from "./BrowserAlert";

const INVISIBLE_COVER: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  opacity: 0,
  colorScheme: "dark",
  cursor: "pointer",
};

/** The browser's own date or time input, invisible over a label in the app's style. */
function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, label, value, displayValue, selectableDates, onChange } = props;
  return (
    <View className="min-h-touch flex-row items-center gap-1 rounded-control bg-raised pl-3 pr-2">
      <AppText variant="strong">{displayValue}</AppText>
      <Icon name="chevron-down" size={16} color="subtle" />
      <input
        aria-label={label}
        type={mode}
        value={value}
        min={selectableDates?.from}
        max={selectableDates?.to}
        style={INVISIBLE_COVER}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
      />
    </View>
  );
}

/** react-native-web reads the thumb's on-state colour from a prop of its own. */
function BrowserSwitch(props: SwitchProps) {
  const browserProps = { ...props, activeThumbColor: props.thumbColor };
  return <Switch {...browserProps} />;
}

export const browserPlatformUi: PlatformUi = {
  showAlert: showBrowserAlert,
  DateTimePicker: BrowserDateTimePicker,
  // BottomSheetTextInput calls a TextInput.State method that react-native-web lacks.
  SheetTextInput: TextInput,
  Switch: BrowserSwitch,
};

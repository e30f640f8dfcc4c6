import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";
import { colors } from "@/constants/theme";
import type { DateTimePickerProps } from "@/hooks/usePlatformUi";
import { ValueButton } from "../ui/ValueButton";

const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Supplies the date of a time value. No time zone changed its offset on this day. */
const REFERENCE_DATE = new Date(2024, 0, 15);

export function DeviceDateTimePicker(props: DateTimePickerProps) {
  const { mode, label, value, displayValue, selectableDates, onChange } = props;
  const pickerOptions = {
    mode,
    value: parse(value, VALUE_PATTERNS[mode], REFERENCE_DATE),
    minimumDate: selectableDates && parseISO(selectableDates.from),
    maximumDate: selectableDates && endOfDay(parseISO(selectableDates.to)),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, VALUE_PATTERNS[mode])),
  };

  if (Platform.OS === "android") {
    return (
      <ValueButton
        label={`${label}, ${displayValue}`}
        value={displayValue}
        onPress={() => DateTimePickerAndroid.open(pickerOptions)}
      />
    );
  }
  return (
    <NativeDateTimePicker
      {...pickerOptions}
      display="compact"
      themeVariant="dark"
      accentColor={colors.brand}
      accessibilityLabel={label}
    />
  );
}

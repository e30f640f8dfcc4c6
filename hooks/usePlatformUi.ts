import { createContext, type ComponentType, type Ref } from "react";
import type { Alert, SwitchProps, TextInput, TextInputProps } from "react-native";
import type { DateRange } from "@/domain/calendarDate";
import { useRequiredContext } from "./contexts";

export type DateTimePickerProps = {
  mode: "date" | "time";
  /** The accessible name of the control. */
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  /** `value` as the user reads it, where the platform does not draw its own. */
  displayValue: string;
  selectableDates?: DateRange;
  onChange(value: string): void;
};

/** The parts of the interface that the operating system draws. The entry point supplies them. */
export type PlatformUi = {
  showAlert: typeof Alert.alert;
  /** A compact control that shows a date or a time and opens the platform's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A text input that lifts its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  Switch: ComponentType<SwitchProps>;
};

export const PlatformUiContext = createContext<PlatformUi | null>(null);

export const usePlatformUi = () => useRequiredContext(PlatformUiContext, "PlatformUiContext");

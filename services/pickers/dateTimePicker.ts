import type { ComponentType } from "react";
import type { DateRange } from "@/domain/calendarDate";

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

/** A compact control that shows a date or a time and opens the platform's picker. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

import { formatRelativeDay, isDateInRange, type CalendarDate } from "@/domain/calendarDate";
import { useDiary } from "@/hooks/contexts";
import { usePlatformUi } from "@/hooks/usePlatformUi";
import { DayStepper } from "./DayStepper";

type DateFieldProps = {
  date: CalendarDate;
  /** Also offers the days ahead on which food can be planned. */
  allowsPlanning?: boolean;
  onChange(date: CalendarDate): void;
};

/** Chooses one of the days that the tier can log into. */
export function DateField({ date, allowsPlanning, onChange }: DateFieldProps) {
  const { DateTimePicker } = usePlatformUi();
  const { today, visibleDates, loggableDates } = useDiary();
  const selectableDates = allowsPlanning ? loggableDates : visibleDates;
  return (
    <DayStepper date={date} selectableDates={selectableDates} onChange={onChange}>
      <DateTimePicker
        mode="date"
        label="Date"
        value={date}
        displayValue={formatRelativeDay(date, today)}
        selectableDates={selectableDates}
        onChange={(pickedDate) => {
          if (isDateInRange(pickedDate, selectableDates)) onChange(pickedDate);
        }}
      />
    </DayStepper>
  );
}

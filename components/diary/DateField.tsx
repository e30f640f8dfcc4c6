import { formatRelativeDay, isDateInRange, type CalendarDate } from "@/domain/calendarDate";
import { useDiary } from "@/hooks/contexts";
import { usePlatformUi } from "@/hooks/usePlatformUi";
import { DayStepper } from "./DayStepper";

type DateFieldProps = { date: CalendarDate; onChange(date: CalendarDate): void };

/** Chooses one of the days that the tier can log into. */
export function DateField({ date, onChange }: DateFieldProps) {
  const { DateTimePicker } = usePlatformUi();
  const { today, visibleDates } = useDiary();
  return (
    <DayStepper date={date} onChange={onChange}>
      <DateTimePicker
        mode="date"
        label="Date"
        value={date}
        displayValue={formatRelativeDay(date, today)}
        selectableDates={visibleDates}
        onChange={(pickedDate) => {
          if (isDateInRange(pickedDate, visibleDates)) onChange(pickedDate);
        }}
      />
    </DayStepper>
  );
}

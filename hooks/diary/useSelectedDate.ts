import { isDateInRange, type CalendarDate } from "@/domain/calendarDate";
import { isDayChoiceExpired } from "@/domain/loggingSlot";
import { useSelectedDateStore } from "@/stores/selectedDateStore";
import { useDiary } from "../contexts";
import { useClockValue } from "../useClockValue";

/**
 * The day that Today shows. A selection expires overnight, so that the next morning's breakfast
 * does not go into a backfilled day. A day that the tier cannot see also gives the current day.
 */
export function useSelectedDate(): CalendarDate {
  const { today, loggableDates, profile } = useDiary();
  const selection = useSelectedDateStore((state) => state.selection);
  const selectedDate = useClockValue((nowMs) =>
    selection && !isDayChoiceExpired(selection.selectedAtMs, nowMs, profile.timezone)
      ? selection.date
      : today,
  );
  return isDateInRange(selectedDate, loggableDates) ? selectedDate : today;
}

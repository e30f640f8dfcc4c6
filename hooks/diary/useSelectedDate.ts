import { isDateInRange, type CalendarDate } from "@/domain/calendarDate";
import { useSelectedDateStore } from "@/stores/selectedDateStore";
import { useDiary } from "../contexts";

/** The day that Today shows. A day that the tier cannot see falls back to the current day. */
export function useSelectedDate(): CalendarDate {
  const { today, visibleDates } = useDiary();
  const pastDate = useSelectedDateStore((state) => state.pastDate);
  return pastDate && isDateInRange(pastDate, visibleDates) ? pastDate : today;
}

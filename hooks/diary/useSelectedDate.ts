import { isDateInRange, type CalendarDate } from "@/domain/calendarDate";
import { useSelectedDateStore } from "@/stores/selectedDateStore";
import { useDiary } from "../contexts";

/**
 * The day that Today shows. A selection expires at midnight, so that the next morning's breakfast
 * does not go into a backfilled day. A day that the tier cannot see also gives the current day.
 */
export function useSelectedDate(): CalendarDate {
  const { today, visibleDates } = useDiary();
  const selection = useSelectedDateStore((state) => state.selection);
  if (selection?.selectedOn !== today) return today;
  return isDateInRange(selection.date, visibleDates) ? selection.date : today;
}

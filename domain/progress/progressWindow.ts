import { addCalendarDays, type CalendarDate, type DateRange } from "../calendarDate";

export const WINDOW_DAYS = 28;

/** The days behind the slope, expenditure and protein by meal. `today` is unfinished, so it is out. */
export function getProgressWindow(today: CalendarDate): DateRange {
  return { from: addCalendarDays(today, -WINDOW_DAYS), to: addCalendarDays(today, -1) };
}

import { formatCalendarDate, getYear, type CalendarDate } from "../calendarDate";

/** `date` in the date-fns `pattern`, followed by its year when that is not the year of `today`. */
export function formatWithOptionalYear(
  date: CalendarDate,
  pattern: string,
  today: CalendarDate,
): string {
  return formatCalendarDate(date, getYear(date) === getYear(today) ? pattern : `${pattern} yyyy`);
}

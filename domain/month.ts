import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import type { CalendarDate, DateRange } from "./calendarDate";

function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: "date" });
}

/** The calendar month that lies `monthOffset` months after the one containing `date`. */
export function getMonthRange(date: CalendarDate, monthOffset = 0): DateRange {
  const firstDay = addMonths(parseISO(`${date.slice(0, 7)}-01`), monthOffset);
  return { from: toCalendarDate(firstDay), to: toCalendarDate(endOfMonth(firstDay)) };
}

import { addCalendarDays, type CalendarDate, type DateRange } from "./calendarDate";

export const DAYS_PER_WEEK = 7;

/** 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, -getWeekdayIndex(date));
}

/** The week from Monday to Sunday that contains `date`. */
export function getWeekRange(date: CalendarDate): DateRange {
  const from = getWeekStart(date);
  return { from, to: addCalendarDays(from, DAYS_PER_WEEK - 1) };
}

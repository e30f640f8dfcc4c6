import { addCalendarDays, type CalendarDate } from "./calendarDate";

export const DAYS_PER_WEEK = 7;

/** 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, -getWeekdayIndex(date));
}

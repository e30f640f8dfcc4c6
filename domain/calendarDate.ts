import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

/** A date without a time or a zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export type DateRange = { from: CalendarDate; to: CalendarDate };

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

export const SUPPORTED_DATES: DateRange = { from: "1970-01-01", to: "2199-12-31" };

export const calendarDateSchema = z.iso
  .date("Enter a real date as YYYY-MM-DD")
  .refine((date) => isDateInRange(date, SUPPORTED_DATES), "Choose a date from 1970 to 2199");

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Positive when `to` is after `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function listDates({ from, to }: DateRange): CalendarDate[] {
  const dayCount = countDaysBetween(from, to) + 1;
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(from, index));
}

/** The shortest range that holds `dates`, or `undefined` if there are none. */
export function getDateSpan(dates: CalendarDate[]): DateRange | undefined {
  if (dates.length === 0) return undefined;
  return {
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** `pattern` uses date-fns format tokens. */
export function formatCalendarDate(date: CalendarDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** "Thursday, 7 January", with the year when it is not the year of `today`. */
export function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  const pattern = getYear(date) === getYear(today) ? "EEEE, d MMMM" : "EEE, d MMMM yyyy";
  return formatCalendarDate(date, pattern);
}

/** "Friday". */
export function formatWeekday(date: CalendarDate): string {
  return formatCalendarDate(date, "EEEE");
}

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

/** "Today", "Yesterday", "Tomorrow" or "Tue 5 Jan". */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const pattern = getYear(date) === getYear(today) ? "EEE d MMM" : "d MMM yyyy";
  return DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)] ?? formatCalendarDate(date, pattern);
}

/** As `formatRelativeDay`, but short enough for a screen's title: "5 Jan". */
export function formatDayTitle(date: CalendarDate, today: CalendarDate): string {
  return DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)] ?? formatCalendarDate(date, "d MMM");
}

/** `date` in the date-fns `pattern`, followed by its year when that is not the year of `today`. */
export function formatWithOptionalYear(
  date: CalendarDate,
  pattern: string,
  today: CalendarDate,
): string {
  return formatCalendarDate(date, getYear(date) === getYear(today) ? pattern : `${pattern} yyyy`);
}

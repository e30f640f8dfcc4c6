import {
  addCalendarDays,
  formatCalendarDate,
  formatWithOptionalYear,
  type CalendarDate,
  type DateRange,
} from "../calendarDate";
import { getMonthRange } from "../month";
import { getWeekRange } from "../week";

export type PeriodKind = "week" | "month" | "quarter";
export type Period = DateRange & { kind: PeriodKind };

/** The week from Monday, calendar month or calendar quarter that contains `date`. */
export function getPeriod(kind: PeriodKind, date: CalendarDate): Period {
  switch (kind) {
    case "week":
      return { kind, ...getWeekRange(date) };
    case "month":
      return { kind, ...getMonthRange(date) };
    case "quarter": {
      const monthIndex = new Date(date).getUTCMonth() % 3;
      const { from } = getMonthRange(date, -monthIndex);
      return { kind, from, to: getMonthRange(from, 2).to };
    }
  }
}

export function getPreviousPeriod({ kind, from }: Period): Period {
  return getPeriod(kind, addCalendarDays(from, -1));
}

export function getNextPeriod({ kind, to }: Period): Period {
  return getPeriod(kind, addCalendarDays(to, 1));
}

/** The days of `period` up to `today`. */
export function getElapsedDates({ from, to }: Period, today: CalendarDate): DateRange {
  return { from, to: to < today ? to : today };
}

/** "14 – 20 December", "28 Dec – 3 Jan", "December 2026" or "October – December 2026". */
export function formatPeriod({ kind, from, to }: Period, today: CalendarDate): string {
  switch (kind) {
    case "week":
      return to <= getMonthRange(from).to
        ? `${formatCalendarDate(from, "d")} – ${formatWithOptionalYear(to, "d MMMM", today)}`
        : `${formatCalendarDate(from, "d MMM")} – ${formatWithOptionalYear(to, "d MMM", today)}`;
    case "month":
      return formatCalendarDate(from, "MMMM yyyy");
    case "quarter":
      return `${formatCalendarDate(from, "MMMM")} – ${formatCalendarDate(to, "MMMM yyyy")}`;
  }
}

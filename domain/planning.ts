import {
  addCalendarDays,
  isDateInRange,
  listDates,
  type CalendarDate,
  type DateRange,
} from "./calendarDate";
import type { Tier } from "./entitlement";
import type { Entry } from "./entry";
import { getVisibleDates } from "./freeLimits";
import { isSameSlot } from "./loggingSlot";
import type { Meal } from "./meal";
import { formatGrams, sumNutrients } from "./nutrients";

export const PLANNING_DAYS = 7;

/** The days that can hold food: those that `tier` can see, and those that can be planned. */
export function getLoggableDates(tier: Tier, today: CalendarDate): DateRange {
  return { from: getVisibleDates(tier, today).from, to: addCalendarDays(today, PLANNING_DAYS) };
}

/** One page of days to copy to. Page 0 is today and the days ahead; higher pages go back. */
export function listCopyDates(loggableDates: DateRange, pageIndex: number): CalendarDate[] {
  const to = addCalendarDays(loggableDates.to, -pageIndex * (PLANNING_DAYS + 1));
  return listDates({ from: addCalendarDays(to, -PLANNING_DAYS), to }).filter((date) =>
    isDateInRange(date, loggableDates),
  );
}

/**
 * `entries` on each of `dates`, in `meal` or else each in its own. No entry is copied onto its own
 * slot.
 */
export function copyEntries(entries: Entry[], dates: CalendarDate[], meal?: Meal): Entry[] {
  return dates.flatMap((date) =>
    entries.flatMap((entry) => {
      const copy = { ...entry, date, meal: meal ?? entry.meal };
      return isSameSlot(copy, entry) ? [] : [copy];
    }),
  );
}

/** "62 g protein · Sunday chili · White rice, cooked". */
export function describeEntries(entries: Entry[]): string {
  return [
    `${formatGrams(sumNutrients(entries).proteinG)} protein`,
    ...entries.map((entry) => entry.nameSnapshot),
  ].join(" · ");
}

import { addCalendarDays, type CalendarDate } from "../calendarDate";
import type { Profile } from "../profile";
import { DAYS_PER_WEEK } from "../week";
import {
  calculateExpenditure,
  type ExpenditureEstimate,
  type ExpenditureRecords,
} from "./expenditure";
import { getProgressWindow } from "./progressWindow";

const HISTORY_WEEKS = 12;

export type DatedEstimate = ExpenditureEstimate & { date: CalendarDate };

/** The first day whose intake `listWeeklyEstimates` needs. */
export function getExpenditureHistoryStart(lastDate: CalendarDate): CalendarDate {
  const firstDate = addCalendarDays(lastDate, -HISTORY_WEEKS * DAYS_PER_WEEK);
  return getProgressWindow(firstDate).from;
}

/** The estimate on `lastDate` and on the same weekday of earlier weeks that had one, oldest first. */
export function listWeeklyEstimates(
  records: ExpenditureRecords,
  profile: Profile,
  lastDate: CalendarDate,
): DatedEstimate[] {
  const dates = Array.from({ length: HISTORY_WEEKS + 1 }, (_, weekIndex) =>
    addCalendarDays(lastDate, (weekIndex - HISTORY_WEEKS) * DAYS_PER_WEEK),
  );
  return dates.flatMap((date) => {
    const { estimate } = calculateExpenditure(records, profile, date);
    return estimate ? { ...estimate, date } : [];
  });
}

import { countDaysBetween, type CalendarDate } from "../calendarDate";
import { MORNING_START_TIME } from "../meal";
import { DAYS_PER_WEEK } from "../week";

const MORNING_END_TIME = "12:00";

export const WEIGH_IN_HABIT_DAYS = 2 * DAYS_PER_WEEK;

export function isMorning(time: string): boolean {
  return time >= MORNING_START_TIME && time < MORNING_END_TIME;
}

/**
 * Whether `today` lacks the weigh-in of someone who weighs in regularly: three times in the last
 * week, four times in the last two, or on this weekday in both.
 */
export function isWeighInDue(weighInDates: CalendarDate[], today: CalendarDate): boolean {
  const agesInDays = weighInDates.map((date) => countDaysBetween(date, today));
  const countWeighInsWithin = (dayCount: number) =>
    agesInDays.filter((age) => age <= dayCount).length;
  if (countWeighInsWithin(0) > 0) return false;
  return (
    countWeighInsWithin(DAYS_PER_WEEK) >= 3 ||
    countWeighInsWithin(WEIGH_IN_HABIT_DAYS) >= 4 ||
    (agesInDays.includes(DAYS_PER_WEEK) && agesInDays.includes(WEIGH_IN_HABIT_DAYS))
  );
}

import {
  addCalendarDays,
  countDaysBetween,
  isDateInRange,
  type CalendarDate,
  type DateRange,
} from "../calendarDate";
import { roundHalfUp } from "../numbers";
import type { RecordChange } from "../sync/record";
import { createWeighInChange } from "../sync/recordChanges";
import type { WeighIn } from "../weighIn";

const COMPARISON_DAYS = 14;
const MAX_PLAUSIBLE_CHANGE_SHARE = 0.05;

/** The writes that turn the weigh-ins `before` into `after`. Swapping the arguments undoes them. */
export function listWeighInChanges(before: WeighIn[], after: WeighIn[]): RecordChange[] {
  const deletions = before
    .filter(({ date }) => !after.some((weighIn) => weighIn.date === date))
    .map((weighIn) => ({ ...createWeighInChange(weighIn), data: null }));
  return [...deletions, ...after.map(createWeighInChange)];
}

/** The dates whose weigh-ins a new one on `date` is compared with. */
export function getComparisonDates(date: CalendarDate): DateRange {
  return {
    from: addCalendarDays(date, -COMPARISON_DAYS),
    to: addCalendarDays(date, COMPARISON_DAYS),
  };
}

/**
 * The nearest of `storedWeighIns` that makes `weighIn` look like a typo, or `null`. Those that it
 * replaces count only when there is no other, because one of them may be the typo being corrected.
 */
export function findContradictingWeighIn(
  weighIn: WeighIn,
  storedWeighIns: WeighIn[],
  replacedWeighIns: WeighIn[],
): WeighIn | null {
  const comparisonDates = getComparisonDates(weighIn.date);
  const nearbyWeighIns = storedWeighIns.filter(({ date }) => isDateInRange(date, comparisonDates));
  const keptWeighIns = nearbyWeighIns.filter(
    ({ date }) => !replacedWeighIns.some((old) => old.date === date),
  );
  const countDaysApart = ({ date }: WeighIn) => Math.abs(countDaysBetween(date, weighIn.date));
  const [nearest = null] = (keptWeighIns.length > 0 ? keptWeighIns : nearbyWeighIns)
    .filter(({ kg }) => roundHalfUp(Math.abs(weighIn.kg - kg) / kg, 6) > MAX_PLAUSIBLE_CHANGE_SHARE)
    .sort((left, right) => countDaysApart(left) - countDaysApart(right));
  return nearest;
}

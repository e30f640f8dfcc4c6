import { MS_PER_MINUTE } from "./calendarDate";
import type { DiarySlot } from "./entry";
import { getMealAtTime, MORNING_START_TIME } from "./meal";
import { getDateInZone, getTimeInZone } from "./timeZone";

/** A slot, and when the user chose it. */
type SlotChoice = { slot: DiarySlot; chosenAtMs: number };

/** Long enough to finish logging one meal. */
const GRACE_PERIOD_MS = 30 * MS_PER_MINUTE;

export function isSameSlot(left: DiarySlot, right: DiarySlot): boolean {
  return left.date === right.date && left.meal === right.meal;
}

/** From midnight until the morning, when food often belongs to the day before. */
export function isAfterMidnight(instantMs: number, timeZone: string): boolean {
  return getTimeInZone(instantMs, timeZone) < MORNING_START_TIME;
}

function getSlotAtInstant(instantMs: number, timeZone: string): DiarySlot {
  return {
    date: getDateInZone(instantMs, timeZone),
    meal: getMealAtTime(getTimeInZone(instantMs, timeZone)),
  };
}

/** A choice of day expires at midnight, and one made after midnight expires in the morning. */
export function isDayChoiceExpired(chosenAtMs: number, nowMs: number, timeZone: string): boolean {
  return (
    getDateInZone(chosenAtMs, timeZone) !== getDateInZone(nowMs, timeZone) ||
    isAfterMidnight(chosenAtMs, timeZone) !== isAfterMidnight(nowMs, timeZone)
  );
}

/**
 * Where a screen that was left open logs at `nowMs`. After the grace period, a choice of the
 * then-current meal follows the clock, and any other choice holds until it expires.
 */
export function resolveSlotChoice(choice: SlotChoice, nowMs: number, timeZone: string): DiarySlot {
  const { slot, chosenAtMs } = choice;
  if (nowMs - chosenAtMs < GRACE_PERIOD_MS) return slot;
  const followsClock =
    isSameSlot(slot, getSlotAtInstant(chosenAtMs, timeZone)) ||
    isDayChoiceExpired(chosenAtMs, nowMs, timeZone);
  return followsClock ? getSlotAtInstant(nowMs, timeZone) : slot;
}

import { z } from "zod";
import { addCalendarDays, MS_PER_DAY, MS_PER_MINUTE, type CalendarDate } from "./calendarDate";
import offsetTable from "./timeZoneOffsets.json";

const TIME_ZONE_MESSAGE = "Choose a time zone such as Europe/Berlin";

export const timeZoneSchema = z
  .string()
  .max(64, { error: TIME_ZONE_MESSAGE, abort: true })
  .refine(isKnownTimeZone, TIME_ZONE_MESSAGE);

/** A wall-clock time as `HH:mm`. */
export const clockTimeSchema = z.iso.time({ precision: -1, error: "Enter a time as HH:mm" });

/** In minutes. `offsets` has one more item than `transitions`: the offset after the last one. */
export type ZoneRules = { transitions: number[]; offsets: number[] };

// Not `Intl.DateTimeFormat`: Hermes rejects valid zones, such as Asia/Kolkata on iOS.
const RULE_INDEXES: Record<string, number> = offsetTable.ruleIndexes;
const rulesByZone = new Map<string, ZoneRules>();

function isKnownTimeZone(timeZone: string): boolean {
  return Object.hasOwn(RULE_INDEXES, timeZone.toLowerCase());
}

/** The table holds each zone's rules as JSON text, so that a launch parses only one. */
function parseZoneRules(timeZone: string): ZoneRules {
  const rulesJson = offsetTable.rules[RULE_INDEXES[timeZone.toLowerCase()] ?? -1];
  if (!rulesJson) throw new RangeError(`Unknown timeZone "${timeZone}"`);
  return JSON.parse(rulesJson);
}

/** The table covers 2000 to 2059. Outside those years the nearest known offset applies. */
function getOffsetMs(instantMs: number, timeZone: string): number {
  const rules = rulesByZone.get(timeZone) ?? parseZoneRules(timeZone);
  rulesByZone.set(timeZone, rules);
  const epochMinute = instantMs / MS_PER_MINUTE;
  const nextIndex = rules.transitions.findIndex((transition) => transition > epochMinute);
  // After the last transition `nextIndex` is -1, which selects the last offset.
  return (rules.offsets.at(nextIndex) ?? 0) * MS_PER_MINUTE;
}

function formatWallClock(instantMs: number, timeZone: string): string {
  return new Date(instantMs + getOffsetMs(instantMs, timeZone)).toISOString();
}

export function getDateInZone(instantMs: number, timeZone: string): CalendarDate {
  return formatWallClock(instantMs, timeZone).slice(0, 10);
}

/** The wall-clock time at `instantMs`, as `HH:mm`. */
export function getTimeInZone(instantMs: number, timeZone: string): string {
  return formatWallClock(instantMs, timeZone).slice(11, 16);
}

/**
 * The instant at which the clock in `timeZone` shows `time` on `date`. A time that DST repeats
 * resolves to its first occurrence, and a time that DST skips moves forward by the gap.
 */
export function getInstantInZone(date: CalendarDate, time: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const withEarlierOffset = wallClockMs - getOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const withLaterOffset = wallClockMs - getOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  const exactInstant = [withEarlierOffset, withLaterOffset].find(
    (instantMs) => instantMs + getOffsetMs(instantMs, timeZone) === wallClockMs,
  );
  return exactInstant ?? withEarlierOffset;
}

/** The instant at which the day containing `instantMs` ends in `timeZone`. */
export function getNextMidnight(instantMs: number, timeZone: string): number {
  const tomorrow = addCalendarDays(getDateInZone(instantMs, timeZone), 1);
  return getInstantInZone(tomorrow, "00:00", timeZone);
}

/** "New York" for "America/New_York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, "").replaceAll("_", " ");
}

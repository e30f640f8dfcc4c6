import fc from "fast-check";
import { tz } from "moment-timezone";
import { describe, expect, it } from "vitest";
import {
  getDateInZone,
  getInstantInZone,
  getNextMidnight,
  getTimeInZone,
  timeZoneSchema,
} from "./timeZone";

const MS_PER_HOUR = 3_600_000;

describe.each([
  ["Europe/Berlin", "2026-03-29", "2026-03-28T23:00Z", 23],
  ["Europe/Berlin", "2026-10-25", "2026-10-24T22:00Z", 25],
  ["America/New_York", "2026-03-08", "2026-03-08T05:00Z", 23],
  ["America/New_York", "2026-11-01", "2026-11-01T04:00Z", 25],
  ["Australia/Lord_Howe", "2026-04-05", "2026-04-04T13:00Z", 24.5],
  // 00:00 is skipped, so the day starts at 01:00.
  ["America/Santiago", "2026-09-06", "2026-09-06T04:00Z", 23],
  ["Asia/Beirut", "2026-03-29", "2026-03-28T22:00Z", 23],
  // The hour before midnight is repeated.
  ["America/Santiago", "2026-04-04", "2026-04-04T03:00Z", 25],
  // Midnight is repeated.
  ["America/Havana", "2025-11-02", "2025-11-02T04:00Z", 25],
  // The hour before midnight is skipped.
  ["America/Nuuk", "2026-03-28", "2026-03-28T02:00Z", 23],
  ["Pacific/Pago_Pago", "2026-12-31", "2026-12-31T11:00Z", 24],
  ["America/St_Johns", "2026-12-31", "2026-12-31T03:30Z", 24],
  ["Asia/Kathmandu", "2028-02-29", "2028-02-28T18:15Z", 24],
  ["Pacific/Kiritimati", "2027-01-01", "2026-12-31T10:00Z", 24],
])("in %s, %s", (timeZone, date, start, hourCount) => {
  const startMs = Date.parse(start);
  const endMs = startMs + hourCount * MS_PER_HOUR;

  it(`starts at ${start}`, () => {
    expect(getInstantInZone(date, "00:00", timeZone)).toBe(startMs);
  });

  it(`covers exactly ${hourCount} hours`, () => {
    const isWithinDay = (instantMs: number) => getDateInZone(instantMs, timeZone) === date;
    const instants = [startMs - 1, startMs, endMs - 1, endMs];
    expect(instants.map(isWithinDay)).toEqual([false, true, true, false]);
  });

  it("has the same next midnight all day", () => {
    for (let instantMs = startMs; instantMs < endMs; instantMs += MS_PER_HOUR / 2) {
      expect(getNextMidnight(instantMs, timeZone)).toBe(endMs);
    }
  });
});

it("moves a time that DST skips forward by the gap", () => {
  const instantMs = getInstantInZone("2026-03-29", "02:30", "Europe/Berlin");
  expect(getTimeInZone(instantMs, "Europe/Berlin")).toBe("03:30");
});

it("resolves a time that DST repeats to its first occurrence", () => {
  expect(getInstantInZone("2026-10-25", "02:30", "Europe/Berlin")).toBe(
    Date.parse("2026-10-25T00:30Z"),
  );
});

it("ends the day where Intl does, in every zone from UTC−11 to UTC+14", () => {
  // Node's time zone data can be older than the table's, so only past years are comparable.
  const instantArbitrary = fc.integer({ min: Date.parse("2010"), max: Date.parse("2024") });
  const instants = fc.sample(instantArbitrary, { seed: 1, numRuns: 10, unbiased: true });

  for (const timeZone of Intl.supportedValuesOf("timeZone")) {
    const { format: formatIsoDate } = new Intl.DateTimeFormat("sv-SE", { timeZone });
    for (const instantMs of instants) {
      const date = getDateInZone(instantMs, timeZone);
      const midnightMs = getNextMidnight(instantMs, timeZone);
      const dates = [instantMs, midnightMs - 1, midnightMs].map((ms) => formatIsoDate(ms));
      expect(dates, timeZone).toEqual([date, date, expect.not.stringMatching(date)]);
    }
  }
});

it("agrees with the installed IANA database on both sides of every transition", () => {
  const [startMs, endMs] = [Date.parse("2000-01-02"), Date.parse("2060")];
  const mismatches = tz.names().flatMap((timeZone) =>
    [startMs, ...tz.zone(timeZone)!.untils]
      .filter((instantMs) => instantMs >= startMs && instantMs < endMs)
      .flatMap((instantMs) => [instantMs - 1, instantMs])
      .filter(
        (instantMs) =>
          getTimeInZone(instantMs, timeZone) !== tz(instantMs, timeZone).format("HH:mm"),
      )
      .map((instantMs) => `${timeZone} at ${instantMs}`),
  );
  expect(mismatches).toEqual([]);
});

it.each([
  "UTC",
  "Asia/Kolkata",
  "Asia/Calcutta",
  "Europe/Kyiv",
  "Europe/Kiev",
  "US/Pacific",
  "europe/berlin",
])("accepts the zone %s", (timeZone) => expect(timeZoneSchema.parse(timeZone)).toBe(timeZone));

it.each(["Mars/Olympus", "constructor", ""])("refuses the zone '%s'", (timeZone) => {
  expect(timeZoneSchema.safeParse(timeZone).success).toBe(false);
});

import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";
import { listDates } from "@/domain/calendarDate";
import type * as TimeZoneModule from "@/domain/timeZone";

const TIME_ZONES = [
  "UTC",
  "Asia/Kolkata",
  "Asia/Calcutta",
  "Asia/Kathmandu",
  "America/St_Johns",
  "America/New_York",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Europe/Berlin",
  "Europe/Kyiv",
  "Europe/London",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

/** Every one of `TIME_ZONES` changes its offset on a weekend. */
const WEEKEND_DATES = [2027, 2035]
  .flatMap((year) => listDates({ from: `${year}-01-01`, to: `${year}-12-31` }))
  .filter((date) => isWeekend(parseISO(date)));

/** A fresh copy, because @date-fns/tz caches a formatter for each zone. */
function loadTimeZoneModule(): typeof TimeZoneModule {
  jest.resetModules();
  return jest.requireActual("@/domain/timeZone");
}

function listDayBoundaries(timeZone: string): string[] {
  const { getDateInZone, getNextMidnight } = loadTimeZoneModule();
  return WEEKEND_DATES.map((date) => {
    const midnightMs = getNextMidnight(Date.parse(`${date}T12:00Z`), timeZone);
    return `${getDateInZone(midnightMs, timeZone)} starts at ${new Date(midnightMs).toISOString()}`;
  });
}

const NodeDateTimeFormat = Intl.DateTimeFormat;
const nodeBoundaries = new Map(TIME_ZONES.map((zone) => [zone, listDayBoundaries(zone)]));
jest.requireActual("@/services/intlPolyfills");

test("the polyfill replaces the engine's DateTimeFormat", () => {
  expect(Intl.DateTimeFormat).not.toBe(NodeDateTimeFormat);
});

test.each(TIME_ZONES)(
  "every weekend midnight of 2027 and 2035 in %s agrees with Node's",
  (timeZone) => {
    expect(listDayBoundaries(timeZone)).toEqual(nodeBoundaries.get(timeZone));
  },
);

test("an unknown zone is refused", () => {
  expect(loadTimeZoneModule().timeZoneSchema.safeParse("Mars/Olympus").success).toBe(false);
});

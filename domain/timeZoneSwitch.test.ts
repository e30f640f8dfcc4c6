import { expect, test } from "vitest";
import { createZoneSwitch, describeZoneSwitch, getLatestStartedDate } from "./timeZoneSwitch";

const [TOKYO, LOS_ANGELES, NEW_YORK] = ["Asia/Tokyo", "America/Los_Angeles", "America/New_York"];
const [FRIDAY, SATURDAY, SUNDAY] = ["2027-01-08", "2027-01-09", "2027-01-10"];

/** Saturday 10:00 in Tokyo, and Friday evening in America. */
const NOW_MS = Date.parse("2027-01-09T01:00:00Z");

test("a westward switch remembers the day that had begun", () => {
  const profile = createZoneSwitch({ timezone: TOKYO }, LOS_ANGELES, NOW_MS);

  expect(getLatestStartedDate(profile, FRIDAY)).toBe(SATURDAY);
});

test("a second switch on the same day still remembers it", () => {
  const profile = createZoneSwitch({ timezone: TOKYO }, LOS_ANGELES, NOW_MS);

  expect(createZoneSwitch(profile, NEW_YORK, NOW_MS).latestStartedDate).toBe(SATURDAY);
});

test("a switch has no effect once its day has passed", () => {
  const profile = createZoneSwitch({ timezone: TOKYO }, LOS_ANGELES, NOW_MS);

  expect(getLatestStartedDate(profile, SUNDAY)).toBe(SUNDAY);
});

test.each([
  [TOKYO, LOS_ANGELES, "takes Today back to Friday. Saturday keeps its food"],
  [LOS_ANGELES, TOKYO, "already Saturday here, so switching ends Friday now"],
  [LOS_ANGELES, NEW_YORK, "ends Friday at midnight New York time"],
])("a switch from %s to %s is described", (profileZone, deviceZone, expected) => {
  expect(describeZoneSwitch(profileZone, deviceZone, NOW_MS)).toContain(expected);
});

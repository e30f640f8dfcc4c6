import { expect, test } from "vitest";
import type { DiarySlot } from "./entry";
import { isAfterMidnight, resolveSlotChoice } from "./loggingSlot";
import { getInstantInZone } from "./timeZone";

const TIME_ZONE = "America/New_York";
const [TUESDAY, FRIDAY, SATURDAY] = ["2027-01-05", "2027-01-08", "2027-01-09"];

type WallClock = [date: string, time: string];

function resolveSlot(slot: DiarySlot, chosenAt: WallClock, now: WallClock) {
  const chosenAtMs = getInstantInZone(...chosenAt, TIME_ZONE);
  return resolveSlotChoice({ slot, chosenAtMs }, getInstantInZone(...now, TIME_ZONE), TIME_ZONE);
}

test("dinner left open overnight becomes the next day's breakfast", () => {
  const slot = resolveSlot(
    { date: FRIDAY, meal: "dinner" },
    [FRIDAY, "22:30"],
    [SATURDAY, "07:30"],
  );

  expect(slot).toEqual({ date: SATURDAY, meal: "breakfast" });
});

test("breakfast left open all day becomes dinner", () => {
  const slot = resolveSlot(
    { date: FRIDAY, meal: "breakfast" },
    [FRIDAY, "08:00"],
    [FRIDAY, "19:00"],
  );

  expect(slot).toEqual({ date: FRIDAY, meal: "dinner" });
});

test("a meal that is being logged at midnight stays on its day", () => {
  const dinner = { date: FRIDAY, meal: "dinner" } as const;

  expect(resolveSlot(dinner, [FRIDAY, "23:58"], [SATURDAY, "00:03"])).toEqual(dinner);
});

test("a backfill holds for the rest of the day", () => {
  const lunch = { date: TUESDAY, meal: "lunch" } as const;

  expect(resolveSlot(lunch, [FRIDAY, "08:00"], [FRIDAY, "19:00"])).toEqual(lunch);
});

test("the day before, chosen after midnight, expires in the morning", () => {
  const slot = resolveSlot(
    { date: FRIDAY, meal: "snack" },
    [SATURDAY, "00:30"],
    [SATURDAY, "08:00"],
  );

  expect(slot).toEqual({ date: SATURDAY, meal: "breakfast" });
});

test.each([
  ["23:59", false],
  ["00:00", true],
  ["03:59", true],
  ["04:00", false],
])("at %s, isAfterMidnight is %s", (time, expected) => {
  expect(isAfterMidnight(getInstantInZone(SATURDAY, time, TIME_ZONE), TIME_ZONE)).toBe(expected);
});

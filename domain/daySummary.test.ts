import { expect, test } from "vitest";
import { buildGoal } from "@/test/support/records";
import { addCalendarDays } from "./calendarDate";
import { calculateGap, describeGap, getDayProgress, summarizeDay } from "./daySummary";

const TODAY = "2027-01-08";
const GOAL = buildGoal("2026-01-01", { proteinGoalG: 150, kcalGoal: 2417 });

/** `proteinByOffset` is keyed by days from today. */
function getProgress(proteinByOffset: Record<number, number>, dayOffset: number) {
  const summaries = Object.entries(proteinByOffset).map(([offset, proteinG]) => {
    const date = addCalendarDays(TODAY, Number(offset));
    return summarizeDay({ date, proteinG, kcal: 0, carbG: 0, fatG: 0 }, [GOAL]);
  });
  return getDayProgress(summaries, addCalendarDays(TODAY, dayOffset), {
    today: TODAY,
    latestStartedDate: TODAY,
  });
}

test("an unmet day after a met one broke a streak", () => {
  expect(getProgress({ [-3]: 150, [-2]: 75 }, -2)).toEqual({
    status: "unmet",
    proteinShare: 0.5,
    brokeStreak: true,
  });
});

test("an empty day after a met one broke a streak", () => {
  expect(getProgress({ [-3]: 150 }, -2)).toMatchObject({ status: "empty", brokeStreak: true });
});

test("a second unmet day in a row broke no streak", () => {
  expect(getProgress({ [-3]: 150, [-2]: 75, [-1]: 75 }, -1).brokeStreak).toBe(false);
});

test("today breaks no streak before it ends", () => {
  expect(getProgress({ [-1]: 150, 0: 75 }, 0).brokeStreak).toBe(false);
});

test("a fully planned day is not met before its date", () => {
  expect(getProgress({ 1: 150 }, 1).status).toBe("planned");
});

test.each([
  [88, 1287, "62 g protein and 1,130 kcal left"],
  [149.9, 2417, "1 g protein and 0 kcal left"],
  [120, 2970, "30 g protein left, 553 kcal over"],
  [150, 2000, "Protein goal met, 417 kcal left"],
])("%s g and %s kcal leave: %s", (proteinG, kcal, expected) => {
  expect(describeGap(calculateGap({ proteinG, kcal, carbG: 0, fatG: 0 }, GOAL))).toBe(expected);
});

import { expect, test } from "vitest";
import { buildGoal } from "@/test/support/records";
import { addCalendarDays } from "./calendarDate";
import type { GoalHistory } from "./goal";
import { countStreakEndingOn, getCurrentStreak } from "./streak";

const YESTERDAY = "2027-01-02";
const GOAL_HISTORY: GoalHistory = [buildGoal("2026-01-01")];

/** One day for each value, ending yesterday. */
function buildDays(proteinValues: number[]) {
  return proteinValues.map((proteinG, index) => {
    const date = addCalendarDays(YESTERDAY, index + 1 - proteinValues.length);
    return { date, proteinG, kcal: 0, carbG: 0, fatG: 0 };
  });
}

test.each([
  [[150, 150, 150, 149.9], false, 0],
  [[150, 150, 150, 149.9], true, 1],
  [[150, 150, 150, 150], false, 4],
  [[150, 150, 150, 150], true, 5],
])(
  "after days of %j g with today met: %s, the streak is %d",
  (proteinValues, isTodayMet, expected) => {
    const streakEndingYesterday = countStreakEndingOn(
      buildDays(proteinValues),
      GOAL_HISTORY,
      YESTERDAY,
    );

    expect(getCurrentStreak(streakEndingYesterday, isTodayMet)).toBe(expected);
  },
);

test("a day without entries ends the streak", () => {
  const days = buildDays([150, 150, 150]).filter((_, index) => index !== 1);

  expect(countStreakEndingOn(days, GOAL_HISTORY, YESTERDAY)).toBe(1);
});

test("raising the goal today leaves the streak as it was", () => {
  const goalHistory: GoalHistory = [
    ...GOAL_HISTORY,
    buildGoal("2027-01-03", { proteinGoalG: 200 }),
  ];

  expect(countStreakEndingOn(buildDays([150, 150]), goalHistory, YESTERDAY)).toBe(2);
});

import { expect, it } from "vitest";
import { buildDiaryDays } from "@/test/support/progressData";
import { listConsistencyInsights } from "./consistency";

const MONDAY = "2026-12-07";
const PERFECT_WEEK = [150, 150, 150, 150, 150, 150, 150];
const WEAK_SATURDAY_WEEK = [160, 160, 160, 160, 160, 110, 150];

/** The insights by kind after `weekCount` repeats of `week`, with nothing logged today. */
function describeWeeks(week: (number | null)[], weekCount = 1) {
  const diaryDays = buildDiaryDays(MONDAY, [...Array(weekCount).fill(week).flat(), null]);
  const insights = listConsistencyInsights(diaryDays);
  return Object.fromEntries(insights.map(({ kind, text }) => [kind, text]));
}

it("states every insight that four weeks support", () => {
  expect(describeWeeks(WEAK_SATURDAY_WEEK, 4)).toEqual({
    hitRate: "You hit your protein goal on 24 of the last 28 days (85%).",
    bestStreak: "Your best streak in that time is 6 days.",
    weakestWeekday: "Saturday is your weakest day: you hit the goal on 0 of 4.",
    weekends: "You average 160 g on weekdays and 130 g at weekends.",
    shortfall: "When you miss, you’re usually 40 g short.",
  });
});

it.each([150, 20])("counts 12 weeks of a longer diary with %i g today", (todayProteinG) => {
  const [hitRate] = listConsistencyInsights(
    buildDiaryDays(MONDAY, [...Array(100).fill(150), todayProteinG]),
  );
  expect(hitRate?.text).toContain("84 of the last 84 days");
});

it("says nothing before a full week", () => {
  expect(describeWeeks(PERFECT_WEEK.slice(1))).toEqual({});
});

it("infers no pattern from one week", () => {
  expect(Object.keys(describeWeeks(WEAK_SATURDAY_WEEK))).toEqual(["hitRate", "bestStreak"]);
});

it("names no weakest weekday when two tie", () => {
  expect(describeWeeks([150, 150, 150, 150, 150, 90, 90], 4)).not.toHaveProperty("weakestWeekday");
});

it("calls weekends alike when they are within 5 g of weekdays", () => {
  expect(describeWeeks([150, 150, 150, 150, 150, 154, 154], 2).weekends).toContain("about as much");
});

it("counts a day not logged as a miss, but not as a shortfall", () => {
  const insights = describeWeeks([150, null, 150, null, 150, null, 150]);
  expect(insights).toEqual({ hitRate: "You hit your protein goal on 4 of the last 7 days (57%)." });
});

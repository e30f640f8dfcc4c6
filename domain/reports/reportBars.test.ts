import { expect, it } from "vitest";
import { buildDiaryDays } from "@/test/support/progressData";
import { buildGoal } from "@/test/support/records";
import type { GoalHistory } from "../goal";
import { getPeriod } from "./period";
import { describeBarGoals, describeBars, describeBarValue, listReportBars } from "./reportBars";

const DIARY_DAYS = buildDiaryDays("2026-12-31", [10, 140, null, 160, 149.9, 20]);

it.each([
  ["week", 7],
  ["month", 31],
  ["quarter", 14],
] as const)("a %s has %i bars", (kind, expected) => {
  expect(listReportBars("proteinG", getPeriod(kind, "2027-01-05"), DIARY_DAYS)).toHaveLength(
    expected,
  );
});

it("never rounds an unmet day up to its goal", () => {
  const bars = listReportBars("proteinG", getPeriod("week", "2027-01-05"), DIARY_DAYS);
  expect(describeBars(bars, "proteinG")).toBe("Monday: 149 g. Tuesday: 20 g.");
});

it("averages a quarter's weeks over their finished, logged days within the quarter", () => {
  const bars = listReportBars("proteinG", getPeriod("quarter", "2027-01-05"), DIARY_DAYS);
  expect(describeBars(bars, "proteinG")).toBe(
    "Week of 1 January: 150 g, goal met. Week of 4 January: 149 g.",
  );
});

it("gives each calorie bar the goal of its own day", () => {
  const goalHistory: GoalHistory = [
    buildGoal("2026-12-31"),
    buildGoal("2027-01-05", { kcalGoal: 2100 }),
  ];
  const bars = listReportBars("kcal", getPeriod("week", "2027-01-05"), {
    ...DIARY_DAYS,
    goalHistory,
  });

  expect(bars.slice(0, 3).map((bar) => describeBarValue(bar, "kcal"))).toEqual([
    "2,400 of 2,400 kcal",
    "2,400 of 2,100 kcal",
    "Nothing logged",
  ]);
  expect(describeBarGoals(bars, "kcal")).toBe("Goal 2,100–2,400 kcal");
});

import { expect, it } from "vitest";
import { buildDiaryDays } from "@/test/support/progressData";
import { getPeriod } from "./period";
import { describeProteinBars, listProteinBars } from "./proteinBars";

const DIARY_DAYS = buildDiaryDays("2026-12-31", [10, 140, null, 160, 149.9, 20]);

it.each([
  ["week", 7],
  ["month", 31],
  ["quarter", 14],
] as const)("a %s has %i bars", (kind, expected) => {
  expect(listProteinBars(getPeriod(kind, "2027-01-05"), DIARY_DAYS)).toHaveLength(expected);
});

it("never rounds an unmet day up to its goal", () => {
  const bars = listProteinBars(getPeriod("week", "2027-01-05"), DIARY_DAYS);
  expect(describeProteinBars(bars)).toBe("Monday: 149 g. Tuesday: 20 g.");
});

it("averages a quarter's weeks over their finished, logged days within the quarter", () => {
  const bars = listProteinBars(getPeriod("quarter", "2027-01-05"), DIARY_DAYS);
  expect(describeProteinBars(bars)).toBe(
    "Week of 1 January: 150 g, goal met. Week of 4 January: 149 g.",
  );
});

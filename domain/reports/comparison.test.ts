import { expect, it } from "vitest";
import { buildDiaryDays } from "@/test/support/progressData";
import { describeHitChange } from "./comparison";
import { getPeriod, getPreviousPeriod } from "./period";
import { buildReport } from "./report";

const FIRST_MONDAY = "2026-12-28";
const FIRST_WEEK = [150, 150, 150, 150, 150, 115, 115];

function describeChange(date: string, dailyProteinG: number[]) {
  const diaryDays = buildDiaryDays(FIRST_MONDAY, dailyProteinG);
  const report = buildReport(getPeriod("week", date), diaryDays, []);
  const previous = buildReport(getPreviousPeriod(report.period), diaryDays, []);
  return describeHitChange(report, previous);
}

it("compares two full weeks in days", () => {
  expect(describeChange("2027-01-04", [...FIRST_WEEK, 100, 100, 100, 160, 150, 150, 150])).toBe(
    "1 day fewer than the week before",
  );
});

it("compares a running week by its rate", () => {
  expect(describeChange("2027-01-04", [...FIRST_WEEK, 150, 150])).toBe(
    "100%, up from 71% the week before",
  );
});

it("compares the diary's first week with nothing", () => {
  expect(describeChange(FIRST_MONDAY, FIRST_WEEK)).toBeNull();
});

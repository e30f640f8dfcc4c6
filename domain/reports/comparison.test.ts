import { expect, it } from "vitest";
import { buildDiaryDays } from "@/test/support/progressData";
import { describeHitChange, describeProteinChange } from "./comparison";
import { getPeriod, getPreviousPeriod } from "./period";
import { buildReport } from "./report";

const FIRST_MONDAY = "2026-12-28";
const FIRST_WEEK = [150, 150, 150, 150, 150, 115, 115];

function describeChanges(date: string, dailyProteinG: number[]) {
  const diaryDays = buildDiaryDays(FIRST_MONDAY, dailyProteinG);
  const report = buildReport(getPeriod("week", date), diaryDays, []);
  const previous = buildReport(getPreviousPeriod(report.period), diaryDays, []);
  return [describeHitChange(report, previous), describeProteinChange(report, previous)];
}

it("compares two full weeks in days", () => {
  expect(describeChanges("2027-01-04", [...FIRST_WEEK, 100, 100, 100, 160, 150, 150, 150])).toEqual(
    [
      "1 day fewer than the week before",
      "You averaged 10 g less protein a day than the week before.",
    ],
  );
});

it("compares a running week by its rate", () => {
  expect(describeChanges("2027-01-04", [...FIRST_WEEK, 150, 150])).toEqual([
    "100%, up from 71% the week before",
    "You averaged 10 g more protein a day than the week before.",
  ]);
});

it("compares the diary's first week with nothing", () => {
  expect(describeChanges(FIRST_MONDAY, FIRST_WEEK)).toEqual([null, null]);
});

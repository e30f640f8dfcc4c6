import { describe, expect, it } from "vitest";
import { buildDiaryDays, buildFallingWeighIns } from "@/test/support/progressData";
import { getPeriod } from "./period";
import { buildReport, calculateGrade } from "./report";

const MONDAY = "2027-01-04";
const WEEK = getPeriod("week", MONDAY);

it.each([
  [85, "A"],
  [84, "B"],
  [70, "B"],
  [69, "C"],
  [55, "C"],
  [54, "D"],
  [40, "D"],
  [39, "F"],
])("%i of 100 days is grade %s", (goalHitDays, expected) => {
  expect(calculateGrade(goalHitDays, 100)).toBe(expected);
});

describe("a week's report", () => {
  it("grades a perfect Monday to Wednesday A", () => {
    expect(buildReport(WEEK, buildDiaryDays(MONDAY, [150, 150, 150]), [])).toMatchObject({
      grade: "A",
      goalHitDays: 3,
      daysInPeriod: 3,
    });
  });

  it("leaves an unmet today out of the grade and the average", () => {
    expect(buildReport(WEEK, buildDiaryDays(MONDAY, [150, 160, 20]), [])).toMatchObject({
      grade: "A",
      daysInPeriod: 2,
      protein: { value: 155 },
      daysLogged: 3,
    });
  });

  it("counts a day not logged against the grade but not the average", () => {
    expect(buildReport(WEEK, buildDiaryDays(MONDAY, [150, null, 170]), [])).toMatchObject({
      grade: "C",
      daysInPeriod: 3,
      protein: { value: 160 },
      daysLogged: 2,
    });
  });

  it("does not count days before the diary starts", () => {
    expect(buildReport(WEEK, buildDiaryDays("2027-01-09", [150, 150, 0]), [])).toMatchObject({
      grade: "A",
      daysInPeriod: 2,
    });
  });

  it("shows an average of 149.6 g as 149, beside no day met", () => {
    const diaryDays = buildDiaryDays(MONDAY, [149.6, 149.6, 149.6, 149.6, 149.6, null]);
    expect(buildReport(WEEK, diaryDays, [])).toMatchObject({
      goalHitDays: 0,
      protein: { value: 149 },
    });
  });

  it("averages calories against the goal", () => {
    const { calories } = buildReport(WEEK, buildDiaryDays(MONDAY, [150, 150], 2600), []);
    expect(calories).toMatchObject({ value: 2600, goal: 2400 });
  });

  it("has no grade with no day to count", () => {
    expect(buildReport(WEEK, buildDiaryDays(MONDAY, [149.9]), []).grade).toBeNull();
  });
});

describe("the weight change", () => {
  const diaryDays = buildDiaryDays(MONDAY, Array(10).fill(null));

  it("spans all seven days of a finished week", () => {
    expect(
      buildReport(WEEK, diaryDays, buildFallingWeighIns("2027-01-13")).weightChangeKg,
    ).toBeCloseTo(-0.35);
  });

  it("ends today in a running week", () => {
    const report = buildReport(
      WEEK,
      buildDiaryDays(MONDAY, [null, null]),
      buildFallingWeighIns("2027-01-05"),
    );
    expect(report.weightChangeKg).toBeCloseTo(-0.1);
  });

  it.each([
    ["no weigh-in in the period", buildFallingWeighIns("2027-01-03")],
    ["only a first weigh-in", [{ date: MONDAY, kg: 80 }]],
    [
      "only the weigh-in that ends a break",
      [
        { date: "2026-09-01", kg: 90 },
        { date: MONDAY, kg: 84 },
      ],
    ],
  ])("is unknown with %s", (_, weighIns) => {
    expect(buildReport(WEEK, diaryDays, weighIns).weightChangeKg).toBeNull();
  });
});

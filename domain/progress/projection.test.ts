import { describe, expect, it } from "vitest";
import { buildFallingWeighIns, buildLinearWeighIns } from "@/test/support/progressData";
import type { WeighIn } from "../weighIn";
import { projectTargetDate } from "./projection";
import { describeProjection } from "./weightText";
import { calculateWeightTrend } from "./weightTrend";

const TODAY = "2027-01-08";

function projectFrom(weighIns: WeighIn[], targetWeightKg: number, targetSetOn?: string) {
  const trend = calculateWeightTrend(weighIns, TODAY)!;
  return projectTargetDate(trend, { targetWeightKg, targetSetOn }, TODAY);
}

it.each([
  [82, -0.05, { status: "onTrack", date: "2027-02-17" }],
  [79, 0.02, { status: "onTrack", date: "2027-02-27" }],
  [130, -0.005, { status: "onTrack", date: "2054-05-26" }],
  [82, -0.0049, { status: "notOnTrack" }],
  [82, 0.05, { status: "notOnTrack" }],
  [78, -0.05, { status: "notOnTrack" }],
  [80.2, 0.05, { status: "reached" }],
  [79.8, null, { status: "reached" }],
  [80.21, 0, { status: "notOnTrack" }],
  [82, null, { status: "needsData" }],
])("a trend of %s kg with a slope of %s projects %j", (kg, slopeKgPerDay, expected) => {
  const trend = { ...calculateWeightTrend([{ date: TODAY, kg }], TODAY)!, slopeKgPerDay };
  expect(projectTargetDate(trend, { targetWeightKg: 80 }, TODAY)).toMatchObject(expected);
});

it("gives no date after 20 days without a weigh-in", () => {
  expect(projectFrom(buildFallingWeighIns("2026-12-19"), 75)).toEqual({ status: "stale" });
});

describe("a trend that fell from 90 to 84.5 kg", () => {
  const weighIns = buildFallingWeighIns(TODAY);

  it.each(["2026-09-01", undefined])("has reached 86 kg, set on %s", (targetSetOn) => {
    expect(projectFrom(weighIns, 86, targetSetOn).status).toBe("reached");
  });

  it.each([
    [86, "Target reached"],
    [80, "80 kg by 8 April"],
    [95, "Not on track for target"],
  ])("with a target of %i kg reads %s", (targetWeightKg, expected) => {
    const projection = projectFrom(weighIns, targetWeightKg);
    expect(describeProjection(projection, { targetWeightKg, bodyUnit: "kg" }, TODAY)).toBe(
      expected,
    );
  });

  it("has not reached 86 kg if that was set after the crossing", () => {
    expect(projectFrom(weighIns, 86, TODAY).status).toBe("notOnTrack");
  });

  it("is on track for an undated 88 kg once it rises again", () => {
    const cutAndBulk = [
      ...buildFallingWeighIns("2026-11-29"),
      ...buildLinearWeighIns(TODAY, 40, 84, 0.04),
    ];
    expect(projectFrom(cutAndBulk, 88).status).toBe("onTrack");
  });
});

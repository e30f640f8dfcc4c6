import { describe, expect, it } from "vitest";
import { buildFallingWeighIns } from "@/test/support/progressData";
import { calculateTrendPoints, calculateWeightTrend } from "./weightTrend";

const TODAY = "2027-01-08";

describe("calculateTrendPoints", () => {
  it("starts at the first weigh-in and moves a tenth of the way to each weight", () => {
    const weighIns = [
      { date: "2027-01-07", kg: 80 },
      { date: TODAY, kg: 90 },
    ];
    expect(calculateTrendPoints(weighIns, TODAY).map(({ kg }) => kg)).toEqual([80, 81]);
  });

  it("carries a weight forward over days without a weigh-in", () => {
    const weighIns = [
      { date: "2027-01-05", kg: 80 },
      { date: "2027-01-07", kg: 90 },
    ];
    expect(calculateTrendPoints(weighIns, TODAY).map(({ kg }) => kg)).toEqual([80, 80, 81, 81.9]);
  });
});

describe("calculateWeightTrend", () => {
  it("finds the slope of a steady loss", () => {
    expect(calculateWeightTrend(buildFallingWeighIns(TODAY), TODAY)?.slopeKgPerDay).toBeCloseTo(
      -0.05,
      5,
    );
  });

  it("leaves today's weigh-in out of the slope", () => {
    const weighIns = [...buildFallingWeighIns("2027-01-07"), { date: TODAY, kg: 120 }];
    expect(calculateWeightTrend(weighIns, TODAY)?.slopeKgPerDay).toBeCloseTo(-0.05, 5);
  });

  it("has no slope with one weigh-in", () => {
    expect(calculateWeightTrend([{ date: "2027-01-01", kg: 80 }], TODAY)).toMatchObject({
      currentKg: 80,
      slopeKgPerDay: null,
    });
  });

  it("is null without a weigh-in up to today", () => {
    expect(calculateWeightTrend([{ date: "2027-01-09", kg: 80 }], TODAY)).toBeNull();
  });
});

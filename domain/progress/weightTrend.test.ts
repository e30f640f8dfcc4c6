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

  it.each([
    ["2026-12-25", 81],
    ["2026-12-24", 90],
  ])("restarts only after over 14 days: 80 kg on %s, then 90 kg, gives %i", (date, expected) => {
    const weighIns = [
      { date, kg: 80 },
      { date: TODAY, kg: 90 },
    ];
    expect(calculateTrendPoints(weighIns, TODAY).at(-1)?.kg).toBe(expected);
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

  it("stays at 82 kg when 95 kg is added for last June", () => {
    const weighIns = [
      { date: "2026-06-15", kg: 95 },
      { date: TODAY, kg: 82 },
    ];
    expect(calculateWeightTrend(weighIns, TODAY)).toMatchObject({
      currentKg: 82,
      slopeKgPerDay: null,
    });
  });

  it("is null without a weigh-in up to today", () => {
    expect(calculateWeightTrend([{ date: "2027-01-09", kg: 80 }], TODAY)).toBeNull();
  });
});

import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildFallingWeighIns } from "@/test/support/progressData";
import { addCalendarDays, toEpochDay } from "../calendarDate";
import type { WeighIn } from "../weighIn";
import { projectTargetDate } from "./projection";
import { buildWeightAxis } from "./weightAxis";
import { buildWeightSeries } from "./weightSeries";
import { calculateWeightTrend } from "./weightTrend";

const TODAY = "2027-01-08";
const FALLING_WEIGH_INS = buildFallingWeighIns(TODAY);

function buildMonthSeries(weighIns: WeighIn[], targetKg: number) {
  const trend = calculateWeightTrend(weighIns, TODAY)!;
  const projection = projectTargetDate(trend, { targetWeightKg: targetKg }, TODAY);
  const dates = { from: addCalendarDays(TODAY, -30), to: TODAY };
  return buildWeightSeries({ weighIns, trend, dates, targetKg, projection });
}

describe("buildWeightSeries", () => {
  it("draws the range's weigh-ins on a trend from all history", () => {
    const { weighIns, firstTrendPoint } = buildMonthSeries(FALLING_WEIGH_INS, 84);
    expect(weighIns).toHaveLength(31);
    expect(firstTrendPoint.kg - weighIns[0]!.kg).toBeCloseTo(0.45);
  });

  it("ends a near projection at the target", () => {
    expect(buildMonthSeries(FALLING_WEIGH_INS, 84).projectionEnd).toEqual({
      epochDay: toEpochDay(TODAY) + 10,
      kg: 84,
      isClipped: false,
    });
  });

  it("clips a far projection along its slope", () => {
    expect(buildMonthSeries(FALLING_WEIGH_INS, 60).projectionEnd).toEqual({
      epochDay: toEpochDay(TODAY) + 22,
      kg: expect.closeTo(83.4),
      isClipped: true,
    });
  });

  it("gives a single weigh-in a week of axis", () => {
    expect(buildMonthSeries([{ date: TODAY, kg: 80 }], 75).firstDay).toBe(toEpochDay("2027-01-01"));
  });
});

describe("buildWeightAxis", () => {
  it("includes a near target", () => {
    expect(
      buildWeightAxis(buildMonthSeries(FALLING_WEIGH_INS, 80), "kg").minKg,
    ).toBeLessThanOrEqual(80);
  });

  it("leaves out a target that would flatten the history", () => {
    expect(buildWeightAxis(buildMonthSeries(FALLING_WEIGH_INS, 60), "kg").minKg).toBeGreaterThan(
      82,
    );
  });

  it("labels weights of 81 to 84 kg from end to end", () => {
    const weighIns = [
      { date: "2027-01-07", kg: 81 },
      { date: TODAY, kg: 84 },
    ];
    const { ticks } = buildWeightAxis(buildMonthSeries(weighIns, 75), "kg");
    expect(ticks.map(({ label }) => label)).toEqual(["81", "82", "83", "84"]);
  });

  it("puts ticks at round pounds", () => {
    const { ticks } = buildWeightAxis(buildMonthSeries(FALLING_WEIGH_INS, 80), "lb");
    expect(ticks.map(({ label }) => label)).toEqual(["175", "180", "185", "190"]);
  });

  it("contains every weigh-in and has 3 to 7 distinct ticks", () => {
    const weightKg = fc.integer({ min: 300, max: 3000 }).map((tenths) => tenths / 10);
    const weightsKg = fc.array(weightKg, { minLength: 1, maxLength: 5 });
    const property = fc.property(
      weightsKg,
      weightKg,
      fc.constantFrom("kg", "lb"),
      (values, targetKg, bodyUnit) => {
        const weighIns = values.map((kg, index) => ({
          date: addCalendarDays(TODAY, index - 4),
          kg,
        }));
        const { minKg, maxKg, ticks } = buildWeightAxis(
          buildMonthSeries(weighIns, targetKg),
          bodyUnit,
        );
        expect(values.filter((kg) => kg < minKg || kg > maxKg)).toEqual([]);
        expect([3, 4, 5, 6, 7]).toContain(new Set(ticks.map(({ label }) => label)).size);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

import fc from "fast-check";
import { expect, test } from "vitest";
import {
  BODY_WEIGHT_UNITS,
  convertHeightToCm,
  convertHeightToImperial,
  convertToMetric,
  formatBodyWeight,
  formatFoodWeight,
  getUnits,
} from "./units";

test("a weight in pounds comes back as typed", () => {
  const property = fc.property(fc.integer({ min: 662, max: 6613 }), (tenths) => {
    const kg = convertToMetric(tenths / 10, BODY_WEIGHT_UNITS.lb);
    expect(formatBodyWeight(kg, "lb")).toBe(`${tenths / 10} lb`);
  });
  fc.assert(property, { seed: 1, examples: [[2330]] });
});

test("a height in feet and inches comes back as typed", () => {
  expect(convertHeightToImperial(convertHeightToCm(5, 11))).toEqual({ feet: 5, inches: 11 });
});

test("a height that rounds up to 12 inches becomes the next foot", () => {
  expect(convertHeightToImperial(182.85)).toEqual({ feet: 6, inches: 0 });
});

test("the smallest portion does not show as 0 oz", () => {
  expect(formatFoodWeight(1, "oz")).toBe("0.04 oz");
});

test.each([
  [79.379, "12 st 7 lb"],
  [82.5, "12 st 13.9 lb"],
  [82.54, "13 st"],
])("%d kg in stone is %s", (kg, expected) => {
  expect(formatBodyWeight(kg, "st")).toBe(expected);
});

test.each([
  [{ units: "metric" }, { bodyUnit: "kg", foodUnit: "g" }],
  [{ units: "imperial" }, { bodyUnit: "lb", foodUnit: "oz" }],
  [
    { units: "metric", bodyUnit: "lb" },
    { bodyUnit: "lb", foodUnit: "g" },
  ],
  [
    { units: "imperial", foodUnit: "g" },
    { bodyUnit: "lb", foodUnit: "g" },
  ],
] as const)("a profile with %j uses %j", (profile, expected) => {
  expect(getUnits(profile)).toEqual(expected);
});

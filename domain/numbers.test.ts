import { expect, test } from "vitest";
import { formatNumber, roundHalfUp } from "./numbers";

test.each([
  [1.005, 2, 1.01],
  [2.5, 0, 3],
  [14.349, 1, 14.3],
  [-0.35, 1, -0.4],
  [-0.04, 1, 0],
])("roundHalfUp(%d, %d) is %d", (value, decimalPlaces, expected) => {
  expect(roundHalfUp(value, decimalPlaces)).toBe(expected);
});

test.each([
  [2885, 0, "2,885"],
  [1234567.25, 1, "1,234,567.3"],
  [13, 1, "13"],
  [-0.4, 1, "−0.4"],
])("formatNumber(%d, %d) is %s", (value, decimalPlaces, expected) => {
  expect(formatNumber(value, decimalPlaces)).toBe(expected);
});

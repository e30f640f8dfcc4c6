import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatFieldValue, parseTypedNumber } from "./numberInput";

const DECIMAL_RULES = { min: 0, max: 5000, unit: "g" };
const INTEGER_RULES = { min: 0, max: 6000, unit: "kcal", isInteger: true };

describe("a decimal field", () => {
  test.each([
    ["93,5", 93.5],
    [" 93 . 5 ", 93.5],
    [",5", 0.5],
    ["12.", 12],
    ["0,125", 0.125],
    ["150 G", 150],
    ["1 250", 1250],
    ["1,250.5", 1250.5],
    ["1.250,5", 1250.5],
    ["１２", 12],
    ["1/2", 0.5],
    ["½", 0.5],
    ["1 1/2", 1.5],
    ["1-1/2", 1.5],
    ["1½", 1.5],
    ["3 / 4", 0.75],
    ["6oz", 170.097],
    ["6 Ounces", 170.097],
    ["½ lb", 226.796],
    ["1 lb 4 oz", 566.99],
    ["1,250 kg", 1250],
    ["<0.5", 0],
    ["< 1 g", 0],
  ])("reads %j as %d", (text, expected) => {
    expect(parseTypedNumber(text, DECIMAL_RULES)).toEqual({ value: expected });
  });

  test.each(["1,250", "1.250"])("names both readings of %j instead of guessing", (text) => {
    expect(parseTypedNumber(text, DECIMAL_RULES).error).toContain("Type 1250 or 1.25");
  });

  test("does not join two numbers that a space separates", () => {
    expect(parseTypedNumber("1 5", DECIMAL_RULES).error).toBe(
      "“1 5” is two numbers. Type 15 or 1.5",
    );
  });

  test.each([
    "abc",
    "1e3",
    "0x10",
    "1,2,3",
    "6 kcal",
    "250 ml",
    "1/0",
    "1/2/3",
    "<100",
    "Infinity",
  ])("refuses %j", (text) => {
    expect(parseTypedNumber(text, DECIMAL_RULES).error).toBe("Enter a number, such as 12 or 12.5");
  });

  test.each(["", "-1", "5000.1"])("answers %j with the range", (text) => {
    expect(parseTypedNumber(text, DECIMAL_RULES).error).toBe("Enter 0 to 5,000 g");
  });

  test("reads back every prefilled value", () => {
    const property = fc.property(fc.integer({ min: 0, max: 500_000 }), (hundredths) => {
      const value = hundredths / 100;
      expect(parseTypedNumber(formatFieldValue(value), DECIMAL_RULES)).toEqual({ value });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("a whole-number field", () => {
  test.each(["2,400", "2.400", "2 400", "2'400", "2400.0", "2400kcal"])(
    "reads %j as 2400",
    (text) => {
      expect(parseTypedNumber(text, INTEGER_RULES)).toEqual({ value: 2400 });
    },
  );

  test.each([
    ["460 kJ", 110],
    ["1,046kj", 250],
    ["250 Calories", 250],
  ])("reads %j as %d kcal", (text, value) => {
    expect(parseTypedNumber(text, INTEGER_RULES)).toEqual({ value });
  });

  test("refuses a fraction", () => {
    expect(parseTypedNumber("2,4", INTEGER_RULES).error).toBe("Enter a whole number");
  });
});

test.each([
  ["180 lbs", "lb", 180],
  ["82,5 Kgs", "kg", 82.5],
  ["1,046 kJ", "kcal", 250],
  ["82.500", "kg", 82.5],
  ["12st 7", "lb", 175],
  ["12 stone 7 lbs", "kg", 79.379],
  ["1,8 m", "cm", 180],
])("reads %s in a field of %s as %d", (text, unit, value) => {
  expect(parseTypedNumber(text, { min: 1, max: 500, unit })).toEqual({ value });
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { buildFood, buildPortionEntry, buildServingFood } from "@/test/support/records";
import { entrySchema } from "../entry";
import { createGramsPortion, getDefaultPortion, type Portion } from "../portion";
import { createAmountInput, listAmountUnits, parseAmountInput, stepAmount } from "./amountForm";

const whey = buildFood({ defaultPortionG: 30, serving: { name: "scoop", grams: 30 } });
const scoop = getDefaultPortion(whey);
const bowl = getDefaultPortion(buildServingFood());
const milk = getDefaultPortion(
  buildFood({
    defaultPortionG: 246,
    serving: { name: "cup", grams: 246 },
    measures: [{ name: "fl oz", grams: 30.5 }],
  }),
);

function parseText(initial: Portion, text: string, unit: string) {
  return parseAmountInput(initial, { text, unit, exactQuantity: null });
}

test.each([
  ["93,5", "g", 93.5],
  ["6", "oz", 170.097],
  ["1,5", "serving", 45],
  ["1/2", "serving", 15],
  ["½", "serving", 15],
  ["1 1/2", "serving", 45],
  ["1.333", "serving", 39.99],
  ["1.333 servings", "g", 39.99],
  ["2 Scoops", "g", 60],
  ["6oz", "g", 170.097],
  ["250ml", "g", 250],
])("%j in %s is %d g", (text, unit, expected) => {
  expect(parseText(scoop, text, unit).value?.grams).toBe(expected);
});

test("a typed unit becomes the portion's unit", () => {
  expect(parseText(scoop, "6oz", "g").value).toMatchObject({ quantity: 6, unit: "oz" });
});

test("millilitres use the density of the food's cup", () => {
  expect(parseText(milk, "480", "ml").value?.grams).toBe(492);
});

test.each([
  [scoop, "200", "oz", "Enter 0.04 to 176.36 oz"],
  [scoop, "", "g", "Enter 1 to 5,000 g"],
  [scoop, "1 5", "serving", "“1 5” is two numbers. Type 15 or 1.5"],
  [scoop, "1,000", "serving", "“1,000” could be thousands or a decimal. Type 1000 or 1"],
  [scoop, "1 cup", "g", "This food has no “cup” measure"],
  [bowl, "200 g", "serving", "This food has no “g” measure"],
  [bowl, "16", "serving", "Enter 0.01 to 14.28 servings"],
])("invalid amount %# is answered with its cause", (initial, text, unit, expected) => {
  expect(parseText(initial, text, unit).error).toBe(expected);
});

test.each(["scoop", "oz"])("showing an amount in %s does not change it", (unit) => {
  const initial = createGramsPortion(whey, 100);

  expect(parseAmountInput(initial, createAmountInput(initial, unit)).value?.grams).toBe(100);
});

test.each([
  ["large", "2"],
  ["small bag", "4"],
  ["g", "240"],
])("two bananas shown in %j are %s", (unit, expected) => {
  const banana = buildFood({
    serving: { name: "banana", grams: 120 },
    measures: [
      { name: "large", grams: 136 },
      { name: "small bag", grams: 60 },
    ],
  });

  expect(createAmountInput(createGramsPortion(banana, 240), unit).text).toBe(expected);
});

test("a drink offers its measures and millilitres", () => {
  expect(listAmountUnits(milk, "g")).toEqual(["cup", "g", "ml", "fl oz", "oz"]);
});

test("a food without a weight offers no weight", () => {
  const cookies = buildServingFood({ servingSize: { quantity: 2, unit: "cookie" } });

  expect(listAmountUnits(getDefaultPortion(cookies), "g")).toEqual(["cookie", "serving"]);
});

test.each([
  [153, "g", 1, "160"],
  [153, "g", -1, "150"],
  [10, "g", -1, "10"],
  [5000, "g", 1, "5000"],
  [30, "scoop", 1, "1.5"],
  [170.097, "oz", -1, "5.5"],
] as const)("from %d g in %s, a step of %d gives %s", (grams, unit, direction, expected) => {
  const initial = createGramsPortion(whey, grams);

  expect(stepAmount(initial, createAmountInput(initial, unit), direction).text).toBe(expected);
});

test("any text gives a message or a valid entry", () => {
  const pieces = ["0", "1", "5", "999", " ", ".", ",", "/", "½", "oz", "lb", "ml", "scoops", "-"];
  const texts = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 6 });
  const property = fc.property(fc.constantFrom(scoop, milk, bowl), texts, (initial, text) => {
    const { value: portion, error } = parseText(initial, text, "serving");
    if (!portion) return error !== "";
    const entry = buildPortionEntry({ date: "2027-01-08", meal: "lunch" }, portion);
    return entrySchema.safeParse(entry).success;
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

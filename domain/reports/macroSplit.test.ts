import { expect, it } from "vitest";
import { calculateFibreAverage, calculateMacroSplit, describeFibre } from "./macroSplit";

const DAY = { date: "2027-01-04", kcal: 1080, proteinG: 90, carbG: 90, fatG: 40 };

it("splits the energy into percentages that add up to 100", () => {
  expect(calculateMacroSplit([DAY, DAY])).toEqual([
    { key: "proteinG", dailyG: 90, percent: 33 },
    { key: "carbG", dailyG: 90, percent: 34 },
    { key: "fatG", dailyG: 40, percent: 33 },
  ]);
});

it("has no split for days with calories alone", () => {
  expect(calculateMacroSplit([{ ...DAY, proteinG: 0, carbG: 0, fatG: 0 }])).toEqual([]);
});

it.each([
  [28, 0, "Fibre: 28 g a day."],
  [28, 1, "Fibre: at least 28 g a day. Some entries don’t state it."],
  [null, 3, "Fibre: none of these entries states it."],
])("%s g of fibre with %i unknown entries reads %s", (fibreG, unknownEntryCount, expected) => {
  const uncountedDay = { date: "2027-01-05", fibreG: 5, unknownEntryCount: 2 };
  const fibreDays = [{ date: DAY.date, fibreG, unknownEntryCount }, uncountedDay];
  expect(describeFibre(calculateFibreAverage([DAY], fibreDays))).toBe(expected);
});

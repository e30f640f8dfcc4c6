import { describe, expect, it } from "vitest";
import { createYieldFormSchema, getYieldFormValues } from "./recipeForm";

const TOTALS = { kcal: 12_000, proteinG: 900, carbG: 1200, fatG: 400 };

describe("createYieldFormSchema", () => {
  it.each([
    ["5,000", "", { cookedGrams: 5000 }],
    ["5,5 kg", "12", { cookedGrams: 5500, servingCount: 12 }],
    ["10 lb", "", { cookedGrams: 4536 }],
    ["", "7 1/2", { servingCount: 7.5 }],
  ])("reads the weight %j and the servings %j", (cookedWeight, servingCount, expected) => {
    const schema = createYieldFormSchema(TOTALS, "g", {});
    expect(schema.parse({ cookedWeight, servingCount })).toEqual(expected);
  });

  it.each([
    ["", "", "Enter a weight, servings or both"],
    ["500", "", "Too light for these ingredients. Weigh the whole dish"],
    ["", "1", "Too few for this much food"],
  ])("refuses the weight %j with the servings %j", (cookedWeight, servingCount, message) => {
    const schema = createYieldFormSchema(TOTALS, "g", {});
    expect(schema.safeParse({ cookedWeight, servingCount }).error?.issues).toMatchObject([
      { message },
    ]);
  });

  it("keeps the stored grams when their text in ounces is unchanged", () => {
    const storedYield = { cookedGrams: 5000 };
    const schema = createYieldFormSchema(TOTALS, "oz", storedYield);
    expect(schema.parse(getYieldFormValues(storedYield, "oz"))).toEqual(storedYield);
  });
});

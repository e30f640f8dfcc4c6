import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { gramsSchema } from "@/domain/food";
import { parseFoodQuery } from "@/domain/search/foodQuery";
import { resolveQueryGrams } from "@/domain/search/queryGrams";
import { createCustomFood, searchFoods } from "./searchFixture";

describe("an amount in the query", () => {
  it.each([
    ["chicken 180g", "chicken", 180],
    ["180 G Chicken", "Chicken", 180],
    ["chicken 180", "chicken", 180],
    ["chicken180g", "chicken", 180],
    ["chicken-180g", "chicken", 180],
    ["rice (200 grams)", "rice", 200],
    ["rice 200g cooked", "rice cooked", 200],
    ["0.2kg beef", "beef", 200],
    ["6 oz salmon", "salmon", 170.1],
    ["1lb mince", "mince", 453.6],
    ["2 eggs", "eggs", 100],
    ["two eggs", "eggs", 100],
    ["eggs x2", "eggs", 100],
    ["2× eggs", "eggs", 100],
    ["eggs 6", "eggs", 300],
    ["2 x 150g yogurt", "yogurt", 300],
    ["1,5 scoops whey", "whey", 45],
    ["one and a half scoops whey", "whey", 45],
    ["whey 40", "whey", 40],
    ["half a banana", "banana", 59],
    ["half pizza", "pizza", 200],
    ["1 pizza slice", "pizza slice", 100],
    ["3 egg omelette", "egg omelette", 180],
    ["1/2 cup rice", "rice", 79],
    ["1½ cups oats", "oats", 120],
    ["2 slices of bread", "bread", 70],
    ["a slice of pizza", "pizza", 100],
    ["200ml milk", "milk", 200],
    ["pint of milk", "milk", 568],
    ["8 fl oz milk", "milk", 240],
    ["10 ml olive oil", "olive oil", 9],
    ["20 almonds", "almonds", 24],
    ["almonds 20", "almonds", 20],
    ["100g 5% mince", "5% mince", 100],
    ["7 up 500ml", "7 up", 500],
  ])("reads %j as %j, %d g", (query, terms, grams) => {
    const result = searchFoods(query);
    expect([result.terms, result.table[0]?.grams, result.amountError]).toEqual([
      terms,
      grams,
      null,
    ]);
  });

  it.each([
    "5% mince",
    "2% milk",
    "7up",
    "7 up",
    "93/7 beef",
    "half and half",
    "chicken leg quarter",
    "4 cheese pizza",
    "pound cake",
  ])("is absent from the food name %j", (query) => {
    expect(searchFoods(query)).toMatchObject({ terms: query, amount: null, amountError: null });
  });

  it("is absent from a custom food's name that ends in a number", () => {
    const result = searchFoods("lager 1664", [createCustomFood("Lager 1664")]);
    expect(result).toMatchObject({ amount: null, own: [{ grams: 100 }] });
  });

  it("applies although a custom food's name starts with the query", () => {
    const result = searchFoods("3 eggs", [createCustomFood("3 eggs on toast")]);
    expect(result.table[0]?.grams).toBe(150);
  });

  it.each([
    ["rice 9000g", "Enter 1 to 5,000 g"],
    ["0 g rice", "Enter 1 to 5,000 g"],
    ["1/0 cup rice", "Enter 1 to 5,000 g"],
    ["-5g rice", "above 0"],
    ["1,500 g rice", "thousands or a decimal"],
    ["10 rice", "grams or servings"],
    ["2-3 eggs", "Enter a number"],
    ["2 eggs 100g", "more than one amount"],
    ["1 cup salmon", "no cup size"],
  ])("is refused in %j with %j", (query, message) => {
    expect(searchFoods(query).amountError).toContain(message);
  });

  it("leaves the usual portion when it is refused", () => {
    expect(searchFoods("rice 9000g").table).toEqual(searchFoods("rice").table);
  });

  it("leaves out later results that it cannot apply to", () => {
    expect(searchFoods("2 scoops protein").table.map(({ grams }) => grams)).toEqual([
      60, 60, 60, 60,
    ]);
  });

  it("applies to a food outside the table through its named serving", () => {
    const { food } = createCustomFood("Isolate", { serving: { name: "Scoop", grams: 25 } });
    const { amount } = parseFoodQuery("2 scoops isolate");
    expect(resolveQueryGrams(amount, food, 100)).toEqual({ grams: 50, error: null });
  });

  it("never gives grams out of range", () => {
    const fragment = fc.oneof(
      fc.constantFrom("egg", "rice", " ", "x", "g", "kg", "cup", "half", "/", ",", ".", "-", "½"),
      fc.nat(9999).map(String),
      fc.string({ unit: "binary", maxLength: 2 }),
    );
    const property = fc.property(fc.array(fragment), (fragments) => {
      const { table } = searchFoods(fragments.join(""));
      expect(table.filter(({ grams }) => !gramsSchema.safeParse(grams).success)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

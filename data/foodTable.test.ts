import pluralize from "pluralize";
import { describe, expect, it } from "vitest";
import { storedFoodSchema } from "@/domain/storedFood";
import { deriveFoodId } from "@/domain/ids";
import { calculateNutrients } from "@/domain/nutrients";
import { buildWordPostings } from "@/domain/search/wordPostings";
import { loadFoodTable } from "./foodTable";

const table = loadFoodTable();
const foods = table.entries.map((entry) => entry.getFood());

describe("the bundled food table", () => {
  it("is loaded once", () => {
    expect(loadFoodTable()).toBe(table);
  });

  it("has over 3,300 Ciqual foods", () => {
    expect(foods.filter((food) => food.source === "ciqual").length).toBeGreaterThan(3300);
  });

  it("has at most 150 USDA foods", () => {
    expect(foods.filter((food) => food.source === "usda").length).toBeLessThanOrEqual(150);
  });

  it("has only foods that pass storedFoodSchema", () => {
    expect(foods.filter((food) => !storedFoodSchema.safeParse(food).success)).toEqual([]);
  });

  it("has word postings that match its names", () => {
    const names = table.entries.map(({ name, aliases }) => [name, ...aliases]);
    expect(table.wordPostings).toEqual(buildWordPostings(names));
  });

  it("gives no two foods the same name", () => {
    expect(new Set(foods.map((food) => food.name.toLowerCase())).size).toBe(foods.length);
  });

  it("keeps every default portion under 800 kcal", () => {
    expect(
      foods.filter((food) => calculateNutrients(food, food.defaultPortionG).kcal >= 800),
    ).toEqual([]);
  });

  it("gives no oil or fat a default portion over 30 g", () => {
    expect(foods.filter((food) => food.kcal100 > 700 && food.defaultPortionG > 30)).toEqual([]);
  });

  it("names servings in the singular", () => {
    const servingNames = foods.flatMap((food) => food.serving?.name ?? []);
    expect(servingNames.filter((name) => !pluralize.isSingular(name))).toEqual([]);
  });

  it("finds a food by source and code, with its published figures", () => {
    expect(table.findFood("ciqual", "36018")).toMatchObject({
      id: deriveFoodId("ciqual", "36018"),
      name: "Chicken breast, grilled",
      kcal100: 141,
      protein100: 30.1,
    });
  });

  it("finds nothing for a code of the other source", () => {
    expect(table.findFood("usda", "36018")).toBeUndefined();
  });

  it("excludes fibre from USDA carbohydrate", () => {
    expect(table.findFood("usda", "41201010")?.carb100).toBeCloseTo(21.57 - 4.4);
  });

  it("offers at least a dozen protein staples", () => {
    expect(table.listProteinStaples().length).toBeGreaterThanOrEqual(12);
  });

  it("offers no protein staple that needs cooking", () => {
    expect(table.listProteinStaples().filter(({ name }) => /\b(raw|dry)\b/.test(name))).toEqual([]);
  });
});

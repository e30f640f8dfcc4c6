import { describe, expect, it } from "vitest";
import { createFoodTable } from "@/domain/search/foodTable";
import { buildTable } from "./buildTable";
import { parseCiqualCell } from "./ciqual";
import { readCommonFoods } from "./commonFoods";
import { readPortionRules } from "./portionRules";
import type { SourceFood } from "./sourceFood";

const OIL: SourceFood = {
  source: "ciqual",
  code: "1",
  name: "Nut  oil , prepacked",
  groupCode: "0902",
  nutrients: { kcal: 901, protein: 0.25, carb: 0, fat: 99.9 },
};

function buildFoods(sourceFoods: SourceFood[]) {
  const table = createFoodTable(buildTable(sourceFoods, [], readPortionRules()));
  return table.entries.map((entry) => entry.getFood());
}

describe("parseCiqualCell", () => {
  it.each([
    ["4,39", 4.39],
    ["traces", 0],
    ["< 0,5", 0],
    ["<\n0,2", 0],
    ["-", null],
  ])("reads %j as %s", (cell, expected) => {
    expect(parseCiqualCell(cell)).toBe(expected);
  });
});

describe("buildTable", () => {
  it("trims a pure fat to 100 g of macros and 900 kcal", () => {
    expect(buildFoods([OIL])).toMatchObject([{ kcal100: 900, fat100: 99.75 }]);
  });

  it("takes the default portion from the food's group", () => {
    expect(buildFoods([OIL])).toMatchObject([{ defaultPortionG: 10, serving: { name: "tbsp" } }]);
  });

  it("keeps the longer name when the short one is taken", () => {
    const foods = buildFoods([OIL, { ...OIL, code: "2" }]);
    expect(foods.map((food) => food.name)).toEqual(["Nut oil", "Nut oil, prepacked"]);
  });

  it("leaves out USDA foods that are not common foods", () => {
    expect(buildFoods([{ ...OIL, source: "usda" }])).toEqual([]);
  });

  it("rejects a group without a portion rule", () => {
    expect(() => buildFoods([{ ...OIL, groupCode: "9999" }])).toThrow("No portion rule");
  });

  it("rejects a common food that its source lacks", () => {
    expect(() => buildTable([], readCommonFoods(), [])).toThrow("not in its source");
  });
});

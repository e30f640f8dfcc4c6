import { describe, expect, it } from "vitest";
import { classifyDiet } from "./categories";
import { readCommonFoods } from "./commonFoods";
import { createEntries } from "./entries";
import { mergeFoods } from "./mergeFoods";
import { convertToAmerican, invertIndexName } from "./names";
import { findRulePortion } from "./portionRules";
import { parseNutrientCell } from "./readCsv";
import { hasPlausibleEnergy, type SourceFood } from "./sourceFood";
import { convertProductName } from "./sources/brandedNames";
import { parseServingText } from "./sources/servingText";
import { convertMeasures } from "./sources/usdaMeasures";

function buildSourceFood(
  source: SourceFood["source"],
  name: string,
  kcal: number,
  proteinG: number,
): SourceFood {
  return {
    source,
    code: name,
    name,
    category: "legume",
    nutrients: { kcal, proteinG, carbG: 20, fatG: 1 },
    portion: { grams: 100, measures: [] },
  };
}

describe("parseNutrientCell", () => {
  it.each([
    ["4,39", 4.39],
    ["traces", 0],
    ["Tr", 0],
    ["<LOD", 0],
    ["<\n0,2", 0],
    ["-", null],
    ["N", null],
    ["", null],
  ])("reads %j as %s", (cell, expected) => {
    expect(parseNutrientCell(cell)).toBe(expected);
  });
});

describe("merging", () => {
  const usLentils = buildSourceFood("usda", "Lentils, cooked", 116, 9);
  const ukLentils = buildSourceFood("cofid", "Lentil, boiled", 105, 8.8);

  it("shows each region its own record of one food", () => {
    expect(createEntries(mergeFoods([usLentils, ukLentils], []))).toMatchObject([
      { name: "Lentils, cooked", records: [{ regions: ["US", "DE", "EU"] }, { regions: ["GB"] }] },
    ]);
  });

  it("keeps records of one name apart when their figures differ widely", () => {
    const foods = [
      buildSourceFood("usda", "Lentils", 116, 9),
      buildSourceFood("bls", "Lentils", 330, 24),
    ];
    const names = createEntries(mergeFoods(foods, [])).map(({ name }) => name);
    expect(names).toEqual(["Lentils", "Lentils (Germany)"]);
  });

  it("keeps two brands' products of one name apart", () => {
    const products = ["Quest", "Built"].map((brand) => ({
      ...buildSourceFood("branded", "Bar", 350, 33),
      code: brand,
      brand,
    }));
    expect(mergeFoods(products, [])).toHaveLength(2);
  });

  it("rejects a curated food that its source lacks", () => {
    expect(() => mergeFoods([], readCommonFoods())).toThrow("not in its source");
  });
});

describe("names", () => {
  it.each([
    ["Soup, tomato, canned", "Tomato soup, canned"],
    ["Rice, cooked", "Rice, cooked"],
    ["Bagel, with raisins", "Bagel, with raisins"],
  ])("%j is shown as %j", (name, expected) => {
    expect(invertIndexName(name)).toBe(expected);
  });

  it("are put in American words", () => {
    expect(convertToAmerican("Lamb mince with aubergine")).toBe("Ground lamb with eggplant");
  });

  it.each([
    ["Hood", "Chocolate Milk, Chocolate", { brand: "Hood", name: "Chocolate Milk" }],
    ["Hood", "2% Milk, 1 quart", { brand: "Hood", name: "2% Milk" }],
    ["Fa!Rlife", "Whole Milk", { brand: "Fairlife", name: "Whole Milk" }],
    ["Quest Hero", "Protein Bar", { brand: "Quest", name: "Hero Protein Bar" }],
    ["", "Dannon, Oikos, Greek Yogurt", { brand: "Oikos", name: "Greek Yogurt" }],
  ])("of the product %j, %j lose what repeats", (brand, description, expected) => {
    const brandNames = new Map([
      ["hood", "Hood"],
      ["farlife", "Fa!Rlife"],
      ["questhero", "Quest Hero"],
    ]);
    expect(convertProductName({ brand, description }, brandNames)).toEqual(expected);
  });
});

describe("portions", () => {
  it.each([
    ["0.5 cup", 80, [{ name: "cup", grams: 160 }]],
    [
      "1 small/regular fillet",
      90,
      [
        { name: "small fillet", grams: 90 },
        { name: "regular fillet", grams: 90 },
      ],
    ],
    ["1 oz, dry, yields", 80, []],
    ["Quantity not specified", 50, []],
  ])("take the measure %j", (portion, grams, expected) => {
    expect(convertMeasures([{ portion, grams }])).toEqual(expected);
  });

  it.each([
    ["2 level scoops", { quantity: 2, unit: "scoop" }],
    ["1 1/2 cup", { quantity: 1.5, unit: "cup" }],
    ["5.3 onz cup", undefined],
  ])("take the serving %j", (text, expected) => {
    expect(parseServingText(text)).toEqual(expected);
  });

  it("are small for a powder that is filed among drinks", () => {
    expect(findRulePortion("coffee", "Tea, instant", 340).grams).toBe(20);
  });
});

describe("hasPlausibleEnergy", () => {
  it.each([
    [200, true],
    [20, false],
    [600, false],
  ])("%d kcal for 20 g of protein, 20 g of carbohydrate and 7 g of fat: %s", (kcal, expected) => {
    expect(hasPlausibleEnergy({ kcal, proteinG: 20, carbG: 20, fatG: 7 })).toBe(expected);
  });
});

describe("classifyDiet", () => {
  it.each([
    ["Black beans with bacon", "legume", "meat"],
    ["Tuna steak", "fish", "pescatarian"],
    ["Mashed potatoes", "vegetable", "vegetarian"],
    ["Soy milk", "milk", "vegan"],
    ["Moussaka", "dish", null],
  ] as const)("%j (%s) is %s", (name, category, expected) => {
    expect(classifyDiet(name, category)).toBe(expected);
  });
});

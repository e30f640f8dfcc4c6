import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { storedFoodSchema } from "../storedFood";
import { parseProductReply, parseSearchReply } from "./productReply";

const BARCODE = "2000000000015";
const NUTRIMENTS = {
  "energy-kcal_100g": 165,
  proteins_100g: 10,
  carbohydrates_100g: 20,
  fat_100g: 5,
};

function buildProduct(fields: object = {}, nutriments: object = {}) {
  return {
    code: BARCODE,
    product_name: "Pudding",
    nutriments: { ...NUTRIMENTS, ...nutriments },
    ...fields,
  };
}

function parseProduct(fields: object, nutriments: object = {}) {
  return parseProductReply({ status: 1, product: buildProduct(fields, nutriments) }, BARCODE);
}

test.each([
  ["numbers as strings", { proteins_100g: "9.9000001" }, { protein100: 9.9 }],
  ["kilojoules only", { "energy-kcal_100g": undefined, energy_100g: 690 }, { kcal100: 165 }],
  [
    "true zeros",
    { "energy-kcal_100g": 0, proteins_100g: 0, carbohydrates_100g: 0, fat_100g: 0 },
    { kcal100: 0, protein100: 0 },
  ],
  ["no carbs or fat", { carbohydrates_100g: "", fat_100g: null }, { carb100: null, fat100: null }],
  [
    "total carbohydrates",
    { carbohydrates_100g: undefined, "carbohydrates-total_100g": 22 },
    { carb100: 22 },
  ],
  ["fibre", { fiber_100g: "3.5" }, { fibre100: 3.5 }],
  ["impossible fibre", { fiber_100g: 350 }, { protein100: 10 }],
  ["energy from alcohol", { "energy-kcal_100g": 260, alcohol_100g: 17 }, { kcal100: 260 }],
  ["polyols among the carbs", { carbohydrates_100g: 60, polyols_100g: 45 }, { kcal100: 165 }],
  ["fibre among the carbs", { carbohydrates_100g: 60, fiber_100g: 45 }, { kcal100: 165 }],
])("a product with %s is found", (_title, nutriments, food) => {
  expect(parseProduct({}, nutriments)).toMatchObject({ outcome: "found", food });
});

test.each([
  [{ product_name: "  Mum&quot;s  pie " }, { name: 'Mum"s pie' }],
  [{ product_name: "Salt&notes" }, { name: "Salt&notes" }],
  [{ product_name: " ", product_name_de: "Quark", product_name_en: "Curd" }, { name: "Curd" }],
  [{ brands: "Oat &amp; Co, Parent" }, { brand: "Oat & Co" }],
  [{ serving_quantity: "62.5" }, { defaultPortionG: 62.5 }],
  [{ brands: ["xx:orchard-lane", "xx:parent"] }, { brand: "Orchard Lane" }],
  [
    { serving_quantity: 330, serving_quantity_unit: "ml" },
    { defaultPortionG: 330, servingSize: { quantity: 330, unit: "ml" } },
  ],
  [{ serving_quantity: 750 }, { defaultPortionG: 750 }],
  [{ serving_quantity: 751 }, { defaultPortionG: 100 }],
  [{ serving_quantity: 0 }, { defaultPortionG: 100 }],
])("%j is read as %j", (fields, food) => {
  expect(parseProduct(fields)).toMatchObject({ outcome: "found", food });
});

test.each([
  ["no protein", { proteins_100g: "" }, []],
  ["no energy", { "energy-kcal_100g": "n/a" }, []],
  ["too few calories", { "energy-kcal_100g": 70 }, ["kcal"]],
  ["kilojoules entered as calories", { "energy-kcal_100g": 690 }, ["kcal"]],
  ["fat out of range", { fat_100g: 120 }, ["fatG"]],
  ["over 100 g of macros", { carbohydrates_100g: 90 }, ["proteinG", "carbG", "fatG"]],
])("a product with %s is incomplete", (_title, nutriments, doubtfulNutrients) => {
  expect(parseProduct({}, nutriments)).toMatchObject({
    outcome: "incomplete",
    draft: { name: "Pudding", barcode: BARCODE },
    doubtfulNutrients,
  });
});

test.each([
  ["on", "incomplete"],
  ["off", "found"],
])("no_nutrition_data %j gives %s", (value, outcome) => {
  expect(parseProduct({ no_nutrition_data: value }).outcome).toBe(outcome);
});

test("values known only per serving start a per-serving draft", () => {
  const nutriments = { proteins_serving: 24, "energy-kcal_serving": 120 };

  expect(parseProduct({ nutriments })).toMatchObject({
    draft: { basis: "perServing", values: { proteinG: 24, kcal: 120 }, portionG: null },
  });
});

describe("the input sets of the newer schema", () => {
  function buildSet(fields: object, values: Record<string, [number, string]>) {
    const nutrients = Object.entries(values).map(([name, [value, unit]]) => [
      name,
      { value, unit },
    ]);
    return {
      preparation: "as_sold",
      source: "packaging",
      per: "100g",
      nutrients: Object.fromEntries(nutrients),
      ...fields,
    };
  }

  const parseSets = (...inputSets: unknown[]) =>
    parseProduct({ nutriments: undefined, nutrition: { input_sets: inputSets } });

  const POWDER = { proteins: [78, "g"], "energy-kcal": [380, "kcal"] };
  const SCOOP = { proteins: [24, "g"], "energy-kcal": [120, "kcal"] };

  test("give the values as sold, not as prepared", () => {
    const preparedSet = buildSet({ preparation: "prepared" }, SCOOP);

    expect(parseSets(preparedSet, buildSet({}, POWDER))).toMatchObject({
      food: { protein100: 78, kcal100: 380 },
    });
  });

  test.each([{ preparation: "prepared" }, { source: "estimate" }])(
    "are incomplete with only %j",
    (fields) => {
      expect(parseSets(buildSet(fields, POWDER))).toMatchObject({
        draft: { values: { proteinG: null } },
      });
    },
  );

  test("convert a serving that has a weight", () => {
    const set = buildSet({ per: "serving", per_quantity: 30, per_unit: "g" }, SCOOP);

    expect(parseSets(set)).toMatchObject({ food: { protein100: 80, kcal100: 400 } });
  });

  test("trim a serving that label rounding takes past the range", () => {
    const oil = { proteins: [0, "g"], fat: [14, "g"], "energy-kcal": [130, "kcal"] };
    const set = buildSet({ per: "serving", per_quantity: 14, per_unit: "g" }, oil);

    expect(parseSets(set)).toMatchObject({ food: { kcal100: 900, fat100: 100 } });
  });

  test("start a per-serving draft for a serving without a weight", () => {
    expect(parseSets(buildSet({ per: "serving" }, SCOOP))).toMatchObject({
      draft: { basis: "perServing", values: { proteinG: 24 }, portionG: null },
    });
  });

  test("convert each nutrient from its own unit", () => {
    const set = buildSet({}, { proteins: [500, "mg"], "energy-kj": [92, "kJ"] });

    expect(parseSets(set)).toMatchObject({ food: { protein100: 0.5, kcal100: 22 } });
  });

  test("skip a malformed or partial set", () => {
    const partialSet = buildSet({ source: "manufacturer" }, { proteins: [70, "g"] });

    expect(parseSets(null, partialSet, buildSet({}, POWDER))).toMatchObject({
      food: { protein100: 78 },
    });
  });
});

test("a search lists only loggable products", () => {
  const products = [buildProduct({ code: "x" }), buildProduct({ nutriments: [] }), buildProduct()];

  expect(parseSearchReply({ products })).toMatchObject([{ barcode: BARCODE }]);
});

test("whatever a field holds, a found product can be stored", () => {
  const anyValue = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: "binary", maxLength: 300, size: "max" }),
  );
  const createFields = (names: string[]) =>
    fc.dictionary(fc.constantFrom(...names), anyValue, { maxKeys: 2 });

  fc.assert(
    fc.property(
      createFields(["product_name", "brands", "serving_quantity", "nutrition"]),
      createFields(Object.keys(NUTRIMENTS)),
      (fields, nutriments) => {
        const lookup = parseProduct(fields, nutriments);
        return lookup.outcome !== "found" || storedFoodSchema.safeParse(lookup.food).success;
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

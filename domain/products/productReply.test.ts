import fc from "fast-check";
import { expect, test } from "vitest";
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
  ["fat out of range", { fat_100g: 120 }, ["fat"]],
  ["over 100 g of macros", { carbohydrates_100g: 90 }, ["protein", "carb", "fat"]],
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
    draft: { basis: "perServing", protein: 24, kcal: 120, portionG: null },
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
      createFields(["product_name", "brands", "serving_quantity"]),
      createFields(Object.keys(NUTRIMENTS)),
      (fields, nutriments) => {
        const lookup = parseProduct(fields, nutriments);
        return lookup.outcome !== "found" || storedFoodSchema.safeParse(lookup.food).success;
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

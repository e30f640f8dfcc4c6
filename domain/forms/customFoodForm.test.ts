import { expect, test } from "vitest";
import { buildFood } from "@/test/support/records";
import { calculateNutrients } from "../nutrients";
import { createFoodDraft, EMPTY_FOOD_DRAFT } from "../products/foodDraft";
import {
  convertLabelValues,
  convertPortionSize,
  customFoodFormSchema,
  getCustomFoodValues,
  type CustomFoodValues,
} from "./customFoodForm";

function buildValues(fields: Partial<CustomFoodValues>): CustomFoodValues {
  return {
    ...getCustomFoodValues(EMPTY_FOOD_DRAFT, "g"),
    name: "Bar",
    protein: "20",
    ...fields,
  };
}

const SERVING = { basis: "perServing", portionSize: "30" } as const;
const SERVING_LABEL = buildValues({ ...SERVING, kcal: "145", carb: "5", fat: "5" });

test("one serving logs exactly what its label says", () => {
  expect(calculateNutrients(customFoodFormSchema.parse(SERVING_LABEL), 30)).toEqual({
    kcal: 145,
    proteinG: 20,
    carbG: 5,
    fatG: 5,
  });
});

test("a label entered per serving reopens as typed", () => {
  const food = buildFood(customFoodFormSchema.parse(SERVING_LABEL));

  expect(getCustomFoodValues(createFoodDraft(food), "g")).toEqual(SERVING_LABEL);
});

test("blank fields take their defaults", () => {
  expect(customFoodFormSchema.parse(buildValues({ fat: "2,0" }))).toMatchObject({
    kcal100: 98,
    carb100: null,
    defaultPortionG: 100,
    brand: null,
    barcode: null,
    serving: null,
  });
});

test.each(["scoop", "scoops", " 1 scoop"])("the portion name %j is stored as scoop", (text) => {
  const food = customFoodFormSchema.parse(buildValues({ servingName: text, portionSize: "30" }));

  expect(food.serving).toEqual({ name: "scoop", grams: 30 });
});

test.each<[Partial<CustomFoodValues>, string, string]>([
  [{ protein: "101" }, "protein", "Enter 0 to 100 g"],
  [{ kcal: "901" }, "kcal", "Enter 0 to 900 kcal"],
  [{ carb: "81" }, "protein", "Protein, carbs and fat add up to more than 100 g per 100 g"],
  [{ ...SERVING, portionSize: "" }, "portionSize", "Enter 1 to 5,000 g"],
  [
    { ...SERVING, fat: "11" },
    "protein",
    "Protein, carbs and fat add up to more than the 30 g serving",
  ],
  [{ ...SERVING, kcal: "271" }, "kcal", "30 g of food has at most 270 kcal"],
])("%j is refused at %s", (fields, fieldName, message) => {
  expect(customFoodFormSchema.safeParse(buildValues(fields)).error?.issues).toMatchObject([
    { path: [fieldName], message },
  ]);
});

test("changing the basis converts stored values and keeps typed ones", () => {
  const draft = createFoodDraft(buildFood({ defaultPortionG: 60 }));
  const values = { ...getCustomFoodValues(draft, "g"), protein: "15" };

  expect(convertLabelValues(values, draft, "perServing")).toEqual({
    protein: "15",
    kcal: "90",
    carb: "6",
    fat: "1.8",
  });
});

test("changing the basis uses the portion as edited", () => {
  const draft = createFoodDraft(buildFood({ defaultPortionG: 60 }));
  const values = { ...getCustomFoodValues(draft, "g"), portionSize: "50" };

  expect(convertLabelValues(values, draft, "perServing").protein).toBe("10");
});

const OUNCE_LABEL = { ...SERVING_LABEL, portionUnit: "oz", portionSize: "4" } as const;
const GRAM_DRAFT = { ...EMPTY_FOOD_DRAFT, portionG: 60 };

test("a portion in ounces is stored in grams", () => {
  expect(customFoodFormSchema.parse(OUNCE_LABEL).defaultPortionG).toBe(113.398);
});

test("a portion in ounces reopens as typed", () => {
  const food = buildFood(customFoodFormSchema.parse(OUNCE_LABEL));

  expect(getCustomFoodValues(createFoodDraft(food), "oz")).toEqual(OUNCE_LABEL);
});

test("a portion that ounces would round reopens in grams", () => {
  expect(getCustomFoodValues(GRAM_DRAFT, "oz")).toMatchObject({
    portionUnit: "g",
    portionSize: "60",
  });
});

test("changing the unit converts a stored portion", () => {
  const values = getCustomFoodValues(GRAM_DRAFT, "g");

  expect(convertPortionSize(values, GRAM_DRAFT, "oz")).toBe("2.12");
});

test("changing the unit keeps a typed portion", () => {
  expect(convertPortionSize(OUNCE_LABEL, GRAM_DRAFT, "g")).toBe("4");
});

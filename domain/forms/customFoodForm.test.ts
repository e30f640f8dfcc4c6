import { describe, expect, test } from "vitest";
import { buildFood, buildServingFood } from "@/test/support/records";
import { calculateNutrients } from "../nutrients";
import { calculatePortionNutrients, getDefaultPortion } from "../portion";
import { formatPortionAmount } from "../portionLabel";
import { createFoodDraft, EMPTY_FOOD_DRAFT } from "../products/foodDraft";
import { customFoodSchema } from "../storedFood";
import {
  changeLabelBasis,
  convertPortionSize,
  customFoodFormSchema,
  getCustomFoodValues,
  type CustomFoodValues,
} from "./customFoodForm";

function buildValues(fields: Partial<CustomFoodValues>): CustomFoodValues {
  return {
    ...getCustomFoodValues(EMPTY_FOOD_DRAFT, "g"),
    name: "Bar",
    proteinG: "20",
    ...fields,
  };
}

function reopenLabel(label: CustomFoodValues): CustomFoodValues {
  return getCustomFoodValues(createFoodDraft(buildFood(customFoodFormSchema.parse(label))), "g");
}

const SERVING = { basis: "perServing", portionSize: "30" } as const;
const SERVING_LABEL = buildValues({ ...SERVING, kcal: "145", carbG: "5", fatG: "5" });

test("one serving logs exactly what its label says", () => {
  expect(calculateNutrients(customFoodFormSchema.parse(SERVING_LABEL), 30)).toEqual({
    kcal: 145,
    proteinG: 20,
    carbG: 5,
    fatG: 5,
  });
});

test("a label entered per serving reopens as typed", () => {
  expect(reopenLabel(SERVING_LABEL)).toEqual(SERVING_LABEL);
});

test("blank fields take their defaults", () => {
  expect(customFoodFormSchema.parse(buildValues({ fatG: "2,0" }))).toMatchObject({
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
  [{ proteinG: "101" }, "proteinG", "Enter 0 to 100 g"],
  [{ kcal: "901" }, "kcal", "Enter 0 to 900 kcal"],
  [{ carbG: "81" }, "proteinG", "Protein, carbs and fat add up to more than 100 g per 100 g"],
  [{ ...SERVING, portionSize: "0" }, "portionSize", "Enter 1 to 5,000 g"],
  [{ servingName: "2" }, "servingName", "Name it, such as bar or 2 cookies"],
  [
    { ...SERVING, fatG: "12" },
    "proteinG",
    "Protein, carbs and fat add up to more than the 30 g serving",
  ],
  [{ ...SERVING, kcal: "281" }, "kcal", "30 g of food has at most 270 kcal"],
])("%j is refused at %s", (fields, fieldName, message) => {
  expect(customFoodFormSchema.safeParse(buildValues(fields)).error?.issues).toMatchObject([
    { path: [fieldName], message },
  ]);
});

test("a 50 g bar reopens per serving", () => {
  const label = buildValues({ ...SERVING, portionSize: "50", proteinG: "21", kcal: "190" });

  expect(reopenLabel(label)).toEqual(label);
});

test("a label that rounding takes past the range is trimmed", () => {
  const label = buildValues({
    ...SERVING,
    portionSize: "14",
    proteinG: "0",
    fatG: "14",
    kcal: "130",
  });

  expect(customFoodFormSchema.parse(label).kcal100).toBe(900);
});

test("kilojoules and a label's <0.5 are read", () => {
  expect(customFoodFormSchema.parse(buildValues({ kcal: "460 kJ", fatG: "<0.5" }))).toMatchObject({
    kcal100: 109.943,
    fat100: 0,
  });
});

describe.each([
  ["", "", "1 serving"],
  ["", "bowl", "1 bowl"],
  ["", "2 cookies", "2 cookies"],
  ["30", "3/4 cup", "3/4 cup, 30 g"],
  ["28", "2 cookies", "2 cookies, 28 g"],
  ["30", "55 pieces", "55 pieces, 30 g"],
  ["", "1/8 pie", "1/8 pie"],
  ["", "half a pizza", "1/2 pizza"],
  ["", "Two slices", "2 slices"],
  ["", "6 inch sub", "1 × 6 inch sub"],
  ["", "1 oz (28g/about 15 chips)", "15 chips, 28.4 g"],
  ["30 ml", "", "30 ml"],
  ["", "330ml", "330 ml"],
  ["1oz", "", "28.4 g"],
  ["⅔ Cups (55 g)", "", "2/3 cup, 55 g"],
])("a serving of size %j named %j", (portionSize, servingName, expectedAmount) => {
  const label = { ...SERVING_LABEL, portionSize, servingName, proteinG: "7" };
  const getPortion = () =>
    getDefaultPortion(buildFood(customFoodSchema.parse(customFoodFormSchema.parse(label))));

  test(`is logged as ${expectedAmount}`, () => {
    expect(formatPortionAmount(getPortion(), "g")).toBe(expectedAmount);
  });

  test("has the label's values", () => {
    expect(calculatePortionNutrients(getPortion())).toEqual({
      kcal: 145,
      proteinG: 7,
      carbG: 5,
      fatG: 5,
    });
  });

  test("is unchanged by reopening and saving", () => {
    expect(customFoodFormSchema.parse(reopenLabel(label))).toEqual(
      customFoodFormSchema.parse(label),
    );
  });
});

describe("changing the basis", () => {
  const draft = createFoodDraft(buildFood({ defaultPortionG: 60 }));
  const values = getCustomFoodValues(draft, "g");

  test("converts an edited value with the stored ones", () => {
    expect(changeLabelBasis({ ...values, proteinG: "15" }, draft, "perServing")).toMatchObject({
      proteinG: "9",
      kcal: "90",
      carbG: "6",
      fatG: "1.8",
      fibreG: "",
    });
  });

  test("uses the portion as edited", () => {
    expect(changeLabelBasis({ ...values, portionSize: "50" }, draft, "perServing")?.proteinG).toBe(
      "10",
    );
  });

  test("and changing it back does not drift", () => {
    const smallPortion = { ...values, portionSize: "3.33" };
    const perServing = changeLabelBasis(smallPortion, draft, "perServing");

    expect(changeLabelBasis(perServing, draft, "per100g")).toEqual(smallPortion);
  });

  test("without a portion makes the serving 100 g", () => {
    expect(changeLabelBasis({ ...values, portionSize: "" }, draft, "perServing")).toMatchObject({
      portionSize: "100",
      proteinG: "20",
    });
  });

  test("is refused for a serving without a weight", () => {
    const servingDraft = createFoodDraft(buildServingFood());

    expect(
      changeLabelBasis(getCustomFoodValues(servingDraft, "g"), servingDraft, "per100g"),
    ).toBeNull();
  });

  test("keeps every value of a new food as typed", () => {
    const typedValues = { ...SERVING_LABEL, basis: "per100g" };

    expect(changeLabelBasis(typedValues, EMPTY_FOOD_DRAFT, "perServing")).toEqual(SERVING_LABEL);
  });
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

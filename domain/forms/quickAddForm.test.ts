import { expect, test } from "vitest";
import { getQuickAddValues, quickAddFormSchema, type QuickAddValues } from "./quickAddForm";

function parseForm(values: Partial<QuickAddValues>) {
  return quickAddFormSchema.safeParse({ ...getQuickAddValues(), ...values });
}

test("blank calories are 4, 4 and 9 kcal a gram of the macros", () => {
  expect(parseForm({ proteinG: "30", carbG: "10", fatG: "5" }).data?.kcal).toBe(205);
});

test("calories alone make an entry with the default name", () => {
  expect(parseForm({ kcal: "2,400" }).data).toMatchObject({
    nameSnapshot: "Quick add",
    kcal: 2400,
    proteinG: 0,
  });
});

test("a name alone is refused", () => {
  expect(parseForm({ name: "Lunch" }).error?.issues).toMatchObject([
    { message: "Enter at least one value" },
  ]);
});

test("the calorie limit applies to calculated calories too", () => {
  expect(parseForm({ proteinG: "500", fatG: "1000" }).error?.issues).toMatchObject([
    { path: ["kcal"] },
  ]);
});

test("a macro over its limit gets one message, by its field", () => {
  expect(parseForm({ carbG: "1001" }).error?.issues).toMatchObject([
    { path: ["carbG"], message: "Enter 0 to 1,000 g" },
  ]);
});

test.each([
  { proteinG: "30,5" },
  { name: "Bar", kcal: "210", proteinG: "20" },
  { kcal: "0", proteinG: "5" },
])("saving an untouched entry of %j changes nothing", (values) => {
  const content = parseForm(values).data;

  expect(quickAddFormSchema.parse(getQuickAddValues(content))).toEqual(content);
});

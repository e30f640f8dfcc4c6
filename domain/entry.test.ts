import { expect, test } from "vitest";
import { buildFood, buildWeighedEntry } from "@/test/support/records";
import { createWeighedContent, entrySchema, getEntryPortion } from "./entry";

const SLOT = { date: "2027-01-08", meal: "lunch" } as const;

test("changing the amount and changing it back does not drift", () => {
  const original = createWeighedContent({ food: buildFood({ protein100: 4.1 }), grams: 350 });
  const reduced = createWeighedContent({ ...getEntryPortion(original), grams: 1 });

  expect(createWeighedContent({ ...getEntryPortion(reduced), grams: 350 })).toEqual(original);
});

test("a weighed entry whose nutrients do not follow from its food is refused", () => {
  const entry = { ...buildWeighedEntry(SLOT, { food: buildFood(), grams: 100 }), proteinG: 99 };

  expect(entrySchema.safeParse(entry).error?.issues).toMatchObject([{ path: ["proteinG"] }]);
});

test.each([
  [{ protein100: 33.3, carb100: 33.3, fat100: 33.4 }, true],
  [{ protein100: 33.3, carb100: 33.3, fat100: 33.5 }, false],
  [{ kcal100: 900 }, true],
  [{ kcal100: 901 }, false],
])("an entry of a food with %j is valid: %s", (fields, expected) => {
  const entry = buildWeighedEntry(SLOT, { food: buildFood(fields), grams: 100 });

  expect(entrySchema.safeParse(entry).success).toBe(expected);
});

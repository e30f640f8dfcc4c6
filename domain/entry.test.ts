import { expect, test } from "vitest";
import {
  buildFood,
  buildPortionEntry,
  buildQuickEntry,
  buildServingFood,
  buildWeighedEntry,
} from "@/test/support/records";
import { formatCsvRows } from "./csvExport";
import { createEntryContent, entrySchema, getEntryPortion } from "./entry";
import { FOOD_SOURCES } from "./food";
import { createGramsPortion, createPortion, getDefaultPortion, scalePortion } from "./portion";
import { addPlaceholderWeight } from "./storedFood";

const SLOT = { date: "2027-01-08", meal: "lunch" } as const;

test("changing the amount and changing it back does not drift", () => {
  const original = createEntryContent(createGramsPortion(buildFood({ protein100: 4.1 }), 350));
  const reduced = createEntryContent(scalePortion(getEntryPortion(original), 1 / 350));

  expect(createEntryContent(scalePortion(getEntryPortion(reduced), 350))).toEqual(original);
});

test.each(Object.keys(FOOD_SOURCES))(
  "an entry gives back its portion of a food from %s",
  (source) => {
    const food = buildFood({
      source,
      category: "grain",
      fibre100: 10,
      measures: [{ name: "cup", grams: 82 }],
    });
    const portion = createPortion(food, { quantity: 1.5, unit: "cup" });

    expect(getEntryPortion(entrySchema.parse(buildPortionEntry(SLOT, portion)))).toEqual(portion);
  },
);

test("an entry of a food without a weight gives back its servings", () => {
  const portion = scalePortion(getDefaultPortion(buildServingFood({ source: "menustat" })), 2);

  expect(getEntryPortion(entrySchema.parse(buildPortionEntry(SLOT, portion)))).toEqual(portion);
});

test("an entry of a food without a weight exports no grams", () => {
  const entry = buildPortionEntry(SLOT, getDefaultPortion(buildServingFood()));

  expect(formatCsvRows([entry])).toBe("2027-01-08,lunch,Canteen bowl,,650,42,70,20\r\n");
});

test("an entry does not copy the placeholder weight of a stored food", () => {
  const food = buildServingFood();

  expect(createEntryContent(getDefaultPortion(addPlaceholderWeight(food)))).toEqual(
    createEntryContent(getDefaultPortion(food)),
  );
});

test("a quick add has no portion", () => {
  expect(getEntryPortion(buildQuickEntry(SLOT.date))).toBeNull();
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

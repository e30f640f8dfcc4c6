import fc from "fast-check";
import Papa from "papaparse";
import { expect, it } from "vitest";
import { entrySchema, type Entry } from "@/domain/entry";
import { createEntryBuilder } from "@/domain/import/importedEntries";
import type { FoodRow } from "@/domain/import/readTableRows";
import { scaleNutrients } from "@/domain/nutrients";
import { previewFiles } from "./exportFiles";

const HEADERS = [
  "Date",
  "Meal",
  "Food",
  "Quantity",
  "Unit",
  "Serving Weight (g)",
  "kcal",
  "Protein",
  "Carbs",
  "Fat",
  "Fibre",
];

const anyText = fc.oneof(
  fc.string({ unit: "binary", maxLength: 8 }),
  fc.string({ unit: "grapheme", minLength: 170, maxLength: 220 }),
  fc.constantFrom("", "Rice", "Whole day (imported total)"),
);
const anyUnit = fc.oneof(
  fc.constantFrom("g", "mg", "kg", "oz", "st", "cups", "1/2 cup", "0 g"),
  anyText,
);

function createNumberCell(max: number) {
  return fc.oneof(
    { weight: 6, arbitrary: fc.nat(max * 100).map((hundredths) => String(hundredths / 100)) },
    { weight: 3, arbitrary: fc.constantFrom("", "0", "1", "14", "0.00001") },
  );
}

/** Runs `checkEntry` on every entry of tables whose calories reach `maxKcal`. */
function checkRandomTables(maxKcal: number, checkEntry: (entry: Entry, row: FoodRow) => void) {
  const amount = fc.oneof(
    createNumberCell(5),
    createNumberCell(6000),
    fc.constantFrom("-1", "1e300", "1e999"),
  );
  const macro = fc.oneof(createNumberCell(5), createNumberCell(maxKcal / 10));
  const kcal = fc.oneof(createNumberCell(50), createNumberCell(maxKcal));
  const row = fc.tuple(
    fc.constant("2026-05-20"),
    anyText,
    anyText,
    amount,
    anyUnit,
    amount,
    kcal,
    macro,
    macro,
    macro,
    macro,
  );

  return fc.assert(
    fc.asyncProperty(
      fc.array(row, { minLength: 40, maxLength: 40 }),
      fc.nat(5),
      async (rows, variant) => {
        // Without a column of names, the rows are totals.
        const headers = variant === 0 ? HEADERS.with(HEADERS.indexOf("Food"), "Other") : HEADERS;
        const { days } = await previewFiles([Papa.unparse([headers, ...rows])]);
        const buildEntry = createEntryBuilder();
        days[0].rows.forEach((foodRow, index) => checkEntry(buildEntry(foodRow, index), foodRow));
      },
    ),
    { seed: 16, numRuns: 60, endOnFailure: true },
  );
}

// `insertValidEntries` relies on this.
it("builds only entries that the schema accepts unchanged", () =>
  checkRandomTables(15_000, (entry) => expect(entrySchema.parse(entry)).toEqual(entry)));

it("gives each entry the totals of its row", () =>
  checkRandomTables(3000, (entry, row) =>
    expect(entry).toMatchObject(scaleNutrients(row.nutrients, 1)),
  ));

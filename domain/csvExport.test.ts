import Papa from "papaparse";
import { expect, it } from "vitest";
import { createEntryRecord, SAMPLE_FOOD, SAMPLE_ID } from "@/test/server/support/recordFixtures";
import { CSV_HEADER, formatCsvRows } from "./csvExport";
import { createEntryContent, type Entry } from "./entry";
import { createGramsPortion } from "./portion";

function readExportedNames(entries: Entry[]): string[] {
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse<{ name: string }>(CSV_HEADER + formatCsvRows(entries), options).data.map(
    (row) => row.name,
  );
}

it("writes only the byte order mark and header for an empty diary", () => {
  expect(CSV_HEADER + formatCsvRows([])).toBe(
    "\uFEFFdate,meal,name,grams,kcal,protein,carbs,fat\r\n",
  );
});

it("writes a weighed entry with its grams", () => {
  const food = { ...SAMPLE_FOOD, id: SAMPLE_ID, name: "Skyr" };
  const content = createEntryContent(createGramsPortion(food, 150));
  expect(formatCsvRows([{ date: "2027-01-05", meal: "snack", createdAt: 0, ...content }])).toBe(
    "2027-01-05,snack,Skyr,150,180,18.8,13.5,0\r\n",
  );
});

it("leaves the grams of a quick entry empty", () => {
  expect(formatCsvRows([createEntryRecord().data])).toBe("2027-01-05,lunch,Shake,,120,30,0,0\r\n");
});

it("round-trips commas, quotes and accents", () => {
  const nameSnapshot = 'Crème "fraîche", 30%';
  expect(readExportedNames([createEntryRecord({ nameSnapshot }).data])).toEqual([nameSnapshot]);
});

it.each(["=1+1", "+1", "-1", "@SUM(A1)"])("keeps the name %s as text", (nameSnapshot) => {
  expect(readExportedNames([createEntryRecord({ nameSnapshot }).data])).toEqual([
    `'${nameSnapshot}`,
  ]);
});

it.each([
  ["Bar;=1+1;", "Bar;'=1+1;"],
  ["Rice; cooked", "Rice; cooked"],
])("keeps %s as text where a semicolon separates cells", (nameSnapshot, expected) => {
  expect(readExportedNames([createEntryRecord({ nameSnapshot }).data])).toEqual([expected]);
});

it("orders rows by date, meal and creation time", () => {
  const records = [
    createEntryRecord({ nameSnapshot: "d", date: "2027-01-06", meal: "breakfast" }),
    createEntryRecord({ nameSnapshot: "c", meal: "dinner", createdAt: 1 }),
    createEntryRecord({ nameSnapshot: "b", createdAt: 3 }),
    createEntryRecord({ nameSnapshot: "a", createdAt: 2 }),
  ];
  expect(readExportedNames(records.map((record) => record.data))).toEqual(["a", "b", "c", "d"]);
});

import { expect, test } from "vitest";
import { listDates } from "@/domain/calendarDate";
import { CSV_HEADER, formatCsvRows } from "@/domain/csvExport";
import { buildQuickEntry, createEntryChange } from "@/test/support/records";
import { openTestStore } from "@/test/support/sqlite";
import { readDiaryCsv } from "./entryExport";
import { writeRecords } from "./recordWrites";

test("a diary of several pages exports each entry once, in order", async () => {
  const store = await openTestStore();
  const entries = listDates({ from: "2026-01-01", to: "2026-12-31" }).map((date) =>
    buildQuickEntry(date),
  );
  await writeRecords(
    store,
    entries.map((entry) => createEntryChange(entry)),
  );

  expect(await readDiaryCsv(store)).toBe(CSV_HEADER + formatCsvRows(entries));
});

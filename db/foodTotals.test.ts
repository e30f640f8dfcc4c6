import { expect, it } from "vitest";
import type { Entry } from "@/domain/entry";
import { buildQuickEntry, createEntryChange } from "@/test/support/records";
import { openTestStore } from "@/test/support/sqlite";
import { listDayFibre, listProteinSources } from "./foodTotals";
import { writeRecords } from "./recordWrites";

const DATES = { from: "2027-01-04", to: "2027-01-05" };

async function openStoreWith(entries: Entry[]) {
  const store = await openTestStore();
  await writeRecords(
    store,
    entries.map((entry) => createEntryChange(entry)),
  );
  return store;
}

it("ranks named foods by their protein within the dates", async () => {
  const store = await openStoreWith([
    buildQuickEntry(DATES.from, { nameSnapshot: "Skyr", proteinG: 20.1 }),
    buildQuickEntry(DATES.to, { nameSnapshot: "Skyr", proteinG: 20.2 }),
    buildQuickEntry(DATES.to, { nameSnapshot: "Tuna", proteinG: 30 }),
    buildQuickEntry(DATES.to, { nameSnapshot: "Quick add", proteinG: 90 }),
    buildQuickEntry("2027-01-06", { nameSnapshot: "Tuna", proteinG: 30 }),
  ]);

  expect(await listProteinSources(store, DATES, 5)).toEqual([
    { name: "Skyr", proteinG: 40.3, entryCount: 2 },
    { name: "Tuna", proteinG: 30, entryCount: 1 },
  ]);
});

it("tells unknown fibre from none", async () => {
  const store = await openStoreWith([
    buildQuickEntry(DATES.from),
    buildQuickEntry(DATES.to),
    buildQuickEntry(DATES.to, { fibreG: 0 }),
  ]);

  expect(await listDayFibre(store, DATES)).toEqual([
    { date: DATES.from, fibreG: null, unknownEntryCount: 1 },
    { date: DATES.to, fibreG: 0, unknownEntryCount: 1 },
  ]);
});

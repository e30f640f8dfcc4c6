import { isDeepStrictEqual } from "node:util";
import type { AccountStore } from "@/db/accountStore";
import { listDayTotals } from "@/db/dayTotals";
import { listRecords } from "@/db/recordReads";
import { selectRecordRows } from "@/db/recordRows";
import { SUPPORTED_DATES } from "@/domain/calendarDate";
import { sumNutrients } from "@/domain/nutrients";
import { toModelValues } from "./simulatedEntries";
import type { SyncModel } from "./syncModel";

/** The entries whose last write, by the model, `store` lacks. A deletion is a write too. */
export async function countLostWrites(store: AccountStore, model: SyncModel): Promise<number> {
  const entries = await listRecords(store, "entry");
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return model
    .listServerEntries()
    .filter(({ id, values }) => !isDeepStrictEqual(toModelValues(entriesById.get(id)), values))
    .length;
}

/** The days whose stored totals are not the sums of their entries. */
export async function countWrongTotals(store: AccountStore): Promise<number> {
  let wrongCount = 0;
  for (const { date, kcal, proteinG } of await listDayTotals(store, SUPPORTED_DATES)) {
    const sums = sumNutrients(await listRecords(store, "entry", { from: date, to: date }));
    if (sums.kcal !== kcal || sums.proteinG !== proteinG) wrongCount += 1;
  }
  return wrongCount;
}

/** The writes that appear more than once, in the diary or in its totals. */
export async function countDuplicatedWrites(store: AccountStore): Promise<number> {
  const names = (await listRecords(store, "entry")).map((entry) => entry.nameSnapshot);
  const [totals] = await store.database.runQuery<{ entryCount: number }>(
    "SELECT total(entry_count) AS entryCount FROM meal_totals",
  );
  return Math.max(names.length, totals!.entryCount) - new Set(names).size;
}

async function readRowsById(store: AccountStore) {
  const rows = await selectRecordRows(store.database, "SELECT * FROM records", []);
  return new Map(rows.map((row) => [row.record.id, row]));
}

/** The records whose data, version or sync state differs between the two stores. */
export async function countDifferingRows(left: AccountStore, right: AccountStore): Promise<number> {
  const [leftRows, rightRows] = [await readRowsById(left), await readRowsById(right)];
  const ids = new Set([...leftRows.keys(), ...rightRows.keys()]);
  return [...ids].filter((id) => !isDeepStrictEqual(leftRows.get(id), rightRows.get(id))).length;
}

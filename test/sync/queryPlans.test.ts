import { expect, it, vi } from "vitest";
import type { AccountStore } from "@/db/accountStore";
import { listDayTotals } from "@/db/dayTotals";
import { listDayFibre, listProteinSources } from "@/db/foodTotals";
import { countUnsentRows, listUnsentRows, retryFailedRows } from "@/db/outbox";
import { countRecords, findRecord, listLatestRecords, listRecords } from "@/db/recordReads";
import { findLoggedProduct } from "@/db/scannedProducts";
import { openTestSqlDriver, openTestStore } from "../support/sqlite";
import { DIARY_DATE, writeEntry } from "./support/diaryStore";

const DATES = { from: DIARY_DATE, to: DIARY_DATE };

const BY_KEY = "sqlite_autoindex_records_1 (account_key=? AND kind=? AND id=?)";
const BY_KIND = "live_records (account_key=? AND kind=?)";
const BY_DATE = "live_records (account_key=? AND kind=? AND date>? AND date<?)";
const BY_SYNC_STATE = "unsent_records (account_key=? AND sync_state=? AND hold_reason=?)";
const ALL_UNSENT = "unsent_records (account_key=?)";

type StoreCall = (store: AccountStore) => Promise<unknown>;

/** The plan steps of `call` that read a table which grows with the diary, or that sort. */
async function explainCall(call: StoreCall): Promise<string[]> {
  const driver = openTestSqlDriver();
  const store = await openTestStore({ driver });
  const runQuery = vi.spyOn(driver, "runQuery");
  await call(store);
  return runQuery.mock.calls
    .flatMap(([sql, parameters = []]) =>
      driver.connection
        .prepare<unknown[], { detail: string }>(`EXPLAIN QUERY PLAN ${sql}`)
        .all(parameters),
    )
    .map((step) => step.detail)
    .filter((detail) => /records|meal_totals|TEMP B-TREE/.test(detail));
}

it.each<[string, StoreCall, string[]]>([
  ["findRecord", (store) => findRecord(store, "entry", "id"), [BY_KEY]],
  ["writeRecords", (store) => writeEntry(store, "Shake"), [BY_KEY]],
  ["listRecords", (store) => listRecords(store, "weight"), [BY_KIND]],
  ["listRecords by date", (store) => listRecords(store, "entry", DATES), [BY_DATE]],
  ["listLatestRecords", (store) => listLatestRecords(store, "entry", DATES, 10), [BY_DATE]],
  ["countRecords", (store) => countRecords(store, "food"), [BY_KIND]],
  [
    "findLoggedProduct",
    (store) => findLoggedProduct(store, "2000000000015"),
    ["logged_barcodes (account_key=? AND <expr>=?)"],
  ],
  ["countUnsentRows", countUnsentRows, [ALL_UNSENT]],
  ["listUnsentRows", (store) => listUnsentRows(store, "pending", 10), [BY_SYNC_STATE]],
  ["retryFailedRows", retryFailedRows, [ALL_UNSENT]],
  [
    "listDayTotals",
    (store) => listDayTotals(store, DATES),
    ["meal_totals USING PRIMARY KEY (account_key=? AND date>? AND date<?)"],
  ],
])("%s searches its index and sorts nothing", async (_name, call, expectedIndexes) => {
  expect(await explainCall(call)).toEqual(
    expectedIndexes.map((index) => expect.stringContaining(index)),
  );
});

it.each<[string, StoreCall]>([
  ["listDayFibre", (store) => listDayFibre(store, DATES)],
  ["listProteinSources", (store) => listProteinSources(store, DATES, 5)],
])("%s reads only the entries of its dates", async (_name, call) => {
  expect((await explainCall(call))[0]).toContain(BY_DATE);
});

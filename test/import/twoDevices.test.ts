import { beforeEach, expect, it } from "vitest";
import { listDayTotals } from "@/db/dayTotals";
import { reconcileImports } from "@/db/import/importedRecords";
import { listUnsentRows } from "@/db/outbox";
import { countRecords, listRecords } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { SUPPORTED_DATES } from "@/domain/calendarDate";
import { deriveDatedId } from "@/domain/ids";
import { startSyncServer } from "../sync/support/syncServer";
import type { TestDevice } from "../sync/support/testDevice";
import {
  CRONOMETER_DAY_TOTALS,
  CRONOMETER_SERVINGS,
  CRONOMETER_SUMMARY,
  ignoreProgress,
  importFiles,
  WEIGHTS,
} from "./exportFiles";

const { openDevicePair } = await startSyncServer("postgres");

let phone: TestDevice;
let tablet: TestDevice;
beforeEach(async () => {
  [phone, tablet] = await openDevicePair();
});

async function syncBothDevices() {
  for (const device of [phone, tablet, phone]) await device.runSync();
}

it.each([
  ["the same file", CRONOMETER_SERVINGS],
  ["a summary of it", CRONOMETER_SUMMARY],
  [
    "an earlier export that ends during the first day",
    CRONOMETER_SERVINGS.split("\n", 3).join("\n"),
  ],
])("doubles nothing when an offline device imports %s", async (_description, otherFile) => {
  await importFiles(phone.store, [CRONOMETER_SERVINGS]);
  await importFiles(tablet.store, [otherFile]);
  await syncBothDevices();
  for (const { store } of [phone, tablet]) await reconcileImports(store, ignoreProgress);
  await syncBothDevices();

  for (const { store } of [phone, tablet]) {
    expect(await listDayTotals(store, SUPPORTED_DATES)).toMatchObject(CRONOMETER_DAY_TOTALS);
    expect(await countRecords(store, "entry")).toBe(4);
  }
});

it("keeps a weigh-in that another device had not synced before the import", async () => {
  const date = "2026-05-20";
  await writeRecords(tablet.store, [
    { kind: "weight", id: deriveDatedId("weight", date), data: { date, kg: 77 } },
  ]);
  await importFiles(phone.store, [WEIGHTS]);
  await syncBothDevices();

  const [weighIn] = await listRecords(phone.store, "weight");
  expect([weighIn.kg, weighIn.importId]).toEqual([77, undefined]);
});

it("pushes an import's record after its entries", async () => {
  await importFiles(phone.store, [CRONOMETER_SERVINGS, WEIGHTS]);
  const rows = await listUnsentRows(phone.store, "pending", 100);
  expect(rows.at(-1)?.record.kind).toBe("import");
});

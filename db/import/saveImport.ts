import type { CalendarDate, DateRange } from "@/domain/calendarDate";
import type { Entry } from "@/domain/entry";
import { deriveDatedId } from "@/domain/ids";
import { createEntryBuilder } from "@/domain/import/importedEntries";
import {
  selectImportedData,
  type ExistingDates,
  type ImportPreview,
} from "@/domain/import/importPreview";
import {
  deriveImportedId,
  MAX_IMPORTED_FOODS,
  MAX_RECONCILED_IMPORTS,
  type ImportRecord,
} from "@/domain/import/importRecord";
import type { ReportProgress } from "@/domain/import/importTask";
import { sumBy } from "@/domain/statistics";
import type { RecordChange } from "@/domain/sync/record";
import type { WeighIn } from "@/domain/weighIn";
import { runStoreTransaction, type AccountStore } from "../accountStore";
import { listDayTotals } from "../dayTotals";
import { findRecord, listRecords } from "../recordReads";
import { insertValidEntries, writeRecords } from "../recordWrites";
import { createBatchWriter } from "./batchWriter";

type ImportRequest = {
  preview: ImportPreview;
  /** The files' days and weigh-ins take the place of those that the diary has. */
  replacesExisting: boolean;
};

export async function readExistingDates(
  store: AccountStore,
  span: DateRange,
): Promise<ExistingDates> {
  const collectDates = (items: { date: CalendarDate }[]) => new Set(items.map(({ date }) => date));
  return {
    loggedDates: collectDates(await listDayTotals(store, span)),
    weighInDates: collectDates(await listRecords(store, "weight", span)),
  };
}

/** Writes the rows of one import. `onItemWritten` is awaited after each entry and weigh-in. */
function createImportWriter(
  store: AccountStore,
  importId: string,
  onItemWritten: () => Promise<void>,
) {
  const writer = createBatchWriter((batch: RecordChange[]) => writeRecords(store, batch));
  const entryWriter = createBatchWriter((batch: { id: string; data: Entry }[]) =>
    insertValidEntries(store, batch),
  );
  // A weigh-in that the user made on another device, and that has not synced yet, outranks these.
  const automaticWriter = createBatchWriter((batch: RecordChange[]) =>
    writeRecords(store, batch, { isAutomatic: true }),
  );
  const buildEntry = createEntryBuilder();
  const foodsById = new Map<string, [entryIndex: number, logCount: number]>();
  let entryCount = 0;
  let replacedCount = 0;

  function keepReplacedRecord(data: Extract<RecordChange, { kind: "replacedRecord" }>["data"]) {
    return writer.add({
      kind: "replacedRecord",
      id: deriveImportedId(importId, replacedCount++),
      data,
    });
  }

  async function writeDay({ date, rows }: ImportPreview["days"][number], isReplacement: boolean) {
    const dates = { from: date, to: date };
    const replacedEntries = isReplacement ? await listRecords(store, "entry", dates) : [];
    for (const entry of replacedEntries) {
      await keepReplacedRecord({ recordId: entry.id, entry });
      await writer.add({ kind: "entry", id: entry.id, data: null });
    }
    for (const [indexInDay, row] of rows.entries()) {
      const entry = buildEntry(row, indexInDay);
      if (entry.foodId) {
        foodsById.set(entry.foodId, [entryCount, (foodsById.get(entry.foodId)?.[1] ?? 0) + 1]);
      }
      await entryWriter.add({ id: deriveImportedId(importId, entryCount++), data: entry });
      await onItemWritten();
    }
  }

  async function writeWeighIn(weighIn: WeighIn, isReplacement: boolean) {
    const id = deriveDatedId("weight", weighIn.date);
    const replacedWeighIn = isReplacement && (await findRecord(store, "weight", id));
    if (replacedWeighIn) await keepReplacedRecord({ recordId: id, weighIn: replacedWeighIn });
    await (isReplacement ? writer : automaticWriter).add({
      kind: "weight",
      id,
      data: { ...weighIn, importId },
    });
    await onItemWritten();
  }

  async function finishWriting() {
    for (const { flush } of [writer, entryWriter, automaticWriter]) await flush();
    const foods = [...foodsById.values()].sort(
      (left, right) => right[1] - left[1] || right[0] - left[0],
    );
    return { entryCount, foods: foods.slice(0, MAX_IMPORTED_FOODS) };
  }

  return { writeDay, writeWeighIn, finishWriting };
}

/**
 * Stores an import in one transaction, which an error from `reportProgress` rolls back. Resolves to
 * its record, or to `null` if the diary already has all of it.
 */
export function saveImport(
  accountStore: AccountStore,
  { preview, replacesExisting }: ImportRequest,
  reportProgress: ReportProgress,
): Promise<ImportRecord | null> {
  return runStoreTransaction(accountStore, async (store) => {
    const { span } = preview;
    if (!span) return null;
    const existing = await readExistingDates(store, span);
    const { days, weighIns } = selectImportedData(preview, existing, replacesExisting);
    const itemCount = sumBy(days, ({ rows }) => rows.length) + weighIns.length;
    if (itemCount === 0) return null;

    const id = store.createId();
    let writtenCount = 0;
    const writer = createImportWriter(store, id, () => reportProgress(++writtenCount / itemCount));
    for (const day of days) await writer.writeDay(day, existing.loggedDates.has(day.date));
    for (const weighIn of weighIns)
      await writer.writeWeighIn(weighIn, existing.weighInDates.has(weighIn.date));

    const earlierImports = await listRecords(store, "import");
    const data = {
      name: preview.apps.join(", ") || "Spreadsheet",
      importedAt: store.getNowMs(),
      firstDate: span.from,
      lastDate: span.to,
      dayCount: days.length,
      weighInCount: weighIns.length,
      reconciledImportIds: earlierImports.slice(-MAX_RECONCILED_IMPORTS).map((record) => record.id),
      ...(await writer.finishWriting()),
    };
    // Written last, so it is pushed last: a device that has pulled it also has its entries.
    await writeRecords(store, [{ kind: "import", id, data }]);
    return { ...data, id };
  });
}

import type { CalendarDate } from "@/domain/calendarDate";
import { getEntryPortion } from "@/domain/entry";
import {
  deriveImportedId,
  getImportedIdRange,
  listUnreconciledPairs,
  MAX_IMPORTED_FOODS,
  MAX_RECONCILED_IMPORTS,
} from "@/domain/import/importRecord";
import type { ReportProgress } from "@/domain/import/importTask";
import type { Portion } from "@/domain/portion";
import type { RecordKind } from "@/domain/sync/record";
import { createRestoration } from "@/domain/sync/recordChanges";
import type { RecordWrite } from "@/domain/sync/recordEdits";
import { runStoreTransaction, type AccountStore } from "../accountStore";
import { listRecords, listRecordsById, type LiveRecord } from "../recordReads";
import { writeRecords } from "../recordWrites";
import { createBatchWriter } from "./batchWriter";

/** The page size. Other queries and rendering can run between pages. */
const FOODS_PER_QUERY = 250;

/** The live rows of `kind` whose ids derive from `importId`. */
function listImportedKeys(store: AccountStore, kind: RecordKind, importId: string) {
  return store.database.runQuery<{ id: string; date: CalendarDate }>(
    `SELECT id, date FROM records
     WHERE account_key = ? AND kind = ? AND id BETWEEN ? AND ? AND data IS NOT NULL`,
    [store.accountKey, kind, ...getImportedIdRange(importId)],
  );
}

function createDeletions(kind: RecordKind, keys: { id: string }[]): RecordWrite[] {
  return keys.map(({ id }) => ({ kind, id, data: null }) as RecordWrite);
}

async function writeInBatches(
  store: AccountStore,
  writes: RecordWrite[],
  reportProgress: ReportProgress,
) {
  const writer = createBatchWriter((batch: RecordWrite[]) => writeRecords(store, batch));
  for (const [index, write] of writes.entries()) {
    await writer.add(write);
    await reportProgress(index / writes.length);
  }
  await writer.flush();
}

type ReplacedRecord = LiveRecord<"replacedRecord">;

function listReplacedRecords(store: AccountStore, keys: { id: string }[]) {
  const ids = keys.map(({ id }) => id);
  return listRecordsById(store, "replacedRecord", ids);
}

/** Copies of the import's own rows, kept by a later import that replaced them. */
async function listLaterReplacements(store: AccountStore, importId: string) {
  const keys = await store.database.runQuery<{ id: string }>(
    `SELECT id FROM records WHERE account_key = ? AND kind = 'replacedRecord' AND data IS NOT NULL
       AND (data ->> 'recordId' BETWEEN ? AND ? OR data ->> '$.weighIn.importId' = ?)`,
    [store.accountKey, ...getImportedIdRange(importId), importId],
  );
  return listReplacedRecords(store, keys);
}

/** Includes deleted ones, so the result is the import's first unused index. */
async function countReplacedRecords(store: AccountStore, idRange: [string, string]) {
  const [row] = await store.database.runQuery<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM records
     WHERE account_key = ? AND kind = 'replacedRecord' AND id BETWEEN ? AND ?`,
    [store.accountKey, ...idRange],
  );
  return row?.rowCount ?? 0;
}

/** An import replaces all the entries of a date, or its weigh-in. */
function getReplacementKey({ entry, weighIn }: ReplacedRecord): string {
  return entry ? `entry:${entry.date}` : `weight:${weighIn?.date}`;
}

function createReplacementUndo({ recordId: id, entry, weighIn }: ReplacedRecord): RecordWrite[] {
  if (entry) return [createRestoration({ kind: "entry", id, data: entry })];
  return weighIn ? [createRestoration({ kind: "weight", id, data: weighIn })] : [];
}

/**
 * The writes that restore what `importId` replaced. Where a later import has replaced that date
 * again, the record passes to that import instead, whose undoing restores it.
 */
async function listReplacementUndos(store: AccountStore, importId: string): Promise<RecordWrite[]> {
  const replacedKeys = await listImportedKeys(store, "replacedRecord", importId);
  const laterReplacements = await listLaterReplacements(store, importId);
  const laterIdRanges = new Map(
    laterReplacements.map((record) => [getReplacementKey(record), getImportedIdRange(record.id)]),
  );
  const nextIndexesByFirstId = new Map<string, number>();

  const writes = createDeletions("replacedRecord", [...replacedKeys, ...laterReplacements]);
  for (const record of await listReplacedRecords(store, replacedKeys)) {
    const idRange = laterIdRanges.get(getReplacementKey(record));
    if (!idRange) {
      writes.push(...createReplacementUndo(record));
      continue;
    }
    const [firstId] = idRange;
    const index = nextIndexesByFirstId.get(firstId) ?? (await countReplacedRecords(store, idRange));
    nextIndexesByFirstId.set(firstId, index + 1);
    writes.push({ kind: "replacedRecord", id: deriveImportedId(firstId, index), data: record });
  }
  return writes;
}

/** Deletes what an import added and restores what it replaced, in one transaction. */
export function undoImport(
  accountStore: AccountStore,
  importId: string,
  reportProgress: ReportProgress,
) {
  return runStoreTransaction(accountStore, async (store) => {
    const weighIns = (await listRecords(store, "weight")).filter(
      (weighIn) => weighIn.importId === importId,
    );
    const writes = [
      createDeletions("import", [{ id: importId }]),
      createDeletions("entry", await listImportedKeys(store, "entry", importId)),
      createDeletions("weight", weighIns),
      await listReplacementUndos(store, importId),
    ];
    await writeInBatches(store, writes.flat(), reportProgress);
  });
}

/**
 * Where two devices imported the same day before they synced, deletes one import's entries of it.
 * Call it only after a complete sync.
 */
export async function reconcileImports(accountStore: AccountStore, reportProgress: ReportProgress) {
  await runStoreTransaction(accountStore, async (store) => {
    for (const { kept, dropped } of listUnreconciledPairs(await listRecords(store, "import"))) {
      const keptDates = new Set(
        (await listImportedKeys(store, "entry", kept.id)).map(({ date }) => date),
      );
      const duplicates = (await listImportedKeys(store, "entry", dropped.id)).filter(({ date }) =>
        keptDates.has(date),
      );
      await writeInBatches(store, createDeletions("entry", duplicates), reportProgress);

      kept.reconciledImportIds = [...kept.reconciledImportIds, dropped.id].slice(
        -MAX_RECONCILED_IMPORTS,
      );
      await writeRecords(store, [
        { kind: "import", id: kept.id, fields: { reconciledImportIds: kept.reconciledImportIds } },
      ]);
    }
  });
}

type ImportedFood = { portion: Portion; logCount: number };

/** Each imported food as it was last eaten. It reads one entry a food, however long the diary is. */
export async function listImportedFoods(store: AccountStore): Promise<ImportedFood[]> {
  const imports = await listRecords(store, "import");
  const foods = imports
    .flatMap((record) =>
      record.foods.map(
        ([index, logCount]) => [deriveImportedId(record.id, index), logCount] as const,
      ),
    )
    .sort((left, right) => right[1] - left[1])
    .slice(0, MAX_IMPORTED_FOODS);

  const foodsById = new Map<string, ImportedFood>();
  for (let startIndex = 0; startIndex < foods.length; startIndex += FOODS_PER_QUERY) {
    const logCountsByEntryId = new Map(foods.slice(startIndex, startIndex + FOODS_PER_QUERY));
    for (const entry of await listRecordsById(store, "entry", [...logCountsByEntryId.keys()])) {
      const portion = getEntryPortion(entry);
      // Several imports can hold one food.
      if (!portion || foodsById.has(portion.food.id)) continue;
      foodsById.set(portion.food.id, { portion, logCount: logCountsByEntryId.get(entry.id) ?? 0 });
    }
  }
  return [...foodsById.values()];
}

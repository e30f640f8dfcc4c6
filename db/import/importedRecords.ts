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
import type { RecordWrite } from "@/domain/sync/recordEdits";
import { runStoreTransaction, type AccountStore } from "../accountStore";
import { listRecords, listRecordsById } from "../recordReads";
import { writeRecords } from "../recordWrites";
import { createBatchWriter } from "./batchWriter";

/** Other queries, and the screen, get a turn between pages. */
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

/** Copies of the import's own rows, kept by a later import that replaced them. */
function listLaterReplacements(store: AccountStore, importId: string) {
  return store.database.runQuery<{ id: string }>(
    `SELECT id FROM records WHERE account_key = ? AND kind = 'replacedRecord' AND data IS NOT NULL
       AND (data ->> 'recordId' BETWEEN ? AND ? OR data ->> '$.weighIn.importId' = ?)`,
    [store.accountKey, ...getImportedIdRange(importId), importId],
  );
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
    const replacedKeys = await listImportedKeys(store, "replacedRecord", importId);
    const replacedRecords = await listRecordsById(
      store,
      "replacedRecord",
      replacedKeys.map(({ id }) => id),
    );
    const replacedWeighIns = new Map(
      replacedRecords.map(({ recordId, weighIn }) => [recordId, weighIn]),
    );

    const writes = [
      createDeletions("import", [{ id: importId }]),
      createDeletions("entry", await listImportedKeys(store, "entry", importId)),
      weighIns.map(({ id }): RecordWrite => ({
        kind: "weight",
        id,
        data: replacedWeighIns.get(id) ?? null,
      })),
      replacedRecords.flatMap(({ recordId, entry }): RecordWrite[] =>
        entry ? [{ kind: "entry", id: recordId, data: entry }] : [],
      ),
      createDeletions("replacedRecord", replacedKeys),
      createDeletions("replacedRecord", await listLaterReplacements(store, importId)),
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

export type ImportedFood = { portion: Portion; logCount: number };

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

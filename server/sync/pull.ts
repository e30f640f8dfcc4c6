import { z } from "zod";
import { MAX_PULL_RECORDS, type PullResponse } from "@/domain/sync/protocol";
import { RECORD_KIND_NAMES, RECORD_KINDS } from "@/domain/sync/recordKinds";
import { ApiError } from "../http/apiError";
import type { ChangePage, RecordJson, RecordStore } from "./recordStore";

export const MAX_PULL_BYTES = 1024 * 1024;

const BOOTSTRAP_KINDS = RECORD_KIND_NAMES.filter((kind) => RECORD_KINDS[kind].bootstrapCount > 0);

/** `<epoch>.<commit number>`. An absent or empty cursor parses to `null`: the beginning. */
export const cursorSchema = z
  .string()
  .regex(/^([0-9a-f]{32}\.\d{1,15})?$/, "Send the cursor from the previous pull")
  .optional()
  .transform((text = "") => {
    const [epoch, commitNumber] = text.split(".");
    return epoch ? { epoch, commitNumber: Number(commitNumber) } : null;
  });

type Cursor = z.infer<typeof cursorSchema>;
type PullPage = Omit<PullResponse, "records"> & { records: RecordJson[] };

async function readChanges(store: RecordStore, accountId: string, afterCommitNumber: number) {
  const query = { afterCommitNumber, maxRecords: MAX_PULL_RECORDS, maxBytes: MAX_PULL_BYTES };
  const page = await store.listChanges(accountId, query);
  if (!page) throw new ApiError("unauthorized");
  return page;
}

function toPullPage(page: ChangePage, wasReset: boolean): PullPage {
  const commitNumber = page.pageCommitNumber ?? page.latestCommitNumber;
  const hasMore = commitNumber < page.latestCommitNumber;
  return {
    records: page.records,
    cursor: `${page.epoch}.${commitNumber}`,
    hasMore,
    progress: hasMore ? commitNumber / page.latestCommitNumber : 1,
    wasReset,
  };
}

export async function pullRecords(
  store: RecordStore,
  accountId: string,
  cursor: Cursor,
): Promise<PullPage> {
  const page = await readChanges(store, accountId, cursor?.commitNumber ?? 0);
  if (!cursor) return toPullPage(page, false);

  if (cursor.epoch === page.epoch) {
    if (cursor.commitNumber <= page.latestCommitNumber) return toPullPage(page, false);
    // The device has seen commits that the store lacks, so the store was rolled back. A new epoch
    // tells the account's other devices too, even after the commit numbers have caught up.
    await store.rotateEpoch(accountId);
  }
  return toPullPage(await readChanges(store, accountId, 0), true);
}

export async function readBootstrap(store: RecordStore, accountId: string) {
  // Read first, so that a restore between the two reads invalidates the cursor.
  const { epoch } = await readChanges(store, accountId, Number.MAX_SAFE_INTEGER);
  const recordsByKind = await Promise.all(
    BOOTSTRAP_KINDS.map((kind) =>
      store.listLatestRecords(accountId, kind, RECORD_KINDS[kind].bootstrapCount),
    ),
  );
  return { records: recordsByKind.flat(), cursor: `${epoch}.0` };
}

import { discardFailedRow, listUnsentRows, retryFailedRows } from "@/db/outbox";
import type { RecordKey } from "@/domain/sync/record";
import { useSession } from "../contexts";
import { reportWriteFailure } from "../useSaveChanges";
import { useStoreQuery } from "../useStoreQuery";

const MAX_LISTED_ROWS = 50;

/** The rows that the server rejected, and the two ways to resolve them without an edit. */
export function useFailedRows() {
  const { store, syncEngine } = useSession();
  const { data: failedRows = [] } = useStoreQuery({
    key: ["failedRows"],
    topics: ["syncState"],
    read: () => listUnsentRows(store, "failed", MAX_LISTED_ROWS),
  });
  return {
    failedRows,
    discardRow: (key: RecordKey) => reportWriteFailure(discardFailedRow(store, key)),
    async retryAndSync() {
      if (await reportWriteFailure(retryFailedRows(store))) void syncEngine.requestSync();
    },
  };
}

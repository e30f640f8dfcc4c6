import type { RecordWrite } from "@/domain/sync/recordEdits";
import type { AccountStore } from "../accountStore";
import { writeRecords, type WriteOptions } from "../recordWrites";

/** Small enough to validate without a visible pause on a phone. */
const WRITES_PER_BATCH = 200;

/** Collects writes and stores them in batches. Call `flush` after the last one. */
export function createBatchWriter(store: AccountStore, options?: WriteOptions) {
  const writes: RecordWrite[] = [];

  async function flush(): Promise<void> {
    if (writes.length > 0) await writeRecords(store, writes.splice(0), options);
  }

  async function add(write: RecordWrite): Promise<void> {
    if (writes.push(write) >= WRITES_PER_BATCH) await flush();
  }

  return { add, flush };
}

/** Small enough to store without a visible pause on a phone. */
const WRITES_PER_BATCH = 250;

/** Collects writes and passes them to `writeBatch` in batches. Call `flush` after the last one. */
export function createBatchWriter<Write>(writeBatch: (writes: Write[]) => Promise<void>) {
  const writes: Write[] = [];

  async function flush(): Promise<void> {
    if (writes.length > 0) await writeBatch(writes.splice(0));
  }

  async function add(write: Write): Promise<void> {
    if (writes.push(write) >= WRITES_PER_BATCH) await flush();
  }

  return { add, flush };
}

/**
 * Returns a function that runs tasks one at a time, and skips a waiting task once a newer one is
 * queued. A failed task is logged under `description` and does not stop the next.
 */
export function createLatestTaskQueue(description: string) {
  let lastRun = Promise.resolve();
  let latestTask: () => Promise<unknown>;

  return function enqueueTask(task: () => Promise<unknown>): Promise<void> {
    latestTask = task;
    lastRun = lastRun.then(async () => {
      try {
        if (task === latestTask) await task();
      } catch (error) {
        console.warn(`${description} failed`, error);
      }
    });
    return lastRun;
  };
}

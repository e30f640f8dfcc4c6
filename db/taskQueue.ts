/** Returns a function that runs tasks one at a time, in order, whether or not earlier ones fail. */
export function createTaskQueue() {
  let queueTail: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };
}

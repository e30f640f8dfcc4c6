import type { ReportProgress } from "@/domain/import/importTask";

/** How long a task may keep the JavaScript thread before it lets touches and drawing through. */
const TIME_SLICE_MS = 50;

/** Runs a long task in time slices. After `signal` aborts, the task's next report throws. */
export function createProgressReporter(
  signal?: AbortSignal,
  onProgress?: (fraction: number) => void,
): ReportProgress {
  let sliceStartMs = performance.now();
  return async function reportProgress(fraction) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error("The task was aborted");
  };
}

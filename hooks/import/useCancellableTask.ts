import { useEffect, useRef, useState } from "react";
import { ImportError, type ReportProgress } from "@/domain/import/importTask";
import { createProgressReporter } from "@/services/progressReporter";

type TaskProgress = { title: string; fraction: number };

type Task = {
  title: string;
  /** Shown for any failure but an `ImportError`, which has its own message. */
  failureMessage: string;
  run(reportProgress: ReportProgress): Promise<void>;
};

/** Runs one long task at a time, with its progress and its error. Leaving the screen cancels it. */
export function useCancellableTask() {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  async function runTask({ title, failureMessage, run }: Task): Promise<void> {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    setErrorMessage(null);
    setProgress({ title, fraction: 0 });
    try {
      await run(
        createProgressReporter(controller.signal, (fraction) => setProgress({ title, fraction })),
      );
    } catch (error) {
      if (error instanceof ImportError) {
        setErrorMessage(error.message);
      } else if (!controller.signal.aborted) {
        console.error(`The task "${title}" failed`, error);
        setErrorMessage(failureMessage);
      }
    }
    activeController.current = null;
    setProgress(null);
  }

  return { progress, errorMessage, runTask, cancelTask: () => activeController.current?.abort() };
}

import { useState } from "react";
import { undoImport } from "@/db/import/importedRecords";
import { saveImport } from "@/db/import/saveImport";
import { readPullState } from "@/db/pulledRecords";
import type { DateOrder } from "@/domain/import/dateCell";
import type { ImportPreview } from "@/domain/import/importPreview";
import type { ImportRecord } from "@/domain/import/importRecord";
import { ImportError } from "@/domain/import/importTask";
import { explainEmptyImport } from "@/domain/import/importText";
import { readHistory, type History } from "@/domain/import/readHistory";
import { readTables, type Table } from "@/domain/import/readTables";
import { showToast } from "@/stores/toastStore";
import { useDiary, useServices, useSession } from "../contexts";
import { useCancellableTask } from "./useCancellableTask";

type ImportStep =
  | { name: "start" }
  | { name: "preview"; tables: Table[]; history: History }
  | { name: "done"; record: ImportRecord };

const READING = {
  title: "Reading your export…",
  failureMessage: "That file couldn’t be opened. Save it to your phone and choose it again.",
};

/** The steps of the Import screen: choose files, preview, store, or undo an earlier import. */
export function useImportFlow() {
  const { filePicker } = useServices();
  const { store, syncEngine } = useSession();
  const { today, profile } = useDiary();
  const { runTask, ...task } = useCancellableTask();
  const [step, setStep] = useState<ImportStep>({ name: "start" });
  const historyOptions = { today, timeZone: profile.timezone };

  /** Without the whole diary, a day that the user has could not be told from one that they lack. */
  async function checkHistoryIsComplete() {
    if ((await readPullState(store)).lastSyncedAt !== null) return;
    throw new ImportError(
      "This phone is still fetching your history. Try again once it has synced.",
    );
  }

  async function chooseFiles() {
    void syncEngine.requestSync();
    const files = await filePicker.pickFiles();
    if (files.length === 0) return;
    await runTask({
      ...READING,
      async run(reportProgress) {
        const tables = await readTables(files, (fraction) => reportProgress(fraction / 2));
        const history = await readHistory(tables, historyOptions, (fraction) =>
          reportProgress((1 + fraction) / 2),
        );
        if (history.days.length + history.weightRows.length === 0) {
          throw new ImportError(explainEmptyImport(history));
        }
        setStep({ name: "preview", tables, history });
      },
    });
  }

  async function chooseDateOrder(dateOrder: DateOrder) {
    if (step.name !== "preview") return;
    await runTask({
      ...READING,
      async run(reportProgress) {
        const history = await readHistory(
          step.tables,
          { ...historyOptions, dateOrder },
          reportProgress,
        );
        setStep({ ...step, history });
      },
    });
  }

  function startImport(preview: ImportPreview, replacesExisting: boolean) {
    return runTask({
      title: "Bringing in your history…",
      failureMessage: "Nothing was imported. Check your phone’s free storage and try again.",
      async run(reportProgress) {
        await checkHistoryIsComplete();
        const record = await saveImport(store, { preview, replacesExisting }, reportProgress);
        if (record) setStep({ name: "done", record });
      },
    });
  }

  function startUndo(importId: string) {
    return runTask({
      title: "Undoing the import…",
      failureMessage: "The import wasn’t undone. Check your phone’s free storage and try again.",
      async run(reportProgress) {
        await checkHistoryIsComplete();
        await undoImport(store, importId, reportProgress);
        setStep({ name: "start" });
        showToast({ tone: "success", message: "Import undone" });
      },
    });
  }

  const returnToStart = () => setStep({ name: "start" });
  return { ...task, step, returnToStart, chooseFiles, chooseDateOrder, startImport, startUndo };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

import { useEffect } from "react";
import { reconcileImports } from "@/db/import/importedRecords";
import { listUnreconciledPairs } from "@/domain/import/importRecord";
import { createProgressReporter } from "@/services/progressReporter";
import { useSession } from "../contexts";
import { useSyncStatus } from "../sync/useSyncStatus";
import { useRecords } from "../useRecords";

/** Removes the days that two devices both imported, once a sync has brought both imports together. */
export function useImportReconciliation(): void {
  const { store } = useSession();
  const { data: imports = [] } = useRecords("import");
  const hasUnreconciledPair = listUnreconciledPairs(imports).length > 0;
  const isDue = useSyncStatus(
    ({ isSyncing, failureCount, completedAt }) =>
      hasUnreconciledPair && !isSyncing && failureCount === 0 && completedAt !== null,
  );

  useEffect(() => {
    if (!isDue) return;
    // After a failure, the next completed sync tries again.
    reconcileImports(store, createProgressReporter()).catch((error) =>
      console.error("Reconciling imports failed", error),
    );
  }, [isDue, store]);
}

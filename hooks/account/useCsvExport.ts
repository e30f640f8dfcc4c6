import { useMutation } from "@tanstack/react-query";
import { readDiaryCsv } from "@/db/entryExport";
import { readPullState } from "@/db/pulledRecords";
import { showToast } from "@/stores/toastStore";
import { useDiary, useServices, useSession } from "../contexts";

/** Exports from the local store, so the file works offline and includes unsent entries. */
export function useCsvExport() {
  const { store } = useSession();
  const { fileSharer } = useServices();
  const { today } = useDiary();

  async function exportDiary() {
    const { lastSyncedAt } = await readPullState(store);
    if (lastSyncedAt === null) {
      const message = "This phone is still fetching your history. Export once it has synced.";
      return showToast({ tone: "error", message });
    }
    await fileSharer.shareCsvFile(`wheypoint-${today}.csv`, await readDiaryCsv(store));
  }

  return useMutation({
    mutationFn: exportDiary,
    onError: () =>
      showToast({ tone: "error", message: "The file couldn’t be created. Try again." }),
  });
}

import { useMutation } from "@tanstack/react-query";
import { listRecords } from "@/db/recordReads";
import { formatEntriesCsv } from "@/domain/csvExport";
import { showToast } from "@/stores/toastStore";
import { useDiary, useServices, useSession } from "../contexts";

/** Exports from the local store, so the file works offline and includes unsent entries. */
export function useCsvExport() {
  const { store } = useSession();
  const { fileSharer } = useServices();
  const { today } = useDiary();
  return useMutation({
    mutationFn: async () => {
      const entries = await listRecords(store, "entry");
      await fileSharer.shareCsvFile(`wheypoint-${today}.csv`, formatEntriesCsv(entries));
    },
    onError: () =>
      showToast({ tone: "error", message: "The file couldn’t be created. Try again." }),
  });
}

import { useMutation } from "@tanstack/react-query";
import { readDiaryCsv } from "@/db/entryExport";
import { showToast } from "@/stores/toastStore";
import { useDiary, useServices, useSession } from "../contexts";

/** Exports from the local store, so the file works offline and includes unsent entries. */
export function useCsvExport() {
  const { store } = useSession();
  const { fileSharer } = useServices();
  const { today } = useDiary();
  return useMutation({
    mutationFn: async () => {
      await fileSharer.shareCsvFile(`wheypoint-${today}.csv`, await readDiaryCsv(store));
    },
    onError: () =>
      showToast({ tone: "error", message: "The file couldn’t be created. Try again." }),
  });
}

import { useCsvExport } from "@/hooks/account/useCsvExport";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { PaidPill } from "../billing/PaidPill";
import { ListRow } from "../ui/ListRow";

export function ExportRow() {
  const { tier } = useDiary();
  const csvExport = useCsvExport();

  function startExport() {
    if (tier === "free") openPaywall("export");
    else if (!csvExport.isPending) csvExport.mutate();
  }

  return (
    <ListRow
      icon="tray-arrow-up"
      title="Export CSV"
      detail={csvExport.isPending ? "Preparing your file…" : "Every entry, for a spreadsheet"}
      onPress={startExport}
    >
      {tier === "free" && <PaidPill />}
    </ListRow>
  );
}

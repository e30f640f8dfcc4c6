import { FailedRowCard } from "@/components/sync/FailedRowCard";
import { PullProgressNotice, SyncProblemNotice } from "@/components/sync/SyncNotices";
import { SyncStatusRow } from "@/components/sync/SyncStatusRow";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { RowGroup } from "@/components/ui/RowGroup";
import { useFailedRows, useSyncStatus } from "@/hooks/sync/useSyncStatus";

export default function SyncScreen() {
  const { failedRows, discardRow, retryAndSync } = useFailedRows();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  return (
    <FormScreen title="Sync" exit="back">
      <RowGroup footnote="Everything is saved on this phone first, and syncs to your account whenever there’s a connection.">
        <SyncStatusRow />
      </RowGroup>
      <SyncProblemNotice />
      <PullProgressNotice />
      {failedRows.map((row) => (
        <FailedRowCard
          key={row.record.kind + row.record.id}
          row={row}
          onDiscard={() => discardRow(row.record)}
        />
      ))}
      <Button
        variant="tinted"
        icon="sync"
        title="Sync now"
        isBusy={isSyncing}
        onPress={retryAndSync}
      />
    </FormScreen>
  );
}

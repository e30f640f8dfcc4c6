import { router } from "expo-router";
import pluralize from "pluralize";
import { useSyncStatus, useUnsentCounts } from "@/hooks/sync/useSyncStatus";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { LinearProgress } from "../ui/LinearProgress";
import { Notice } from "../ui/Notice";

export function PullProgressNotice() {
  const progress = useSyncStatus((status) => status.pullProgress);
  if (progress === null) return null;
  return (
    <Card>
      <AppText variant="small">Fetching your history. You can keep logging.</AppText>
      <LinearProgress label="Fetching your history" progress={progress} />
    </Card>
  );
}

export function FailedRowsNotice() {
  const { failedCount } = useUnsentCounts();
  if (failedCount === 0) return null;
  return (
    <Notice tone="error" message={`${pluralize("change", failedCount, true)} couldn’t be synced.`}>
      <Button
        isCompact
        variant="plain"
        title="Review"
        onPress={() => router.navigate("/settings/sync")}
      />
    </Notice>
  );
}

import { router } from "expo-router";
import pluralize from "pluralize";
import { STORAGE_FULL_MESSAGE } from "@/domain/sync/protocol";
import { useSyncHoldReason, useSyncStatus, useUnsentCounts } from "@/hooks/sync/useSyncStatus";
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
  const isStorageFull = useSyncHoldReason() === "storage_full";
  if (failedCount === 0 && !isStorageFull) return null;
  const message = isStorageFull
    ? "Your account’s storage is full."
    : `${pluralize("change", failedCount, true)} couldn’t be synced.`;
  return (
    <Notice tone="error" message={message}>
      <Button
        isCompact
        variant="plain"
        title="Review"
        onPress={() => router.navigate("/settings/sync")}
      />
    </Notice>
  );
}

const PROBLEM_MESSAGES = {
  storage_full: STORAGE_FULL_MESSAGE,
  server_outdated:
    "Some details can’t sync until our server is updated. They’re safe on this phone, and will be sent by themselves.",
  diskFull: "Free some space on this phone, and sync will carry on.",
  bug: "It isn’t your connection. Your diary is safe on this phone; check for an update to Wheypoint.",
};

/** Why sync is stuck and what to do, where waiting for a connection won't help. */
export function SyncProblemNotice() {
  const failure = useSyncStatus((status) => status.failure);
  const holdReason = useSyncHoldReason();
  const problem = failure && failure !== "outage" ? failure : holdReason;
  if (!problem) return null;
  return (
    <Notice
      tone={problem === "server_outdated" ? "info" : "error"}
      message={PROBLEM_MESSAGES[problem]}
    />
  );
}

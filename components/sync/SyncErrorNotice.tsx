import { Notice } from "../ui/Notice";

/** The server starts its reason with the field's path, as in "items.0.grams: ". */
const FIELD_PATH_PREFIX = /^[\w.]+: /;

export function formatSyncError(syncError: string): string {
  return syncError.replace(FIELD_PATH_PREFIX, "");
}

type SyncErrorNoticeProps = { syncError: string | null | undefined };

/** Why the server refused the record being edited, if it did. */
export function SyncErrorNotice({ syncError }: SyncErrorNoticeProps) {
  if (!syncError) return null;
  return <Notice tone="error" message={`Sync failed: ${formatSyncError(syncError)}`} />;
}

import type { ReactNode } from "react";
import { canCreateRecord, FREE_RECORD_LIMITS } from "@/domain/freeLimits";
import { useDiary } from "@/hooks/contexts";
import type { EditorKind } from "@/hooks/myFoods/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useRecordCount } from "@/hooks/useRecords";
import { SyncErrorNotice } from "../sync/SyncErrorNotice";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { FormScreen } from "../ui/FormScreen";
import { Notice } from "../ui/Notice";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { RECORD_KIND_LABELS } from "./recordKinds";

type EditorScreenProps = {
  kind: EditorKind;
  /** Absent for a new food or meal. */
  record: { syncError: string | null } | undefined;
  onSave(): unknown;
  onDelete(): unknown;
  children: ReactNode;
};

/** The frame of the food, meal and recipe editors. */
export function EditorScreen({ kind, record, onSave, onDelete, children }: EditorScreenProps) {
  const { storedAs, noun, editorTitle } = RECORD_KIND_LABELS[kind];
  const { tier } = useDiary();
  const { data: recordCount = 0 } = useRecordCount(storedAs);

  return (
    <FormScreen
      title={editorTitle}
      exit="close"
      footer={<Button title={`Save ${noun}`} onPress={onSave} />}
    >
      {!record && !canCreateRecord(storedAs, recordCount, tier) && (
        <Notice
          icon="lock-outline"
          message={`You’ve used your ${FREE_RECORD_LIMITS[storedAs]} free ${kind === "recipe" ? "meals and recipes" : `${noun}s`}. Saving another needs Pro.`}
        />
      )}
      <SyncErrorNotice syncError={record?.syncError} />
      {children}
      {record && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          title={`Delete ${noun}`}
          onPress={onDelete}
        />
      )}
    </FormScreen>
  );
}

type EditorPlaceholderProps = {
  kind: EditorKind;
  query: { data: unknown; isError: boolean; refetch(): unknown };
};

/** Shown instead of an editor while its record loads, or when `query` found none. */
export function EditorPlaceholder({ kind, query }: EditorPlaceholderProps) {
  const { icon, noun, editorTitle } = RECORD_KIND_LABELS[kind];
  const closeScreen = useCloseScreen();
  return (
    <FormScreen title={editorTitle} exit="close">
      {query.data === null ? (
        <EmptyState icon={icon} message={`This ${noun} has been deleted.`}>
          <Button variant="tinted" title="Go back" onPress={closeScreen} />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </FormScreen>
  );
}

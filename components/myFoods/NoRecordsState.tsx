import type { ReactNode } from "react";
import { openRecordEditor, type EditorKind } from "@/hooks/myFoods/navigation";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { RECORD_KIND_LABELS } from "./recordKinds";

type NoRecordsStateProps = { kind: EditorKind; children?: ReactNode };

export function NoRecordsState({ kind, children }: NoRecordsStateProps) {
  const { icon, noun, emptyMessage } = RECORD_KIND_LABELS[kind];
  return (
    <EmptyState icon={icon} message={emptyMessage}>
      <Button title={`Create a ${noun}`} onPress={() => openRecordEditor(kind)} />
      {children}
    </EmptyState>
  );
}

import type { LimitedRecordKind } from "@/domain/freeLimits";
import { openRecordEditor } from "@/hooks/myFoods/navigation";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { RECORD_KIND_LABELS } from "./recordKinds";

type NoRecordsStateProps = { kind: LimitedRecordKind };

export function NoRecordsState({ kind }: NoRecordsStateProps) {
  const { icon, noun, emptyMessage } = RECORD_KIND_LABELS[kind];
  return (
    <EmptyState icon={icon} message={emptyMessage}>
      <Button title={`Create a ${noun}`} onPress={() => openRecordEditor(kind)} />
    </EmptyState>
  );
}

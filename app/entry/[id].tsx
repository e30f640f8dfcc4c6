import { useLocalSearchParams } from "expo-router";
import { EntryEditor } from "@/components/entry/EntryEditor";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryPlaceholder } from "@/components/ui/QueryPlaceholder";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { FREE_HISTORY_DAYS } from "@/domain/freeLimits";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { useRecord } from "@/hooks/useRecords";

export default function EditEntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { visibleDates } = useDiary();
  const entryQuery = useRecord("entry", id);
  const entry = entryQuery.data;
  if (entryQuery.isPending) return null;

  if (entry && entry.date >= visibleDates.from) {
    return <EntryEditor entry={entry} />;
  }
  return (
    <Sheet label="Edit entry">
      <SheetScrollView>
        <SheetHeader title="Edit entry" />
        {entry === undefined && <QueryPlaceholder query={entryQuery} />}
        {entry === null && (
          <EmptyState icon="trash-can-outline" message="This entry is no longer in your diary." />
        )}
        {entry && (
          <EmptyState
            icon="lock-outline"
            message={`This entry is more than ${FREE_HISTORY_DAYS} days old.`}
          >
            <Button title="See your full history" onPress={() => openPaywall("history")} />
          </EmptyState>
        )}
      </SheetScrollView>
    </Sheet>
  );
}

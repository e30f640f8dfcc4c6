import { router, type Href } from "expo-router";
import { View } from "react-native";
import type { RecordRow } from "@/db/recordRows";
import type { SyncRecord } from "@/domain/sync/record";
import { useConfirmation } from "@/hooks/useConfirmation";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { formatSyncError } from "./SyncErrorNotice";

function describeRow(row: RecordRow): { title: string; editorHref?: Href } {
  const record = { ...row.record, data: row.readableData } as SyncRecord;
  const { id } = record;
  if (!record.data) return { title: row.record.data ? "Data from a newer version" : "A deletion" };
  switch (record.kind) {
    case "entry":
      return {
        title: record.data.nameSnapshot,
        editorHref: { pathname: "/entry/[id]", params: { id } },
      };
    case "food":
      return { title: record.data.name, editorHref: { pathname: "/custom-food", params: { id } } };
    case "hiddenFood":
      return { title: "A food hidden from suggestions" };
    case "savedMeal":
      return { title: record.data.name, editorHref: { pathname: "/saved-meal", params: { id } } };
    case "weight":
      return {
        title: "Weigh-in",
        editorHref: { pathname: "/weigh-in", params: { date: record.data.date } },
      };
    case "goal":
      return { title: "Daily goals", editorHref: "/settings/goals" };
    case "profile":
      return { title: "Profile", editorHref: "/settings/profile" };
    case "excludedDay":
      return { title: "A day left out of expenditure" };
    case "import":
      return { title: `Import from ${record.data.name}` };
    case "replacedRecord":
      return { title: "A copy kept for undoing an import" };
  }
}

type FailedRowCardProps = { row: RecordRow; onDiscard(): unknown };

export function FailedRowCard({ row, onDiscard }: FailedRowCardProps) {
  const { title, editorHref } = describeRow(row);
  const requestConfirmation = useConfirmation();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: "Discard this change?",
      message: row.serverRecord
        ? "It goes back to the last version that synced."
        : "It never synced, so it will be removed.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  }

  return (
    <Card>
      <View className="gap-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" color="dangerText">
          {row.syncError && formatSyncError(row.syncError)}
        </AppText>
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="danger"
          title="Discard"
          label={`Discard ${title}`}
          className="flex-1"
          onPress={confirmDiscard}
        />
        {editorHref && (
          <Button
            variant="tinted"
            title="Fix"
            label={`Fix ${title}`}
            className="flex-1"
            onPress={() => router.navigate(editorHref)}
          />
        )}
      </View>
    </Card>
  );
}

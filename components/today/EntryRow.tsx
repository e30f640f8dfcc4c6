import { memo } from "react";
import { View } from "react-native";
import { getEntryPortion } from "@/domain/entry";
import { formatGrams, formatKcal } from "@/domain/nutrients";
import { formatPortionAmount } from "@/domain/portionLabel";
import { isSameJson } from "@/domain/sync/json";
import { useUnits } from "@/hooks/contexts";
import type { DiaryEntry } from "@/hooks/diary/useDayEntries";
import { useFoodCategory } from "@/hooks/diary/useFoodCatalog";
import { openEntry } from "@/hooks/navigation";
import { useDeleteWithUndo } from "@/hooks/useSaveChanges";
import { FoodIcon } from "../logging/FoodIcon";
import { SYNC_STATE_LABELS, SyncMark } from "../sync/SyncMark";
import { AppText } from "../ui/AppText";
import { Divider } from "../ui/Divider";
import { SwipeableRow } from "../ui/SwipeableRow";

type EntryRowProps = { entry: DiaryEntry; isFirst: boolean };

/** react-query reuses objects by index, so an insertion or deletion renews every later entry. */
function areRowPropsEqual(previous: EntryRowProps, next: EntryRowProps): boolean {
  return isSameJson(previous, next);
}

export const EntryRow = memo(function EntryRow({ entry, isFirst }: EntryRowProps) {
  const { foodUnit } = useUnits();
  const deleteWithUndo = useDeleteWithUndo();
  const portion = getEntryPortion(entry);
  const category = useFoodCategory(portion?.food);
  const amount = portion && formatPortionAmount(portion, foodUnit);
  const detail = [amount, formatKcal(entry.kcal)].filter(Boolean).join(" · ");
  const protein = formatGrams(entry.proteinG);
  const labelParts = [
    `Edit ${entry.nameSnapshot}`,
    detail,
    SYNC_STATE_LABELS[entry.syncState],
    `${protein} protein`,
  ];

  return (
    <View className="bg-card">
      {!isFirst && <Divider className="mx-4" />}
      <SwipeableRow
        label={labelParts.filter(Boolean).join(", ")}
        onEdit={() => openEntry(entry.id)}
        onDelete={() =>
          deleteWithUndo(
            [{ kind: "entry", id: entry.id, data: entry }],
            `Deleted ${entry.nameSnapshot}`,
          )
        }
      >
        <FoodIcon food={portion && { source: portion.food.source, category }} />
        <View className="flex-1">
          <AppText numberOfLines={2}>{entry.nameSnapshot}</AppText>
          <AppText variant="small" color="subtle" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
        <View className="flex-col-reverse items-end">
          <SyncMark syncState={entry.syncState} />
          <AppText variant="strong" isNumeric>
            {protein}
          </AppText>
        </View>
      </SwipeableRow>
    </View>
  );
}, areRowPropsEqual);

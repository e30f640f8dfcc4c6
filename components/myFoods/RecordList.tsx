import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import { FREE_RECORD_LIMITS, type LimitedRecordKind } from "@/domain/freeLimits";
import { formatNumber } from "@/domain/numbers";
import { filterByName, type NamedItem } from "@/domain/nameFilter";
import { useDiary } from "@/hooks/contexts";
import { CardHeader, CONTINUOUS_CORNERS } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { EmptyState } from "../ui/EmptyState";
import { Pill } from "../ui/Pill";
import { SearchField } from "../ui/SearchField";
import { NoRecordsState } from "./NoRecordsState";
import { RECORD_KIND_LABELS } from "./recordKinds";

/** Screen heights of rows kept mounted. */
const WINDOW_SIZE = 3;

function RowSeparator() {
  return (
    <View className="bg-card">
      <Divider className="mx-4" />
    </View>
  );
}

type RecordListProps<Item> = {
  kind: LimitedRecordKind;
  records: Item[];
  renderRecord(record: Item): ReactElement;
};

/** A filterable card of custom foods or saved meals. */
export function RecordList<Item extends NamedItem & { id: string }>(props: RecordListProps<Item>) {
  const { kind, records, renderRecord } = props;
  const { icon, noun, listTitle } = RECORD_KIND_LABELS[kind];
  const { tier } = useDiary();
  const [filterText, setFilterText] = useState("");
  const deferredFilterText = useDeferredValue(filterText);
  const matches = useMemo(
    () => filterByName(records, deferredFilterText),
    [records, deferredFilterText],
  );
  if (records.length === 0) return <NoRecordsState kind={kind} />;

  const countText = formatNumber(records.length);
  return (
    <>
      <View className="px-4 pb-3">
        <SearchField
          label={`Filter ${noun}s`}
          placeholder={`Filter ${noun}s`}
          value={filterText}
          onChangeText={setFilterText}
        />
      </View>
      {/* Not FlashList, which mounts every row while an editor hides this screen. */}
      <FlatList
        data={matches}
        renderItem={({ item }) => renderRecord(item)}
        windowSize={WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pb-14"
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <View className="rounded-t-card bg-card px-4 pb-1 pt-4" style={CONTINUOUS_CORNERS}>
            <CardHeader icon={icon} title={listTitle}>
              <Pill
                text={
                  tier === "free" ? `${countText} of ${FREE_RECORD_LIMITS[kind]} used` : countText
                }
              />
            </CardHeader>
          </View>
        }
        ListEmptyComponent={
          <View className="bg-card">
            <EmptyState
              icon="magnify"
              message={`No ${noun} matches “${deferredFilterText.trim()}”.`}
            />
          </View>
        }
        ListFooterComponent={
          <View className="h-4 rounded-b-card bg-card" style={CONTINUOUS_CORNERS} />
        }
      />
    </>
  );
}

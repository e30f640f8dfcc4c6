import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { FREE_RECORD_LIMITS } from "@/domain/freeLimits";
import { formatNumber } from "@/domain/numbers";
import { filterByName, type NamedItem } from "@/domain/nameFilter";
import { useDiary } from "@/hooks/contexts";
import type { EditorKind } from "@/hooks/myFoods/navigation";
import type { QueryStatus } from "@/hooks/useStoreQuery";
import { AppText } from "../ui/AppText";
import { CardHeader, CONTINUOUS_CORNERS } from "../ui/Card";
import { CardList } from "../ui/CardList";
import { Divider } from "../ui/Divider";
import { EmptyState } from "../ui/EmptyState";
import { Pill } from "../ui/Pill";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { SearchField } from "../ui/SearchField";
import { TAB_LIST_PROPS } from "../ui/TabScreen";
import { NoRecordsState } from "./NoRecordsState";
import { RECORD_KIND_LABELS } from "./recordKinds";

function RowSeparator() {
  return (
    <View className="bg-card">
      <Divider className="mx-4" />
    </View>
  );
}

type RecordListProps<Item> = {
  kind: EditorKind;
  /** Scrolls with the list, above the filter. */
  header: ReactNode;
  query: QueryStatus;
  /** `undefined` until `query` has loaded. */
  records: Item[] | undefined;
  /** What counts towards the free limit, if that is more than `records`. */
  usedCount?: number;
  renderRecord(record: Item): ReactElement;
};

/** A filterable card of custom foods, recipes or saved meals. */
export function RecordList<Item extends NamedItem & { id: string }>(props: RecordListProps<Item>) {
  const { kind, header, query, records, renderRecord } = props;
  const { icon, noun, listTitle } = RECORD_KIND_LABELS[kind];
  const { tier } = useDiary();
  const [filterText, setFilterText] = useState("");
  const matches = useMemo(() => filterByName(records ?? [], filterText), [records, filterText]);
  if (!records?.length) {
    return (
      <CardList>
        {header}
        {records ? <NoRecordsState kind={kind} /> : <QueryPlaceholder query={query} />}
      </CardList>
    );
  }

  const freeLimit = FREE_RECORD_LIMITS[RECORD_KIND_LABELS[kind].storedAs];
  const usedCount = props.usedCount ?? records.length;
  const usageText = `${formatNumber(usedCount)} of ${freeLimit} used`;
  return (
    <FlashList
      {...TAB_LIST_PROPS}
      data={matches}
      renderItem={({ item }) => renderRecord(item)}
      keyExtractor={(item) => item.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <View className="gap-3 pt-2">
          {header}
          <SearchField
            label={`Filter ${noun}s`}
            placeholder={`Filter ${noun}s`}
            value={filterText}
            onChangeText={setFilterText}
          />
          <View className="rounded-t-card bg-card px-4 pb-1 pt-4" style={CONTINUOUS_CORNERS}>
            <CardHeader icon={icon} title={listTitle}>
              <Pill text={tier === "free" ? usageText : formatNumber(records.length)} />
            </CardHeader>
          </View>
        </View>
      }
      ListEmptyComponent={
        <View className="bg-card">
          <EmptyState icon="magnify" message={`No ${noun} matches “${filterText.trim()}”.`} />
        </View>
      }
      ListFooterComponent={
        <View className="rounded-b-card bg-card px-4 pb-4" style={CONTINUOUS_CORNERS}>
          {tier === "free" && usedCount > records.length && (
            <AppText variant="small" color="subtle" className="pt-1">
              Recipes and saved meals count towards the same limit.
            </AppText>
          )}
        </View>
      }
    />
  );
}

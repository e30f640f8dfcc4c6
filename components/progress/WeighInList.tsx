import { useState } from "react";
import { FlatList, View } from "react-native";
import { FREE_HISTORY_DAYS } from "@/domain/freeLimits";
import { useDiary } from "@/hooks/contexts";
import { openWeighIn } from "@/hooks/progress/navigation";
import { useLatestWeighIns } from "@/hooks/progress/useWeighIns";
import { LockedCard } from "../billing/LockedCard";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { WeighInRow } from "./WeighInRow";

const PAGE_SIZE = 100;

function LockedHistoryCard() {
  return (
    <View className="pt-3">
      <LockedCard
        icon="history"
        title="Full history"
        description={`Weigh-ins more than ${FREE_HISTORY_DAYS} days old are kept and still shape your trend. Wheypoint Pro shows them all.`}
        illustration="line"
        reason="history"
      />
    </View>
  );
}

export function WeighInList() {
  const { tier } = useDiary();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLatestWeighIns(limit);
  const weighIns = query.data;
  if (!weighIns) return <QueryPlaceholder query={query} />;

  return (
    <FlatList
      data={weighIns}
      renderItem={({ item, index }) => (
        <WeighInRow weighIn={item} previousKg={weighIns[index + 1]?.kg} isFirst={index === 0} />
      )}
      onEndReached={() => {
        if (weighIns.length === limit) setLimit(limit + PAGE_SIZE);
      }}
      contentInsetAdjustmentBehavior="automatic"
      windowSize={5}
      contentContainerClassName="px-4 pb-14 pt-2"
      ListEmptyComponent={
        <EmptyState icon="scale-bathroom" message="No weigh-ins to show.">
          <Button title="Add a weight" onPress={() => openWeighIn()} />
        </EmptyState>
      }
      ListFooterComponent={tier === "free" ? LockedHistoryCard : null}
    />
  );
}

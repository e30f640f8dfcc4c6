import { ConsistencyCard } from "@/components/progress/ConsistencyCard";
import { ExpenditureCard } from "@/components/progress/ExpenditureCard";
import { HeatmapCard } from "@/components/progress/HeatmapCard";
import { LockedProgressCards } from "@/components/progress/LockedProgressCards";
import { ProteinByMealCard } from "@/components/progress/ProteinByMealCard";
import { WeightCard } from "@/components/progress/WeightCard";
import { PullProgressNotice } from "@/components/sync/SyncNotices";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/CardList";
import { TabScreen } from "@/components/ui/TabScreen";
import { useDiary } from "@/hooks/contexts";
import { openWeighIn } from "@/hooks/progress/navigation";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

export default function ProgressScreen() {
  const { tier } = useDiary();
  const isNarrow = useIsNarrowScreen();
  return (
    <TabScreen
      title="Progress"
      actions={
        <Button
          isCompact={isNarrow}
          variant="tinted"
          icon="plus"
          title="Add weight"
          onPress={() => openWeighIn()}
        />
      }
    >
      <CardList>
        <PullProgressNotice />
        <WeightCard />
        {tier === "paid" ? (
          <>
            <ExpenditureCard />
            <HeatmapCard />
            <ProteinByMealCard />
            <ConsistencyCard />
          </>
        ) : (
          <LockedProgressCards />
        )}
      </CardList>
    </TabScreen>
  );
}

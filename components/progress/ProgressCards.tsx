import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useCheckInNotice } from "@/hooks/checkIn/useCheckInNotice";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { openCheckIn } from "@/hooks/progress/navigation";
import { LockedCard } from "../billing/LockedCard";
import { PaidPill } from "../billing/PaidPill";
import { PullProgressNotice } from "../sync/SyncNotices";
import { CardList } from "../ui/CardList";
import { ListRow } from "../ui/ListRow";
import { Pill } from "../ui/Pill";
import { RowGroup } from "../ui/RowGroup";
import { ConsistencyCard } from "./ConsistencyCard";
import { ExpenditureCard } from "./ExpenditureCard";
import { HeatmapCard } from "./HeatmapCard";
import { ProteinByMealCard } from "./ProteinByMealCard";
import { WeightCard } from "./WeightCard";

function CheckInRow() {
  const isLocked = useDiary().tier === "free";
  const { isCheckInDue } = useCheckInNotice();
  return (
    <RowGroup>
      <ListRow
        icon="clipboard-check-outline"
        title="Weekly check-in"
        detail="What to eat next"
        onPress={isLocked ? () => openPaywall("progress") : openCheckIn}
      >
        {isLocked && <PaidPill />}
        {isCheckInDue && <Pill text="Due" />}
      </ListRow>
    </RowGroup>
  );
}

/** Each paid card, and what takes its place on the free tier. */
const PAID_CARDS = [
  {
    PaidCard: ExpenditureCard,
    icon: "fire",
    title: "Expenditure",
    description: "What you really burn each day, worked out from your intake and weight trend.",
    illustration: "gauge",
  },
  {
    PaidCard: HeatmapCard,
    icon: "calendar-month",
    title: "Calendar",
    description: "Every day you hit your protein goal, month by month, back to your first entry.",
    illustration: "calendar",
  },
  {
    PaidCard: ProteinByMealCard,
    icon: "silverware-fork-knife",
    title: "Protein by meal",
    description: "Which meals carry your protein, and which have room for more.",
    illustration: "rows",
  },
  {
    PaidCard: ConsistencyCard,
    icon: "check-decagram-outline",
    title: "Consistency",
    description: "Your hit rate, your best streak and the weekday that lets you down.",
    illustration: "line",
  },
] as const;

export function ProgressCards() {
  const { tier } = useDiary();
  // The locked card that opened the Paywall. After a purchase it comes first, so that it is in view.
  const [tappedTitle, setTappedTitle] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (tier === "free") setTappedTitle(null);
    }, [tier]),
  );
  const firstCard = PAID_CARDS.find(({ title }) => tier === "paid" && title === tappedTitle);

  return (
    // A new key scrolls the list back to its top.
    <CardList key={firstCard?.title}>
      <PullProgressNotice />
      {firstCard && <firstCard.PaidCard />}
      <CheckInRow />
      <WeightCard />
      {PAID_CARDS.filter((card) => card !== firstCard).map(({ PaidCard, ...lockedCard }) =>
        tier === "paid" ? (
          <PaidCard key={lockedCard.title} />
        ) : (
          <LockedCard
            key={lockedCard.title}
            {...lockedCard}
            reason="progress"
            onPress={() => setTappedTitle(lockedCard.title)}
          />
        ),
      )}
    </CardList>
  );
}

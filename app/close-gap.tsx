import { GapSuggestions } from "@/components/today/GapSuggestions";
import { Button } from "@/components/ui/Button";
import { QueryPlaceholder } from "@/components/ui/QueryPlaceholder";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { formatRelativeDay } from "@/domain/calendarDate";
import type { Gap } from "@/domain/habits/gapSuggestions";
import { formatKcal } from "@/domain/nutrients";
import { useDiary } from "@/hooks/contexts";
import { useGapSuggestions } from "@/hooks/diary/useGapSuggestions";
import { useSlotParams } from "@/hooks/diary/useSlotParams";
import { openAddFood } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";

function describeGap({ proteinG, kcal }: Gap): string {
  const kcalText = kcal >= 0 ? `${formatKcal(kcal)} left` : `${formatKcal(-kcal)} over`;
  return proteinG > 0 ? `${Math.ceil(proteinG)} g protein to go · ${kcalText}` : kcalText;
}

export default function CloseGapSheet() {
  const slot = useSlotParams();
  const { today } = useDiary();
  const query = useGapSuggestions(slot.date);
  const closeScreen = useCloseScreen();
  const dayPrefix = slot.date === today ? "" : `${formatRelativeDay(slot.date, today)} · `;

  function switchToSearch() {
    closeScreen();
    openAddFood(slot);
  }

  return (
    <Sheet label="Close the gap">
      <SheetScrollView>
        <SheetHeader
          title="Close the gap"
          subtitle={query.data && dayPrefix + describeGap(query.data.gap)}
        />
        {query.data ? (
          <GapSuggestions slot={slot} {...query.data} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
        <Button
          variant="tinted"
          icon="magnify"
          title="Search for another food"
          onPress={switchToSearch}
        />
      </SheetScrollView>
    </Sheet>
  );
}

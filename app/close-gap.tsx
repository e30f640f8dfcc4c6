import { Fragment } from "react";
import { View } from "react-native";
import { FoodRow } from "@/components/logging/FoodRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { formatRelativeDay } from "@/domain/calendarDate";
import type { Portion } from "@/domain/food";
import type { Gap } from "@/domain/habits/gapSuggestions";
import { MEAL_LABELS } from "@/domain/meal";
import { formatKcal } from "@/domain/nutrients";
import { useDiary } from "@/hooks/contexts";
import { useGapSuggestions } from "@/hooks/diary/useGapSuggestions";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { useSlotParams } from "@/hooks/diary/useSlotParams";
import { openAddFood, openPortion } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";

function describeGap({ proteinG, kcal }: Gap): string {
  const kcalText = kcal >= 0 ? `${formatKcal(kcal)} left` : `${formatKcal(-kcal)} over`;
  return proteinG > 0 ? `${Math.ceil(proteinG)} g protein to go · ${kcalText}` : kcalText;
}

export default function CloseGapSheet() {
  const slot = useSlotParams();
  const { today } = useDiary();
  const result = useGapSuggestions(slot.date);
  const { logPortion } = useLogFood();
  const closeScreen = useCloseScreen();
  if (!result) return null;
  const { gap, suggestions } = result;
  const dayPrefix = slot.date === today ? "" : `${formatRelativeDay(slot.date, today)} · `;

  async function logAndClose(portion: Portion) {
    if (await logPortion(portion, slot)) closeScreen();
  }

  function switchToSearch() {
    closeScreen();
    openAddFood(slot);
  }

  return (
    <Sheet label="Close the gap">
      <SheetScrollView>
        <SheetHeader title="Close the gap" subtitle={dayPrefix + describeGap(gap)} />
        {gap.proteinG <= 0 && (
          <EmptyState
            icon="check-circle-outline"
            message="Protein goal met. Nothing left to close."
          />
        )}
        {gap.proteinG > 0 && suggestions.length === 0 && (
          <EmptyState
            icon="scale-balance"
            message="No portion fits in the calories you have left."
          />
        )}
        {suggestions.length > 0 && (
          <View>
            {suggestions.map(({ shortfallG, ...portion }) => (
              <Fragment key={portion.food.id}>
                <FoodRow
                  portion={portion}
                  note={
                    shortfallG === 0
                      ? "Reaches your goal"
                      : `Leaves ${Math.ceil(shortfallG)} g to go`
                  }
                  actionVerb="Log"
                  onPick={logAndClose}
                  onAdjust={() => openPortion({ portion, slot, returnsToToday: true })}
                />
                <Divider />
              </Fragment>
            ))}
            <AppText variant="small" color="subtle" className="pt-3">
              Tap one to add it to {MEAL_LABELS[slot.meal]}.
            </AppText>
          </View>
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

import { Fragment } from "react";
import { View } from "react-native";
import type { DiarySlot } from "@/domain/entry";
import type { Portion } from "@/domain/portion";
import type { Gap, GapSuggestion } from "@/domain/habits/gapSuggestions";
import { MEAL_LABELS } from "@/domain/meal";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { openPortion } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { FoodRow } from "../logging/FoodRow";
import { AppText } from "../ui/AppText";
import { Divider } from "../ui/Divider";
import { EmptyState } from "../ui/EmptyState";

type GapSuggestionsProps = { slot: DiarySlot; gap: Gap; suggestions: GapSuggestion[] };

/** The body of the Close the gap sheet. */
export function GapSuggestions({ slot, gap, suggestions }: GapSuggestionsProps) {
  const { logPortion } = useLogFood();
  const closeScreen = useCloseScreen();

  async function logAndClose(portion: Portion) {
    if (await logPortion(portion, slot)) closeScreen();
  }

  return (
    <>
      {gap.proteinG <= 0 && (
        <EmptyState
          icon="check-circle-outline"
          message="Protein goal met. Nothing left to close."
        />
      )}
      {gap.proteinG > 0 && suggestions.length === 0 && (
        <EmptyState icon="scale-balance" message="No portion fits in the calories you have left." />
      )}
      {suggestions.length > 0 && (
        <View>
          {suggestions.map(({ shortfallG, ...portion }) => (
            <Fragment key={portion.food.id}>
              <FoodRow
                portion={portion}
                note={
                  shortfallG === 0 ? "Reaches your goal" : `Leaves ${Math.ceil(shortfallG)} g to go`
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
    </>
  );
}

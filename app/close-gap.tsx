import { StillYesterdayPrompt } from "@/components/diary/StillYesterdayPrompt";
import { GapSuggestionCard, HiddenFoodList } from "@/components/today/GapSuggestions";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryPlaceholder } from "@/components/ui/QueryPlaceholder";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import type { Gap } from "@/domain/daySummary";
import { DEFAULT_DIET, DIET_LABELS, DIETS } from "@/domain/diet";
import type { DiarySlot } from "@/domain/entry";
import type { GapSuggestion } from "@/domain/habits/gapSuggestions";
import { MEAL_LABELS } from "@/domain/meal";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useDiary } from "@/hooks/contexts";
import { useDayGap } from "@/hooks/diary/useDayGap";
import { useFoodHabits } from "@/hooks/diary/useFoodHabits";
import { useGapSuggestions } from "@/hooks/diary/useGapSuggestions";
import { useLoggingSlot } from "@/hooks/diary/useLoggingSlot";
import { useSlotParams } from "@/hooks/diary/useSlotParams";
import { openAddFood } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { combineQueryStatuses } from "@/hooks/useStoreQuery";

const DIET_SEGMENTS = DIETS.map((diet) => ({ value: diet, label: DIET_LABELS[diet] }));

type SuggestionListProps = { slot: DiarySlot; gap: Gap; suggestions: GapSuggestion[] };

function SuggestionList({ slot, gap, suggestions }: SuggestionListProps) {
  const { diet = DEFAULT_DIET } = useDiary().profile;
  const updateProfile = useUpdateProfile();
  if (gap.proteinG <= 0) {
    return (
      <EmptyState icon="check-circle-outline" message="Protein goal met. Nothing left to close." />
    );
  }

  return (
    <>
      <SegmentedControl
        fitsLabels
        label="Diet"
        segments={DIET_SEGMENTS}
        value={diet}
        onChange={(chosenDiet) => updateProfile({ diet: chosenDiet })}
      />
      {suggestions.length === 0 ? (
        <EmptyState icon="scale-balance" message="No portion fits in the calories you have left." />
      ) : (
        <SectionLabel>{`Add to ${MEAL_LABELS[slot.meal]}`}</SectionLabel>
      )}
      {suggestions.map((suggestion) => (
        <GapSuggestionCard
          key={suggestion.portions[0]?.food.id}
          slot={slot}
          suggestion={suggestion}
        />
      ))}
      <HiddenFoodList />
    </>
  );
}

export default function CloseGapSheet() {
  const [slot, chooseSlot] = useLoggingSlot(useSlotParams());
  const gapQuery = useDayGap(slot.date);
  const { gap, gapText } = gapQuery;
  const habitsQuery = useFoodHabits();
  const suggestionsQuery = useGapSuggestions(gap, habitsQuery.data);
  const closeScreen = useCloseScreen();

  function switchToSearch() {
    closeScreen();
    openAddFood(slot);
  }

  return (
    <Sheet label="Close the gap" isFullHeight>
      <SheetScrollView className="gap-3 pb-20">
        <SheetHeader title="Close the gap" subtitle={gapText} />
        <StillYesterdayPrompt
          date={slot.date}
          onChangeDate={(date) => chooseSlot({ ...slot, date })}
        />
        {gap && suggestionsQuery.data ? (
          <SuggestionList slot={slot} gap={gap} suggestions={suggestionsQuery.data} />
        ) : (
          <QueryPlaceholder
            query={combineQueryStatuses([gapQuery, habitsQuery, suggestionsQuery])}
          />
        )}
        <Button
          variant="neutral"
          icon="magnify"
          title="Search for another food"
          onPress={switchToSearch}
        />
      </SheetScrollView>
    </Sheet>
  );
}

import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { z } from "zod";
import { StillYesterdayPrompt } from "@/components/diary/StillYesterdayPrompt";
import { QuickAddFields, useQuickAddForm } from "@/components/logging/QuickAddFields";
import { SavedMealsTab } from "@/components/myFoods/SavedMealsTab";
import { ScanTab } from "@/components/scanner/ScanTab";
import { SearchTab } from "@/components/search/SearchTab";
import { Button } from "@/components/ui/Button";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import type { DiarySlot, QuickContent } from "@/domain/entry";
import { MEAL_LABELS } from "@/domain/meal";
import type { Portion } from "@/domain/portion";
import { useDayGap } from "@/hooks/diary/useDayGap";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { useLoggingSlot } from "@/hooks/diary/useLoggingSlot";
import { useSlotParams } from "@/hooks/diary/useSlotParams";
import { ADD_FOOD_TABS, openPortion, type AddFoodTab } from "@/hooks/navigation";
import { useFoodSearch } from "@/hooks/search/useFoodSearch";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";

type AddFoodHeaderProps = { slot: DiarySlot; onChangeSlot(slot: DiarySlot): void };

function AddFoodHeader({ slot: { date, meal }, onChangeSlot }: AddFoodHeaderProps) {
  const closeScreen = useCloseScreen();
  const { gapText } = useDayGap(date);

  return (
    <>
      <SheetHeader
        title={`Add to ${MEAL_LABELS[meal]}`}
        subtitle={gapText}
        action={<Button isCompact variant="plain" title="Done" onPress={closeScreen} />}
      />
      <StillYesterdayPrompt
        date={date}
        onChangeDate={(chosenDate) => onChangeSlot({ date: chosenDate, meal })}
      />
    </>
  );
}

const TAB_SEGMENTS: Segment<AddFoodTab>[] = [
  { value: "search", label: "Search" },
  { value: "scan", label: "Scan" },
  { value: "quick", label: "Quick add" },
  { value: "meals", label: "Meals" },
];

const DISCARD_MESSAGE = "It isn’t in your diary yet. Anything else you logged here is saved.";

const tabParamSchema = z.enum(ADD_FOOD_TABS).catch("search");

export default function AddFoodSheet() {
  const params = useLocalSearchParams();
  const [chosenSlot, chooseSlot] = useLoggingSlot(useSlotParams());
  const [tab, setTab] = useState(() => tabParamSchema.parse(params.tab));
  const { logContents } = useLogFood();

  // The search and the form live here so that their text survives a visit to another tab.
  const search = useFoodSearch();
  const slot = { ...chosenSlot, meal: search.namedMeal ?? chosenSlot.meal };
  const hasTypedMeal = search.rows.length > 0;
  const { form: quickAddForm, submitContent: submitQuickAdd } = useQuickAddForm(logQuickAdd);
  const { isDirty } = quickAddForm.formState;
  const leaveAfterSave = useDiscardGuard(isDirty || hasTypedMeal, {
    title: isDirty ? "Discard your quick add?" : "Discard this meal?",
    message: DISCARD_MESSAGE,
  });

  function finishTypedMeal() {
    if (!isDirty) return leaveAfterSave();
    search.changeText("");
    setTab("quick");
  }

  async function logQuickAdd(content: QuickContent): Promise<void> {
    if (!(await logContents([content], slot, `Logged ${content.nameSnapshot}`))) return;
    if (!hasTypedMeal) return leaveAfterSave();
    quickAddForm.reset(undefined, { keepDirtyValues: false });
    setTab("search");
  }

  /** Closes this sheet too, unless it holds an unfinished quick add or typed meal. */
  async function logScannedPortion(portion: Portion) {
    const returnsToToday = !isDirty && !hasTypedMeal;
    const loggedPortion = await openPortion({ portion, slot, returnsToToday });
    if (loggedPortion && !returnsToToday) setTab(isDirty ? "quick" : "search");
  }

  return (
    <Sheet label="Add food" isFullHeight hasUnsavedChanges={isDirty || hasTypedMeal}>
      <View className="gap-3 px-4 pb-3">
        <AddFoodHeader slot={slot} onChangeSlot={chooseSlot} />
        <SegmentedControl
          label="How to add"
          segments={TAB_SEGMENTS}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === "search" && <SearchTab search={search} slot={slot} onFinished={finishTypedMeal} />}
      {tab === "scan" && <ScanTab onFound={logScannedPortion} onQuickAdd={() => setTab("quick")} />}
      {tab === "quick" && (
        <SheetScrollView className="gap-3 pb-20">
          <QuickAddFields form={quickAddForm} autoFocus onSubmit={submitQuickAdd} />
          <Button title={`Add to ${MEAL_LABELS[slot.meal]}`} onPress={submitQuickAdd} />
        </SheetScrollView>
      )}
      {tab === "meals" && <SavedMealsTab slot={slot} habits={search.habits} />}
    </Sheet>
  );
}

import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { z } from "zod";
import { AddFoodHeader } from "@/components/logging/AddFoodHeader";
import { FoodPicker } from "@/components/logging/FoodPicker";
import { QuickAddFields, useQuickAddForm } from "@/components/logging/QuickAddFields";
import { SavedMealsTab } from "@/components/myFoods/SavedMealsTab";
import { ScanTab } from "@/components/scanner/ScanTab";
import { Button } from "@/components/ui/Button";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import type { QuickContent } from "@/domain/entry";
import { MEAL_LABELS } from "@/domain/meal";
import type { Portion } from "@/domain/portion";
import { useLogFood } from "@/hooks/diary/useLogFood";
import { useLoggingSlot } from "@/hooks/diary/useLoggingSlot";
import { useSlotParams } from "@/hooks/diary/useSlotParams";
import { ADD_FOOD_TABS, openPortion, type AddFoodTab } from "@/hooks/navigation";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";

const TAB_SEGMENTS: Segment<AddFoodTab>[] = [
  { value: "search", label: "Search" },
  { value: "scan", label: "Scan" },
  { value: "quick", label: "Quick add" },
  { value: "meals", label: "Meals" },
];

const DISCARD_WORDING = {
  title: "Discard your quick add?",
  message: "It isn’t in your diary yet. Anything else you logged here is saved.",
};

const tabParamSchema = z.enum(ADD_FOOD_TABS).catch("search");

export default function AddFoodSheet() {
  const params = useLocalSearchParams();
  const [slot, chooseSlot] = useLoggingSlot(useSlotParams());
  const [tab, setTab] = useState(() => tabParamSchema.parse(params.tab));
  const { logContents, logPortion } = useLogFood();

  // The form lives here so that its text survives a visit to another tab.
  const { form: quickAddForm, submitContent: submitQuickAdd } = useQuickAddForm(logQuickAdd);
  const { isDirty } = quickAddForm.formState;
  const leaveAfterSave = useDiscardGuard(isDirty, DISCARD_WORDING);

  async function logQuickAdd(content: QuickContent): Promise<void> {
    if (await logContents([content], slot, `Logged ${content.nameSnapshot}`)) leaveAfterSave();
  }

  /** Closes this sheet too, unless it holds an unfinished quick add. */
  async function logScannedPortion(portion: Portion) {
    const loggedPortion = await openPortion({ portion, slot, returnsToToday: !isDirty });
    if (loggedPortion && isDirty) setTab("quick");
  }

  return (
    <Sheet label="Add food" isFullHeight hasUnsavedChanges={isDirty}>
      <View className="gap-3 px-4 pb-3">
        <AddFoodHeader slot={slot} onChangeSlot={chooseSlot} />
        <SegmentedControl
          label="How to add"
          segments={TAB_SEGMENTS}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === "search" && (
        <FoodPicker
          meal={slot.meal}
          actionVerb="Log"
          onPick={(portion) => logPortion(portion, slot)}
          onAdjust={async (portion) => (await openPortion({ portion, slot })) !== null}
        />
      )}
      {tab === "scan" && <ScanTab onFound={logScannedPortion} onQuickAdd={() => setTab("quick")} />}
      {tab === "quick" && (
        <SheetScrollView className="gap-3 pb-20">
          <QuickAddFields form={quickAddForm} autoFocus onSubmit={submitQuickAdd} />
          <Button title={`Add to ${MEAL_LABELS[slot.meal]}`} onPress={submitQuickAdd} />
        </SheetScrollView>
      )}
      {tab === "meals" && <SavedMealsTab slot={slot} />}
    </Sheet>
  );
}

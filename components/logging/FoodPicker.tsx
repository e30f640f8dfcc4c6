import { useState } from "react";
import { View } from "react-native";
import type { Portion } from "@/domain/portion";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import type { Meal } from "@/domain/meal";
import { useFoodHabits } from "@/hooks/diary/useFoodHabits";
import { useFoodSearch } from "@/hooks/diary/useFoodSearch";
import { SearchField } from "../ui/SearchField";
import { SheetScrollView } from "../ui/Sheet";
import { TouchBlocker } from "../ui/TouchBlocker";
import type { FoodRowActions } from "./FoodRow";
import { SearchResults } from "./SearchResults";
import { UsualFoodSections } from "./UsualFoodSections";

const NO_HABITS: FoodHabit[] = [];

type FoodPickerProps = Omit<FoodRowActions, "onAdjust"> & {
  /** Whose usual foods an empty search lists. */
  meal: Meal;
  /** Opens the amount editor, and resolves to whether the user saved an amount. */
  onAdjust(portion: Portion): Promise<boolean>;
};

/** The search field and its results, for a full-height sheet. */
export function FoodPicker({ meal, actionVerb, onPick, onAdjust }: FoodPickerProps) {
  const [query, setQuery] = useState("");
  const { data: habits } = useFoodHabits();
  const result = useFoodSearch(query, habits ?? NO_HABITS);

  function pickAndClearQuery(portion: Portion) {
    setQuery("");
    return onPick(portion);
  }

  const actions: FoodRowActions = {
    actionVerb,
    onPick: pickAndClearQuery,
    onAdjust: async (portion) => (await onAdjust(portion)) && setQuery(""),
  };

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          autoFocus
          label="Search foods"
          placeholder="Try “chicken 180g” or “2 eggs”"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SheetScrollView key={result ? "results" : "usual"} className="gap-3 pb-20">
        {result && <SearchResults result={result} actions={actions} />}
        {!result && habits && <UsualFoodSections meal={meal} habits={habits} actions={actions} />}
        {!result && <TouchBlocker />}
      </SheetScrollView>
    </>
  );
}

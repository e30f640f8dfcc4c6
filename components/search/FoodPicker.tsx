import type { ReactNode } from "react";
import { View } from "react-native";
import type { Meal } from "@/domain/meal";
import type { Portion } from "@/domain/portion";
import type { FoodSearch } from "@/hooks/search/useFoodSearch";
import type { FoodRowActions } from "../logging/FoodRow";
import { Notice } from "../ui/Notice";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { SearchField } from "../ui/SearchField";
import { SheetScrollView } from "../ui/Sheet";
import { TouchBlocker } from "../ui/TouchBlocker";
import { SearchResults } from "./SearchResults";
import { TypedMeal } from "./TypedMeal";
import { UsualFoodSections } from "./UsualFoodSections";

type FoodPickerProps = {
  search: FoodSearch;
  /** Whose usual foods an empty search lists. */
  meal: Meal;
  /** Starts each row's accessible name: "Log" or "Add". */
  actionVerb: string;
  placeholder?: string;
  /** Takes one tapped result, or all the foods of a typed meal. */
  onPick(portions: Portion[]): unknown;
  /** Opens the amount editor for a result. */
  onAdjust(portion: Portion): unknown;
  /** Adds a second button to a typed meal, which also saves it. */
  onPickAndSave?(portions: Portion[]): unknown;
  /** Shown above the results. */
  children?: ReactNode;
};

/** The search field and its results, for a full-height sheet. It takes a food or a whole meal. */
export function FoodPicker(props: FoodPickerProps) {
  const { search, meal, actionVerb, onPick, onAdjust, onPickAndSave, children } = props;
  const { text, reading, habits } = search;
  const isBlank = text.trim() === "";
  const actions: FoodRowActions = { actionVerb, onPick: (portion) => onPick([portion]), onAdjust };
  const foodReading = reading?.kind === "quickAdd" ? reading.foods : reading;

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          multiline
          autoFocus={isBlank}
          label="Search foods"
          placeholder={props.placeholder ?? "Try “2 eggs and toast”"}
          value={text}
          onChangeText={search.changeText}
        />
      </View>
      <SheetScrollView key={isBlank ? "usual" : "results"} className="pb-20">
        {/* A row of an earlier text must not take the tap that follows the last keystroke. */}
        <View
          aria-busy={search.isStale}
          className="gap-3"
          pointerEvents={search.isStale ? "box-only" : "auto"}
          // A scroll view closes the keyboard on a tap that none of its children claims.
          onStartShouldSetResponder={() => search.isStale}
        >
          {(search.isError || (!isBlank && !reading)) && <QueryPlaceholder query={search} />}
          {children}
          {reading?.kind === "limit" && <Notice tone="error" message={reading.message} />}
          {reading?.kind === "meal" && (
            <TypedMeal
              search={search}
              skippedTexts={reading.skippedTexts}
              onPick={onPick}
              onPickAndSave={onPickAndSave}
            />
          )}
          {foodReading?.kind === "food" && (
            <SearchResults search={search} reading={foodReading} actions={actions} />
          )}
          {isBlank && habits && <UsualFoodSections meal={meal} habits={habits} actions={actions} />}
          {isBlank && <TouchBlocker />}
        </View>
      </SheetScrollView>
    </>
  );
}

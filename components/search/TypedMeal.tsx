import { useNavigation } from "expo-router";
import pluralize from "pluralize";
import { View } from "react-native";
import {
  listReadyPortions,
  replaceRow,
  restoreRows,
  type MealRow,
} from "@/domain/mealText/mealRows";
import { sumPortions, type Portion } from "@/domain/portion";
import { useUnits } from "@/hooks/contexts";
import { openAmountEditor, openFoodSwap } from "@/hooks/navigation";
import type { FoodSearch } from "@/hooks/search/useFoodSearch";
import { NutrientFigures } from "../logging/PortionFigures";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { DividedRows, Divider } from "../ui/Divider";
import { SectionLabel } from "../ui/SectionLabel";
import { quoteTexts, SkippedTexts } from "./resultNotes";
import { getRowWarning, TypedMealRow } from "./TypedMealRow";

type TypedMealProps = {
  search: FoodSearch;
  skippedTexts: string[];
  onPick(portions: Portion[]): unknown;
  onPickAndSave?(portions: Portion[]): unknown;
};

/** A row for each food of a typed meal, their totals, and the button that adds them. */
export function TypedMeal({ search, skippedTexts, onPick, onPickAndSave }: TypedMealProps) {
  const { rows, removedRows, setEdits } = search;
  const { foodUnit } = useUnits();
  const navigation = useNavigation();
  const portions = listReadyPortions(rows);
  const foodCountText = pluralize("food", rows.length, true);
  const isEmpty = portions.length === 0;
  const isReadExactly =
    !isEmpty &&
    skippedTexts.length === 0 &&
    rows.every((row) => getRowWarning(row, foodUnit) === null);

  // The sheet stays on screen while it closes, when a second tap must not add the meal again.
  const submitPortions = (onSubmit: typeof onPick) => navigation.isFocused() && onSubmit(portions);

  async function swapRow(row: MealRow) {
    const result = await openFoodSwap({
      ...search.searchOptions,
      title: row.choice?.portion.food.name ?? row.terms,
      initialText: row.terms,
      defaultAmount: row.amount,
    });
    if (result) setEdits((edits) => replaceRow(edits, row, result));
  }

  async function adjustRow(row: MealRow, portion: Portion) {
    const result = await openAmountEditor({
      portion,
      submitTitle: "Use this amount",
      removeTitle: "Remove from this meal",
    });
    if (result) setEdits((edits) => replaceRow(edits, row, result === "removed" ? [] : [result]));
  }

  return (
    <>
      <View>
        <View className="min-h-touch flex-row items-center justify-between">
          <SectionLabel>{foodCountText}</SectionLabel>
          {/* The keyboard or a long meal hides the main button. Any warning must be seen first. */}
          {isReadExactly && (
            <Button
              isCompact
              variant="plain"
              title="Add all"
              onPress={() => submitPortions(onPick)}
            />
          )}
        </View>
        {/* Rows hold no state, and index keys let each keystroke update them instead of remounting. */}
        <DividedRows>
          {rows.map((row, index) => (
            <TypedMealRow
              key={index}
              row={row}
              onSwap={() => void swapRow(row)}
              onAdjust={(portion) => void adjustRow(row, portion)}
            />
          ))}
        </DividedRows>
      </View>
      <SkippedTexts texts={skippedTexts} />
      {removedRows.length > 0 ? (
        <View className="-my-3 flex-row items-center gap-2">
          <AppText variant="small" color="subtle" className="flex-1">
            {`Removed: ${quoteTexts(removedRows.map(({ terms }) => terms))}`}
          </AppText>
          <Button
            isCompact
            variant="plain"
            title="Put back"
            onPress={() => setEdits(restoreRows)}
          />
        </View>
      ) : (
        <AppText variant="small" color="subtle">
          Tap a food to swap or remove it.
        </AppText>
      )}
      <Divider />
      <NutrientFigures nutrients={sumPortions(portions)} />
      <Button
        title={
          portions.length === rows.length
            ? `Add ${foodCountText}`
            : `Add ${portions.length} of ${foodCountText}`
        }
        isDisabled={isEmpty}
        onPress={() => submitPortions(onPick)}
      />
      {onPickAndSave && (
        <Button
          variant="tinted"
          title="Add and save as a meal"
          isDisabled={isEmpty}
          onPress={() => submitPortions(onPickAndSave)}
        />
      )}
    </>
  );
}

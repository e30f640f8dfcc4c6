import { useMemo, type ReactNode } from "react";
import type { ResolvedMeal } from "@/db/savedMeals";
import { getDefaultPortion } from "@/domain/portion";
import { isRecipe } from "@/domain/recipe";
import { useUnits } from "@/hooks/contexts";
import { openRecordEditor, type MealEditorKind } from "@/hooks/myFoods/navigation";
import { useDeleteOwnRecord } from "@/hooks/myFoods/useRecordEditor";
import { useSavedMeals } from "@/hooks/myFoods/useSavedMeals";
import { RecordList } from "./RecordList";
import { RecordRow } from "./RecordRow";
import { summarizeMeal, summarizePortion } from "./RowSummary";

type SavedMealListProps = { kind: MealEditorKind; header: ReactNode };

export function SavedMealList({ kind, header }: SavedMealListProps) {
  const { foodUnit } = useUnits();
  const deleteOwnRecord = useDeleteOwnRecord();
  const query = useSavedMeals();
  const meals = useMemo(
    () => query.data?.filter((meal) => isRecipe(meal) === (kind === "recipe")),
    [query.data, kind],
  );

  /** A recipe shows the figures of its default portion, not its totals. */
  function summarizeRow(meal: ResolvedMeal) {
    const summary = summarizeMeal(meal);
    if (!meal.recipeFood) return summary;
    return {
      ...summarizePortion(getDefaultPortion(meal.recipeFood), foodUnit),
      detail: summary.detail,
    };
  }

  return (
    <RecordList
      kind={kind}
      header={header}
      query={query}
      records={meals}
      usedCount={query.data?.length}
      renderRecord={(meal) => (
        <RecordRow
          summary={summarizeRow(meal)}
          syncState={meal.syncState}
          onEdit={() => openRecordEditor(kind, meal.id)}
          onDelete={() => deleteOwnRecord("savedMeal", meal)}
        />
      )}
    />
  );
}

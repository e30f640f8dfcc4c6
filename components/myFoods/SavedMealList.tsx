import type { ReactNode } from "react";
import { openRecordEditor } from "@/hooks/myFoods/navigation";
import { useSavedMeals } from "@/hooks/myFoods/useSavedMeals";
import { useDeleteWithUndo } from "@/hooks/useSaveChanges";
import { RecordList } from "./RecordList";
import { RecordRow } from "./RecordRow";
import { summarizeMeal } from "./RowSummary";

type SavedMealListProps = { header: ReactNode };

export function SavedMealList({ header }: SavedMealListProps) {
  const query = useSavedMeals();
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <RecordList
      kind="savedMeal"
      header={header}
      query={query}
      records={query.data}
      renderRecord={(meal) => (
        <RecordRow
          summary={summarizeMeal(meal)}
          syncState={meal.syncState}
          onEdit={() => openRecordEditor("savedMeal", meal.id)}
          onDelete={() => deleteWithUndo({ kind: "savedMeal", id: meal.id, data: meal }, meal.name)}
        />
      )}
    />
  );
}

import { openRecordEditor } from "@/hooks/myFoods/navigation";
import { useSavedMeals } from "@/hooks/myFoods/useSavedMeals";
import { useDeleteWithUndo } from "@/hooks/useSaveChanges";
import { QueryPlaceholder } from "../ui/QueryPlaceholder";
import { RecordList } from "./RecordList";
import { RecordRow } from "./RecordRow";
import { summarizeMeal } from "./RowSummary";

export function SavedMealList() {
  const query = useSavedMeals();
  const deleteWithUndo = useDeleteWithUndo();
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <RecordList
      kind="savedMeal"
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

import { EditorPlaceholder } from "@/components/myFoods/EditorScreen";
import { SavedMealEditor } from "@/components/myFoods/SavedMealEditor";
import { useMealEditorSource } from "@/hooks/myFoods/useMealEditorSource";

export default function SavedMealRoute() {
  const query = useMealEditorSource();
  if (!query.data) return <EditorPlaceholder kind="savedMeal" query={query} />;
  return <SavedMealEditor source={query.data} />;
}

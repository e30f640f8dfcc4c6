import { EditorPlaceholder } from "@/components/myFoods/EditorScreen";
import { SavedMealEditor } from "@/components/myFoods/SavedMealEditor";
import { useMealEditorKind, useMealEditorSource } from "@/hooks/myFoods/useMealEditorSource";

export default function SavedMealRoute() {
  const kind = useMealEditorKind();
  const query = useMealEditorSource();
  if (!query.data) return <EditorPlaceholder kind={kind} query={query} />;
  return <SavedMealEditor source={query.data} />;
}

import { EditorPlaceholder } from "@/components/myFoods/EditorScreen";
import { SavedMealEditor } from "@/components/myFoods/SavedMealEditor";
import { useMealEditorKind, useMealEditorSource } from "@/hooks/myFoods/useMealEditorSource";
import { useLastKnownRecord } from "@/hooks/useEditForm";

export default function SavedMealRoute() {
  const kind = useMealEditorKind();
  const query = useMealEditorSource();
  const source = useLastKnownRecord(query.data);
  if (!source) return <EditorPlaceholder kind={kind} query={query} />;
  return <SavedMealEditor source={source} />;
}

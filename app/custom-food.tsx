import { CustomFoodEditor } from "@/components/myFoods/CustomFoodEditor";
import { EditorPlaceholder } from "@/components/myFoods/EditorScreen";
import { useCustomFoodRequest } from "@/hooks/myFoods/navigation";
import { useCustomFoodSource } from "@/hooks/myFoods/useCustomFoodSource";
import { useLastKnownRecord } from "@/hooks/useEditForm";

export default function CustomFoodRoute() {
  const request = useCustomFoodRequest();
  const query = useCustomFoodSource(request?.input);
  const source = useLastKnownRecord(query.data);
  if (!source) return <EditorPlaceholder kind="food" query={query} />;
  return <CustomFoodEditor source={source} onSaved={request?.resolve} />;
}

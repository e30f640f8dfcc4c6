import { CustomFoodEditor } from "@/components/myFoods/CustomFoodEditor";
import { EditorPlaceholder } from "@/components/myFoods/EditorScreen";
import { useCustomFoodRequest } from "@/hooks/myFoods/navigation";
import { useCustomFoodSource } from "@/hooks/myFoods/useCustomFoodSource";

export default function CustomFoodRoute() {
  const request = useCustomFoodRequest();
  const query = useCustomFoodSource(request?.input);
  if (!query.data) return <EditorPlaceholder kind="food" query={query} />;
  return <CustomFoodEditor source={query.data} onSaved={request?.resolve} />;
}

import { CustomFoodEditor } from "@/components/myFoods/CustomFoodEditor";
import { EditorPlaceholder } from "@/components/myFoods/EditorScreen";
import { useCustomFoodSource } from "@/hooks/myFoods/useCustomFoodSource";

export default function CustomFoodRoute() {
  const query = useCustomFoodSource();
  if (!query.data) return <EditorPlaceholder kind="food" query={query} />;
  return <CustomFoodEditor source={query.data} />;
}

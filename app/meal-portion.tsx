import { Redirect } from "expo-router";
import { MealPortionSheet } from "@/components/myFoods/MealPortionSheet";
import { useMealPortionRequest } from "@/hooks/myFoods/navigation";

export default function MealPortionRoute() {
  const request = useMealPortionRequest();
  if (!request) return <Redirect href="/" />;
  return <MealPortionSheet {...request.input} onLogged={request.resolve} />;
}

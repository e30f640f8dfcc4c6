import { Redirect } from "expo-router";
import { SwapFoodSheet } from "@/components/search/SwapFoodSheet";
import { swapFoodRoute } from "@/hooks/search/swapFoodRoute";

export default function SwapFoodRoute() {
  const request = swapFoodRoute.useRequest();
  return request ? (
    <SwapFoodSheet {...request.input} onResolve={request.resolve} />
  ) : (
    <Redirect href="/" />
  );
}

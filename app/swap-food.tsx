import { Redirect } from "expo-router";
import { SwapFoodSheet } from "@/components/search/SwapFoodSheet";
import { useFoodSwapRequest } from "@/hooks/navigation";

export default function SwapFoodRoute() {
  const request = useFoodSwapRequest();
  return request ? (
    <SwapFoodSheet {...request.input} onResolve={request.resolve} />
  ) : (
    <Redirect href="/" />
  );
}

import { Redirect } from "expo-router";
import { AmountSheet } from "@/components/logging/AmountSheet";
import { Button } from "@/components/ui/Button";
import type { Portion } from "@/domain/portion";
import { useAmountRequest } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";

export default function MealAmountRoute() {
  const request = useAmountRequest();
  const closeScreen = useCloseScreen();
  if (!request) return <Redirect href="/foods" />;

  function returnResult(result: Portion | "removed") {
    closeScreen();
    request?.resolve(result);
  }

  const { portion, submitTitle, removeTitle } = request.input;
  return (
    <AmountSheet
      label="Amount in meal"
      portion={portion}
      submitTitle={submitTitle}
      onSubmit={returnResult}
    >
      {removeTitle && (
        <Button variant="danger" title={removeTitle} onPress={() => returnResult("removed")} />
      )}
    </AmountSheet>
  );
}

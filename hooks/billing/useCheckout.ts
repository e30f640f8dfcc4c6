import { useMutation, useQueryClient } from "@tanstack/react-query";
import { usePurchaseFlow } from "./usePurchaseFlow";
import { PURCHASE_SYNC_QUERY_KEY, usePurchaseSync } from "./usePurchaseSync";

type CheckoutRequest = { type: "purchase"; productId: string } | { type: "restore" };

export type Checkout = ReturnType<typeof useCheckout>;

/** The Paywall's actions, and the outcome to show. */
export function useCheckout() {
  const queryClient = useQueryClient();
  const { buyProduct, restorePurchases } = usePurchaseFlow();
  const syncQuery = usePurchaseSync();
  const mutation = useMutation({
    mutationFn: (request: CheckoutRequest) =>
      request.type === "purchase" ? buyProduct(request.productId) : restorePurchases(),
    onSuccess: async (outcome) => {
      if (outcome !== "unconfirmed") return;
      // The sync takes over, and keeps retrying after the Paywall closes.
      await queryClient.cancelQueries({ queryKey: PURCHASE_SYNC_QUERY_KEY });
      queryClient.setQueryData(PURCHASE_SYNC_QUERY_KEY, outcome);
    },
  });

  const isReportedBySync = [syncQuery.data, mutation.data].includes("unconfirmed");
  const outcome = mutation.isIdle || isReportedBySync ? syncQuery.data : mutation.data;

  return {
    outcome,
    runningRequest: mutation.isPending ? mutation.variables.type : null,
    isRetrying: syncQuery.isFetching,
    buyProduct: (productId: string) => mutation.mutateAsync({ type: "purchase", productId }),
    restorePurchases: () => mutation.mutateAsync({ type: "restore" }),
    retryConfirmation: () => syncQuery.refetch(),
  };
}

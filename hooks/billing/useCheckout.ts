import { useMutation, useMutationState, useQuery, useQueryClient } from "@tanstack/react-query";
import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";
import { z } from "zod";
import { listOffers } from "@/domain/billing/offers";
import type { PurchaseOutcome } from "@/services/billing/purchaseFlow";
import { useServices } from "../contexts";
import { useClockValue } from "../useClockValue";
import { useLocalValue } from "../useLocalValue";
import { usePurchaseFlow } from "./usePurchaseFlow";
import { PURCHASE_SYNC_QUERY_KEY, usePurchaseSync } from "./usePurchaseSync";

const CHECKOUT_MUTATION_KEY = ["checkout"];

// The App Store neither lists a purchase that awaits approval nor reports a refusal, so the device
// remembers it until a timeout.
const UNLISTED_PURCHASE_TIME = { name: "unlistedPurchaseAt", schema: z.number() };
const UNLISTED_PURCHASE_TIMEOUT_MS = hoursToMilliseconds(24);

/** Whether the purchase sync goes on checking a purchase with `outcome`. */
function isTrackedBySync(outcome: PurchaseOutcome | null | undefined): boolean {
  return outcome === "unconfirmed" || outcome === "pending";
}

type CheckoutRequest = { type: "purchase"; productId: string } | { type: "restore" };

export type Checkout = ReturnType<typeof useCheckout>;

/** The Paywall's actions, and the outcome to show. A request outlives the Paywall that started it. */
export function useCheckout() {
  const queryClient = useQueryClient();
  const { buyProduct, restorePurchases } = usePurchaseFlow();
  const syncQuery = usePurchaseSync();
  const [unlistedAtMs, saveUnlistedAtMs] = useLocalValue(UNLISTED_PURCHASE_TIME);
  const mutation = useMutation({
    mutationKey: CHECKOUT_MUTATION_KEY,
    mutationFn: (request: CheckoutRequest) =>
      request.type === "purchase" ? buyProduct(request.productId) : restorePurchases(),
    onSuccess: async (outcome) => {
      if (outcome === "awaitingApproval") await saveUnlistedAtMs(Date.now());
      if (!isTrackedBySync(outcome)) return;
      // The sync takes over, and keeps retrying after the Paywall closes.
      await queryClient.cancelQueries({ queryKey: PURCHASE_SYNC_QUERY_KEY });
      queryClient.setQueryData(PURCHASE_SYNC_QUERY_KEY, outcome);
    },
  });
  const [runningRequest = null] = useMutationState({
    filters: { mutationKey: CHECKOUT_MUTATION_KEY, status: "pending" },
    select: ({ state }) => (state.variables as CheckoutRequest).type,
  });
  const isAwaitingApproval = useClockValue(
    (nowMs) => !!unlistedAtMs && Math.abs(nowMs - unlistedAtMs) < UNLISTED_PURCHASE_TIMEOUT_MS,
  );

  const isReportedBySync = [syncQuery.data, mutation.data].some(isTrackedBySync);
  const lastOutcome = mutation.isIdle || isReportedBySync ? syncQuery.data : mutation.data;
  const hasUnlistedPurchase = isAwaitingApproval && !syncQuery.data;
  const outcome = lastOutcome ?? (hasUnlistedPurchase ? "awaitingApproval" : null);

  return {
    outcome,
    runningRequest,
    /** A purchase may still complete, so buying another could charge twice. */
    hasOpenPurchase:
      hasUnlistedPurchase || isTrackedBySync(outcome) || outcome === "awaitingApproval",
    isRetrying: syncQuery.isFetching,
    buyProduct: (productId: string) => mutation.mutateAsync({ type: "purchase", productId }),
    restorePurchases: () => mutation.mutateAsync({ type: "restore" }),
    retryConfirmation: () => syncQuery.refetch(),
  };
}

/** The plans on sale, at the store's prices. */
export function useOffers() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["offers"],
    networkMode: "online",
    refetchOnReconnect: true,
    queryFn: async () => listOffers(await billing.products(), billing.storeName),
  });
}

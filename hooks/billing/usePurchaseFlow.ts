import { createBillingApi } from "@/services/billing/billingApi";
import { createPurchaseFlow } from "@/services/billing/purchaseFlow";
import { useServices, useSession } from "../contexts";
import { useSaveEntitlement } from "./useEntitlement";

export function usePurchaseFlow() {
  const { billing } = useServices();
  const { account, httpClient } = useSession();
  const saveEntitlement = useSaveEntitlement();
  const { submitReceipt } = createBillingApi(httpClient);
  return createPurchaseFlow({ billing, accountId: account.id, submitReceipt, saveEntitlement });
}

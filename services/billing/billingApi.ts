import type { AxiosInstance } from "axios";
import { receiptResponseSchema, type Receipt } from "@/domain/billing/receipt";
import { entitlementSchema } from "@/domain/entitlement";

export function createBillingApi(httpClient: AxiosInstance) {
  return {
    fetchEntitlement: async (signal: AbortSignal) =>
      entitlementSchema.parse((await httpClient.get("/entitlement", { signal })).data),
    submitReceipt: async (receipt: Receipt) =>
      receiptResponseSchema.parse((await httpClient.post("/purchases", receipt)).data),
  };
}

import type { Billing } from "@/services/billing/billing";

export function createStoredFlagBilling(): Billing {
  return {};
}

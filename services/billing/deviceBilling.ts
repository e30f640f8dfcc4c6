import type { Billing } from "./billing";

export function createDeviceBilling(): Billing {
  return {};
}

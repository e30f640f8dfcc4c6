import { Platform } from "react-native";
import { loadStoreBillingModule } from "@/modules/store-billing";
import type { Billing } from "./billing";
import { createStoreBilling } from "./storeBilling";

export function createDeviceBilling(): Billing {
  return createStoreBilling(loadStoreBillingModule(), Platform.OS === "ios" ? "apple" : "google");
}

import { RateLimitError } from "@/services/products/productClient";
import type { IconName } from "../ui/Icon";

type FailureDescription = { icon: IconName; title: string; detail: string };

/** What to tell the user when the product database gave no answer. */
export function describeLookupFailure(error: unknown, isOnline: boolean): FailureDescription {
  if (!isOnline) {
    return {
      icon: "cloud-off-outline",
      title: "Offline — try quick add",
      detail: "Your own foods, products you’ve used before and many US brands still work.",
    };
  }
  return {
    icon: "cloud-alert-outline",
    title: "Lookup unavailable",
    detail:
      error instanceof RateLimitError
        ? "That was a lot of lookups at once. Try again in a minute."
        : "Open Food Facts couldn’t be reached.",
  };
}

import { milliseconds } from "date-fns/milliseconds";
import type { FetchedPurchase } from "./billingClient";

export const RETRY_DELAY_MS = milliseconds({ minutes: 5 });

const PENDING_INTERVAL_MS = milliseconds({ hours: 1 });
const ROUTINE_INTERVAL_MS = milliseconds({ days: 1 });
/** The longest that either store keeps retrying a failed renewal. */
const RECOVERY_PERIOD_MS = milliseconds({ days: 60 });

/** When to ask the store about a purchase again, or `null` if no change is expected. */
export function getNextCheckTime(
  { status, expiresAt, acknowledge }: FetchedPurchase,
  nowMs: number,
): number | null {
  if (acknowledge) return nowMs + RETRY_DELAY_MS;
  if (status === "pending") return nowMs + PENDING_INTERVAL_MS;

  const routineCheckAt = nowMs + ROUTINE_INTERVAL_MS;
  if (status === "ended") {
    const canRecover = expiresAt !== null && nowMs < expiresAt + RECOVERY_PERIOD_MS;
    return canRecover ? routineCheckAt : null;
  }
  return Math.max(nowMs + RETRY_DELAY_MS, Math.min(routineCheckAt, expiresAt ?? Infinity));
}

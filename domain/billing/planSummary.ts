import { formatCalendarDate } from "../calendarDate";
import type { Entitlement } from "../entitlement";
import { FREE_HISTORY_DAYS, FREE_RECORD_LIMITS } from "../freeLimits";
import { getDateInZone } from "../timeZone";
import { PLAN_NAMES } from "./plans";

/** The line under the plan's name in Settings. */
export function describePlan(entitlement: Entitlement, timeZone: string, nowMs: number): string {
  const { tierSource, expiresAt, willRenew } = entitlement;
  if (tierSource === "none") {
    const { food, savedMeal } = FREE_RECORD_LIMITS;
    return `${FREE_HISTORY_DAYS} days of history, ${food} custom foods and ${savedMeal} saved meals`;
  }

  const planName = PLAN_NAMES[tierSource];
  if (expiresAt === null) return `${planName} · Yours for good`;
  if (expiresAt <= nowMs) return `${planName} · Waiting to hear from the store`;
  const date = formatCalendarDate(getDateInZone(expiresAt, timeZone), "d MMMM yyyy");
  return `${planName} · ${willRenew ? "Renews" : "Ends"} on ${date}`;
}

import {
  addCalendarDays,
  SUPPORTED_DATES,
  type CalendarDate,
  type DateRange,
} from "./calendarDate";
import type { Tier } from "./entitlement";

export const FREE_HISTORY_DAYS = 30;
export const FREE_RECORD_LIMITS = { food: 10, savedMeal: 5 } as const;

export type LimitedRecordKind = keyof typeof FREE_RECORD_LIMITS;

/** The limit or locked feature that opened the Paywall. */
export type PaywallReason =
  LimitedRecordKind | "history" | "progress" | "reports" | "adaptiveGoals" | "export";

const PAYWALL_HEADLINES: Record<PaywallReason, string> = {
  food: `Keep more than ${FREE_RECORD_LIMITS.food} custom foods`,
  savedMeal: `Keep more than ${FREE_RECORD_LIMITS.savedMeal} saved meals`,
  history: `Go back further than ${FREE_HISTORY_DAYS} days`,
  progress: "See what your diary says about you",
  reports: "Get your full report card",
  adaptiveGoals: "Let your goals follow your weight",
  export: "Take your diary anywhere",
};

/** The Paywall's first line. `reason` comes from the URL, so it may be anything. */
export function getPaywallHeadline(reason: unknown): string {
  const match = Object.entries(PAYWALL_HEADLINES).find(([knownReason]) => knownReason === reason);
  return match?.[1] ?? "Get more from every day you log";
}

/** `liveCount` is the number of records of `kind` that are not deleted. */
export function canCreateRecord(kind: LimitedRecordKind, liveCount: number, tier: Tier): boolean {
  return tier === "paid" || liveCount < FREE_RECORD_LIMITS[kind];
}

/** The days up to `today` that `tier` can see. */
export function getVisibleDates(tier: Tier, today: CalendarDate): DateRange {
  const from = tier === "paid" ? SUPPORTED_DATES.from : addCalendarDays(today, -FREE_HISTORY_DAYS);
  return { from, to: today };
}

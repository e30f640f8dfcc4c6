import { z } from "zod";
import {
  decideAdaptiveGoals,
  holdReasonSchema,
  type AdaptiveDecision,
  type GoalAdjustment,
  type HoldReason,
} from "@/domain/adaptiveGoals/adaptiveGoals";
import { calendarDateSchema, type CalendarDate } from "@/domain/calendarDate";
import { PROFILE_ID } from "@/domain/ids";
import type { Profile } from "@/domain/profile";
import { getProgressWindow } from "@/domain/progress/progressWindow";
import { createGoalChange } from "@/domain/sync/recordChanges";
import { getDateInZone } from "@/domain/timeZone";
import { getWeekStart } from "@/domain/week";
import type { AccountStore } from "./accountStore";
import { readExpenditureRecords } from "./expenditureRecords";
import { readGoals } from "./goals";
import { readLocalValue, writeLocalValue } from "./localValues";
import { findRecord } from "./recordReads";
import { writeRecords } from "./recordWrites";

/** The outcome of this device's latest check. `holdReason` is `null` unless the goals held. */
export const LAST_ADAPTIVE_CHECK = {
  name: "lastAdaptiveCheck",
  schema: z.object({ weekStart: calendarDateSchema, holdReason: holdReasonSchema.nullable() }),
};

async function saveCheck(
  store: AccountStore,
  weekStart: CalendarDate,
  holdReason: HoldReason | null,
): Promise<void> {
  const lastCheck = await readLocalValue(store, LAST_ADAPTIVE_CHECK);
  if (lastCheck?.weekStart === weekStart && lastCheck.holdReason === holdReason) return;
  await writeLocalValue(store, LAST_ADAPTIVE_CHECK, { weekStart, holdReason });
}

/** What adaptive goals would do on `today`, whether or not they are on. */
export async function readAdaptiveDecision(
  store: AccountStore,
  profile: Profile,
  today: CalendarDate,
): Promise<AdaptiveDecision> {
  const dates = { from: getProgressWindow(getWeekStart(today)).from, to: today };
  const records = await readExpenditureRecords(store, dates);
  const { goalHistory } = await readGoals(store, today);
  return decideAdaptiveGoals({ records, profile, goalHistory, today });
}

/**
 * Stores this week's adjustment if it is due, and returns it. `syncedAtMs` is the end of the last
 * completed sync. Every input comes from `store`, because cached queries may predate that sync.
 */
export async function applyAdaptiveGoals(
  store: AccountStore,
  syncedAtMs: number,
): Promise<GoalAdjustment | null> {
  const profile = await findRecord(store, "profile", PROFILE_ID);
  if (!profile?.adaptiveGoals) return null;
  const today = getDateInZone(store.getNowMs(), profile.timezone);
  const weekStart = getWeekStart(today);
  if (getDateInZone(syncedAtMs, profile.timezone) < weekStart) return null;

  const decision = await readAdaptiveDecision(store, profile, today);
  if (decision.action !== "adjust") {
    await saveCheck(store, weekStart, decision.action === "hold" ? decision.reason : null);
    return null;
  }
  await writeRecords(store, [createGoalChange(decision.goal)], { isAutomatic: true });
  return decision;
}

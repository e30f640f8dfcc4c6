import { z } from "zod";
import {
  decideAdaptiveGoals,
  holdReasonSchema,
  type GoalAdjustment,
  type HoldReason,
} from "@/domain/adaptiveGoals/adaptiveGoals";
import { calendarDateSchema, type CalendarDate } from "@/domain/calendarDate";
import { buildGoalHistory } from "@/domain/goal";
import { PROFILE_ID } from "@/domain/ids";
import { getProgressWindow } from "@/domain/progress/progressWindow";
import { createGoalChange } from "@/domain/sync/recordChanges";
import { getDateInZone } from "@/domain/timeZone";
import { getWeekStart } from "@/domain/week";
import type { AccountStore } from "./accountStore";
import { readExpenditureRecords } from "./expenditureRecords";
import { readLocalValue, writeLocalValue } from "./localValues";
import { findRecord, listRecords } from "./recordReads";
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

/**
 * Stores this week's adjustment if it is due, and returns it. `syncedAtMs` is the end of the last
 * completed sync. Every input comes from `store`, because cached queries may predate that sync.
 */
export async function applyAdaptiveGoals(
  store: AccountStore,
  syncedAtMs: number,
): Promise<GoalAdjustment | null> {
  const profile = await findRecord(store, "profile", PROFILE_ID);
  if (!profile) return null;
  const today = getDateInZone(store.getNowMs(), profile.timezone);
  const weekStart = getWeekStart(today);
  if (getDateInZone(syncedAtMs, profile.timezone) < weekStart) return null;

  const records = await readExpenditureRecords(store, getProgressWindow(weekStart), today);
  const goalHistory = buildGoalHistory(await listRecords(store, "goal"));
  if (!goalHistory) return null;

  const decision = decideAdaptiveGoals({ records, profile, goalHistory, today });
  if (decision.action !== "adjust") {
    await saveCheck(store, weekStart, decision.action === "hold" ? decision.reason : null);
    return null;
  }
  await writeRecords(store, [createGoalChange(decision.goal)], { isAutomatic: true });
  return decision;
}

import type { CalendarDate } from "@/domain/calendarDate";
import {
  buildGoalHistory,
  getGoalOnDate,
  hasSameValues,
  pickGoalValues,
  scheduleGoal,
  type Goal,
  type GoalValues,
} from "@/domain/goal";
import { deriveDatedId } from "@/domain/ids";
import { createGoalChange } from "@/domain/sync/recordChanges";
import { pickChangedFields, type RecordWrite } from "@/domain/sync/recordEdits";
import { runStoreTransaction, type AccountStore } from "./accountStore";
import { listDayTotals } from "./dayTotals";
import { listRecords } from "./recordReads";
import { writeRecords } from "./recordWrites";

/** `goals` also holds the adaptive goals that `goalHistory` drops. */
export async function readGoals(store: AccountStore, today: CalendarDate) {
  const goals = await listRecords(store, "goal");
  const goalHistory = buildGoalHistory(goals);
  if (!goalHistory) throw new Error(`accountKey ${store.accountKey} has no goal`);
  return { goals, goalHistory, currentGoal: getGoalOnDate(goalHistory, today) };
}

/** A goal dated later, by another time zone or a fast clock, would otherwise undo the change. */
function listLaterGoalDeletions(goals: Goal[], date: CalendarDate): RecordWrite[] {
  return goals
    .filter((goal) => goal.date > date)
    .map((goal) => ({ ...createGoalChange(goal), data: null }));
}

/** Applies the values that the user typed from `today` on. Unchanged values write nothing. */
export function saveGoalEdits(
  store: AccountStore,
  edits: Partial<GoalValues>,
  today: CalendarDate,
) {
  return runStoreTransaction(store, async (transactionStore) => {
    const { goals, currentGoal } = await readGoals(transactionStore, today);
    const goal: Goal = { ...pickGoalValues(currentGoal), ...edits, date: today, source: "manual" };
    if (hasSameValues(goal, currentGoal)) return;

    const storedGoal = goals.find(({ date }) => date === today) ?? { ...currentGoal, date: today };
    const fields = { ...pickChangedFields("goal", storedGoal, goal), source: goal.source };
    await writeRecords(transactionStore, [
      { kind: "goal", id: deriveDatedId("goal", today), fields, initial: goal },
      ...listLaterGoalDeletions(goals, today),
    ]);
  });
}

/**
 * Stores `values` as the user's choice for this week, which adaptive goals then leave alone.
 * Resolves to the stored goal, which starts tomorrow if it would make `today` unmet.
 */
export function acceptGoals(store: AccountStore, values: GoalValues, today: CalendarDate) {
  return runStoreTransaction(store, async (transactionStore): Promise<Goal> => {
    const { goals, currentGoal } = await readGoals(transactionStore, today);
    const days = await listDayTotals(transactionStore, { from: today, to: today });
    const goal: Goal = { ...scheduleGoal(values, currentGoal, days, today), source: "manual" };
    await writeRecords(transactionStore, [
      createGoalChange(goal),
      ...listLaterGoalDeletions(goals, goal.date),
    ]);
    return goal;
  });
}

import type { CalendarDate } from "./calendarDate";
import { getGoalOnDate, type GoalHistory } from "./goal";
import type { Nutrients } from "./nutrients";

/** The totals of a day with at least one entry. */
export type DayTotals = Nutrients & { date: CalendarDate };

export type DaySummary = DayTotals & { proteinGoalG: number; goalHit: boolean };

export function summarizeDay(totals: DayTotals, goalHistory: GoalHistory): DaySummary {
  const { proteinGoalG } = getGoalOnDate(goalHistory, totals.date);
  return { ...totals, proteinGoalG, goalHit: totals.proteinG >= proteinGoalG };
}

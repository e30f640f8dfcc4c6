import type { CalendarDate } from "@/domain/calendarDate";
import type { GoalProgress } from "@/domain/widgetSnapshot";
import { buildGoal } from "./records";

/** A diary with one logged day, and goals of 150 g and 2,400 kcal. */
export function buildGoalProgress(date: CalendarDate, proteinG: number, kcal = 816): GoalProgress {
  return {
    days: [{ date, proteinG, kcal, carbG: 0, fatG: 0 }],
    goalHistory: [buildGoal("2026-01-01")],
  };
}

import type { CalendarDate } from "@/domain/calendarDate";
import type { GlanceDiary } from "@/domain/glance/snapshot";
import { buildGoal } from "./records";

/** A diary with one logged day, and goals of 150 g and 2,400 kcal. */
export function buildGlanceDiary(date: CalendarDate, proteinG: number, kcal = 816): GlanceDiary {
  return {
    days: [{ date, proteinG, kcal, carbG: 0, fatG: 0 }],
    goalHistory: [buildGoal("2026-01-01")],
  };
}

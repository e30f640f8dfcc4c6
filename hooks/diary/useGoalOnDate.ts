import type { CalendarDate } from "@/domain/calendarDate";
import { getGoalOnDate, type Goal } from "@/domain/goal";
import { useDiary } from "../contexts";

export function useGoalOnDate(date: CalendarDate): Goal {
  return getGoalOnDate(useDiary().goalHistory, date);
}

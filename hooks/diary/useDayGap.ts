import { formatRelativeDay, type CalendarDate } from "@/domain/calendarDate";
import { calculateGap, describeGap } from "@/domain/daySummary";
import { useDiary } from "../contexts";
import { useDayEntries } from "./useDayEntries";
import { useGoalOnDate } from "./useGoalOnDate";

/** What is left of the goals of `date`. `gapText` names the day unless it is today. */
export function useDayGap(date: CalendarDate) {
  const { today } = useDiary();
  const { data: day, isError, refetch } = useDayEntries(date);
  const goal = useGoalOnDate(date);
  const gap = day?.date === date ? calculateGap(day.totals, goal) : undefined;
  const dayPrefix = date === today ? "" : `${formatRelativeDay(date, today)} · `;
  return { gap, gapText: gap && dayPrefix + describeGap(gap), isError, refetch };
}

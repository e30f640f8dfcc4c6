import { readStreakEndingOn } from "@/db/streak";
import { addCalendarDays, SUPPORTED_DATES } from "@/domain/calendarDate";
import { summarizeDay } from "@/domain/daySummary";
import { getCurrentStreak } from "@/domain/streak";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";
import { useDayEntries } from "./useDayEntries";

export function useStreak(): number | undefined {
  const { goalHistory, today } = useDiary();
  const yesterday = addCalendarDays(today, -1);
  const { data: day } = useDayEntries(today);
  const { data: streakEndingYesterday } = useStoreQuery({
    key: ["streak", goalHistory],
    topics: ["entry"],
    dates: { from: SUPPORTED_DATES.from, to: yesterday },
    read: (store) => readStreakEndingOn(store, goalHistory, yesterday),
  });

  if (day?.date !== today || streakEndingYesterday === undefined) return undefined;
  const { goalHit } = summarizeDay({ ...day.totals, date: today }, goalHistory);
  return getCurrentStreak(streakEndingYesterday, goalHit);
}

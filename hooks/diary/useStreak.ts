import { readStreakEndingOn } from "@/db/streak";
import { addCalendarDays, SUPPORTED_DATES, type CalendarDate } from "@/domain/calendarDate";
import { summarizeDay } from "@/domain/daySummary";
import { getCurrentStreak } from "@/domain/streak";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";
import { useDayEntries } from "./useDayEntries";

/** The streak while `date` is in progress. Logging on `date` does not re-read the days before it. */
function useStreakOnDate(date: CalendarDate): number | undefined {
  const { goalHistory } = useDiary();
  const previousDate = addCalendarDays(date, -1);
  const { data: day } = useDayEntries(date);
  const { data: previousStreak } = useStoreQuery({
    key: ["streak", goalHistory],
    topics: ["entry"],
    dates: { from: SUPPORTED_DATES.from, to: previousDate },
    read: (store) => readStreakEndingOn(store, goalHistory, previousDate),
  });

  if (day?.date !== date || previousStreak === undefined) return undefined;
  const { goalHit } = summarizeDay({ ...day.totals, date }, goalHistory);
  return getCurrentStreak(previousStreak, goalHit);
}

/** A day that was met before a westward time-zone switch still counts. Planned days never do. */
export function useStreak(): number | undefined {
  const { today, latestStartedDate } = useDiary();
  const todayStreak = useStreakOnDate(today);
  const latestStreak = useStreakOnDate(latestStartedDate);
  if (todayStreak === undefined || latestStreak === undefined) return undefined;
  return Math.max(todayStreak, latestStreak);
}

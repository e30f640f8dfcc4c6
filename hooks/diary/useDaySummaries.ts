import { useMemo } from "react";
import { listDayTotals } from "@/db/dayTotals";
import { addCalendarDays, type CalendarDate, type DateRange } from "@/domain/calendarDate";
import { getDayProgress, summarizeDay } from "@/domain/daySummary";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";

/** The logged days within `dates`, oldest first, each judged by the goal in force on it. */
export function useDaySummaries(dates: DateRange) {
  const { goalHistory } = useDiary();
  const {
    data: days,
    isError,
    refetch,
  } = useStoreQuery({
    key: ["dayTotals"],
    topics: ["entry"],
    dates,
    read: (store) => listDayTotals(store, dates),
  });
  const data = useMemo(
    () => days?.map((day) => summarizeDay(day, goalHistory)),
    [days, goalHistory],
  );
  return { data, isError, refetch };
}

/** Returns a function from a date within `dates` to its progress. Hidden history counts as empty. */
export function useDayProgress(dates: DateRange) {
  const diary = useDiary();
  const { data = [] } = useDaySummaries({ from: addCalendarDays(dates.from, -1), to: dates.to });
  const summaries = data.filter(({ date }) => date >= diary.visibleDates.from);
  return (date: CalendarDate) => getDayProgress(summaries, date, diary);
}

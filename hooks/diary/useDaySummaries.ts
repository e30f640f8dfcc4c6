import { useMemo } from "react";
import { listDayTotals } from "@/db/dayTotals";
import type { DateRange } from "@/domain/calendarDate";
import { summarizeDay } from "@/domain/daySummary";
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

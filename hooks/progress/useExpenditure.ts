import { useMemo } from "react";
import { readExpenditureRecords } from "@/db/expenditureRecords";
import type { CalendarDate } from "@/domain/calendarDate";
import { calculateExpenditure } from "@/domain/progress/expenditure";
import {
  getExpenditureHistoryStart,
  listWeeklyEstimates,
} from "@/domain/progress/expenditureHistory";
import { calculateWeightTrend } from "@/domain/progress/weightTrend";
import { getWeekStart } from "@/domain/week";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";

export type ExpenditureDetails = NonNullable<ReturnType<typeof useExpenditure>["data"]>;

/** The expenditure as it stood on `date`, a day of the current week, and in the weeks before. */
export function useExpenditure(date: CalendarDate) {
  const { profile, today } = useDiary();
  const dates = { from: getExpenditureHistoryStart(getWeekStart(today)), to: today };
  const {
    data: records,
    isError,
    refetch,
  } = useStoreQuery({
    key: ["expenditureRecords", dates],
    topics: ["entry", "weight", "excludedDay"],
    read: (store) => readExpenditureRecords(store, dates),
  });
  const data = useMemo(
    () =>
      records && {
        ...calculateExpenditure(records, profile, date),
        weeklyEstimates: listWeeklyEstimates(records, profile, date),
        trendKg: calculateWeightTrend(records.weighIns, date)?.currentKg ?? null,
      },
    [records, profile, date],
  );
  return { data, isError, refetch };
}

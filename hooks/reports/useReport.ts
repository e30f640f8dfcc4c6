import { useMemo } from "react";
import type { AccountStore } from "@/db/accountStore";
import { listDayFibre, listProteinSources } from "@/db/foodTotals";
import { readLoggedDays } from "@/db/loggedDays";
import { listMealProtein } from "@/db/mealProtein";
import { listTrendWeighIns } from "@/db/weighIns";
import type { CalendarDate } from "@/domain/calendarDate";
import { selectCountedDays } from "@/domain/progress/countedDays";
import { describeHitChange } from "@/domain/reports/comparison";
import { calculateFibreAverage, calculateMacroSplit } from "@/domain/reports/macroSplit";
import { listObservations } from "@/domain/reports/observations";
import { getElapsedDates, getPreviousPeriod, type Period } from "@/domain/reports/period";
import { buildReport } from "@/domain/reports/report";
import { useDiary } from "../contexts";
import { useDiaryDays } from "../progress/useDiaryDays";
import { useStoreQuery } from "../useStoreQuery";

const PROTEIN_SOURCE_COUNT = 5;

export type ReportDetails = NonNullable<ReturnType<typeof useReport>["data"]>;

/** Every read ends on `today`, because planned food counts for nothing. */
async function readReportRecords(store: AccountStore, period: Period, today: CalendarDate) {
  const dates = getElapsedDates(period, today);
  const bothPeriods = { from: getPreviousPeriod(period).from, to: dates.to };
  const [loggedDays, weighIns, mealDays, fibreDays, proteinSources] = await Promise.all([
    readLoggedDays(store, bothPeriods),
    listTrendWeighIns(store, bothPeriods),
    listMealProtein(store, dates),
    listDayFibre(store, dates),
    listProteinSources(store, dates, PROTEIN_SOURCE_COUNT),
  ]);
  return { period, loggedDays, weighIns, mealDays, fibreDays, proteinSources };
}

/** While another period loads, `data` stays that of the last one. */
export function useReport(requestedPeriod: Period) {
  const { today } = useDiary();
  const {
    data: records,
    isError,
    refetch,
  } = useStoreQuery({
    key: ["reportRecords", requestedPeriod, today],
    topics: ["entry", "weight"],
    keepsPreviousData: true,
    read: (store) => readReportRecords(store, requestedPeriod, today),
  });
  const diaryDays = useDiaryDays(records?.loggedDays);

  const data = useMemo(() => {
    if (!records || !diaryDays) return undefined;
    const { period, weighIns, mealDays, fibreDays, proteinSources } = records;
    const report = buildReport(period, diaryDays, weighIns);
    const previousReport = buildReport(getPreviousPeriod(period), diaryDays, weighIns);
    const { loggedDays } = selectCountedDays(diaryDays, period);
    return {
      report,
      diaryDays,
      proteinSources,
      hitChangeText: describeHitChange(report, previousReport),
      macroSplit: calculateMacroSplit(loggedDays),
      fibre: calculateFibreAverage(loggedDays, fibreDays),
      observations: listObservations(report, previousReport, diaryDays, mealDays),
    };
  }, [records, diaryDays]);
  return { data, isError, refetch };
}

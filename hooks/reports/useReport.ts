import { useMemo } from "react";
import type { AccountStore } from "@/db/accountStore";
import { readLoggedDays } from "@/db/loggedDays";
import { listMealProtein } from "@/db/mealProtein";
import { listTrendWeighIns } from "@/db/weighIns";
import { describeHitChange, describeProteinChange } from "@/domain/reports/comparison";
import { listObservations } from "@/domain/reports/observations";
import { getPreviousPeriod, type Period } from "@/domain/reports/period";
import { describeProteinGoals, listProteinBars } from "@/domain/reports/proteinBars";
import { buildReport } from "@/domain/reports/report";
import { useDiaryDays } from "../progress/useDiaryDays";
import { useStoreQuery } from "../useStoreQuery";

export type ReportDetails = NonNullable<ReturnType<typeof useReport>["data"]>;

async function readReportRecords(store: AccountStore, period: Period) {
  const bothPeriods = { from: getPreviousPeriod(period).from, to: period.to };
  const [loggedDays, weighIns, mealDays] = await Promise.all([
    readLoggedDays(store, bothPeriods),
    listTrendWeighIns(store, bothPeriods),
    listMealProtein(store, period),
  ]);
  return { period, loggedDays, weighIns, mealDays };
}

/** While another period loads, `data` stays that of the last one. */
export function useReport(requestedPeriod: Period) {
  const {
    data: records,
    isError,
    refetch,
  } = useStoreQuery({
    key: ["reportRecords", requestedPeriod],
    topics: ["entry", "weight"],
    keepsPreviousData: true,
    read: (store) => readReportRecords(store, requestedPeriod),
  });
  const diaryDays = useDiaryDays(records?.loggedDays);

  const data = useMemo(() => {
    if (!records || !diaryDays) return undefined;
    const { period, weighIns, mealDays } = records;
    const report = buildReport(period, diaryDays, weighIns);
    const previousReport = buildReport(getPreviousPeriod(period), diaryDays, weighIns);
    return {
      report,
      diaryStart: diaryDays.diaryDates.from,
      hitChangeText: describeHitChange(report, previousReport),
      bars: listProteinBars(period, diaryDays),
      goalText: describeProteinGoals(period, diaryDays),
      observations: [
        describeProteinChange(report, previousReport),
        ...listObservations(period, diaryDays, mealDays),
      ].filter((sentence) => sentence !== null),
    };
  }, [records, diaryDays]);
  return { data, isError, refetch };
}

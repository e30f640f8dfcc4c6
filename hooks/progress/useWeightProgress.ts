import { useMemo } from "react";
import { listTrendWeighIns } from "@/db/weighIns";
import type { DateRange } from "@/domain/calendarDate";
import { projectTargetDate } from "@/domain/progress/projection";
import { buildWeightSeries } from "@/domain/progress/weightSeries";
import { calculateWeightTrend } from "@/domain/progress/weightTrend";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";

export type WeightProgress = NonNullable<ReturnType<typeof useWeightProgress>["data"]>;

/** `dates` ends today. `data` is `null` without a weigh-in, and has no projection on the free tier. */
export function useWeightProgress(dates: DateRange) {
  const { tier, profile, visibleDates } = useDiary();
  const targetKg = profile.targetWeightKg;
  const {
    data: records,
    isError,
    refetch,
  } = useStoreQuery({
    key: ["trendWeighIns", dates],
    topics: ["weight"],
    keepsPreviousData: tier === "paid",
    read: async (store) => ({ dates, weighIns: await listTrendWeighIns(store, dates) }),
  });

  const data = useMemo(() => {
    if (!records) return undefined;
    const today = records.dates.to;
    const trend = calculateWeightTrend(records.weighIns, today);
    if (!trend) return null;
    const projection = tier === "paid" ? projectTargetDate(trend, profile, today) : null;
    return {
      trend,
      projection,
      series: buildWeightSeries({ ...records, trend, targetKg, projection }),
      latestWeighIn: records.weighIns.findLast(({ date }) => date >= visibleDates.from),
    };
  }, [records, tier, profile, targetKg, visibleDates.from]);
  return { data, isError, refetch };
}

import { readLoggedDays } from "@/db/loggedDays";
import { getConsistencyDates, listConsistencyInsights } from "@/domain/progress/consistency";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";
import { useDiaryDays } from "./useDiaryDays";

export function useConsistency() {
  const { today } = useDiary();
  const dates = getConsistencyDates(today);
  const {
    data: loggedDays,
    isError,
    refetch,
  } = useStoreQuery({
    key: ["loggedDays", dates],
    topics: ["entry"],
    read: (store) => readLoggedDays(store, dates),
  });
  const diaryDays = useDiaryDays(loggedDays);
  const data = diaryDays && listConsistencyInsights(diaryDays);
  return { data, isError, refetch };
}

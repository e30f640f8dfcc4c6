import { readLoggedDays } from "@/db/loggedDays";
import { addCalendarDays } from "@/domain/calendarDate";
import { CONSISTENCY_WEEKS, listConsistencyInsights } from "@/domain/progress/consistency";
import { selectCountedDays } from "@/domain/progress/countedDays";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";
import { useDiaryDays } from "./useDiaryDays";

export function useConsistency() {
  const { today } = useDiary();
  const dates = { from: addCalendarDays(today, -CONSISTENCY_WEEKS * 7), to: today };
  const { data: loggedDays, isError, refetch } = useStoreQuery({
    key: ["loggedDays", dates],
    topics: ["entry"],
    read: (store) => readLoggedDays(store, dates),
  });
  const diaryDays = useDiaryDays(loggedDays);
  const data = diaryDays && listConsistencyInsights(selectCountedDays(diaryDays, dates));
  return { data, isError, refetch };
}

import { useMemo } from "react";
import { readExpenditureRecords } from "@/db/expenditureRecords";
import { calculateExpenditure } from "@/domain/progress/expenditure";
import { getProgressWindow } from "@/domain/progress/progressWindow";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";

export function useExpenditure() {
  const { profile, today } = useDiary();
  const {
    data: records,
    isError,
    refetch,
  } = useStoreQuery({
    key: ["expenditureRecords", today],
    topics: ["entry", "weight", "excludedDay"],
    read: (store) =>
      readExpenditureRecords(store, { from: getProgressWindow(today).from, to: today }),
  });
  const data = useMemo(
    () => records && calculateExpenditure(records, profile, today),
    [records, profile, today],
  );
  return { data, isError, refetch };
}

import { useMemo, useState } from "react";
import { readExistingDates } from "@/db/import/saveImport";
import { SUPPORTED_DATES } from "@/domain/calendarDate";
import {
  createImportPreview,
  findWeightWithoutUnit,
  guessWeightUnit,
  selectImportedData,
} from "@/domain/import/importPreview";
import type { History } from "@/domain/import/readHistory";
import { useDiary } from "../contexts";
import { useStoreQuery } from "../useStoreQuery";

/** What importing `history` would do, given the user's answers and what their diary already has. */
export function useImportPreview(history: History) {
  const { profile } = useDiary();
  const [chosenUnit, chooseUnit] = useState<"kg" | "lb">();
  const [replacesExisting, setReplacesExisting] = useState(false);

  const lastWeight = findWeightWithoutUnit(history)?.value;
  const unitQuestion =
    lastWeight === undefined
      ? null
      : {
          lastWeight,
          unit: chosenUnit ?? guessWeightUnit(lastWeight, profile.targetWeightKg),
          chooseUnit,
        };
  const weightUnit = unitQuestion?.unit ?? history.mentionedWeightUnit ?? "kg";
  const preview = useMemo(() => createImportPreview(history, weightUnit), [history, weightUnit]);

  const existingQuery = useStoreQuery({
    key: ["existingDates"],
    topics: ["entry", "weight"],
    isUncached: true,
    read: (store) => readExistingDates(store, SUPPORTED_DATES),
  });
  const allCounts = { dayCount: preview.days.length, weighInCount: preview.weighIns.length };
  const newData = existingQuery.data && selectImportedData(preview, existingQuery.data, false);
  const newCounts = {
    dayCount: newData?.days.length ?? 0,
    weighInCount: newData?.weighIns.length ?? 0,
  };

  return {
    preview,
    unitQuestion,
    replacesExisting,
    setReplacesExisting,
    existingQuery,
    importedCounts: replacesExisting ? allCounts : newCounts,
    existingCounts: {
      dayCount: allCounts.dayCount - newCounts.dayCount,
      weighInCount: allCounts.weighInCount - newCounts.weighInCount,
    },
  };
}

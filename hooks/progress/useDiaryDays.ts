import { useMemo } from "react";
import type { LoggedDays } from "@/db/loggedDays";
import { summarizeDay } from "@/domain/daySummary";
import { getDiaryStart, type DiaryDays } from "@/domain/progress/countedDays";
import { useDiary } from "../contexts";

/** Judges each of `loggedDays` by the goal in force on it, and adds the diary's span. */
export function useDiaryDays(loggedDays: LoggedDays | undefined): DiaryDays | undefined {
  const { profile, goalHistory, today } = useDiary();
  return useMemo(
    () =>
      loggedDays && {
        days: loggedDays.days.map((day) => summarizeDay(day, goalHistory)),
        goalHistory,
        diaryDates: { from: getDiaryStart(profile, loggedDays.firstEntryDate), to: today },
      },
    [loggedDays, profile, goalHistory, today],
  );
}

import { addCalendarDays, listDates, type CalendarDate } from "@/domain/calendarDate";
import { summarizeDay, type DayTotals } from "@/domain/daySummary";
import { roundHalfUp } from "@/domain/numbers";
import type { DiaryDays } from "@/domain/progress/countedDays";
import type { RecordChange } from "@/domain/sync/record";
import { createGoalChange, createWeighInChange } from "@/domain/sync/recordChanges";
import type { WeighIn } from "@/domain/weighIn";
import { buildGoal, buildQuickEntry, createEntryChange } from "./records";

const CUT_DAYS = 120;

function listDatesEndingOn(lastDate: CalendarDate, dayCount: number): CalendarDate[] {
  return listDates({ from: addCalendarDays(lastDate, 1 - dayCount), to: lastDate });
}

/** Daily weigh-ins that start at `firstKg` and change by `kgPerDay`. */
export function buildLinearWeighIns(
  lastDate: CalendarDate,
  dayCount: number,
  firstKg: number,
  kgPerDay = 0,
): WeighIn[] {
  return listDatesEndingOn(lastDate, dayCount).map((date, index) => ({
    date,
    kg: roundHalfUp(firstKg + kgPerDay * index, 3),
  }));
}

/** Daily weigh-ins that start at 90 kg and fall by 0.05 kg a day. */
export function buildFallingWeighIns(lastDate: CalendarDate, dayCount = CUT_DAYS): WeighIn[] {
  return buildLinearWeighIns(lastDate, dayCount, 90, -0.05);
}

export function buildIntakeDays(lastDate: CalendarDate, dayCount = 28, kcal = 2500): DayTotals[] {
  return listDatesEndingOn(lastDate, dayCount).map((date) => ({
    date,
    kcal,
    proteinG: 150,
    carbG: 0,
    fatG: 0,
  }));
}

/** A diary with a goal of 150 g whose last value is today's protein. `null` is a day not logged. */
export function buildDiaryDays(
  startDate: CalendarDate,
  dailyProteinG: (number | null)[],
  kcal = 2400,
): DiaryDays {
  const days = dailyProteinG.flatMap((proteinG, index) => {
    if (proteinG === null) return [];
    const totals = {
      date: addCalendarDays(startDate, index),
      proteinG,
      kcal,
      carbG: 0,
      fatG: 0,
    };
    return summarizeDay(totals, [buildGoal(startDate)]);
  });
  return {
    days,
    goalHistory: [buildGoal(startDate)],
    diaryDates: { from: startDate, to: addCalendarDays(startDate, dailyProteinG.length - 1) },
  };
}

type CutOptions = { days?: DayTotals[]; weighIns?: WeighIn[] };

/** A goal, 120 falling weigh-ins and 28 days of 2,500 kcal up to `lastDate`: 2,885 kcal expended. */
export function buildCutRecords(
  lastDate: CalendarDate,
  { days = buildIntakeDays(lastDate), weighIns = buildFallingWeighIns(lastDate) }: CutOptions = {},
): RecordChange[] {
  return [
    createGoalChange(buildGoal(addCalendarDays(lastDate, -CUT_DAYS))),
    ...weighIns.map(createWeighInChange),
    ...days.map((day) => createEntryChange(buildQuickEntry(day.date, day))),
  ];
}

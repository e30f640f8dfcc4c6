import { addCalendarDays, fromEpochDay, isDateInRange, type DateRange } from "../calendarDate";
import { calculateHitPercent, selectCountedDays, type DiaryDays } from "../progress/countedDays";
import { calculateTrendPoints, selectPoints } from "../progress/weightTrend";
import type { WeighIn } from "../weighIn";
import { getElapsedDates, type Period } from "./period";
import { calculateDailyAverage, type DailyAverage } from "./reportBars";

export type Grade = "A" | "B" | "C" | "D" | "F";

const GRADE_THRESHOLDS: { grade: Grade; minPercent: number }[] = [
  { grade: "A", minPercent: 85 },
  { grade: "B", minPercent: 70 },
  { grade: "C", minPercent: 55 },
  { grade: "D", minPercent: 40 },
];

export type Report = {
  period: Period;
  /** `null` with no day to count. */
  grade: Grade | null;
  /** The days that the grade counts; see `selectCountedDays`. */
  daysInPeriod: number;
  goalHitDays: number;
  daysLogged: number;
  /** Over the logged days that the grade counts; `null` without any. */
  protein: DailyAverage | null;
  calories: DailyAverage | null;
  /** The trend's change; `null` unless the period has a weigh-in that follows another. */
  weightChangeKg: number | null;
};

export function calculateGrade(goalHitDays: number, daysInPeriod: number): Grade | null {
  if (daysInPeriod === 0) return null;
  const percent = calculateHitPercent(goalHitDays, daysInPeriod);
  return GRADE_THRESHOLDS.find(({ minPercent }) => percent >= minPercent)?.grade ?? "F";
}

/** Starts from the day before `dates`, so that the changes of consecutive periods add up. */
function calculateWeightChange(weighIns: WeighIn[], dates: DateRange): number | null {
  const points = selectPoints(calculateTrendPoints(weighIns, dates.to), {
    from: addCalendarDays(dates.from, -1),
    to: dates.to,
  });
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return null;
  const laterDates = { from: fromEpochDay(firstPoint.epochDay + 1), to: dates.to };
  const hasLaterWeighIn = weighIns.some(({ date }) => isDateInRange(date, laterDates));
  return hasLaterWeighIn ? lastPoint.kg - firstPoint.kg : null;
}

/** `weighIns` is oldest first, with the history that the trend needs. */
export function buildReport(period: Period, diaryDays: DiaryDays, weighIns: WeighIn[]): Report {
  const elapsedDates = getElapsedDates(period, diaryDays.diaryDates.to);
  const { dates, loggedDays, hitDates } = selectCountedDays(diaryDays, period);
  return {
    period,
    grade: calculateGrade(hitDates.size, dates.length),
    daysInPeriod: dates.length,
    goalHitDays: hitDates.size,
    daysLogged: diaryDays.days.filter(({ date }) => isDateInRange(date, elapsedDates)).length,
    protein: calculateDailyAverage("proteinG", loggedDays, diaryDays.goalHistory),
    calories: calculateDailyAverage("kcal", loggedDays, diaryDays.goalHistory),
    weightChangeKg: calculateWeightChange(weighIns, elapsedDates),
  };
}

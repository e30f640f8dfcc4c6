import { formatCalendarDate, isDateInRange, listDates, type DateRange } from "../calendarDate";
import type { DaySummary } from "../daySummary";
import { formatNumber } from "../numbers";
import { getProteinProgress, sumGrams, type ProteinProgress } from "../nutrients";
import { selectCountedDays, type DiaryDays } from "../progress/countedDays";
import { calculateMean } from "../progress/statistics";
import { getWeekdayIndex } from "../week";
import { getPeriod, type Period } from "./period";

/** A week's label is wider than its bar, so the bars at either end have none. */
const LABELED_WEEK_INDEXES = [1, 6, 11];

export type ProteinBar = {
  /** For screen readers: "Monday", "4 January" or "Week of 4 January". */
  name: string;
  axisLabel: string | null;
  /** The mean of the bar's logged days against their mean goal; `null` without any. */
  progress: ProteinProgress | null;
};

function calculateProgress(days: DaySummary[], dates: DateRange): ProteinProgress | null {
  const barDays = days.filter(({ date }) => isDateInRange(date, dates));
  if (barDays.length === 0) return null;
  return getProteinProgress(
    sumGrams(barDays.map((day) => day.proteinG)) / barDays.length,
    calculateMean(barDays.map((day) => day.proteinGoalG)),
  );
}

function listDayBars(period: Period, { days }: DiaryDays): ProteinBar[] {
  return listDates(period).map((date) => {
    const progress = calculateProgress(days, { from: date, to: date });
    if (period.kind === "week") {
      const name = formatCalendarDate(date, "EEEE");
      return { name, axisLabel: name.charAt(0), progress };
    }
    const axisLabel = getWeekdayIndex(date) === 0 ? formatCalendarDate(date, "d") : null;
    return { name: formatCalendarDate(date, "d MMMM"), axisLabel, progress };
  });
}

function listWeekBars(period: Period, diaryDays: DiaryDays): ProteinBar[] {
  const { loggedDays } = selectCountedDays(diaryDays, period);
  return listDates(period)
    .filter((date) => date === period.from || getWeekdayIndex(date) === 0)
    .map((date, index) => ({
      name: `Week of ${formatCalendarDate(date, "d MMMM")}`,
      axisLabel: LABELED_WEEK_INDEXES.includes(index) ? formatCalendarDate(date, "d MMM") : null,
      progress: calculateProgress(loggedDays, getPeriod("week", date)),
    }));
}

/** One bar a day, or one a week for a quarter. */
export function listProteinBars(period: Period, diaryDays: DiaryDays): ProteinBar[] {
  return period.kind === "quarter"
    ? listWeekBars(period, diaryDays)
    : listDayBars(period, diaryDays);
}

/** What a screen reader says in place of the bars. Bars with nothing logged are left out. */
export function describeProteinBars(bars: ProteinBar[]): string {
  return bars
    .flatMap(({ name, progress }) => {
      if (!progress) return [];
      return `${name}: ${formatNumber(progress.loggedG)} g${progress.isGoalMet ? ", goal met" : ""}.`;
    })
    .join(" ");
}

/** "Goal 150 g", or "Goal 150–164 g" when it changed. `null` when `period` has no logged day. */
export function describeProteinGoals(period: Period, { days }: DiaryDays): string | null {
  const goalsG = days
    .filter(({ date }) => isDateInRange(date, period))
    .map((day) => day.proteinGoalG);
  if (goalsG.length === 0) return null;
  const [minG, maxG] = [Math.min(...goalsG), Math.max(...goalsG)];
  return minG === maxG ? `Goal ${minG} g` : `Goal ${minG}–${maxG} g`;
}

import {
  formatCalendarDate,
  formatWeekday,
  isDateInRange,
  listDates,
  type CalendarDate,
} from "../calendarDate";
import type { DayTotals } from "../daySummary";
import { getGoalOnDate, type GoalHistory } from "../goal";
import { formatNumber, roundHalfUp } from "../numbers";
import { sumGrams } from "../nutrients";
import { selectCountedDays, type DiaryDays } from "../progress/countedDays";
import { calculateMean } from "../statistics";
import { getWeekdayIndex } from "../week";
import { getPeriod, type Period } from "./period";

/** A week's label is wider than its bar, so the bars at either end have none. */
const LABELED_WEEK_INDEXES = [1, 6, 11];

export const BAR_METRICS = {
  proteinG: { label: "Protein", unit: "g", goalKey: "proteinGoalG" },
  kcal: { label: "Calories", unit: "kcal", goalKey: "kcalGoal" },
} as const;

export type BarMetric = keyof typeof BAR_METRICS;

/** Whole numbers for display. Only protein has a goal to meet. */
export type DailyAverage = { value: number; goal: number; isGoalMet: boolean };

export type ReportBar = Omit<DailyAverage, "value"> & {
  /** The bar's day, or the first day of its week within the quarter. */
  date: CalendarDate;
  /** "Monday", "4 January" or "Week of 4 January". */
  name: string;
  axisLabel: string | null;
  /** `null` without a logged day. */
  value: number | null;
};

/** The mean of `days` against their mean goal, or `null` without days. An unmet goal never looks met. */
export function calculateDailyAverage(
  metric: BarMetric,
  days: DayTotals[],
  goalHistory: GoalHistory,
): DailyAverage | null {
  if (days.length === 0) return null;
  const value = sumGrams(days.map((day) => day[metric])) / days.length;
  const goal = calculateMean(
    days.map(({ date }) => getGoalOnDate(goalHistory, date)[BAR_METRICS[metric].goalKey]),
  );
  if (metric === "kcal")
    return { value: roundHalfUp(value), goal: roundHalfUp(goal), isGoalMet: false };

  const isGoalMet = value >= goal;
  return {
    value: Math.floor(value),
    goal: isGoalMet ? Math.floor(goal) : Math.ceil(goal),
    isGoalMet,
  };
}

/** One bar a day, or one a week for a quarter. */
export function listReportBars(
  metric: BarMetric,
  period: Period,
  diaryDays: DiaryDays,
): ReportBar[] {
  const { days, goalHistory } = diaryDays;

  function calculateBarValues(date: CalendarDate, barDays: DayTotals[]) {
    const goal = getGoalOnDate(goalHistory, date)[BAR_METRICS[metric].goalKey];
    const average = calculateDailyAverage(metric, barDays, goalHistory);
    return { date, ...(average ?? { value: null, goal, isGoalMet: false }) };
  }

  if (period.kind === "quarter") {
    const { loggedDays } = selectCountedDays(diaryDays, period);
    const weekStarts = listDates(period).filter(
      (date) => date === period.from || getWeekdayIndex(date) === 0,
    );
    return weekStarts.map((date, index) => {
      const week = getPeriod("week", date);
      const weekDays = loggedDays.filter((day) => isDateInRange(day.date, week));
      return {
        ...calculateBarValues(date, weekDays),
        name: `Week of ${formatCalendarDate(date, "d MMMM")}`,
        axisLabel: LABELED_WEEK_INDEXES.includes(index) ? formatCalendarDate(date, "d MMM") : null,
      };
    });
  }

  return listDates(period).map((date) => {
    const barDays = days.filter((day) => day.date === date);
    const bar = calculateBarValues(date, barDays);
    if (period.kind === "week") {
      const name = formatWeekday(date);
      return { ...bar, name, axisLabel: name.charAt(0) };
    }
    const axisLabel = getWeekdayIndex(date) === 0 ? formatCalendarDate(date, "d") : null;
    return { ...bar, name: formatCalendarDate(date, "d MMMM"), axisLabel };
  });
}

/** "118 of 150 g". */
export function describeBarValue({ value, goal }: ReportBar, metric: BarMetric): string {
  if (value === null) return "Nothing logged";
  return `${formatNumber(value)} of ${formatNumber(goal)} ${BAR_METRICS[metric].unit}`;
}

/** What a screen reader says in place of the bars. Bars with nothing logged are left out. */
export function describeBars(bars: ReportBar[], metric: BarMetric): string {
  return bars
    .flatMap(({ name, value, isGoalMet }) => {
      if (value === null) return [];
      return `${name}: ${formatNumber(value)} ${BAR_METRICS[metric].unit}${isGoalMet ? ", goal met" : ""}.`;
    })
    .join(" ");
}

/** "Goal 150 g", or "Goal 150–164 g" when it changed. */
export function describeBarGoals(bars: ReportBar[], metric: BarMetric): string {
  const goals = bars.map((bar) => bar.goal);
  const [minText, maxText] = [formatNumber(Math.min(...goals)), formatNumber(Math.max(...goals))];
  const goalText = minText === maxText ? minText : `${minText}–${maxText}`;
  return `Goal ${goalText} ${BAR_METRICS[metric].unit}`;
}

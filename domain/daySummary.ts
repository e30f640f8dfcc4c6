import { addCalendarDays, type CalendarDate } from "./calendarDate";
import { getGoalOnDate, type GoalHistory, type GoalValues } from "./goal";
import { formatGrams, formatKcal, sumGrams, type Nutrients } from "./nutrients";

/** The totals of a day with at least one entry. */
export type DayTotals = Nutrients & { date: CalendarDate };

export type DaySummary = DayTotals & { proteinGoalG: number; goalHit: boolean };

export function summarizeDay(totals: DayTotals, goalHistory: GoalHistory): DaySummary {
  const { proteinGoalG } = getGoalOnDate(goalHistory, totals.date);
  return { ...totals, proteinGoalG, goalHit: totals.proteinG >= proteinGoalG };
}

/** A day as the week's rings and the calendars show it. */
export type DayProgress = {
  status: "empty" | "planned" | "unmet" | "met";
  /** Protein as a share of the goal. */
  proteinShare: number;
  /** The day ended under its goal, and the day before met its own. */
  brokeStreak: boolean;
};

/** `summaries` must cover `date` and the day before it. */
export function getDayProgress(
  summaries: DaySummary[],
  date: CalendarDate,
  { today, latestStartedDate }: Record<"today" | "latestStartedDate", CalendarDate>,
): DayProgress {
  const previousDate = addCalendarDays(date, -1);
  const summary = summaries.find((day) => day.date === date);
  const followsMetDay = summaries.some((day) => day.date === previousDate && day.goalHit);
  const brokeStreak = date < today && followsMetDay && !summary?.goalHit;
  if (!summary) return { status: "empty", proteinShare: 0, brokeStreak };

  const proteinShare = summary.proteinG / summary.proteinGoalG;
  if (date > latestStartedDate) return { status: "planned", proteinShare, brokeStreak };
  return { status: summary.goalHit ? "met" : "unmet", proteinShare, brokeStreak };
}

const STATUS_DESCRIPTIONS: Record<DayProgress["status"], string> = {
  empty: "nothing logged",
  planned: "food planned",
  unmet: "goal not met",
  met: "goal met",
};

export function describeDayProgress({ status, brokeStreak }: DayProgress): string {
  return STATUS_DESCRIPTIONS[status] + (brokeStreak ? ", broke a streak" : "");
}

/** "29 g" for 29.6. It rounds down, so figures that add up to the goal also meet it. */
export function formatWholeProtein(proteinG: number): string {
  return formatGrams(Math.floor(proteinG));
}

/** What is left of a day's goals. A value is negative once its goal is passed. */
export type Gap = { proteinG: number; kcal: number };

export function calculateGap(totals: Nutrients, goal: GoalValues): Gap {
  return {
    proteinG: sumGrams([goal.proteinGoalG, -totals.proteinG]),
    kcal: goal.kcalGoal - totals.kcal,
  };
}

/** "62 g protein and 1,130 kcal left". Protein rounds up: an unmet goal never looks met. */
export function describeGap({ proteinG, kcal }: Gap): string {
  const kcalText = kcal >= 0 ? `${formatKcal(kcal)} left` : `${formatKcal(-kcal)} over`;
  if (proteinG <= 0) return `Protein goal met, ${kcalText}`;
  const proteinText = `${Math.ceil(proteinG)} g protein`;
  return kcal >= 0 ? `${proteinText} and ${kcalText}` : `${proteinText} left, ${kcalText}`;
}

import { addCalendarDays, type CalendarDate } from "./calendarDate";
import type { DayTotals } from "./daySummary";
import { getGoalOnDate, type GoalHistory } from "./goal";
import { formatNumber } from "./numbers";
import { formatKcal, getProteinProgress } from "./nutrients";
import { getDateInZone, getNextMidnight } from "./timeZone";
import { LOGGING_URL } from "./deepLinks";

/** One day's figures, formatted for drawing. Swift and Kotlin declare the same fields. */
export type WidgetFigures = {
  /** "84", inside the ring. */
  ringValue: string;
  /** "/ 150 g", under `ringValue`. */
  ringCaption: string;
  /** "84 / 150 g protein" */
  proteinText: string;
  /** "816 / 2,400 kcal" */
  kcalText: string;
  /** "66 g to go" */
  statusText: string;
  /** "84 g", for the Dynamic Island and the status bar. */
  compactText: string;
  /** "84/150 g · 816 kcal" */
  inlineText: string;
  spokenText: string;
  /** The filled part of each ring, from 0 to 1. */
  proteinShare: number;
  kcalShare: number;
  isGoalMet: boolean;
};

/** Everything that the widgets and the live activity draw until the app next runs. */
export type WidgetSnapshot = {
  /** The next midnight in the profile's time zone. From then on, `afterMidnight` is drawn. */
  expiresAtMs: number;
  beforeMidnight: WidgetFigures;
  afterMidnight: WidgetFigures;
  /** What a tap opens. */
  linkUrl: string;
};

/** A date that `days` lacks has nothing logged. */
export type GoalProgress = { days: DayTotals[]; goalHistory: GoalHistory };

function buildFigures({ days, goalHistory }: GoalProgress, date: CalendarDate): WidgetFigures {
  const { proteinG = 0, kcal = 0 } = days.find((day) => day.date === date) ?? {};
  const { proteinGoalG, kcalGoal } = getGoalOnDate(goalHistory, date);
  const { loggedG, remainingG, isGoalMet } = getProteinProgress(proteinG, proteinGoalG);
  const loggedText = formatNumber(loggedG);

  return {
    ringValue: loggedText,
    ringCaption: `/ ${proteinGoalG} g`,
    proteinText: `${loggedText} / ${proteinGoalG} g protein`,
    kcalText: `${formatNumber(kcal)} / ${formatKcal(kcalGoal)}`,
    statusText: isGoalMet ? "Protein goal met" : `${remainingG} g to go`,
    compactText: `${loggedText} g`,
    inlineText: `${loggedText}/${proteinGoalG} g · ${formatKcal(kcal)}`,
    spokenText: `Protein: ${loggedText} of ${proteinGoalG} grams. Calories: ${formatNumber(kcal)} of ${formatNumber(kcalGoal)}.`,
    proteinShare: Math.min(1, proteinG / proteinGoalG),
    kcalShare: Math.min(1, kcal / kcalGoal),
    isGoalMet,
  };
}

export function buildWidgetSnapshot(
  progress: GoalProgress,
  timeZone: string,
  nowMs: number,
): WidgetSnapshot {
  const today = getDateInZone(nowMs, timeZone);
  return {
    expiresAtMs: getNextMidnight(nowMs, timeZone),
    beforeMidnight: buildFigures(progress, today),
    afterMidnight: buildFigures(progress, addCalendarDays(today, 1)),
    linkUrl: LOGGING_URL,
  };
}

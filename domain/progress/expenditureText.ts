import pluralize from "pluralize";
import { formatCalendarDate } from "../calendarDate";
import { formatKcal } from "../nutrients";
import {
  MIN_CONFIDENT_DAYS,
  MIN_LOGGED_DAYS,
  MIN_WEIGH_INS,
  type Confidence,
  type Expenditure,
  type ExpenditureEstimate,
  type LowConfidenceReason,
} from "./expenditure";
import type { DatedEstimate } from "./expenditureHistory";
import { WINDOW_DAYS } from "./progressWindow";
import { MAX_BREAK_DAYS, MAX_WEIGH_IN_AGE_DAYS, MIN_RESTARTED_TREND_DAYS } from "./weightTrend";

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  low: "Low confidence",
  settling: "Still settling",
  good: "Good confidence",
};

const LOW_CONFIDENCE_SENTENCES: Record<LowConfidenceReason, string> = {
  fewLoggedDays: `Fewer than ${MIN_CONFIDENT_DAYS} of the last ${WINDOW_DAYS} days are logged.`,
  staleWeighIn: `Your last weigh-in is over ${MAX_WEIGH_IN_AGE_DAYS} days old.`,
  shortTrend: `Your weight trend covers fewer than ${MIN_CONFIDENT_DAYS} days so far.`,
  belowRestingRate: "The estimate is less than you burn at rest, so some food may not be logged.",
};

const SETTLING_SENTENCE =
  "A weight trend lags in its first six weeks, so this estimate may still move by a few hundred kcal.";

/** Why `estimate` has less than good confidence, or `null`. */
export function describeCaveats(estimate: ExpenditureEstimate): string | null {
  if (estimate.confidence === "good") return null;
  if (estimate.confidence === "settling") return SETTLING_SENTENCE;
  return estimate.lowConfidenceReasons.map((reason) => LOW_CONFIDENCE_SENTENCES[reason]).join(" ");
}

export type DataRequirement = {
  label: string;
  count: number;
  minCount: number;
  /** "2 more weigh-ins". */
  missingText: string;
};

/** The weight data that will still count after the next weigh-in. */
function countUsableWeightData(expenditure: Expenditure) {
  const { weighInAgeDays, weighInCount } = expenditure;
  if (weighInAgeDays > MAX_BREAK_DAYS)
    return { weighInCount: 0, trendDayCount: 0, isTrendRestarted: true };
  if (weighInAgeDays <= MAX_WEIGH_IN_AGE_DAYS) return expenditure;
  // However many there are, a recent one is missing.
  return { ...expenditure, weighInCount: Math.min(weighInCount, MIN_WEIGH_INS - 1) };
}

/** The data that an estimate needs, or the larger amount that goals need. */
export function listDataRequirements(
  expenditure: Expenditure,
  purpose: "estimate" | "goals",
): DataRequirement[] {
  const { loggedDayCount } = expenditure;
  const { weighInCount, trendDayCount, isTrendRestarted } = countUsableWeightData(expenditure);
  const minEstimateTrendDays = isTrendRestarted ? MIN_RESTARTED_TREND_DAYS : 0;
  const minTrendDays = purpose === "goals" ? MIN_CONFIDENT_DAYS : minEstimateTrendDays;
  const minLoggedDays = purpose === "goals" ? MIN_CONFIDENT_DAYS : MIN_LOGGED_DAYS;
  const formatMissing = (count: number, noun: string) => `${count} more ${pluralize(noun, count)}`;

  const loggedDays = {
    label: "Logged days",
    count: loggedDayCount,
    minCount: minLoggedDays,
    missingText: formatMissing(minLoggedDays - loggedDayCount, "logged day"),
  };
  const weighIns = {
    label: "Weigh-ins",
    count: weighInCount,
    minCount: MIN_WEIGH_INS,
    missingText: formatMissing(MIN_WEIGH_INS - weighInCount, "weigh-in"),
  };
  if (trendDayCount >= minTrendDays) return [loggedDays, weighIns];

  const trendDays = {
    label: isTrendRestarted ? "Days since your break" : "Days of weight trend",
    count: trendDayCount,
    minCount: minTrendDays,
    missingText: `${formatMissing(minTrendDays - trendDayCount, "day")} of weight trend`,
  };
  return [loggedDays, weighIns, trendDays];
}

/** `null` when every one of `requirements` is met. */
export function describeMissingData(requirements: DataRequirement[]): string | null {
  const texts = requirements
    .filter(({ count, minCount }) => count < minCount)
    .map(({ missingText }) => missingText);
  const lastText = texts.pop();
  if (!lastText) return null;
  const listText = texts.length > 0 ? `${texts.join(", ")} and ${lastText}` : lastText;
  return `It takes ${listText} within the last ${WINDOW_DAYS} days. Today counts once it’s over.`;
}

/** What a screen reader says in place of the chart. */
export function describeEstimates(estimates: DatedEstimate[]): string {
  const sentences = estimates.map(
    ({ date, tdeeKcal, intakeKcal }) =>
      `${formatCalendarDate(date, "d MMMM")}: burned ${formatKcal(tdeeKcal)}, ate ${formatKcal(intakeKcal)}.`,
  );
  return `Expenditure and intake a day, by week. ${sentences.join(" ")}`;
}

import pluralize from "pluralize";
import {
  MAX_WEIGH_IN_AGE_DAYS,
  MIN_CONFIDENT_LOGGED_DAYS,
  MIN_LOGGED_DAYS,
  MIN_WEIGH_INS,
  type Expenditure,
  type ExpenditureEstimate,
  type LowConfidenceReason,
} from "./expenditure";
import { WINDOW_DAYS } from "./progressWindow";

const LOW_CONFIDENCE_SENTENCES: Record<LowConfidenceReason, string> = {
  fewLoggedDays: `Fewer than ${MIN_CONFIDENT_LOGGED_DAYS} of the last ${WINDOW_DAYS} days are logged.`,
  staleWeighIn: `Your last weigh-in is over ${MAX_WEIGH_IN_AGE_DAYS} days old.`,
  belowRestingRate: "This is less than you burn at rest, so some food may not be logged.",
};

const SETTLING_SENTENCE =
  "The estimate is still settling: your weight trend lags in its first six weeks.";

/** The reasons to doubt `estimate`, one sentence each. */
export function listEstimateCaveats(estimate: ExpenditureEstimate): string[] {
  const sentences = estimate.lowConfidenceReasons.map((reason) => LOW_CONFIDENCE_SENTENCES[reason]);
  return estimate.isSettling ? [...sentences, SETTLING_SENTENCE] : sentences;
}

export function describeMissingData({ loggedDayCount, weighInCount }: Expenditure): string {
  const missingText = [
    { noun: "logged day", count: MIN_LOGGED_DAYS - loggedDayCount },
    { noun: "weigh-in", count: MIN_WEIGH_INS - weighInCount },
  ]
    .filter(({ count }) => count > 0)
    .map(({ noun, count }) => `${count} more ${pluralize(noun, count)}`)
    .join(" and ");
  return `It takes ${missingText} within the last ${WINDOW_DAYS} days. Today counts once it’s over.`;
}

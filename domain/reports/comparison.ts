import pluralize from "pluralize";
import { calculateHitPercent } from "../progress/countedDays";
import type { Report } from "./report";

/** Compares days where both periods count the same number of them, and otherwise rates. */
export function describeHitChange(report: Report, previous: Report): string | null {
  if (report.daysInPeriod === 0 || previous.daysInPeriod === 0) return null;
  const previousName = `the ${report.period.kind} before`;

  if (report.daysInPeriod === previous.daysInPeriod) {
    const dayChange = report.goalHitDays - previous.goalHitDays;
    if (dayChange === 0) return `The same as ${previousName}`;
    const daysText = pluralize("day", Math.abs(dayChange), true);
    return `${daysText} ${dayChange > 0 ? "more" : "fewer"} than ${previousName}`;
  }

  const percent = calculateHitPercent(report.goalHitDays, report.daysInPeriod);
  const previousPercent = calculateHitPercent(previous.goalHitDays, previous.daysInPeriod);
  if (percent === previousPercent) return `${percent}%, the same as ${previousName}`;
  const direction = percent > previousPercent ? "up" : "down";
  return `${percent}%, ${direction} from ${previousPercent}% ${previousName}`;
}

import type { CalendarDate } from "../calendarDate";
import type { GoalHistory } from "../goal";
import { buildPlan, calculateFatShare, type Plan } from "../goalSuggestion";
import type { Profile } from "../profile";
import type { ExpenditureEstimate } from "../progress/expenditure";

/** The plan that follows from the diary's own expenditure and trend weight. */
export function buildMeasuredPlan(
  { tdeeKcal, weightKg }: ExpenditureEstimate,
  profile: Profile,
  goalHistory: GoalHistory,
  date: CalendarDate,
): Plan {
  const options = { measuredKcal: tdeeKcal, fatShare: calculateFatShare(goalHistory) };
  return buildPlan({ ...profile, weightKg }, date, options);
}

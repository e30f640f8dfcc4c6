import { LAST_ADAPTIVE_CHECK } from "@/db/adaptiveGoals";
import type { HoldReason } from "@/domain/adaptiveGoals/adaptiveGoals";
import { getWeekStart } from "@/domain/week";
import { useDiary } from "../contexts";
import { useLocalValue } from "../useLocalValue";
import { useIsAdjustmentDue } from "./useIsAdjustmentDue";

/** Why adaptive goals are on hold this week, or `null` when they are not. */
export function useHoldReason(): HoldReason | null {
  const { today } = useDiary();
  const isDue = useIsAdjustmentDue();
  const [lastCheck] = useLocalValue(LAST_ADAPTIVE_CHECK);
  return isDue && lastCheck?.weekStart === getWeekStart(today) ? lastCheck.holdReason : null;
}

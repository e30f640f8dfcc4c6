import { getMealAtTime, type Meal } from "@/domain/meal";
import { getTimeInZone } from "@/domain/timeZone";
import { useDiary } from "../contexts";
import { useClockValue } from "../useClockValue";

export function useCurrentMeal(): Meal {
  const { timezone } = useDiary().profile;
  return useClockValue((nowMs) => getMealAtTime(getTimeInZone(nowMs, timezone)));
}

import { startOfMinute } from "date-fns/startOfMinute";
import { useState } from "react";
import type { DiarySlot } from "@/domain/entry";
import { isAfterMidnight, isSameSlot, resolveSlotChoice } from "@/domain/loggingSlot";
import { getMealAtTime, type Meal } from "@/domain/meal";
import { getTimeInZone } from "@/domain/timeZone";
import { useDiary } from "../contexts";
import { useClockValue } from "../useClockValue";

export function useCurrentMeal(): Meal {
  const { timezone } = useDiary().profile;
  return useClockValue((nowMs) => getMealAtTime(getTimeInZone(nowMs, timezone)));
}

export function useIsAfterMidnight(): boolean {
  const { timezone } = useDiary().profile;
  return useClockValue((nowMs) => isAfterMidnight(nowMs, timezone));
}

/**
 * The slot that a logging screen writes to, and the function that chooses another. It starts as
 * `requestedSlot`, and gives way to the current meal when the screen is left open.
 */
export function useLoggingSlot(requestedSlot: DiarySlot) {
  const { timezone } = useDiary().profile;
  const nowMs = useClockValue((instantMs) => startOfMinute(instantMs).getTime());
  const [choice, setChoice] = useState({ requestedSlot, slot: requestedSlot, chosenAtMs: nowMs });
  const chooseSlot = (slot: DiarySlot) => setChoice({ requestedSlot, slot, chosenAtMs: nowMs });

  if (!isSameSlot(choice.requestedSlot, requestedSlot)) chooseSlot(requestedSlot);
  return [resolveSlotChoice(choice, nowMs, timezone), chooseSlot] as const;
}

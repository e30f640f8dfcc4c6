import { z } from "zod";
import { useLocalValue } from "../useLocalValue";

const LIVE_ACTIVITY_KEY = { name: "isLiveActivityOn", schema: z.boolean() };

/** Whether this device shows the live activity. The choice is not synced. */
export function useLiveActivitySetting() {
  return useLocalValue(LIVE_ACTIVITY_KEY);
}

import { getCalendars } from "expo-localization";
import { timeZoneSchema } from "@/domain/timeZone";
import { useMemo } from "react";
import { useClockValue } from "../useClockValue";

/** The device's IANA time zone, or `undefined` if it reports none that the app knows. */
export function useDeviceTimeZone(): string | undefined {
  const timeZone = useClockValue(() => getCalendars()[0]?.timeZone);
  return useMemo(() => timeZoneSchema.safeParse(timeZone).data, [timeZone]);
}

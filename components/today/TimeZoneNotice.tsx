import { z } from "zod";
import { useDeviceTimeZone } from "@/hooks/account/useDeviceTimeZone";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useDiary } from "@/hooks/contexts";
import { useLocalValue } from "@/hooks/useLocalValue";
import { formatTimeZone } from "@/domain/timeZone";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

const DECLINED_TIME_ZONE = { name: "declinedTimeZone", schema: z.string() };

/** Offers the device's time zone when it differs from the profile's. */
export function TimeZoneNotice() {
  const { timezone } = useDiary().profile;
  const deviceZone = useDeviceTimeZone();
  const updateProfile = useUpdateProfile();
  const [declinedZone, saveDeclinedZone] = useLocalValue(DECLINED_TIME_ZONE);
  if (!deviceZone || deviceZone === timezone) return null;
  if (declinedZone === undefined || declinedZone === deviceZone) return null;

  return (
    <Notice
      icon="earth"
      message={`Your phone is on ${formatTimeZone(deviceZone)} time, but your days end at midnight ${formatTimeZone(timezone)} time. Switching doesn’t move anything you’ve logged.`}
    >
      <Button
        isCompact
        variant="plain"
        title="Keep"
        label="Keep time zone"
        onPress={() => saveDeclinedZone(deviceZone)}
      />
      <Button
        isCompact
        variant="plain"
        title="Switch"
        label="Switch time zone"
        onPress={() => updateProfile({ timezone: deviceZone })}
      />
    </Notice>
  );
}

import { z } from "zod";
import { formatTimeZone } from "@/domain/timeZone";
import { useDiary } from "@/hooks/contexts";
import { useTimeZoneSwitch } from "@/hooks/diary/useTimeZoneSwitch";
import { useLocalValue } from "@/hooks/useLocalValue";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

const DECLINED_TIME_ZONE = { name: "declinedTimeZone", schema: z.string() };

/** Offers the device's time zone when it differs from the profile's. */
export function TimeZoneNotice() {
  const { timezone } = useDiary().profile;
  const offer = useTimeZoneSwitch();
  const [declinedZone, saveDeclinedZone] = useLocalValue(DECLINED_TIME_ZONE);
  if (!offer || declinedZone === undefined || declinedZone === offer.deviceZone) return null;
  const { deviceZone, effectText, switchZone } = offer;

  return (
    <Notice
      icon="earth"
      message={`Your phone is on ${formatTimeZone(deviceZone)} time, but your days end at midnight ${formatTimeZone(timezone)} time. ${effectText}`}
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
        onPress={switchZone}
      />
    </Notice>
  );
}

import { createZoneSwitch, describeZoneSwitch } from "@/domain/timeZoneSwitch";
import { useDeviceTimeZone } from "../account/useDeviceTimeZone";
import { useUpdateProfile } from "../account/useUpdateProfile";
import { useDiary } from "../contexts";
import { useClockValue } from "../useClockValue";

/** The offer to switch to the device's time zone, or `null` when the profile already has it. */
export function useTimeZoneSwitch() {
  const { profile } = useDiary();
  const deviceZone = useDeviceTimeZone() ?? profile.timezone;
  const updateProfile = useUpdateProfile();
  const effectText = useClockValue((nowMs) =>
    deviceZone === profile.timezone
      ? null
      : describeZoneSwitch(profile.timezone, deviceZone, nowMs),
  );
  if (!effectText) return null;

  const switchZone = () => updateProfile(createZoneSwitch(profile, deviceZone, Date.now()));
  return { deviceZone, effectText, switchZone };
}

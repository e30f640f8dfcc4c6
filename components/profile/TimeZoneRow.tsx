import { formatTimeZone } from "@/domain/timeZone";
import { useDeviceTimeZone } from "@/hooks/account/useDeviceTimeZone";
import { useUpdateProfile } from "@/hooks/account/useUpdateProfile";
import { useDiary } from "@/hooks/contexts";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";

export function TimeZoneRow() {
  const { timezone } = useDiary().profile;
  const deviceZone = useDeviceTimeZone();
  const updateProfile = useUpdateProfile();
  return (
    <ListRow icon="earth" title="Time zone" detail={formatTimeZone(timezone)}>
      {deviceZone && deviceZone !== timezone && (
        <Button
          isCompact
          variant="plain"
          title={`Use ${formatTimeZone(deviceZone)}`}
          onPress={() => updateProfile({ timezone: deviceZone })}
        />
      )}
    </ListRow>
  );
}

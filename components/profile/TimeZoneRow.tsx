import { formatTimeZone } from "@/domain/timeZone";
import { useDiary } from "@/hooks/contexts";
import { useTimeZoneSwitch } from "@/hooks/diary/useTimeZoneSwitch";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";

export function TimeZoneRow() {
  const { timezone } = useDiary().profile;
  const offer = useTimeZoneSwitch();
  const detail = [formatTimeZone(timezone), offer?.effectText].filter(Boolean).join(". ");
  return (
    <ListRow icon="earth" title="Time zone" detail={detail}>
      {offer && (
        <Button
          isCompact
          variant="plain"
          title={`Use ${formatTimeZone(offer.deviceZone)}`}
          onPress={offer.switchZone}
        />
      )}
    </ListRow>
  );
}

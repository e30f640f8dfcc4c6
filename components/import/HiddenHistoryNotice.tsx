import type { CalendarDate } from "@/domain/calendarDate";
import { FREE_HISTORY_DAYS } from "@/domain/freeLimits";
import { useDiary } from "@/hooks/contexts";
import { Notice } from "../ui/Notice";

/** Tells a free user that an import which starts on `firstDate` reaches past what they can see. */
export function HiddenHistoryNotice({ firstDate }: { firstDate: CalendarDate }) {
  const { visibleDates } = useDiary();
  if (firstDate >= visibleDates.from) return null;
  return (
    <Notice
      icon="eye-off-outline"
      message={`On the free plan, days more than ${FREE_HISTORY_DAYS} days back are kept but hidden. They appear if you upgrade.`}
    />
  );
}

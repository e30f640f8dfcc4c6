import { addCalendarDays, formatWeekday, type CalendarDate } from "@/domain/calendarDate";
import { useDiary } from "@/hooks/contexts";
import { useIsAfterMidnight } from "@/hooks/diary/useLoggingSlot";
import { selectDate } from "@/stores/selectedDateStore";
import { PromptRow } from "../ui/PromptRow";

type StillYesterdayPromptProps = {
  /** The day that the screen logs into. */
  date: CalendarDate;
  onChangeDate?(date: CalendarDate): void;
};

/** After midnight, switches logging to the day before, and back. Today follows the choice. */
export function StillYesterdayPrompt({ date, onChangeDate }: StillYesterdayPromptProps) {
  const { today } = useDiary();
  const isAfterMidnight = useIsAfterMidnight();
  const yesterday = addCalendarDays(today, -1);
  if (!isAfterMidnight || (date !== today && date !== yesterday)) return null;

  const otherDate = date === today ? yesterday : today;

  function switchDate() {
    selectDate(otherDate);
    onChangeDate?.(otherDate);
  }

  return (
    <PromptRow
      icon="weather-night"
      message={
        date === today ? `Still ${formatWeekday(yesterday)}?` : `Logging to ${formatWeekday(date)}`
      }
      actionTitle={`Use ${formatWeekday(otherDate)}`}
      onPress={switchDate}
    />
  );
}

import { calendarDateSchema } from "@/domain/calendarDate";
import { isMorning, isWeighInDue, WEIGH_IN_HABIT_DAYS } from "@/domain/habits/weighInHabit";
import { getTimeInZone } from "@/domain/timeZone";
import { useDiary } from "@/hooks/contexts";
import { openWeighIn } from "@/hooks/progress/navigation";
import { useLatestWeighIns } from "@/hooks/progress/useWeighIns";
import { useClockValue } from "@/hooks/useClockValue";
import { useLocalValue } from "@/hooks/useLocalValue";
import { IconButton } from "../ui/IconButton";
import { PromptRow } from "../ui/PromptRow";

const SKIPPED_WEIGH_IN_DATE = { name: "skippedWeighInDate", schema: calendarDateSchema };

export function WeighInPrompt() {
  const { today, profile } = useDiary();
  const isMorningNow = useClockValue((nowMs) => isMorning(getTimeInZone(nowMs, profile.timezone)));
  const { data: weighIns = [] } = useLatestWeighIns(WEIGH_IN_HABIT_DAYS);
  const [skippedDate, saveSkippedDate] = useLocalValue(SKIPPED_WEIGH_IN_DATE);
  const weighInDates = weighIns.map(({ date }) => date);
  if (!isMorningNow || skippedDate === undefined || skippedDate === today) return null;
  if (!isWeighInDue(weighInDates, today)) return null;

  return (
    <PromptRow
      icon="scale-bathroom"
      message="Weighed in yet?"
      actionTitle="Log weight"
      onPress={() => openWeighIn()}
    >
      <IconButton
        icon="close"
        label="Skip today’s weigh-in"
        onPress={() => saveSkippedDate(today)}
      />
    </PromptRow>
  );
}

import { memo } from "react";
import { View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { formatWeekday, listDates, type CalendarDate } from "@/domain/calendarDate";
import { describeDayProgress, type DayProgress } from "@/domain/daySummary";
import { getWeekRange } from "@/domain/week";
import { useDiary } from "@/hooks/contexts";
import { useDayProgress } from "@/hooks/diary/useDaySummaries";
import { openPaywall } from "@/hooks/navigation";
import { selectDate } from "@/stores/selectedDateStore";
import { StreakBreakMark } from "../diary/StreakBreakMark";
import { AppText } from "../ui/AppText";
import { Ring } from "../ui/Ring";
import { Touchable } from "../ui/Touchable";

const RING_COLORS: Record<DayProgress["status"], ColorName> = {
  empty: "brand",
  planned: "subtle",
  unmet: "brand",
  met: "positive",
};

type DayRingProps = DayProgress & { date: CalendarDate; isSelected: boolean };

const DayRing = memo(function DayRing({ date, isSelected, ...progress }: DayRingProps) {
  const { today, loggableDates } = useDiary();
  const isLocked = date < loggableDates.from;
  const weekday = formatWeekday(date);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${weekday}, ${isLocked ? "not available" : describeDayProgress(progress)}`}
      disabled={date > loggableDates.to}
      onPress={() => (isLocked ? openPaywall("history") : selectDate(date))}
      className={`h-touch w-touch items-center justify-center rounded-control border ${isSelected ? "border-floating bg-card" : "border-transparent"}`}
    >
      <Ring
        progress={progress.proteinShare}
        size={32}
        strokeWidth={3}
        color={RING_COLORS[progress.status]}
      >
        <AppText
          variant={date === today ? "smallStrong" : "small"}
          color={isSelected || date === today ? "foreground" : "subtle"}
          maxFontSizeMultiplier={1.15}
        >
          {weekday.charAt(0)}
        </AppText>
      </Ring>
      {progress.brokeStreak && <StreakBreakMark className="absolute right-0 top-0" />}
    </Touchable>
  );
});

type WeekRingsProps = { selectedDate: CalendarDate };

/** The protein of each day in the week of `selectedDate`. */
export function WeekRings({ selectedDate }: WeekRingsProps) {
  const week = getWeekRange(selectedDate);
  const getProgress = useDayProgress(week);
  return (
    <View
      role="radiogroup"
      aria-label="Days of the week"
      className="-mx-2.5 flex-row justify-evenly"
    >
      {listDates(week).map((date) => (
        <DayRing key={date} date={date} isSelected={date === selectedDate} {...getProgress(date)} />
      ))}
    </View>
  );
}

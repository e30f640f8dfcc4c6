import { memo } from "react";
import { View } from "react-native";
import { formatWeekday, type CalendarDate } from "@/domain/calendarDate";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import { useDiary } from "@/hooks/contexts";
import type { DiaryDay } from "@/hooks/diary/useDayEntries";
import { CheckInNotice } from "../checkIn/CheckInNotice";
import { StillYesterdayPrompt } from "../diary/StillYesterdayPrompt";
import { ImportOffer } from "../import/ImportOffer";
import { FailedRowsNotice, PullProgressNotice } from "../sync/SyncNotices";
import { AppText } from "../ui/AppText";
import { DaySwitcher } from "./DaySwitcher";
import { GapRow } from "./GapRow";
import { RingsCard } from "./RingsCard";
import { TimeZoneNotice } from "./TimeZoneNotice";
import { WeighInPrompt } from "./WeighInPrompt";

type DayNoticesProps = { date: CalendarDate };

const DayNotices = memo(function DayNotices({ date }: DayNoticesProps) {
  const { today } = useDiary();
  return (
    <>
      <StillYesterdayPrompt date={date} />
      {date === today && <WeighInPrompt />}
      <PullProgressNotice />
      <FailedRowsNotice />
      <TimeZoneNotice />
      <CheckInNotice />
    </>
  );
});

type DayHeaderProps = { day: DiaryDay; habits: FoodHabit[] | undefined };

/** Everything above the meals of `day`. */
export function DayHeader({ day, habits }: DayHeaderProps) {
  const { latestStartedDate } = useDiary();
  const isEmpty = day.entries.length === 0;
  const isPlanned = day.date > latestStartedDate;
  return (
    <View className="gap-3">
      <DaySwitcher />
      <DayNotices date={day.date} />
      {isEmpty && <ImportOffer />}
      <RingsCard day={day}>
        <GapRow day={day} habits={habits} />
      </RingsCard>
      {(isEmpty || isPlanned) && (
        <AppText variant="small" color="subtle" className="text-center">
          {isPlanned
            ? `Food planned here counts from ${formatWeekday(day.date)}.`
            : "Nothing logged yet — scan or search to start."}
        </AppText>
      )}
    </View>
  );
}

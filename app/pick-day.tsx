import { useState } from "react";
import { View } from "react-native";
import { CalendarLegend, MonthCalendar } from "@/components/diary/MonthCalendar";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { PeriodSwitcher } from "@/components/ui/PeriodSwitcher";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { formatCalendarDate, type CalendarDate } from "@/domain/calendarDate";
import { getMonthRange } from "@/domain/month";
import { useDiary } from "@/hooks/contexts";
import { useSelectedDate } from "@/hooks/diary/useSelectedDate";
import { openPaywall } from "@/hooks/navigation";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { selectDate } from "@/stores/selectedDateStore";

export default function PickDaySheet() {
  const { today, loggableDates, tier } = useDiary();
  const selectedDate = useSelectedDate();
  const closeScreen = useCloseScreen();
  const [month, setMonth] = useState(() => getMonthRange(selectedDate));
  const isLastMonth = month.to >= loggableDates.to;

  function moveByMonths(monthOffset: number) {
    const nextMonth = getMonthRange(month.from, monthOffset);
    if (nextMonth.from > loggableDates.to) setMonth(getMonthRange(loggableDates.to));
    else if (nextMonth.to >= loggableDates.from) setMonth(nextMonth);
    else if (tier === "free") openPaywall("history");
  }

  function showDate(date: CalendarDate) {
    selectDate(date);
    closeScreen();
  }

  return (
    <Sheet label="Choose a day">
      <SheetScrollView>
        <SheetHeader title="Choose a day" />
        <View className="-mx-2 flex-row gap-2">
          <IconButton
            icon="chevron-double-left"
            label="Previous year"
            onPress={() => moveByMonths(-12)}
          />
          <View className="flex-1">
            <PeriodSwitcher
              periodName="month"
              onPrevious={() => moveByMonths(-1)}
              onNext={isLastMonth ? undefined : () => moveByMonths(1)}
            >
              <AppText variant="strong">{formatCalendarDate(month.from, "MMMM yyyy")}</AppText>
            </PeriodSwitcher>
          </View>
          <IconButton
            icon="chevron-double-right"
            label="Next year"
            isDisabled={isLastMonth}
            onPress={() => moveByMonths(12)}
          />
        </View>
        {/* Room for six weeks, so that the arrows stay under the finger from month to month. */}
        <View className="min-h-[310px]">
          <MonthCalendar
            allowsPlanning
            month={month}
            selectedDate={selectedDate}
            onSelectDate={showDate}
          />
        </View>
        <CalendarLegend allowsPlanning />
        <Button variant="tinted" title="Go to today" onPress={() => showDate(today)} />
      </SheetScrollView>
    </Sheet>
  );
}

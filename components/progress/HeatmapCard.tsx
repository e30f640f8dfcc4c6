import { useState } from "react";
import { View } from "react-native";
import { formatWithOptionalYear } from "@/domain/calendarDate";
import { getMonthRange } from "@/domain/month";
import { useDiary } from "@/hooks/contexts";
import { openDiaryDay } from "@/hooks/progress/navigation";
import { CalendarLegend, MonthCalendar } from "../diary/MonthCalendar";
import { Card, CardHeader } from "../ui/Card";
import { IconButton } from "../ui/IconButton";

export function HeatmapCard() {
  const { today } = useDiary();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getMonthRange(today, monthOffset);

  return (
    <Card>
      <CardHeader icon="calendar-month" title={formatWithOptionalYear(month.from, "MMMM", today)}>
        <View className="-my-2.5 -mr-3 flex-row">
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <IconButton
            icon="chevron-right"
            label="Next month"
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
      </CardHeader>
      <MonthCalendar month={month} onSelectDate={(date) => openDiaryDay(date, today)} />
      <CalendarLegend />
    </Card>
  );
}

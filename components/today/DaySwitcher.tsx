import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { formatDayHeading } from "@/domain/calendarDate";
import { useDiary } from "@/hooks/contexts";
import { useSelectedDate } from "@/hooks/diary/useSelectedDate";
import { selectDate } from "@/stores/selectedDateStore";
import { DayStepper } from "../diary/DayStepper";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { WeekRings } from "./WeekRings";

/** The selected date between its arrows, over the rings of its week. */
export const DaySwitcher = memo(function DaySwitcher() {
  const date = useSelectedDate();
  const { today, loggableDates } = useDiary();
  const heading = formatDayHeading(date, today);
  const isOtherDay = date !== today;
  return (
    <View className="-mt-1">
      <DayStepper date={date} selectableDates={loggableDates} onChange={selectDate}>
        <Touchable
          aria-label={`${heading}. Choose a day`}
          onPress={() => router.navigate("/pick-day")}
          className="min-h-touch flex-row items-center gap-1"
        >
          <AppText
            variant="strong"
            color={isOtherDay ? "brand" : "foreground"}
            className="shrink text-center"
          >
            {heading}
          </AppText>
          <Icon name="chevron-down" size={16} color={isOtherDay ? "brand" : "subtle"} />
        </Touchable>
      </DayStepper>
      <WeekRings selectedDate={date} />
    </View>
  );
});

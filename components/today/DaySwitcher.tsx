import { router } from "expo-router";
import { View } from "react-native";
import { formatDayHeading, type CalendarDate } from "@/domain/calendarDate";
import { useDiary } from "@/hooks/contexts";
import { selectDate } from "@/stores/selectedDateStore";
import { DayStepper } from "../diary/DayStepper";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

type DaySwitcherProps = { date: CalendarDate };

export function DaySwitcher({ date }: DaySwitcherProps) {
  const { today } = useDiary();
  const heading = formatDayHeading(date, today);
  const isPastDay = date < today;
  return (
    <View className="px-4">
      <DayStepper date={date} onChange={(nextDate) => selectDate(nextDate, today)}>
        <Touchable
          aria-label={`${heading}. Choose a day`}
          onPress={() => router.navigate("/pick-day")}
          className="min-h-touch flex-row items-center gap-1"
        >
          <AppText
            variant="strong"
            color={isPastDay ? "brand" : "foreground"}
            className="shrink text-center"
          >
            {heading}
          </AppText>
          <Icon name="chevron-down" size={16} color={isPastDay ? "brand" : "subtle"} />
        </Touchable>
      </DayStepper>
    </View>
  );
}

import { View } from "react-native";
import type { CalendarDate } from "@/domain/calendarDate";
import { useCurrentMeal } from "@/hooks/diary/useLoggingSlot";
import { openAddFood, type AddFoodTab } from "@/hooks/navigation";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

const SEARCH_TITLE = "Add a food or a meal";

const SHORTCUTS: { tab: AddFoodTab; label: string; icon: IconName }[] = [
  { tab: "scan", label: "Scan", icon: "barcode-scan" },
  { tab: "quick", label: "Quick add", icon: "lightning-bolt" },
];

type LogBarProps = { date: CalendarDate };

/** Today's footer. Each button opens Add Food for `date` and the current meal. */
export function LogBar({ date }: LogBarProps) {
  const slot = { date, meal: useCurrentMeal() };
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="flex-row gap-2 px-4 pb-1 pt-2">
      <Touchable
        aria-label={SEARCH_TITLE}
        onPress={() => openAddFood(slot)}
        className="min-h-12 flex-1 flex-row items-center gap-1.5 rounded-control bg-brand px-3"
      >
        <Icon name="magnify" color="screen" />
        <AppText variant={isNarrow ? "smallStrong" : "strong"} color="screen" className="flex-1">
          {SEARCH_TITLE}
        </AppText>
      </Touchable>
      {SHORTCUTS.map(({ tab, label, icon }) => (
        <Touchable
          key={tab}
          aria-label={label}
          onPress={() => openAddFood(slot, tab)}
          className="w-[14.5%] min-w-touch items-center justify-center rounded-control bg-brand/15"
        >
          <Icon name={icon} size={24} />
        </Touchable>
      ))}
    </View>
  );
}

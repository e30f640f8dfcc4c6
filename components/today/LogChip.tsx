import { View } from "react-native";
import { MEAL_LABELS, type Meal } from "@/domain/meal";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { blockScreenTouches } from "../ui/TouchBlocker";

type LogChipProps = {
  icon: IconName;
  title: string;
  detail: string;
  meal: Meal;
  onPress(): unknown;
  className?: string;
};

export function LogChip({ icon, title, detail, meal, onPress, className = "" }: LogChipProps) {
  return (
    <Touchable
      aria-label={`${MEAL_LABELS[meal]}: add ${title}, ${detail}`}
      onPress={() => {
        blockScreenTouches();
        onPress();
      }}
      className={`min-h-12 min-w-0 justify-center rounded-control bg-raised px-2 py-1.5 ${className}`}
    >
      <View className="flex-row items-center gap-1">
        <AppText variant="smallStrong" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        <Icon name={icon} size={16} />
      </View>
      <AppText variant="tiny" color="subtle" numberOfLines={1}>
        {detail}
      </AppText>
    </Touchable>
  );
}

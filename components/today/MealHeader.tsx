import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import type { DiarySlot } from "@/domain/entry";
import { MEAL_LABELS, type Meal } from "@/domain/meal";
import { formatGrams } from "@/domain/nutrients";
import { openAddFood } from "@/hooks/navigation";
import { CardHeader, CONTINUOUS_CORNERS } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Pill } from "../ui/Pill";

const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: "weather-sunset-up",
  lunch: "white-balance-sunny",
  dinner: "weather-night",
  snack: "food-apple-outline",
};

type MealHeaderProps = DiarySlot & {
  /** `null` for a meal with no entries. */ proteinG: number | null;
};

/** The top of a meal's card. */
export const MealHeader = memo(function MealHeader({ date, meal, proteinG }: MealHeaderProps) {
  const label = MEAL_LABELS[meal];
  return (
    <View className="mt-3 rounded-t-card bg-card pl-4 pr-2 pt-2" style={CONTINUOUS_CORNERS}>
      <CardHeader icon={MEAL_ICONS[meal]} title={label}>
        <View className="-ml-2 flex-row items-center">
          {proteinG !== null && (
            <>
              <Pill
                text={formatGrams(proteinG)}
                label={`${label}: ${formatGrams(proteinG)} protein`}
              />
              <IconButton
                icon="dots-horizontal"
                label={`Copy or save ${label}`}
                onPress={() => router.navigate({ pathname: "/copy-meal", params: { date, meal } })}
              />
            </>
          )}
          <IconButton
            isRound
            icon="plus"
            color="brand"
            label={`Add food to ${label}`}
            onPress={() => openAddFood({ date, meal })}
          />
        </View>
      </CardHeader>
    </View>
  );
});

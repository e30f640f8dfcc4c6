import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { formatWholeProtein } from "@/domain/daySummary";
import type { DiarySlot } from "@/domain/entry";
import { MEAL_LABELS, type Meal } from "@/domain/meal";
import { formatGrams, formatKcal } from "@/domain/nutrients";
import { openAddFood } from "@/hooks/navigation";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { AppText } from "../ui/AppText";
import { CONTINUOUS_CORNERS } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Pill } from "../ui/Pill";

const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: "weather-sunset-up",
  lunch: "white-balance-sunny",
  dinner: "weather-night",
  snack: "food-apple-outline",
};

type MealButtonsProps = DiarySlot & { isEmpty: boolean };

const MealButtons = memo(function MealButtons({ date, meal, isEmpty }: MealButtonsProps) {
  const label = MEAL_LABELS[meal];
  return (
    <>
      {!isEmpty && (
        <IconButton
          icon="dots-horizontal"
          label={`${label} menu`}
          onPress={() => router.navigate({ pathname: "/copy-meal", params: { date, meal } })}
        />
      )}
      <IconButton
        isRound
        icon="plus"
        color="brand"
        label={`Add food to ${label}`}
        onPress={() => openAddFood({ date, meal })}
      />
    </>
  );
});

export type MealHeaderProps = MealButtonsProps & { proteinG: number; kcal: number };

/** The top of a meal's card. */
export const MealHeader = memo(function MealHeader(props: MealHeaderProps) {
  const { date, meal, isEmpty, proteinG, kcal } = props;
  const isNarrow = useIsNarrowScreen();
  const label = MEAL_LABELS[meal];
  return (
    <View
      className={`mt-3 flex-row items-center rounded-t-card bg-card pl-4 pr-2.5 ${isEmpty ? "pt-3" : "pt-2"}`}
      style={CONTINUOUS_CORNERS}
    >
      <Icon name={MEAL_ICONS[meal]} />
      <View
        className={`flex-1 pl-2 ${isNarrow ? "" : "flex-row flex-wrap items-baseline gap-x-1"}`}
      >
        <AppText role="heading" variant="cardTitle">
          {label}
        </AppText>
        {!isEmpty && (
          <AppText variant="small" color="subtle">
            {isNarrow ? formatKcal(kcal) : `· ${formatKcal(kcal)}`}
          </AppText>
        )}
      </View>
      {!isEmpty && (
        <Pill
          text={formatWholeProtein(proteinG)}
          label={`${label}: ${formatGrams(proteinG)} protein`}
        />
      )}
      <MealButtons date={date} meal={meal} isEmpty={isEmpty} />
    </View>
  );
});

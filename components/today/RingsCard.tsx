import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { formatNumber } from "@/domain/numbers";
import { getProteinProgress } from "@/domain/nutrients";
import type { DiaryDay } from "@/hooks/diary/useDayEntries";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { Icon } from "../ui/Icon";
import { Ring } from "../ui/Ring";
import { Touchable } from "../ui/Touchable";

const MAX_RING_FONT_SCALE = 1.15;

type SmallRingProps = {
  label: string;
  value: number;
  goal: number;
  unit: "kcal" | "g";
  color: ColorName;
};

function SmallRing({ label, value, goal, unit, color }: SmallRingProps) {
  const isNarrow = useIsNarrowScreen();
  const [valueText, goalText] = [formatNumber(value), formatNumber(goal)];
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${valueText} of ${goalText} ${unit}`}
      className="flex-row items-center gap-2"
    >
      <Ring
        progress={value / Math.max(goal, 1)}
        size={isNarrow ? 24 : 38}
        strokeWidth={isNarrow ? 4 : 5}
        color={color}
      />
      <View className="flex-1">
        <AppText variant="small" color="subtle">
          {label}
        </AppText>
        <AppText variant="small" color="subtle" isNumeric>
          <AppText variant="smallStrong">{valueText}</AppText> /&nbsp;{goalText}
          {unit === "g" && "\u00a0g"}
        </AppText>
      </View>
    </View>
  );
}

type RingsCardProps = { day: DiaryDay };

export const RingsCard = memo(function RingsCard({ day: { date, totals } }: RingsCardProps) {
  const goal = useGoalOnDate(date);
  const isNarrow = useIsNarrowScreen();
  const { loggedG, remainingG, isGoalMet } = getProteinProgress(totals.proteinG, goal.proteinGoalG);

  return (
    <Card>
      <View className={`flex-row items-center ${isNarrow ? "gap-2" : "gap-4"}`}>
        <View accessible role="img" aria-label={`Protein: ${loggedG} of ${goal.proteinGoalG} g`}>
          <Ring
            progress={totals.proteinG / goal.proteinGoalG}
            size={isNarrow ? 124 : 162}
            strokeWidth={isNarrow ? 11 : 15}
            color={isGoalMet ? "positive" : "brand"}
          >
            <AppText
              variant={isNarrow ? "figure" : "hero"}
              maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
            >
              {formatNumber(loggedG)}
            </AppText>
            <AppText
              variant={isNarrow ? "tiny" : "small"}
              color="subtle"
              maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
            >
              / {goal.proteinGoalG} g protein
            </AppText>
          </Ring>
        </View>
        <View className={`flex-1 ${isNarrow ? "gap-2" : "gap-3"}`}>
          <SmallRing
            label="Calories"
            value={totals.kcal}
            goal={goal.kcalGoal}
            unit="kcal"
            color="calories"
          />
          <SmallRing
            label="Carbs"
            value={totals.carbG}
            goal={goal.carbGoalG}
            unit="g"
            color="carbs"
          />
          <SmallRing label="Fat" value={totals.fatG} goal={goal.fatGoalG} unit="g" color="fat" />
        </View>
      </View>
      <Divider />
      {isGoalMet ? (
        <View className="-my-1 min-h-touch flex-row items-center gap-2">
          <Icon name="check-circle" color="positive" />
          <AppText variant="strong" color="positive">
            Protein goal met
          </AppText>
        </View>
      ) : (
        <Touchable
          onPress={() => router.navigate({ pathname: "/close-gap", params: { date } })}
          className="-my-1 min-h-touch flex-row items-center"
        >
          <View className="flex-1">
            <AppText variant="strong">{remainingG} g to go</AppText>
            <AppText variant="small" color="subtle">
              See what would get you there
            </AppText>
          </View>
          <Icon name="chevron-right" color="subtle" />
        </Touchable>
      )}
    </Card>
  );
});

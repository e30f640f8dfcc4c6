import { View } from "react-native";
import type { GoalValues } from "@/domain/goal";
import { formatNumber } from "@/domain/numbers";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

const ROWS = [
  { key: "kcalGoal", label: "Calories", unit: "kcal", color: "foreground" },
  { key: "proteinGoalG", label: "Protein", unit: "g", color: "brand" },
] as const;

type GoalChangeRowsProps = { previousGoal: GoalValues; goal: GoalValues };

export function GoalChangeRows({ previousGoal, goal }: GoalChangeRowsProps) {
  return ROWS.map(({ key, label, unit, color }) => {
    const previousText = formatNumber(previousGoal[key]);
    const text = `${formatNumber(goal[key])} ${unit}`;
    const isChanged = previousGoal[key] !== goal[key];
    return (
      <View
        key={key}
        accessible
        role="group"
        aria-label={`${label}: ${isChanged ? `from ${previousText} to` : "still"} ${text}`}
        className="flex-row items-center gap-2"
      >
        <AppText className="flex-1">{label}</AppText>
        <AppText variant="small" color="subtle" isNumeric>
          {isChanged ? previousText : "still"}
        </AppText>
        {isChanged && <Icon name="arrow-right" size={16} color="subtle" />}
        <AppText variant="strong" color={color} isNumeric>
          {text}
        </AppText>
      </View>
    );
  });
}

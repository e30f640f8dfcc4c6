import pluralize from "pluralize";
import { memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatNumber } from "@/domain/numbers";
import { formatGrams, getProteinProgress, NUTRIENT_KEYS, NUTRIENTS } from "@/domain/nutrients";
import type { DiaryDay } from "@/hooks/diary/useDayEntries";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { AppText, type TextColor } from "../ui/AppText";
import { CONTINUOUS_CORNERS } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { FigureRow } from "../ui/FigureRow";
import { Ring } from "../ui/Ring";
import { Touchable } from "../ui/Touchable";

const MAX_RING_FONT_SCALE = 1.15;

type SmallRingFigures = {
  label: string;
  progress: number;
  color: TextColor;
  /** "1,130 left" or "131". */
  valueText: string;
  /** "of 2,400" or "/ 290 g". */
  goalText: string;
};

function getCalorieFigures(kcal: number, kcalGoal: number): SmallRingFigures {
  const isOver = kcal > kcalGoal;
  return {
    label: "Calories",
    progress: kcal / kcalGoal,
    color: isOver ? "dangerText" : "calories",
    valueText: `${formatNumber(Math.abs(kcalGoal - kcal))} ${isOver ? "over" : "left"}`,
    goalText: `${isOver ? "your" : "of"} ${formatNumber(kcalGoal)}`,
  };
}

function getMacroFigures(grams: number, goalG: number) {
  return {
    progress: grams / Math.max(goalG, 1),
    valueText: formatNumber(grams),
    goalText: `/ ${formatNumber(goalG)} g`,
  };
}

const SmallRing = memo(function SmallRing({
  label,
  progress,
  color,
  valueText,
  goalText,
}: SmallRingFigures) {
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="flex-row items-center gap-2.5">
      <Ring
        progress={progress}
        size={isNarrow ? 24 : 32}
        strokeWidth={isNarrow ? 4 : 5}
        color={color}
      />
      <View className="flex-1">
        <AppText variant="small" color="subtle">
          {label}
        </AppText>
        <View className="flex-row flex-wrap gap-x-1">
          <AppText variant="smallStrong" color={color === "dangerText" ? color : "foreground"}>
            {valueText}
          </AppText>
          <AppText variant="small" color="subtle">
            {goalText}
          </AppText>
        </View>
      </View>
    </View>
  );
});

type ProteinRingProps = { proteinG: number; goalG: number };

const ProteinRing = memo(function ProteinRing({ proteinG, goalG }: ProteinRingProps) {
  const isNarrow = useIsNarrowScreen();
  const { loggedG, isGoalMet } = getProteinProgress(proteinG, goalG);
  return (
    <View accessible role="img" aria-label={`Protein: ${loggedG} of ${goalG} g`}>
      <Ring
        progress={proteinG / goalG}
        size={isNarrow ? 120 : 136}
        strokeWidth={isNarrow ? 11 : 13}
        color={isGoalMet ? "positive" : "brand"}
      >
        <AppText
          variant={isNarrow ? "figure" : "screenTitle"}
          isNumeric
          maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
        >
          {formatNumber(loggedG)}
        </AppText>
        <AppText variant={isNarrow ? "tiny" : "small"} color="subtle" maxFontSizeMultiplier={1}>
          / {goalG} g protein
        </AppText>
      </Ring>
    </View>
  );
});

type DayTotalsRowProps = { day: DiaryDay };

/** Every nutrient but protein, with a note where some of the day's foods do not state one. */
function DayTotalsRow({ day: { entries, totals } }: DayTotalsRowProps) {
  const nutrientKeys = NUTRIENT_KEYS.filter((key) => key !== "proteinG");
  const figures = nutrientKeys.map((key) => {
    const { label, unit } = NUTRIENTS[key];
    const total = totals[key];
    const formatTotal = unit === "kcal" ? formatNumber : formatGrams;
    return { label, value: total === undefined ? "–" : formatTotal(total) };
  });
  const notes = nutrientKeys.flatMap((key) => {
    const unknownCount = entries.filter((entry) => entry[key] === undefined).length;
    const countText = pluralize("entry", unknownCount, true);
    return unknownCount > 0 ? `${NUTRIENTS[key].label} isn’t known for ${countText}.` : [];
  });

  return (
    <View className="gap-2 pb-3">
      <FigureRow figures={figures} />
      {notes.length > 0 && (
        <AppText variant="small" color="subtle" className="text-center">
          {notes.join(" ")}
        </AppText>
      )}
    </View>
  );
}

type RingsCardProps = {
  day: DiaryDay;
  /** The next action, under the rings. */
  children: ReactNode;
};

export function RingsCard({ day, children }: RingsCardProps) {
  const { totals } = day;
  const goal = useGoalOnDate(day.date);
  const isNarrow = useIsNarrowScreen();
  const [showsTotals, setShowsTotals] = useState(false);
  const smallRings: SmallRingFigures[] = [
    getCalorieFigures(totals.kcal, goal.kcalGoal),
    { label: "Carbs", color: "carbs", ...getMacroFigures(totals.carbG, goal.carbGoalG) },
    { label: "Fat", color: "fat", ...getMacroFigures(totals.fatG, goal.fatGoalG) },
  ];
  const smallRingsText = smallRings
    .map(({ label, valueText, goalText }) => `${label}: ${valueText} ${goalText}.`)
    .join(" ");

  return (
    <View className="rounded-card bg-card px-4 pt-3.5" style={CONTINUOUS_CORNERS}>
      <View className={`flex-row items-center pb-3 ${isNarrow ? "gap-3" : "gap-5"}`}>
        <ProteinRing proteinG={totals.proteinG} goalG={goal.proteinGoalG} />
        <Touchable
          aria-label={`${smallRingsText} All totals`}
          aria-expanded={showsTotals}
          onPress={() => setShowsTotals(!showsTotals)}
          className="-mr-2 flex-1 gap-1.5"
        >
          {smallRings.map((figures) => (
            <SmallRing key={figures.label} {...figures} />
          ))}
        </Touchable>
      </View>
      {showsTotals && <DayTotalsRow day={day} />}
      <Divider />
      {children}
    </View>
  );
}

import pluralize from "pluralize";
import { View } from "react-native";
import { colors } from "@/constants/theme";
import { formatNumber, formatSignedNumber } from "@/domain/numbers";
import { NUTRIENTS } from "@/domain/nutrients";
import { describeFibre } from "@/domain/reports/macroSplit";
import { bindUnits } from "@/domain/text";
import type { ReportDetails } from "@/hooks/reports/useReport";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { FigureRow } from "../ui/FigureRow";

const MACRO_COLORS = { proteinG: "brand", carbG: "carbs", fatG: "fat" } as const;

type IntakeCardProps = { details: ReportDetails };

export function ObservationsCard({ details: { observations } }: IntakeCardProps) {
  if (observations.length === 0) return null;
  return (
    <Card>
      <CardHeader icon="lightbulb-outline" title="Worth knowing" />
      {observations.map((sentence) => (
        <AppText key={sentence}>{bindUnits(sentence)}</AppText>
      ))}
    </Card>
  );
}

/** The average day's calories against the goal, and the macros that they came from. */
export function CaloriesCard({ details: { report, macroSplit, fibre } }: IntakeCardProps) {
  if (!report.calories) return null;
  const { value, goal } = report.calories;

  return (
    <Card>
      <CardHeader icon="fire" title="Calories and macros" />
      <FigureRow
        figures={[
          { label: "Average kcal", value: formatNumber(value) },
          { label: "Goal", value: formatNumber(goal) },
          { label: "Difference", value: formatSignedNumber(value - goal) },
        ]}
      />
      {macroSplit.length > 0 && (
        <>
          <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
            {macroSplit.map(({ key, percent }) => (
              <View
                key={key}
                style={{ flexGrow: percent, backgroundColor: colors[MACRO_COLORS[key]] }}
              />
            ))}
          </View>
          <FigureRow
            figures={macroSplit.map(({ key, dailyG, percent }) => ({
              label: `${NUTRIENTS[key].label} ${percent}%`,
              value: `${formatNumber(dailyG)} g`,
              color: MACRO_COLORS[key],
            }))}
          />
        </>
      )}
      <Divider />
      <AppText variant="small" color="subtle">
        {describeFibre(fibre)}
      </AppText>
    </Card>
  );
}

export function ProteinSourcesCard({ details: { proteinSources } }: IntakeCardProps) {
  if (proteinSources.length === 0) return null;
  return (
    <Card>
      <CardHeader icon="food-drumstick-outline" title="Top protein foods" />
      <View role="list" className="gap-3">
        {proteinSources.map(({ name, proteinG, entryCount }) => (
          <View key={name} accessible role="listitem" className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText numberOfLines={2}>{name}</AppText>
              <AppText variant="small" color="subtle">
                {pluralize("entry", entryCount, true)}
              </AppText>
            </View>
            <AppText variant="strong" isNumeric>
              {formatNumber(proteinG)} g
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

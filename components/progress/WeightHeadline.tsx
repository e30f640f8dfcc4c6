import { View } from "react-native";
import { describeProjection, formatWeeklyRate } from "@/domain/progress/weightText";
import { formatBodyWeight } from "@/domain/units";
import { useDiary, useUnits } from "@/hooks/contexts";
import type { WeightProgress } from "@/hooks/progress/useWeightProgress";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { AppText } from "../ui/AppText";
import { CardHeader } from "../ui/Card";
import { Pill } from "../ui/Pill";

type WeightHeadlineProps = Pick<WeightProgress, "trend" | "projection">;

export function WeightHeadline({ trend, projection }: WeightHeadlineProps) {
  const { profile, today } = useDiary();
  const { targetWeightKg } = profile;
  const { bodyUnit } = useUnits();
  const { currentKg, slopeKgPerDay } = trend;
  const isNarrow = useIsNarrowScreen();

  return (
    <>
      <CardHeader icon="scale-bathroom" title={isNarrow ? "Trend" : "Weight trend"}>
        {slopeKgPerDay !== null && (
          <Pill
            text={formatWeeklyRate(slopeKgPerDay, bodyUnit)}
            color={slopeKgPerDay * (targetWeightKg - currentKg) > 0 ? "positive" : "subtle"}
          />
        )}
      </CardHeader>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="figure">{formatBodyWeight(currentKg, bodyUnit)}</AppText>
        <AppText variant="small" color={projection?.status === "reached" ? "positive" : "subtle"}>
          {projection
            ? describeProjection(projection, { targetWeightKg, bodyUnit }, today)
            : `Target ${formatBodyWeight(targetWeightKg, bodyUnit)}`}
        </AppText>
      </View>
    </>
  );
}

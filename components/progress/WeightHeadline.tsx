import { router } from "expo-router";
import { View } from "react-native";
import { describeProjection, formatWeeklyRate } from "@/domain/progress/weightText";
import { MAX_WEIGH_IN_AGE_DAYS } from "@/domain/progress/weightTrend";
import { formatBodyWeight } from "@/domain/units";
import { useDiary, useUnits } from "@/hooks/contexts";
import type { WeightProgress } from "@/hooks/progress/useWeightProgress";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { CardHeader } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { Pill } from "../ui/Pill";

type WeightHeadlineProps = Pick<WeightProgress, "trend" | "projection">;

export function WeightHeadline({ trend, projection }: WeightHeadlineProps) {
  const { profile, today } = useDiary();
  const { targetWeightKg } = profile;
  const { bodyUnit } = useUnits();
  const { currentKg, slopeKgPerDay, weighInAgeDays } = trend;
  const isStale = weighInAgeDays > MAX_WEIGH_IN_AGE_DAYS;
  const isNarrow = useIsNarrowScreen();

  return (
    <>
      <CardHeader icon="scale-bathroom" title={isNarrow ? "Trend" : "Weight trend"}>
        {slopeKgPerDay !== null && !isStale && (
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
      {isStale && (
        <Notice
          icon="clock-outline"
          message={`No weigh-in for ${weighInAgeDays} days, so this trend is out of date.`}
        />
      )}
      {projection?.status === "reached" && (
        <Button
          variant="tinted"
          icon="flag-checkered"
          title="Set your next target"
          onPress={() => router.navigate("/settings/profile")}
        />
      )}
    </>
  );
}

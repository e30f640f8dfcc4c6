import { router } from "expo-router";
import { View } from "react-native";
import { getProteinProgress } from "@/domain/nutrients";
import { useDiary } from "@/hooks/contexts";
import type { DiaryDay } from "@/hooks/diary/useDayEntries";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

const ROW_CLASSES = "min-h-[46px] flex-row items-center gap-2 py-1";

type GapRowProps = { day: DiaryDay };

/** The protein left in `day`, which leads to Close the gap. */
export function GapRow({ day: { date, totals } }: GapRowProps) {
  const { latestStartedDate } = useDiary();
  const { proteinGoalG } = useGoalOnDate(date);
  const { remainingG, isGoalMet } = getProteinProgress(totals.proteinG, proteinGoalG);

  if (isGoalMet) {
    return (
      <View className={ROW_CLASSES}>
        <Icon name="check-circle" color="positive" />
        <AppText variant="strong" color="positive" className="flex-1">
          {date > latestStartedDate ? "This plan meets your goal" : "Protein goal met"}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: "/close-gap", params: { date } })}
      className={ROW_CLASSES}
    >
      <AppText variant="small" color="subtle" numberOfLines={2} className="flex-1">
        <AppText variant="strong">{remainingG} g to go</AppText> · See what would get you there
      </AppText>
      <Icon name="chevron-right" color="subtle" />
    </Touchable>
  );
}

import { router } from "expo-router";
import { View } from "react-native";
import { calculateGap } from "@/domain/daySummary";
import type { FoodHabit } from "@/domain/habits/foodHabits";
import { summarizeSuggestion } from "@/domain/habits/gapSuggestions";
import { useDiary } from "@/hooks/contexts";
import type { DiaryDay } from "@/hooks/diary/useDayEntries";
import { useGapSuggestions } from "@/hooks/diary/useGapSuggestions";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

const ROW_CLASSES = "min-h-[46px] flex-row items-center gap-2 py-2";

/** Makes the last space a no-break one, so that a wrapped line never holds "it" alone. */
function joinLastWords(text: string): string {
  return text.replace(/ (?=\S+$)/, "\u00a0");
}

type GapRowProps = { day: DiaryDay; habits: FoodHabit[] | undefined };

/** The protein left in `day`, and what would close it. */
export function GapRow({ day: { date, totals }, habits }: GapRowProps) {
  const { latestStartedDate } = useDiary();
  const gap = calculateGap(totals, useGoalOnDate(date));
  const suggestion = useGapSuggestions(gap, habits, 1).data?.[0];

  if (gap.proteinG <= 0) {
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
        <AppText variant="strong">{Math.ceil(gap.proteinG)} g to go</AppText>
        {suggestion && ` · ${joinLastWords(summarizeSuggestion(suggestion))}`}
      </AppText>
      <Icon name="chevron-right" color="subtle" />
    </Touchable>
  );
}

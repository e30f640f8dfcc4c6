import { View } from "react-native";
import type { Grade } from "@/domain/reports/report";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { AppText } from "../ui/AppText";
import { Ring } from "../ui/Ring";

const GRADE_COLORS = {
  A: "positive",
  B: "positive",
  C: "brand",
  D: "brand",
  F: "dangerText",
} as const;

type GradeSummaryProps = {
  /** With `null`, the summary says that there is no grade yet and ignores the other props. */
  grade: Grade | null;
  /** How much of the ring is filled, from 0 to 1. */
  progress: number;
  title: string;
  detail: string | null;
};

export function GradeSummary({ grade, progress, title, detail }: GradeSummaryProps) {
  const isNarrow = useIsNarrowScreen();
  const color = grade ? GRADE_COLORS[grade] : "subtle";
  const detailText = grade
    ? detail
    : "A day counts once it’s over, or as soon as you hit your goal.";

  return (
    <View className="flex-row items-center gap-4">
      <View accessible role="img" aria-label={`Grade: ${grade ?? "none yet"}`}>
        <Ring
          progress={grade ? progress : 0}
          size={isNarrow ? 84 : 104}
          strokeWidth={isNarrow ? 8 : 10}
          color={color}
        >
          <AppText variant={isNarrow ? "figure" : "hero"} color={color}>
            {grade ?? "–"}
          </AppText>
        </Ring>
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="barTitle">{grade ? title : "No grade yet"}</AppText>
        {detailText && (
          <AppText variant="small" color="subtle">
            {detailText}
          </AppText>
        )}
      </View>
    </View>
  );
}

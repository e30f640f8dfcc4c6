import { View } from "react-native";
import { AppText } from "../ui/AppText";
import { LinearProgress } from "../ui/LinearProgress";

type LabeledBarProps = { label: string; value: string; /** From 0 to 1. */ progress: number };

export function LabeledBar({ label, value, progress }: LabeledBarProps) {
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row justify-between gap-2">
        <AppText>{label}</AppText>
        <AppText variant="strong" isNumeric>
          {value}
        </AppText>
      </View>
      <LinearProgress label={`${label}: ${value}`} progress={progress} />
    </View>
  );
}

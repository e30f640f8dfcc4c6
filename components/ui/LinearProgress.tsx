import { View } from "react-native";

type LinearProgressProps = { label: string; /** From 0 to 1. */ progress: number };

export function LinearProgress({ label, progress }: LinearProgressProps) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-raised"
    >
      <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}

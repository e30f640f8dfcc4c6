import { View } from "react-native";

type StreakBreakMarkProps = { className?: string };

/** Marks the day that broke a streak. */
export function StreakBreakMark({ className = "" }: StreakBreakMarkProps) {
  return <View className={`h-2 w-2 rounded-full bg-dangerText ${className}`} />;
}

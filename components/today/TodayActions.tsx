import { router } from "expo-router";
import { useStreak } from "@/hooks/diary/useStreak";
import { useIsOnline } from "@/hooks/useIsOnline";
import { IconButton } from "../ui/IconButton";
import { Pill } from "../ui/Pill";

export function TodayActions() {
  const streak = useStreak();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <IconButton
          icon="cloud-off-outline"
          label="Offline. Show sync status"
          onPress={() => router.navigate("/settings/sync")}
        />
      )}
      {streak !== undefined && (
        <Pill
          icon="fire"
          text={String(streak)}
          color={streak > 0 ? "brand" : "subtle"}
          label={`${streak} day streak`}
        />
      )}
      <IconButton
        isRound
        icon="cog"
        label="Settings"
        className="-mr-1.5"
        onPress={() => router.navigate("/settings")}
      />
    </>
  );
}

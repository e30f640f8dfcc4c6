import { router } from "expo-router";
import { useDiary } from "@/hooks/contexts";
import { useSelectedDate } from "@/hooks/diary/useSelectedDate";
import { useStreak } from "@/hooks/diary/useStreak";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useIsOnline } from "@/hooks/useIsOnline";
import { selectToday } from "@/stores/selectedDateStore";
import { IconButton } from "../ui/IconButton";
import { Pill } from "../ui/Pill";

function StreakPill() {
  const streak = useStreak();
  if (streak === undefined) return null;
  return (
    <Pill
      icon="fire"
      text={String(streak)}
      color={streak > 0 ? "brand" : "subtle"}
      label={`${streak} day streak`}
    />
  );
}

export function TodayActions() {
  const isOnline = useIsOnline();
  const { today } = useDiary();
  const isOtherDay = useSelectedDate() !== today;
  // Another day's title is longer. Without room for the button, the tab still returns to today.
  const hasRoom = !useIsNarrowScreen() || !isOtherDay;
  return (
    <>
      {isOtherDay && hasRoom && (
        <IconButton
          isRound
          icon="calendar-today"
          color="brand"
          label="Back to today"
          onPress={selectToday}
        />
      )}
      {!isOnline && hasRoom && (
        <IconButton
          icon="cloud-off-outline"
          label="Offline. Show sync status"
          onPress={() => router.navigate("/settings/sync")}
        />
      )}
      <StreakPill />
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

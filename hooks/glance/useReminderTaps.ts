import { router } from "expo-router";
import { useEffect } from "react";
import { selectToday } from "@/stores/selectedDateStore";
import { useServices } from "../contexts";

function openSuggestions(): void {
  selectToday();
  router.navigate("/close-gap");
}

/** Opens today's close-the-gap suggestions when the user taps a reminder. */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToReminderTaps(openSuggestions), [notifier]);
}

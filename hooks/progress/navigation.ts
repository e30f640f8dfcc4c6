import { router } from "expo-router";
import type { CalendarDate } from "@/domain/calendarDate";
import { selectDate } from "@/stores/selectedDateStore";

export function openCheckIn(): void {
  router.navigate("/check-in");
}

/** Edits the weigh-in on `date`, or adds one when `date` is left out. */
export function openWeighIn(date?: CalendarDate): void {
  router.navigate({ pathname: "/weigh-in", params: { date } });
}

/** Switches from another tab to Today, showing `date`. A future `date` shows `today`. */
export function openDiaryDay(date: CalendarDate, today: CalendarDate): void {
  selectDate(date < today ? date : today);
  router.navigate("/");
}

import { create } from "zustand";
import type { CalendarDate } from "@/domain/calendarDate";

type DateSelection = { date: CalendarDate; selectedAtMs: number };

/** The day that the user chose for Today to show. `null` follows the current day. */
export const useSelectedDateStore = create<{ selection: DateSelection | null }>(() => ({
  selection: null,
}));

export function selectDate(date: CalendarDate): void {
  useSelectedDateStore.setState({ selection: { date, selectedAtMs: Date.now() } });
}

export function selectToday(): void {
  useSelectedDateStore.setState({ selection: null });
}

import { create } from "zustand";
import type { CalendarDate } from "@/domain/calendarDate";

/** The past day that Today shows. `null` follows the current day across midnight. */
export const useSelectedDateStore = create<{ pastDate: CalendarDate | null }>(() => ({
  pastDate: null,
}));

export function selectDate(date: CalendarDate, today: CalendarDate): void {
  useSelectedDateStore.setState({ pastDate: date < today ? date : null });
}

export function selectToday(): void {
  useSelectedDateStore.setState({ pastDate: null });
}

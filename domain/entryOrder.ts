import type { DiarySlot } from "./entry";
import { MEALS } from "./meal";
import { compareStrings } from "./text";

type OrderedEntry = DiarySlot & { createdAt: number; id?: string };

/** By date, then by time of logging. `id` breaks ties, so that every device shows the same order. */
export function compareEntriesByLogOrder(left: OrderedEntry, right: OrderedEntry): number {
  return (
    compareStrings(left.date, right.date) ||
    left.createdAt - right.createdAt ||
    compareStrings(left.id, right.id)
  );
}

/** By date, then by meal, then in log order. */
export function compareEntriesByDiaryOrder(left: OrderedEntry, right: OrderedEntry): number {
  return (
    compareStrings(left.date, right.date) ||
    MEALS.indexOf(left.meal) - MEALS.indexOf(right.meal) ||
    compareEntriesByLogOrder(left, right)
  );
}

import type { DiarySlot } from "@/domain/entry";

type SavedMealsTabProps = { slot: DiarySlot };

export function SavedMealsTab(_props: SavedMealsTabProps) {
  return null;
}

import type { DiarySlot } from "@/domain/entry";
import { DateField } from "./DateField";
import { MealSelector } from "./MealSelector";

type SlotFieldsProps = { slot: DiarySlot; onChange(slot: DiarySlot): void };

export function SlotFields({ slot, onChange }: SlotFieldsProps) {
  return (
    <>
      <MealSelector meal={slot.meal} onChange={(meal) => onChange({ ...slot, meal })} />
      <DateField allowsPlanning date={slot.date} onChange={(date) => onChange({ ...slot, date })} />
    </>
  );
}

import type { DiarySlot } from "@/domain/entry";
import type { Food } from "@/domain/food";

type ProductFooterProps = { food: Food; slot: DiarySlot };

export function ProductFooter(_props: ProductFooterProps) {
  return null;
}

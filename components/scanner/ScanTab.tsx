import type { DiarySlot } from "@/domain/entry";
import type { AddFoodTab } from "@/hooks/navigation";

type ScanTabProps = { slot: DiarySlot; onSwitchTab(tab: AddFoodTab): void };

export function ScanTab(_props: ScanTabProps) {
  return null;
}

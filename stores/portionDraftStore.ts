import { create } from "zustand";
import type { DiarySlot } from "@/domain/entry";
import type { Portion } from "@/domain/portion";

export type PortionDraft = {
  portion: Portion;
  slot: DiarySlot;
  /** After saving, return to Today instead of the sheet that opened Portion. */
  returnsToToday?: boolean;
  onSaved?(): void;
};

/** What the Portion sheet opens with. */
export const usePortionDraftStore = create<{ draft: PortionDraft | null }>(() => ({ draft: null }));

export function setPortionDraft(draft: PortionDraft | null): void {
  usePortionDraftStore.setState({ draft });
}

import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { WidgetSnapshot } from "@/domain/widgetSnapshot";
import type { WidgetDisplay } from "@/services/widgets/widgetDisplay";

export type WidgetRecording = {
  widgets: WidgetSnapshot | null;
  liveActivity: WidgetSnapshot | null;
  isLiveActivityBlocked: boolean;
};

/** Kept in `localStorage`, because a phone's widgets outlive the app's process. */
export const useWidgetRecording = create<WidgetRecording>()(
  persist(
    (): WidgetRecording => ({ widgets: null, liveActivity: null, isLiveActivityBlocked: false }),
    { name: "wheypoint.widgets" },
  ),
);

export function createRecordingWidgetDisplay(): WidgetDisplay {
  const { getState, setState } = useWidgetRecording;
  return {
    async updateWidgets(snapshot) {
      setState({ widgets: snapshot });
    },
    async updateLiveActivity(snapshot) {
      setState({ liveActivity: snapshot });
    },
    getLiveActivityPermission: async () =>
      getState().isLiveActivityBlocked ? "blocked" : "granted",
  };
}

import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { GlanceSnapshot } from "@/domain/glance/snapshot";
import type { GlanceDisplay } from "@/services/glance/glanceDisplay";

export type GlanceRecording = {
  widgets: GlanceSnapshot | null;
  liveActivity: GlanceSnapshot | null;
  isLiveActivityBlocked: boolean;
};

/** Kept in `localStorage`, because a phone's widgets outlive the app's process. */
export const useGlanceRecording = create<GlanceRecording>()(
  persist(
    (): GlanceRecording => ({ widgets: null, liveActivity: null, isLiveActivityBlocked: false }),
    { name: "wheypoint.glance" },
  ),
);

export function createRecordingGlanceDisplay(): GlanceDisplay {
  const { getState, setState } = useGlanceRecording;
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

import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { applyAdaptiveGoals } from "@/db/adaptiveGoals";
import { describeAdjustment } from "@/domain/adaptiveGoals/adaptiveGoalsText";
import { useDiary, useServices, useSession } from "../contexts";
import { useSyncStatus } from "../sync/useSyncStatus";
import { useIsAdjustmentDue } from "./useIsAdjustmentDue";

/** Checks after each completed sync until the week has its adjustment, and notifies the user of it. */
export function useAdaptiveGoals(): void {
  const { store } = useSession();
  const { today } = useDiary();
  const { notifier } = useServices();
  const isDue = useIsAdjustmentDue();
  const completedAt = useSyncStatus((status) => (isDue ? status.completedAt : null));

  const { mutate: runCheck } = useMutation({
    // Mutations that share a scope run in series, so overlapping checks cannot both adjust.
    scope: { id: "adaptiveGoals" },
    mutationFn: async (syncedAtMs: number) => {
      const adjustment = await applyAdaptiveGoals(store, syncedAtMs);
      if (adjustment) await notifier.notifyNow(describeAdjustment(adjustment, today));
    },
    onError: (error) => console.error("Adaptive goals check failed", error),
  });

  useEffect(() => {
    if (completedAt !== null) runCheck(completedAt);
  }, [completedAt, runCheck]);
}

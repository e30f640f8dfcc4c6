import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { applyAdaptiveGoals, LAST_ADAPTIVE_CHECK, readAdaptiveDecision } from "@/db/adaptiveGoals";
import { hasGoalThisWeek } from "@/domain/adaptiveGoals/adaptiveGoals";
import { describeAdjustment, describePreview } from "@/domain/adaptiveGoals/adaptiveGoalsText";
import { getWeekStart } from "@/domain/week";
import { useUpdateProfile } from "../account/useUpdateProfile";
import { useDiary, useServices, useSession } from "../contexts";
import { useRequestNotificationPermission } from "../notifications/useNotificationPermissions";
import { useSyncStatus } from "../sync/useSyncStatus";
import { useConfirmation } from "../useConfirmation";
import { useLocalValue } from "../useLocalValue";

/** `isDue`: adaptive goals are on, and this week has no goal yet. `holdReason` says why it has none. */
export function useAdaptiveGoalsStatus() {
  const { tier, profile, goalHistory, today } = useDiary();
  const [lastCheck] = useLocalValue(LAST_ADAPTIVE_CHECK);
  const isDue = tier === "paid" && profile.adaptiveGoals && !hasGoalThisWeek(goalHistory, today);
  const holdReason =
    isDue && lastCheck?.weekStart === getWeekStart(today) ? lastCheck.holdReason : null;
  return { isDue, holdReason };
}

/** Returns a function that switches adaptive goals off, or on once the user has seen the change. */
export function useSwitchAdaptiveGoals() {
  const { store } = useSession();
  const { profile, today } = useDiary();
  const requestConfirmation = useConfirmation();
  const requestNotificationPermission = useRequestNotificationPermission();
  const updateProfile = useUpdateProfile();

  return async (isOn: boolean) => {
    if (isOn) {
      const isConfirmed = await requestConfirmation({
        title: "Turn on adaptive goals?",
        message: describePreview(await readAdaptiveDecision(store, profile, today), today),
        confirmLabel: "Turn on",
      });
      if (!isConfirmed) return;
      // The first adjustment can follow at once, and its notification needs the permission.
      await requestNotificationPermission();
    }
    await updateProfile({ adaptiveGoals: isOn });
  };
}

/** Checks after each completed sync until the week has its adjustment, and notifies the user of it. */
export function useAdaptiveGoals(): void {
  const { store } = useSession();
  const { today } = useDiary();
  const { notifier } = useServices();
  const { isDue } = useAdaptiveGoalsStatus();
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

import { useAdaptiveGoals } from "@/hooks/adaptiveGoals/useAdaptiveGoals";
import { usePurchaseUpdates } from "@/hooks/billing/usePurchaseUpdates";
import { useGlanceUpdates } from "@/hooks/glance/useGlanceUpdates";

/** The work that runs on every screen of an onboarded account. */
export function DiaryEffects() {
  useAdaptiveGoals();
  useGlanceUpdates();
  usePurchaseUpdates();
  return null;
}

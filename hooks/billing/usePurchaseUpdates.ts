import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { useEffect } from "react";
import { useServices } from "../contexts";
import { usePurchaseSync } from "./usePurchaseSync";

const MAX_SYNC_AGE_MS = minutesToMilliseconds(30);

/** Delivers renewals, approvals and interrupted purchases to the server, on any screen. */
export function usePurchaseUpdates(): void {
  const { billing } = useServices();
  const { refetch } = usePurchaseSync(MAX_SYNC_AGE_MS);
  useEffect(() => billing.subscribeToChanges(() => void refetch()), [billing, refetch]);
}

import { useRef } from "react";

/** Wraps `action` so that a call made while an earlier one is pending does nothing. */
export function useSingleFlight(action: () => unknown): () => Promise<void> {
  const isPending = useRef(false);
  return async () => {
    if (isPending.current) return;
    isPending.current = true;
    try {
      await action();
    } finally {
      isPending.current = false;
    }
  };
}

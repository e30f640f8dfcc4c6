import { useSyncExternalStore } from "react";
import { MS_PER_MINUTE } from "@/domain/calendarDate";
import { subscribeToForeground } from "@/services/foreground";

function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleNextMinute() {
    timer = setTimeout(
      () => {
        scheduleNextMinute();
        listener();
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    );
  }

  scheduleNextMinute();
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromForeground();
  };
}

/**
 * A value derived from the current time, checked on each minute and on foreground. The component
 * renders again only when it changes, so `deriveValue` must return a primitive or a stable object.
 */
export function useClockValue<Value>(deriveValue: (nowMs: number) => Value): Value {
  return useSyncExternalStore(subscribeToMinutes, () => deriveValue(Date.now()));
}

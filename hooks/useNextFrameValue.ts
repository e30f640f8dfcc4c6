import { useEffect, useState } from "react";

/**
 * `value`, one frame late, so that the rest of the screen is drawn first. `useDeferredValue` is
 * unsafe above a FlashList: the list keeps the data of a render that React interrupts, and throws.
 */
export function useNextFrameValue<Value extends object | undefined>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return delayedValue ?? value;
}

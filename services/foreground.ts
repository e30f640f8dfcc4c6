import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Reports the app's state to `focusManager`. Call it once, at startup. */
export function trackForeground(): void {
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
}

/** Calls `listener` each time the app becomes active. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe((isActive) => {
    if (isActive) listener();
  });
}

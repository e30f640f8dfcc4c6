import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say each new `message`. On a phone, `role="alert"` alone does not. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

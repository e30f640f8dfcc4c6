import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export function playLightHaptic(): void {
  // On Android `impactAsync` runs the vibrator for 50 ms, which is a buzz rather than a tick.
  const feedback =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  // A device without a vibrator rejects; the action itself has already happened.
  feedback.catch(() => undefined);
}

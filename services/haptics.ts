import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playLightHaptic(): void {
  // A device without a vibrator rejects; the action itself has already happened.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

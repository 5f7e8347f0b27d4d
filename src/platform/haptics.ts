import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playConfirmationHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {
    // Not every phone has a vibration motor.
  });
}

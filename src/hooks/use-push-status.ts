import { useStore } from "zustand";

import { useRuntime } from "./use-runtime";

/**
 * "blocked": the system denies permission.
 * "pending": enabled, but the server has not confirmed the token.
 */
export type PushStatus = "unavailable" | "blocked" | "off" | "pending" | "on";

export function usePushStatus(): PushStatus {
  const { dependencies, pushRegistration } = useRuntime();
  const { breakingPush, registeredToken } = useStore(pushRegistration.record);
  const { permission, isTransportMissing } = useStore(pushRegistration.session);

  if (!dependencies.pushGateway.isConfigured || isTransportMissing)
    return "unavailable";
  if (permission === "denied") return "blocked";
  if (!breakingPush) return "off";
  // Android can prompt again after a first refusal.
  if (permission === "undetermined") return "blocked";
  return registeredToken ? "on" : "pending";
}

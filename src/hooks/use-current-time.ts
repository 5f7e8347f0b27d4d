import { useStore } from "zustand";

import { formatElapsedTime } from "@/i18n/format-time";

import { useRuntime } from "./use-runtime";

/** The server-corrected time. It changes each minute and on resuming. */
export function useCurrentTime(): number {
  return useStore(useRuntime().clock.displayTime);
}

/** Renders the caller again only when the returned text changes. */
export function useElapsedTime(instant: string | number): string {
  return useStore(useRuntime().clock.displayTime, (now) =>
    formatElapsedTime(instant, now),
  );
}

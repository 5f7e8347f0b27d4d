import { startOfDay } from "date-fns/startOfDay";
import { useStore } from "zustand";

import { formatElapsedTime } from "@/i18n/format-time";

import { useRuntime } from "./use-runtime";

/** The server-corrected time. It changes each minute and on resuming. */
export function useCurrentTime(): number {
  return useStore(useRuntime().clock.displayTime);
}

/** The start of the current day on the phone. It renders the caller at midnight. */
export function useToday(): number {
  return useStore(useRuntime().clock.displayTime, (now) =>
    startOfDay(now).getTime(),
  );
}

// A row asks for its time several times in each render, so each minute's texts are kept.
let elapsedTimeCache = { now: 0, texts: new Map<string | number, string>() };

function getElapsedTime(instant: string | number, now: number): string {
  if (elapsedTimeCache.now !== now)
    elapsedTimeCache = { now, texts: new Map() };
  const text =
    elapsedTimeCache.texts.get(instant) ?? formatElapsedTime(instant, now);
  elapsedTimeCache.texts.set(instant, text);
  return text;
}

/** Renders the caller again only when the returned text changes. */
export function useElapsedTime(instant: string | number): string {
  return useStore(useRuntime().clock.displayTime, (now) =>
    getElapsedTime(instant, now),
  );
}

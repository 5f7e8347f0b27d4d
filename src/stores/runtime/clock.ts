import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";

import { MINUTE_MS } from "@/lib/durations";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "./persisted-store";

// A smaller difference can come from latency or from an HTTP cache.
const MIN_CORRECTION_MS = 2 * MINUTE_MS;

const correctionSchema = z.object({ offsetMs: z.number().catch(0) });

/** The phone's clock, corrected by the server's. Times are epoch milliseconds. */
export interface Clock {
  /** Updated at the start of each minute. */
  displayTime: StoreApi<number>;
  getCurrentTime(): number;
  updateDisplayTime(): void;
  synchronize(serverTime: number): void;
}

export async function loadClock(
  storage: RecordStorage,
  signal: AbortSignal,
): Promise<Clock> {
  const correction = await loadPersistedStore(
    storage,
    "clock",
    correctionSchema,
  );
  const getCurrentTime = (): number =>
    Date.now() + correction.getState().offsetMs;
  const displayTime = createStore<number>(getCurrentTime);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateDisplayTime(): void {
    clearTimeout(timer);
    if (signal.aborted) return;
    const now = getCurrentTime();
    displayTime.setState(now);
    timer = setTimeout(updateDisplayTime, MINUTE_MS - (now % MINUTE_MS));
  }

  function synchronize(serverTime: number): void {
    if (Math.abs(serverTime - getCurrentTime()) < MIN_CORRECTION_MS) return;
    correction.setState({ offsetMs: serverTime - Date.now() });
    updateDisplayTime();
  }

  updateDisplayTime();
  signal.addEventListener("abort", () => clearTimeout(timer));
  return { displayTime, getCurrentTime, updateDisplayTime, synchronize };
}

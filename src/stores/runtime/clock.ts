import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ServerTime } from "@/api/http-client";
import { MINUTE_MS } from "@/lib/durations";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "./persisted-store";

// A smaller difference can come from latency.
const TOLERANCE_MS = 2 * MINUTE_MS;
// A phone with Sudan's former time zone stays an hour wrong. A reader notices
// and fixes a larger error, so its correction lasts for one launch only.
const MAX_RESTORED_OFFSET_MS = 70 * MINUTE_MS;

const correctionSchema = z.object({
  offsetMs: z
    .number()
    .min(-MAX_RESTORED_OFFSET_MS)
    .max(MAX_RESTORED_OFFSET_MS)
    .catch(0),
});

/** The phone's clock, corrected by the server's. Times are epoch milliseconds. */
export interface Clock {
  /** Updated at the start of each minute. */
  displayTime: StoreApi<number>;
  getCurrentTime(): number;
  updateDisplayTime(): void;
  synchronize(serverTime: ServerTime): void;
}

function agreesWith({ earliest, latest }: ServerTime, time: number): boolean {
  return time > earliest - TOLERANCE_MS && time < latest + TOLERANCE_MS;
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

  function synchronize(serverTime: ServerTime): void {
    if (agreesWith(serverTime, getCurrentTime())) return;
    const phoneTime = Date.now();
    const nearestBound =
      phoneTime < serverTime.earliest ? serverTime.earliest : serverTime.latest;
    correction.setState({
      offsetMs: agreesWith(serverTime, phoneTime)
        ? 0
        : nearestBound - phoneTime,
    });
    updateDisplayTime();
  }

  updateDisplayTime();
  signal.addEventListener("abort", () => clearTimeout(timer));
  return { displayTime, getCurrentTime, updateDisplayTime, synchronize };
}

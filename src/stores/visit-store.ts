import { z } from "zod/v3";
import type { StoreApi } from "zustand/vanilla";

import type { ArticleSummary } from "@/api/resources/articles";
import { MINUTE_MS } from "@/lib/durations";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "./runtime/persisted-store";
import type { RuntimeCore } from "./runtime/runtime-core";

const VISIT_TIMEOUT_MS = 10 * MINUTE_MS;

const timeSchema = z.number().optional().catch(undefined);

// News is compared by publication time, not by the time of the visit, because
// an offline visit shows nothing of what was published before it.
const visitSchema = z.object({
  /** The publication time of the newest headline that Home has shown. */
  newestSeenAt: timeSchema,
  /** newestSeenAt as the previous visit ended. Later articles are new. */
  previousNewestSeenAt: timeSchema,
  lastActiveAt: timeSchema,
});

export type VisitStore = StoreApi<z.infer<typeof visitSchema>>;

export function loadVisitStore(storage: RecordStorage): Promise<VisitStore> {
  return loadPersistedStore(storage, "visit", visitSchema);
}

/** Starts a new visit whenever the app opens after VISIT_TIMEOUT_MS away. */
export function trackVisits(
  store: VisitStore,
  { clock, deviceStatus }: RuntimeCore,
): void {
  function enterForeground(): void {
    const {
      newestSeenAt,
      previousNewestSeenAt,
      lastActiveAt = 0,
    } = store.getState();
    const now = clock.getCurrentTime();
    const hasTimedOut = now - lastActiveAt >= VISIT_TIMEOUT_MS;
    if (hasTimedOut && newestSeenAt !== previousNewestSeenAt)
      store.setState({ previousNewestSeenAt: newestSeenAt, lastActiveAt: now });
  }

  enterForeground();
  deviceStatus.subscribe(({ isForeground }, previousStatus) => {
    if (isForeground === previousStatus.isForeground) return;
    if (isForeground) enterForeground();
    else store.setState({ lastActiveAt: clock.getCurrentTime() });
  });
}

export function recordSeenArticles(
  store: VisitStore,
  articles: ArticleSummary[],
  now: number,
): void {
  // An article dated in the future must not hide those published before then.
  const newestSeenAt = Math.min(
    now,
    Math.max(0, ...articles.map(({ publishedAt }) => Date.parse(publishedAt))),
  );
  if (newestSeenAt > (store.getState().newestSeenAt ?? 0))
    store.setState({ newestSeenAt, lastActiveAt: now });
}

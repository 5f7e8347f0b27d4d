import { z } from "zod/v3";
import type { StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { dropInvalidValue } from "@/api/field-schemas";
import type { ArticleSummary } from "@/api/resources/articles";
import { MINUTE_MS } from "@/lib/durations";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "./runtime/persisted-store";
import type { RuntimeCore } from "./runtime/runtime-core";

const VISIT_TIMEOUT_MS = 10 * MINUTE_MS;

const timeSchema = dropInvalidValue(z.number());
const idsSchema = dropInvalidValue(z.array(z.string()));

// News is compared by publication time, not by the time of the visit, because
// an offline visit shows nothing of what was published before it.
const visitSchema = z.object({
  /** The publication time of the newest headline that Home has shown. */
  newestSeenAt: timeSchema,
  /** The shown headlines that were dated in the future, which newestSeenAt omits. */
  seenPostdatedIds: idsSchema,
  /** The two fields above as the previous visit ended. */
  previousNewestSeenAt: timeSchema,
  previousSeenPostdatedIds: idsSchema,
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
    const visit = store.getState();
    const now = clock.getCurrentTime();
    if (now - (visit.lastActiveAt ?? 0) < VISIT_TIMEOUT_MS) return;
    const hasSeenMore =
      visit.newestSeenAt !== visit.previousNewestSeenAt ||
      !shallow(visit.seenPostdatedIds, visit.previousSeenPostdatedIds);
    if (!hasSeenMore) return;
    store.setState({
      previousNewestSeenAt: visit.newestSeenAt,
      previousSeenPostdatedIds: visit.seenPostdatedIds,
      lastActiveAt: now,
    });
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
  const visit = store.getState();
  const times = articles.map(({ publishedAt }) => Date.parse(publishedAt));
  // An article dated in the future must not hide those published before then.
  const newestSeenAt = Math.max(
    visit.newestSeenAt ?? 0,
    ...times.filter((time) => time <= now),
  );
  const seenPostdatedIds = articles
    .filter((_, index) => times[index]! > newestSeenAt)
    .map(({ id }) => id);

  const hasSeenMore =
    newestSeenAt > (visit.newestSeenAt ?? 0) ||
    seenPostdatedIds.some((id) => !visit.seenPostdatedIds?.includes(id));
  if (hasSeenMore)
    store.setState({ newestSeenAt, seenPostdatedIds, lastActiveAt: now });
}

import { useEffect } from "react";

import type { BreakingItem } from "@/api/resources/breaking";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsForeground } from "@/hooks/use-device-status";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { useSetting } from "@/hooks/use-settings";
import { MINUTE_MS } from "@/lib/durations";

import { selectBreakingItem } from "./select-breaking-item";

const POLL_INTERVAL_MS = MINUTE_MS;

export function useBreakingItem(): BreakingItem | undefined {
  const { clock, news } = useRuntime();
  const now = useCurrentTime();
  const { data } = useResource(news.breakingResource, {
    isEnabled: useIsForeground(),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
  const item = selectBreakingItem(data?.items ?? [], now, {
    dismissedBreakingId: useSetting("dismissedBreakingId"),
    dismissedBreakingCreatedAt: useSetting("dismissedBreakingCreatedAt"),
  });

  // now advances once a minute, so an expiry within this minute needs a timer.
  useEffect(() => {
    if (!item) return;
    const remainingMs = Date.parse(item.expiresAt) - clock.getCurrentTime();
    if (remainingMs > MINUTE_MS) return;
    const timer = setTimeout(clock.updateDisplayTime, remainingMs);
    return () => clearTimeout(timer);
  }, [clock, item, now]);

  return item;
}

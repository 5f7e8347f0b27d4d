import { useEffect } from "react";

import type { BreakingItem } from "@/api/resources/breaking";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsForeground } from "@/hooks/use-device-status";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { MINUTE_MS } from "@/lib/durations";

import { createDismissal, selectBreakingItem } from "./breaking-selection";

const POLL_INTERVAL_MS = MINUTE_MS;

interface BreakingState {
  item: BreakingItem | undefined;
  dismissItem(): void;
}

export function useBreakingItem(): BreakingState {
  const { clock, news } = useRuntime();
  const updateSettings = useUpdateSettings();
  const now = useCurrentTime();
  const { data } = useResource(news.breakingResource, {
    isEnabled: useIsForeground(),
    pollIntervalMs: POLL_INTERVAL_MS,
  });
  const items = data?.items ?? [];
  const item = selectBreakingItem(items, now, {
    dismissedBreakingId: useSetting("dismissedBreakingId"),
    dismissedBreakingCreatedAt: useSetting("dismissedBreakingCreatedAt"),
    dismissedPostdatedIds: useSetting("dismissedPostdatedIds"),
  });

  // now advances once a minute, so an expiry within this minute needs a timer.
  useEffect(() => {
    if (!item) return;
    const remainingMs = Date.parse(item.expiresAt) - clock.getCurrentTime();
    if (remainingMs > MINUTE_MS) return;
    const timer = setTimeout(clock.updateDisplayTime, remainingMs);
    return () => clearTimeout(timer);
  }, [clock, item, now]);

  return {
    item,
    dismissItem: () =>
      updateSettings(createDismissal(items, clock.getCurrentTime())),
  };
}

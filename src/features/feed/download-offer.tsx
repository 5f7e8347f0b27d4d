import type { ReactElement } from "react";
import { useStore } from "zustand";

import { EmptyCard } from "@/components/layout/card-list";
import { DownloadCard } from "@/components/offline-download/download-card";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useRuntime } from "@/hooks/use-runtime";
import { HOUR_MS } from "@/lib/durations";

const OFFER_INTERVAL_MS = 6 * HOUR_MS;

/** Offers the offline download, unless it is recent or updates by itself. */
export function DownloadOffer({
  isOffline,
}: {
  isOffline: boolean;
}): ReactElement {
  const { record, run } = useRuntime().offlineDownload;
  const now = useCurrentTime();
  const hasManualRun = useStore(run, (state) => state.hasManualRun);
  const isCurrent = useStore(
    record,
    ({ downloadedAt = 0, isAutomaticUpdateEnabled, isRequested }) =>
      (isRequested && isAutomaticUpdateEnabled) ||
      now - downloadedAt < OFFER_INTERVAL_MS,
  );
  if (!hasManualRun && (isCurrent || isOffline)) return <EmptyCard />;
  return <DownloadCard />;
}

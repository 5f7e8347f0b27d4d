import type { ReactElement } from "react";
import { useStore } from "zustand";

import { EmptyCard } from "@/components/layout/card-list";
import { DownloadCard } from "@/components/offline-download/download-card";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useRuntime } from "@/hooks/use-runtime";
import { HOUR_MS } from "@/lib/durations";

const OFFER_INTERVAL_MS = 6 * HOUR_MS;

/** Offers the offline download, unless an earlier launch made a recent one. */
export function DownloadOffer({
  isOffline,
}: {
  isOffline: boolean;
}): ReactElement {
  const { progress, record } = useRuntime().offlineDownload;
  const now = useCurrentTime();
  const hasStarted = useStore(progress, ({ status }) => status !== "idle");
  const isRecent = useStore(
    record,
    ({ downloadedAt = 0 }) => now - downloadedAt < OFFER_INTERVAL_MS,
  );
  if (!hasStarted && (isRecent || isOffline)) return <EmptyCard />;
  return <DownloadCard />;
}

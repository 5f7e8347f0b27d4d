import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { EmptyCard } from "@/components/layout/card-list";
import { DownloadProgressBar } from "@/components/offline-download/download-progress-bar";
import { useDownloadStatus } from "@/components/offline-download/use-download-status";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import { HOUR_MS } from "@/lib/durations";
import { useIsLargeText } from "@/theme/theme-provider";

const OFFER_INTERVAL_MS = 6 * HOUR_MS;

function DownloadCard(): ReactElement {
  const { action, articleCount, icon, kind, message, progress, title } =
    useDownloadStatus();
  const isLargeText = useIsLargeText();
  const caption =
    message ??
    (kind === "ready" &&
      translate("download.stored", {
        articles: translate("download.articleCount", { count: articleCount }),
      }));
  const button = (
    <Button
      variant={kind === "running" || kind === "ready" ? "plain" : "primary"}
      size="compact"
      label={action.label}
      onPress={action.onPress}
    />
  );

  return (
    <View className="gap-2.5 rounded-card bg-blue-container p-3.5">
      <View className="flex-row items-center gap-3">
        <Icon icon={icon} color="on-blue" size={22} />
        <View className="flex-1">
          <Text variant="label" color="on-blue">
            {title}
          </Text>
          {caption ? (
            <Text aria-live="polite" variant="caption" color="on-blue">
              {caption}
            </Text>
          ) : null}
        </View>
        {!isLargeText && button}
      </View>
      {progress && <DownloadProgressBar {...progress} />}
      {isLargeText && button}
    </View>
  );
}

/** Offers the offline download, unless it is recent or updates by itself. */
export function DownloadPrompt({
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

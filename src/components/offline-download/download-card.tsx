import Check from "lucide-react-native/icons/check";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useEntryIndex } from "@/hooks/use-entry-index";
import { useRuntime } from "@/hooks/use-runtime";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { DOWNLOAD_ARTICLE_COUNT } from "@/storage/content-stores";
import { runDownload } from "@/stores/offline-download/run-download";

function ProgressBar({
  processedCount,
}: {
  processedCount: number;
}): ReactElement {
  const percent = Math.min(
    100,
    Math.round((100 * processedCount) / DOWNLOAD_ARTICLE_COUNT),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate("download.progressLabel")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-surface"
    >
      <View
        className="h-1.5 rounded-full bg-primary"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}

function useStoredDescription(): string | undefined {
  const { contentStores, offlineDownload } = useRuntime();
  const now = useCurrentTime();
  const downloadedAt = useStore(
    offlineDownload.record,
    (record) => record.downloadedAt,
  );
  const count = useEntryIndex(
    contentStores.downloadedArticles,
    downloadedAt !== undefined,
  )?.size;
  if (!count || downloadedAt === undefined) return undefined;

  return translate("download.stored", {
    articles: translate("download.articleCount", { count }),
    time: formatElapsedTime(downloadedAt, now),
  });
}

export function DownloadCard(): ReactElement {
  const runtime = useRuntime();
  const progress = useStore(runtime.offlineDownload.progress);
  const storedDescription = useStoredDescription();
  const { status } = progress;
  const isInterrupted =
    status !== "idle" && status !== "running" && status !== "completed";

  function getStartLabel(): string {
    if (!storedDescription) return translate("download.start");
    return translate(isInterrupted ? "download.resume" : "download.update");
  }

  return (
    <View className="gap-2.5 rounded-card bg-blue-container p-3.5">
      <View className="flex-row items-center gap-3">
        <Icon
          icon={status === "completed" ? Check : Download}
          color="on-blue"
          size={22}
        />
        <View className="flex-1">
          <Text variant="label" color="on-blue">
            {translate("download.title")}
          </Text>
          <Text variant="caption" color="on-blue">
            {status === "running"
              ? translate("download.progress", {
                  processedCount: progress.processedCount,
                  totalCount: DOWNLOAD_ARTICLE_COUNT,
                })
              : (storedDescription ?? translate("download.description"))}
          </Text>
        </View>
        {status === "running" ? (
          <Button
            variant="plain"
            size="compact"
            label={translate("download.cancel")}
            onPress={progress.cancel}
          />
        ) : (
          <Button
            size="compact"
            label={getStartLabel()}
            onPress={() => void runDownload(runtime)}
          />
        )}
      </View>
      {status === "running" && (
        <ProgressBar processedCount={progress.processedCount} />
      )}
      {isInterrupted && (
        <Text aria-live="polite" variant="captionBold" color="on-blue">
          {translate(`download.outcomes.${status}`)}
        </Text>
      )}
    </View>
  );
}

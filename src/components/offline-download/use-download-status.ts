import { useStore } from "zustand";

import type { IconName } from "@/components/ui/icon";
import { useRuntime } from "@/hooks/use-runtime";
import { useLoadArticleIndexes } from "@/hooks/use-stored-articles";
import { translate } from "@/i18n/translate";
import type { DownloadProgress } from "@/stores/offline-download/download-store";
import { startDownload } from "@/stores/offline-download/start-download";

/** What a card says about the download, and the one action that it offers. */
export interface DownloadStatus {
  kind: "absent" | "running" | "incomplete" | "ready";
  icon: IconName;
  title: string;
  /** What a first download brings, or why the last run stopped. */
  message?: string;
  progress?: DownloadProgress;
  articleCount: number;
  action: { label: string; icon?: IconName; onPress: () => void };
}

export function useDownloadStatus(): DownloadStatus {
  const runtime = useRuntime();
  const { articles, availableFeatures, offlineDownload } = runtime;
  useLoadArticleIndexes("recent");
  const articleCount = useStore(
    articles.state,
    ({ downloaded }) => downloaded?.size ?? 0,
  );
  const { downloadedAt, progress } = useStore(offlineDownload.record);
  const { status, stage, cancel } = useStore(offlineDownload.run);
  const onPress = (): void => void startDownload(runtime);

  if (status === "running") {
    return {
      kind: "running",
      icon: "download",
      title:
        stage === "news" && progress
          ? translate("download.progress", progress)
          : translate(`download.stages.${stage}`),
      progress: progress ?? {
        storedCount: stage === "extras" ? 1 : 0,
        totalCount: 1,
      },
      articleCount,
      action: { label: translate("download.cancel"), onPress: cancel },
    };
  }

  const message =
    status === "idle" || status === "completed"
      ? undefined
      : translate(`download.outcomes.${status}`);
  if (progress) {
    return {
      kind: "incomplete",
      icon: "circle-alert",
      title: translate("download.incomplete", progress),
      message,
      progress,
      articleCount,
      action: {
        label: translate("download.resume"),
        icon: "download",
        onPress,
      },
    };
  }
  if (downloadedAt !== undefined && articleCount > 0) {
    return {
      kind: "ready",
      icon: "circle-check",
      title: translate("download.ready"),
      message,
      articleCount,
      action: {
        label: translate("download.update"),
        icon: "refresh-cw",
        onPress,
      },
    };
  }
  const descriptionKey = availableFeatures.rates
    ? "download.descriptionWithServices"
    : "download.description";
  return {
    kind: "absent",
    icon: "download",
    title: translate("download.title"),
    message: message ?? translate(descriptionKey),
    articleCount,
    action: { label: translate("download.start"), icon: "download", onPress },
  };
}

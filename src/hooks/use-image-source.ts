import { Image } from "expo-image";
import { useEffect, useState } from "react";

import { MINUTE_MS } from "@/lib/durations";
import { upgradeToHttps } from "@/lib/upgrade-to-https";
import { subscribeToSuccess } from "@/stores/runtime/device-status-store";

import { useRuntime } from "./use-runtime";
import { useSetting } from "./use-settings";

// Bounds the requests for an image that is gone for good.
const MIN_RETRY_INTERVAL_MS = 2 * MINUTE_MS;

export interface ImageSource {
  uri: string;
  onError: () => void;
}

/**
 * The only way to load a publisher's image. Returns null when url is absent or
 * failed to load, and under data saver unless the reader asked for the image.
 * The next successful API response retries a failed image.
 */
export function useImageSource(
  url: string | undefined,
  isRequestedByReader = false,
): ImageSource | null {
  const { dependencies, deviceStatus } = useRuntime();
  const { news, contentApiUrl } = dependencies.sources;
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  const [failedUri, setFailedUri] = useState<string>();
  const isAllowed = !isDataSaverEnabled || isRequestedByReader;
  const uri =
    url && isAllowed ? upgradeToHttps(url, news.baseUrl, contentApiUrl) : null;
  const hasFailed = uri === failedUri;

  useEffect(() => {
    if (!uri || !hasFailed) return;
    let retriedAt = 0;
    return subscribeToSuccess(deviceStatus, async () => {
      if (Date.now() - retriedAt < MIN_RETRY_INTERVAL_MS) return;
      retriedAt = Date.now();
      // Prefetched, so that the layout changes only for an image that loads.
      if (await Image.prefetch(uri)) setFailedUri(undefined);
    });
  }, [deviceStatus, hasFailed, uri]);

  return uri && !hasFailed ? { uri, onError: () => setFailedUri(uri) } : null;
}

import { useState } from "react";

import { upgradeToHttps } from "@/lib/upgrade-to-https";

import { useRuntime } from "./use-runtime";
import { useSetting } from "./use-settings";

export interface ImageSource {
  uri: string;
  onError: () => void;
}

/**
 * The only way to load a publisher's image. Returns null when url is absent or
 * failed to load, and under data saver unless the reader asked for the image.
 */
export function useImageSource(
  url: string | undefined,
  isRequestedByReader = false,
): ImageSource | null {
  const { news, contentApiUrl } = useRuntime().dependencies.sources;
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  const [failedUrl, setFailedUrl] = useState<string>();

  if (!url || url === failedUrl) return null;
  if (isDataSaverEnabled && !isRequestedByReader) return null;
  return {
    uri: upgradeToHttps(url, news.baseUrl, contentApiUrl),
    onError: () => setFailedUrl(url),
  };
}

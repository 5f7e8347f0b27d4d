import type { ReactElement } from "react";
import { View } from "react-native";

import { translate } from "@/i18n/translate";
import type { DownloadProgress } from "@/stores/offline-download/download-store";

export function DownloadProgressBar({
  storedCount,
  totalCount,
}: DownloadProgress): ReactElement {
  const percent = Math.round((100 * storedCount) / totalCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate("download.progressLabel")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-tint-control"
    >
      <View
        className="h-1.5 rounded-full bg-primary"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}

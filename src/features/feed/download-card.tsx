import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import { useIsLargeText } from "@/theme/theme-provider";

import { DownloadProgressBar } from "./download-progress-bar";
import { useDownloadStatus } from "./use-download-status";

/** The download in one row, for a feed. */
export function DownloadCard(): ReactElement {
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

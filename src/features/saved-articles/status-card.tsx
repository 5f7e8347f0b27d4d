import { cx } from "class-variance-authority";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { DownloadProgressBar } from "@/components/offline-download/download-progress-bar";
import { useDownloadStatus } from "@/components/offline-download/use-download-status";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { SwitchIndicator } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useRuntime } from "@/hooks/use-runtime";
import { useShareBulletin } from "@/hooks/use-share-bulletin";
import { translate } from "@/i18n/translate";
import { useIsLargeText } from "@/theme/theme-provider";

import { DownloadFigures } from "./download-figures";

function AutomaticUpdateSwitch(): ReactElement | null {
  const { record, setIsAutomaticUpdateEnabled } = useRuntime().offlineDownload;
  const { isAutomaticUpdateEnabled, isRequested } = useStore(record);
  if (!isRequested) return null;

  const title = translate("download.automaticUpdate");
  const hint = translate("download.automaticUpdateHint");
  return (
    <Touchable
      role="switch"
      label={`${title}، ${hint}`}
      aria-checked={isAutomaticUpdateEnabled}
      onPress={() => setIsAutomaticUpdateEnabled(!isAutomaticUpdateEnabled)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </View>
      <SwitchIndicator isChecked={isAutomaticUpdateEnabled} />
    </Touchable>
  );
}

/** What the download holds, how it is updated, and the day's bulletin. */
export const StatusCard = memo(function StatusCard(): ReactElement {
  const { action, icon, kind, message, progress, title } = useDownloadStatus();
  const isLargeText = useIsLargeText();
  const shareBulletin = useShareBulletin();
  const isActionPrimary = kind === "absent" || kind === "incomplete";

  return (
    <View className="overflow-hidden rounded-card bg-surface">
      <View className="gap-2 bg-blue-container px-4 py-3">
        <View className="flex-row items-center gap-2">
          <Icon icon={icon} color="on-blue" />
          <Text
            role="heading"
            variant="label"
            color="on-blue"
            className="flex-1"
          >
            {title}
          </Text>
        </View>
        {kind === "ready" && <DownloadFigures />}
        {progress && <DownloadProgressBar {...progress} />}
        {message ? (
          <Text aria-live="polite" color="on-blue">
            {message}
          </Text>
        ) : null}
      </View>
      <View className="gap-3 px-4 py-3">
        <AutomaticUpdateSwitch />
        <View className={cx("gap-2", !isLargeText && "flex-row flex-wrap")}>
          <Button
            icon="share-2"
            label={translate("bulletin.share")}
            onPress={shareBulletin}
            variant={isActionPrimary ? "tonal" : "primary"}
            size="medium"
            className="grow"
          />
          <Button
            {...action}
            variant={isActionPrimary ? "primary" : "tonal"}
            size="medium"
            className="grow"
          />
        </View>
      </View>
    </View>
  );
});

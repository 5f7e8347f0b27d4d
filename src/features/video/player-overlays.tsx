import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { useImageSource } from "@/hooks/use-image-source";
import { translate } from "@/i18n/translate";
import { useThemeColors } from "@/theme/theme-provider";

const MESSAGES = {
  failed: { icon: "circle-alert", actionKey: "common.retry" },
  offline: { icon: "wifi-off", actionKey: "common.retry" },
  reconnected: { icon: "wifi", actionKey: "video.play" },
} as const;

interface PlayerMessageProps {
  kind: keyof typeof MESSAGES;
  onPlay: () => void;
}

export function PlayerMessage({
  kind,
  onPlay,
}: PlayerMessageProps): ReactElement {
  const { icon, actionKey } = MESSAGES[kind];
  return (
    <View
      aria-live="polite"
      className="grow items-center justify-center gap-1 bg-media px-6 py-3"
    >
      <Icon icon={icon} color="on-media" size={28} />
      <Text
        variant="label"
        color="on-media"
        align="center"
        className="self-stretch"
      >
        {translate(`video.${kind}Title`)}
      </Text>
      <Text
        variant="caption"
        color="on-media"
        align="center"
        className="self-stretch"
      >
        {translate(`video.${kind}Message`)}
      </Text>
      <Button
        variant="tonal"
        size="compact"
        label={translate(actionKey)}
        onPress={onPlay}
        className="mt-2"
      />
    </View>
  );
}

/** Lets touches through to the native controls. */
export function BufferingOverlay({
  posterUrl,
}: {
  posterUrl: string | undefined;
}): ReactElement {
  const poster = useImageSource(posterUrl);
  const colors = useThemeColors();
  return (
    <View className="absolute inset-0" style={{ pointerEvents: "none" }}>
      {poster && <RemoteImage source={poster} className="absolute inset-0" />}
      <View
        accessible
        aria-busy
        role="progressbar"
        aria-label={translate("video.buffering")}
        className="flex-1 items-center justify-center gap-2 bg-media-scrim"
      >
        <ActivityIndicator size="large" color={colors["on-media"]} />
        <Text
          variant="bodyBold"
          color="on-media"
          align="center"
          className="self-stretch"
        >
          {translate("video.buffering")}
        </Text>
      </View>
    </View>
  );
}

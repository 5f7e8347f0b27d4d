import { cx } from "class-variance-authority";
import { type ComponentProps, memo, type ReactElement } from "react";
import { View } from "react-native";

import type { Video } from "@/api/resources/videos";
import { ArticleStatusMark } from "@/components/article/article-status-mark";
import { Icon } from "@/components/ui/icon";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useElapsedTime } from "@/hooks/use-current-time";
import { useImageSource } from "@/hooks/use-image-source";
import { translate } from "@/i18n/translate";
import type { ColorToken } from "@/theme/colors";
import { useIsLargeText } from "@/theme/theme-provider";

import { describeDuration, formatDuration } from "./format-duration";

interface VideoCardProps {
  video: Video;
  isOffline: boolean;
  onOpen: (video: Video) => void;
}

/** The touch behaviour and accessible name of both kinds of card. */
function createLinkProps(
  { video, isOffline, onOpen }: VideoCardProps,
  elapsedTime: string,
): ComponentProps<typeof Touchable> {
  return {
    role: "link",
    label: `${video.title}، ${describeDuration(video.durationSec)}، ${elapsedTime}`,
    "aria-valuetext": isOffline ? translate("feed.unavailable") : undefined,
    onPress: () => onOpen(video),
  };
}

function DurationBadge({ video }: { video: Video }): ReactElement {
  return (
    <Text
      variant="captionBold"
      color="on-media"
      maxFontSizeMultiplier={1.3}
      className="absolute bottom-1.5 end-1.5 overflow-hidden rounded-lg bg-media px-2 py-0.5"
    >
      {formatDuration(video.durationSec)}
    </Text>
  );
}

function PlayMark({
  className,
  iconSize,
}: {
  /** Sets the circle's size and fill. */
  className: string;
  iconSize: number;
}): ReactElement {
  return (
    <View className={cx("items-center justify-center rounded-full", className)}>
      <Icon icon="play-filled" color="primary" size={iconSize} />
    </View>
  );
}

interface VideoMetadataProps {
  video: Video;
  elapsedTime: string;
  isOffline: boolean;
  /** Set where no thumbnail shows the duration. */
  hasDuration: boolean;
  color?: ColorToken;
}

function VideoMetadata({
  video,
  elapsedTime,
  isOffline,
  hasDuration,
  color = "muted",
}: VideoMetadataProps): ReactElement {
  return (
    <>
      <Text variant="caption" color={color}>
        {hasDuration
          ? `${elapsedTime} · ${describeDuration(video.durationSec)}`
          : elapsedTime}
      </Text>
      {isOffline && <ArticleStatusMark status="unavailable" />}
    </>
  );
}

export const FeaturedVideoCard = memo(function FeaturedVideoCard(
  props: VideoCardProps,
): ReactElement {
  const { video, isOffline } = props;
  const thumbnail = useImageSource(video.thumbnailUrl);
  const elapsedTime = useElapsedTime(video.publishedAt);
  return (
    <Touchable
      {...createLinkProps(props, elapsedTime)}
      className={cx(
        "overflow-hidden rounded-card",
        thumbnail ? "bg-surface" : "bg-blue-container",
      )}
    >
      {thumbnail ? (
        <RemoteImage
          source={thumbnail}
          className="aspect-video items-center justify-center"
        >
          <PlayMark className="h-16 w-16 bg-surface" iconSize={26} />
          <DurationBadge video={video} />
        </RemoteImage>
      ) : (
        <PlayMark className="mx-4 mt-4 h-14 w-14 bg-surface" iconSize={22} />
      )}
      <View className="gap-0.5 px-4 py-3">
        <Text
          variant={thumbnail ? "rowTitle" : "featuredTitle"}
          color={thumbnail ? "foreground" : "on-blue"}
        >
          {video.title}
        </Text>
        <VideoMetadata
          video={video}
          elapsedTime={elapsedTime}
          isOffline={isOffline}
          hasDuration={!thumbnail}
          color={thumbnail ? "muted" : "on-blue"}
        />
      </View>
    </Touchable>
  );
});

export const VideoRow = memo(function VideoRow(
  props: VideoCardProps,
): ReactElement {
  const { video, isOffline } = props;
  const thumbnail = useImageSource(video.thumbnailUrl);
  const elapsedTime = useElapsedTime(video.publishedAt);
  const isStacked = useIsLargeText();
  return (
    <Touchable
      {...createLinkProps(props, elapsedTime)}
      className={cx(
        "gap-3 rounded-card bg-surface p-2.5",
        isStacked ? "flex-col" : "flex-row items-center",
      )}
    >
      {thumbnail ? (
        <RemoteImage
          source={thumbnail}
          className={cx(
            "aspect-video rounded-thumbnail",
            isStacked ? "w-full" : "w-2/5",
          )}
        >
          <DurationBadge video={video} />
        </RemoteImage>
      ) : (
        <PlayMark className="ms-1 h-11 w-11 bg-blue-container" iconSize={16} />
      )}
      <View className={cx("gap-0.5", isStacked ? "px-1.5" : "flex-1")}>
        <Text variant="rowTitle">{video.title}</Text>
        <VideoMetadata
          video={video}
          elapsedTime={elapsedTime}
          isOffline={isOffline}
          hasDuration={!thumbnail}
        />
      </View>
    </Touchable>
  );
});

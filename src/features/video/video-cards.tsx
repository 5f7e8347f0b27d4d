import { cx } from "class-variance-authority";
import Play from "lucide-react-native/icons/play";
import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import type { Video } from "@/api/resources/videos";
import { ArticleStatusMark } from "@/components/article/article-status-mark";
import { Icon } from "@/components/ui/icon";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useElapsedTime } from "@/hooks/use-current-time";
import { useIsOnline } from "@/hooks/use-device-status";
import { useImageSource } from "@/hooks/use-image-source";
import type { ColorToken } from "@/theme/colors";

import { describeDuration, formatDuration } from "./format-duration";
import { useOpenVideo } from "./use-opened-video";

interface VideoProps {
  video: Video;
}

function VideoLink({
  video,
  className,
  children,
}: VideoProps & { className: string; children: ReactNode }): ReactElement {
  const openVideo = useOpenVideo();
  return (
    <Touchable
      role="link"
      label={`${video.title}، ${describeDuration(video.durationSec)}`}
      onPress={() => openVideo(video)}
      className={cx("overflow-hidden rounded-card", className)}
    >
      {children}
    </Touchable>
  );
}

function DurationBadge({ video }: VideoProps): ReactElement {
  return (
    <View className="absolute bottom-1.5 end-1.5 rounded-lg bg-media px-2 py-0.5">
      <Text variant="captionBold" color="on-media" maxFontSizeMultiplier={1.3}>
        {formatDuration(video.durationSec)}
      </Text>
    </View>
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
      <Icon icon={Play} color="primary" size={iconSize} isFilled />
    </View>
  );
}

interface VideoMetadataProps extends VideoProps {
  /** Set where no thumbnail shows the duration. */
  hasDuration: boolean;
  color?: ColorToken;
}

function VideoMetadata({
  video,
  hasDuration,
  color = "muted",
}: VideoMetadataProps): ReactElement {
  const elapsedTime = useElapsedTime(video.publishedAt);
  const isOnline = useIsOnline();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5">
      <Text variant="caption" color={color}>
        {elapsedTime}
        {hasDuration && ` · ${describeDuration(video.durationSec)}`}
      </Text>
      {!isOnline && <ArticleStatusMark status="unavailable" />}
    </View>
  );
}

export const FeaturedVideoCard = memo(function FeaturedVideoCard({
  video,
}: VideoProps): ReactElement {
  const thumbnail = useImageSource(video.thumbnailUrl);

  if (!thumbnail) {
    return (
      <VideoLink video={video} className="gap-1 bg-blue-container p-4">
        <PlayMark className="mb-2 h-14 w-14 bg-surface" iconSize={22} />
        <Text variant="featuredTitle" color="on-blue" numberOfLines={4}>
          {video.title}
        </Text>
        <VideoMetadata video={video} color="on-blue" hasDuration />
      </VideoLink>
    );
  }
  return (
    <VideoLink video={video} className="bg-surface">
      <RemoteImage
        source={thumbnail}
        className="aspect-video items-center justify-center"
      >
        <PlayMark className="h-16 w-16 bg-surface" iconSize={26} />
        <DurationBadge video={video} />
      </RemoteImage>
      <View className="gap-0.5 px-4 py-3">
        <Text variant="rowTitle" numberOfLines={4}>
          {video.title}
        </Text>
        <VideoMetadata video={video} hasDuration={false} />
      </View>
    </VideoLink>
  );
});

export const VideoRow = memo(function VideoRow({
  video,
}: VideoProps): ReactElement {
  const thumbnail = useImageSource(video.thumbnailUrl);
  return (
    <VideoLink
      video={video}
      className="flex-row items-center gap-3 bg-surface p-2.5"
    >
      {thumbnail ? (
        <RemoteImage
          source={thumbnail}
          className="aspect-video w-2/5 rounded-thumbnail"
        >
          <DurationBadge video={video} />
        </RemoteImage>
      ) : (
        <PlayMark className="ms-1 h-11 w-11 bg-blue-container" iconSize={16} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={4}>
          {video.title}
        </Text>
        <VideoMetadata video={video} hasDuration={!thumbnail} />
      </View>
    </VideoLink>
  );
});

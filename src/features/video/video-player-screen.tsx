import { CommonActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { View } from "react-native";

import { type Video, videosResource } from "@/api/resources/videos";
import { CardList } from "@/components/layout/card-list";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-device-status";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { useShare } from "@/hooks/use-share";
import { formatDate } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import type { ScreenProps } from "@/lib/routes";
import { upgradeToHttps } from "@/lib/upgrade-to-https";

import { describeDuration } from "./format-duration";
import { PlayerFrame } from "./player-frame";
import { VideoRow } from "./video-cards";

export function VideoPlayerScreen({
  route,
}: ScreenProps<"VideoPlayer">): ReactElement {
  const video = route.params;
  const { contentApiUrl } = useRuntime().dependencies.sources;
  const streamUrl = upgradeToHttps(video.streamUrl, contentApiUrl);
  const share = useShare();
  const isOffline = !useIsOnline();
  const navigation = useNavigation();
  // The open player changes its video, so Back always returns to the list.
  const openVideo = useCallback(
    (otherVideo: Video) =>
      navigation.dispatch(CommonActions.setParams(otherVideo)),
    [navigation],
  );
  // The list screen has just loaded this page.
  const firstPage = useResource(videosResource, { isEnabled: false });
  const moreVideos =
    firstPage.data?.items.filter(({ id }) => id !== video.id) ?? [];

  return (
    <Screen>
      <ScreenHeader title={translate("tabs.Video")}>
        <Button
          variant="tonal"
          size="compact"
          icon="share-2"
          label={translate("common.share")}
          onPress={() => share(video.title, streamUrl)}
        />
      </ScreenHeader>
      <PlayerFrame key={video.id} video={video} />
      <CardList
        data={moreVideos}
        keyExtractor={({ id }) => id}
        renderCard={(otherVideo) => (
          <VideoRow
            video={otherVideo}
            isOffline={isOffline}
            onOpen={openVideo}
          />
        )}
        revision={video.id}
        ListHeaderComponent={
          <View className="gap-1 px-5 pb-2.5 pt-3.5">
            <Text role="heading" variant="featuredTitle">
              {video.title}
            </Text>
            <Text variant="caption" color="muted">
              {`${formatDate(video.publishedAt)} · ${describeDuration(video.durationSec)}`}
            </Text>
            {moreVideos.length > 0 && (
              <View className="mt-3 border-t border-border pt-3">
                <Text role="heading" variant="sectionTitle">
                  {translate("video.moreVideos")}
                </Text>
              </View>
            )}
          </View>
        }
      />
    </Screen>
  );
}

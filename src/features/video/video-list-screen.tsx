import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";

import { type Video, videosResource } from "@/api/resources/videos";
import { MessageView } from "@/components/layout/message-view";
import { PagedList } from "@/components/layout/paged-list";
import { Screen } from "@/components/layout/screen";
import { TabHeader } from "@/components/layout/tab-header";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { usePagedList } from "@/hooks/use-paged-list";
import { translate } from "@/i18n/translate";

import { FeaturedVideoCard, VideoRow } from "./video-cards";

function VideosSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton className="aspect-video" />
        <Skeleton className="m-4 mb-10 h-4 w-3/4 rounded-full" />
      </Card>
      {Array.from({ length: 2 }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <Skeleton className="aspect-video w-2/5 rounded-thumbnail" />
          <Skeleton className="me-4 h-4 flex-1 rounded-full" />
        </Card>
      ))}
    </>
  );
}

const SKELETON = <VideosSkeleton />;

function getCardType(_: Video, index: number): string {
  return index === 0 ? "featured" : "row";
}

export function VideoListScreen(): ReactElement {
  const videos = usePagedList(videosResource);
  const isOffline = videos.failure === "connection";
  const navigation = useNavigation();
  const openVideo = useCallback(
    (video: Video) => navigation.navigate("VideoPlayer", video),
    [navigation],
  );
  const renderCard = useCallback(
    (video: Video, index: number) => {
      const VideoCard = index === 0 ? FeaturedVideoCard : VideoRow;
      return (
        <VideoCard video={video} isOffline={isOffline} onOpen={openVideo} />
      );
    },
    [isOffline, openVideo],
  );

  return (
    <Screen>
      <TabHeader
        title={translate("tabs.Video")}
        subtitle={translate("video.subtitle")}
      />
      <PagedList
        state={videos}
        renderCard={renderCard}
        getCardType={getCardType}
        skeleton={SKELETON}
        emptyView={
          <MessageView
            icon="circle-play"
            title={translate("video.emptyTitle")}
            message={translate("video.emptyMessage")}
            action={{ label: translate("feed.refresh"), onPress: videos.retry }}
          />
        }
      />
    </Screen>
  );
}

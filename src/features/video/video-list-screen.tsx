import CirclePlay from "lucide-react-native/icons/circle-play";
import type { ReactElement } from "react";
import { View } from "react-native";

import { videosResource } from "@/api/resources/videos";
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
        <Skeleton className="m-4 mb-0 h-4 w-3/4 rounded-full" />
        <Skeleton className="m-4 h-3 w-1/4 rounded-full" />
      </Card>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <Skeleton className="aspect-video w-2/5 rounded-thumbnail" />
          <View className="flex-1 gap-3">
            <Skeleton className="h-4 w-5/6 rounded-full" />
            <Skeleton className="h-3 w-1/3 rounded-full" />
          </View>
        </Card>
      ))}
    </>
  );
}

export function VideoListScreen(): ReactElement {
  const videos = usePagedList(videosResource);

  return (
    <Screen>
      <TabHeader
        title={translate("tabs.Video")}
        subtitle={translate("video.subtitle")}
      />
      <PagedList
        state={videos}
        renderCard={(video, index) =>
          index === 0 ? (
            <FeaturedVideoCard video={video} />
          ) : (
            <VideoRow video={video} />
          )
        }
        getCardType={(_, index) => (index === 0 ? "featured" : "row")}
        skeleton={<VideosSkeleton />}
        emptyView={
          <MessageView
            icon={CirclePlay}
            title={translate("video.emptyTitle")}
            message={translate("video.emptyMessage")}
            action={{ label: translate("feed.refresh"), onPress: videos.retry }}
          />
        }
      />
    </Screen>
  );
}

import {
  CommonActions,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { skipToken, useQuery } from "@tanstack/react-query";

import type { Video } from "@/api/resources/videos";
import { useRuntime } from "@/hooks/use-runtime";

function getVideoQueryKey(videoId: string): string[] {
  return ["opened-video", videoId];
}

/** The API has no call for one video, so its record goes through the query cache. */
export function useOpenVideo(): (video: Video) => void {
  const { queryClient } = useRuntime();
  const navigation = useNavigation();
  const route = useRoute();

  return (video) => {
    queryClient.setQueryData(getVideoQueryKey(video.id), video);
    const params = { videoId: video.id };
    // An open player changes its video, so Back always returns to the list.
    if (route.name === "VideoPlayer")
      navigation.dispatch(CommonActions.setParams(params));
    else navigation.navigate("VideoPlayer", params);
  };
}

export function useOpenedVideo(videoId: string): Video {
  // Observing the query keeps it from being garbage collected during playback.
  const { data: video } = useQuery<Video>({
    queryKey: getVideoQueryKey(videoId),
    queryFn: skipToken,
  });
  if (!video) throw new Error(`video ${videoId} was not set by useOpenVideo`);
  return video;
}

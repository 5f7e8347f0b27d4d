import { createNextPageResource } from "@/api/resource";
import { type Video, videosResource } from "@/api/resources/videos";
import { createResourceQuery } from "@/stores/runtime/resource-queries";
import type { Runtime } from "@/stores/runtime/runtime";

async function findVideo(
  runtime: Runtime,
  { id, publishedAt }: Video,
): Promise<Video | undefined> {
  // Page 1 goes through the query cache, so that the list gets its new URLs too.
  let { value: page } = await runtime.queryClient.fetchQuery({
    ...createResourceQuery(runtime, videosResource),
    staleTime: 0,
  });
  const usedCursors = new Set<string>();

  while (true) {
    const { items, nextCursor } = page;
    const video = items.find((item) => item.id === id);
    const isPastVideo = (items.at(-1)?.publishedAt ?? "") < publishedAt;
    if (video || isPastVideo || !nextCursor || usedCursors.has(nextCursor))
      return video;

    usedCursors.add(nextCursor);
    ({ value: page } = await runtime.resourceLoader.fetchResource(
      createNextPageResource(videosResource, nextCursor),
    ));
  }
}

/**
 * A signed streamUrl expires, and the API has no call for one video, so this
 * reads the list up to video's date. On failure it returns the known URL.
 */
export async function fetchStreamUrl(
  runtime: Runtime,
  video: Video,
): Promise<string> {
  const currentVideo = await findVideo(runtime, video).catch(() => undefined);
  return (currentVideo ?? video).streamUrl;
}

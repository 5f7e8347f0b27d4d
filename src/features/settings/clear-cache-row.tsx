import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useRuntime } from "@/hooks/use-runtime";
import { useShowToast } from "@/hooks/use-show-toast";
import { formatByteSize } from "@/i18n/format-byte-size";
import { translate } from "@/i18n/translate";
import { sumIndexBytes } from "@/stores/articles/stored-article";
import type { Runtime } from "@/stores/runtime/runtime";

async function measureCache({
  articles,
  dependencies,
  responses,
}: Runtime): Promise<number> {
  const [responseBytes, nativeBytes] = await Promise.all([
    responses.countClearableBytes(),
    dependencies.nativeCache.getByteCount().catch(() => 0),
    articles.loadIndexes("recent"),
  ]);
  const { opened, downloaded } = articles.state.getState();
  const articleBytes = sumIndexBytes(
    [...(opened?.values() ?? [])].filter(
      ({ summary }) => !downloaded?.has(summary.id),
    ),
  );
  return responseBytes + nativeBytes + articleBytes;
}

/** Resolves to whether everything was removed. */
async function clearCache({
  articles,
  dependencies,
  queryClient,
  responses,
}: Runtime): Promise<boolean> {
  const results = await Promise.all([
    responses.clear(),
    articles.release("opened"),
    dependencies.nativeCache.clear().then(
      () => true,
      () => false,
    ),
  ]);
  // A reset query restores itself from storage, so storage is cleared first.
  // The active queries are those on screen, such as the breaking bar's.
  await queryClient.resetQueries({ predicate: (query) => !query.isActive() });
  return results.every(Boolean);
}

function describeCacheSize(byteCount: number | undefined): string {
  if (byteCount === undefined) return translate("settings.cache.measuring");
  if (byteCount === 0) return translate("settings.cache.empty");
  return formatByteSize(byteCount);
}

/** Clears responses, opened articles and images, but not the download or saved articles. */
export function ClearCacheRow(): ReactElement {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const [isClearing, setIsClearing] = useState(false);
  const cacheSize = useQuery({
    queryKey: ["cache-byte-count"],
    queryFn: () => measureCache(runtime),
    gcTime: 0,
  });

  async function handlePress(): Promise<void> {
    setIsClearing(true);
    const isCleared = await clearCache(runtime);
    await cacheSize.refetch();
    setIsClearing(false);
    showToast(
      translate(isCleared ? "settings.cache.done" : "settings.cache.failed"),
    );
  }

  return (
    <ListRow
      icon="hard-drive"
      accent="slate"
      title={translate("settings.cache.title")}
      subtitle={describeCacheSize(cacheSize.data)}
      isDisabled={isClearing}
      onPress={handlePress}
    />
  );
}

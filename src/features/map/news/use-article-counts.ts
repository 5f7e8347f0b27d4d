import { useEffect, useMemo } from "react";

import { queryKeys } from "@/api/query-keys";
import type { Page } from "@/api/resource";
import type { ArticleSummary } from "@/api/resources/articles";
import type { RegionCount } from "@/api/resources/region-counts";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { PagedListState } from "@/hooks/use-paged-list";
import { type ResourceState, useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { DAY_MS } from "@/lib/durations";
import type { RegionKind } from "@/regions/regions";
import type { Fetched } from "@/storage/entry-store";

const COUNT_PERIOD_MS = 7 * DAY_MS;

/** Sudan is on the world map, but is no community abroad. */
export const SUDAN_CODE = "SD";

/** This week's article count by region code. An absent region has none. */
export type ArticleCounts = Map<string, number>;

/** counts is undefined if the server has none, or if they are from another week. */
export function useArticleCounts(kind: RegionKind): {
  counts: ArticleCounts | undefined;
  state: ResourceState<unknown>;
} {
  const state = useResource(useRuntime().news.regionCountsResource);
  const isCurrent = useCurrentTime() - (state.fetchedAt ?? 0) < COUNT_PERIOD_MS;
  const items = isCurrent ? state.data?.items : undefined;

  const counts = useMemo(
    () =>
      items &&
      new Map(
        items
          .filter((item) => item.kind === kind && item.code !== SUDAN_CODE)
          .map(({ code, articleCount }) => [code, articleCount]),
      ),
    [items, kind],
  );
  return { counts, state };
}

/** Marks the counts as stale when a region's newer list contradicts them. */
export function useCountInvalidation(
  kind: RegionKind,
  code: string,
  { data: articles, fetchedAt, nextPageStatus }: PagedListState<ArticleSummary>,
): void {
  const { news, queryClient } = useRuntime();
  const hasEnded = nextPageStatus === "ended";

  useEffect(() => {
    const queryKey = queryKeys.resource(news.regionCountsResource);
    const counts =
      queryClient.getQueryData<Fetched<Page<RegionCount> | null>>(queryKey);
    if (!counts?.value || !articles || !fetchedAt) return;
    if (fetchedAt <= counts.fetchedAt) return;

    const shownCount =
      counts.value.items.find(
        (item) => item.kind === kind && item.code === code,
      )?.articleCount ?? 0;
    const listedCount = articles.filter(
      ({ publishedAt }) =>
        fetchedAt - Date.parse(publishedAt) < COUNT_PERIOD_MS,
    ).length;
    const hasWholeWeek = hasEnded || listedCount < articles.length;
    if (hasWholeWeek ? listedCount !== shownCount : listedCount > shownCount) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }, [articles, code, fetchedAt, hasEnded, kind, news, queryClient]);
}

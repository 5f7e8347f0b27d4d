import { useMemo } from "react";

import { useCurrentTime } from "@/hooks/use-current-time";
import { type QueryState, useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { DAY_MS } from "@/lib/durations";
import type { RegionKind } from "@/regions/regions";

const COUNT_PERIOD_MS = 7 * DAY_MS;

/** Sudan is on the world map, but is no community abroad. */
export const SUDAN_CODE = "SD";

/** This week's article count by region code. An absent region has none. */
export type ArticleCounts = Map<string, number>;

/** counts is undefined if the server has none, or if they are from another week. */
export function useArticleCounts(kind: RegionKind): {
  counts: ArticleCounts | undefined;
  state: QueryState<unknown>;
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

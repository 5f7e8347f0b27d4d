import { useQueries } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { queryKeys } from "@/api/query-keys";
import type { ArticleSummary } from "@/api/resources/articles";
import { useEntryIndex } from "@/hooks/use-entry-index";
import { useRuntime } from "@/hooks/use-runtime";
import { sortKeysByUse } from "@/storage/entry-index";
import { readArticleSummaries } from "@/stores/stored-articles";

const PAGE_SIZE = 20;

interface SavedSummaries {
  /** Most recently saved first. */
  summaries: ArticleSummary[];
  totalCount: number;
  isLoading: boolean;
  loadNextPage: () => void;
}

/** Reads the saved articles a page at a time, because each entry has a body. */
export function useSavedSummaries(): SavedSummaries {
  const { savedArticles } = useRuntime().contentStores;
  const index = useEntryIndex(savedArticles);
  const articleIds = useMemo(
    () => (index ? sortKeysByUse(index).reverse() : []),
    [index],
  );
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const queries = useQueries({
    queries: articleIds.slice(0, visibleCount).map((articleId) => ({
      queryKey: queryKeys.savedArticleSummary(articleId),
      queryFn: () => readArticleSummaries(savedArticles, [articleId]),
      gcTime: 0,
    })),
  });

  return {
    summaries: queries.flatMap((query) => query.data ?? []),
    totalCount: articleIds.length,
    isLoading: index === null || queries.some((query) => query.isPending),
    loadNextPage: () => setVisibleCount(queries.length + PAGE_SIZE),
  };
}

import { useCallback, useMemo } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { createWriterColumnsResource } from "@/api/writer-columns";
import { useMergedList } from "@/hooks/use-article-list";
import { type PagedListState, usePagedList } from "@/hooks/use-paged-list";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { isColumnByWriter, type WriterIdentity } from "@/lib/writer-identity";

export type ColumnList = PagedListState<ArticleSummary>;

/** writer's columns. Those in Opinion's cached page show until the server answers. */
export function useWriterColumns({ id, name }: WriterIdentity): ColumnList {
  const { news } = useRuntime();
  const allColumns = news.createArticleListResource({ section: "opinion" });
  const cachedPage = useResource(allColumns, { isEnabled: false });
  const isCachedPageComplete = cachedPage.data && !cachedPage.data.nextCursor;
  const list = usePagedList(
    isCachedPageComplete
      ? allColumns
      : createWriterColumnsResource(news, { id, name }),
  );

  const matchesWriter = useCallback(
    (summary: ArticleSummary) =>
      summary.section === "opinion" && isColumnByWriter(summary, { id, name }),
    [id, name],
  );
  const candidates = list.data ?? cachedPage.data?.items;
  const columns = useMemo(
    () => candidates?.filter(matchesWriter),
    [candidates, matchesWriter],
  );

  function selectState(): ColumnList {
    if (list.data) return { ...list, data: columns };
    if (!columns?.length) return list;
    return {
      ...list,
      data: columns,
      fetchedAt: cachedPage.fetchedAt,
      nextPageStatus: list.failure && !list.isFetching ? "failed" : "loading",
      loadNextPage: list.retry,
    };
  }
  return useMergedList(selectState(), matchesWriter);
}

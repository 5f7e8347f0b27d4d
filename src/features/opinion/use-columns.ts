import { useEffect, useMemo, useState } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { isColumnByWriter, type Writer } from "@/api/resources/writers";
import { useIsScreenFocused } from "@/hooks/use-is-screen-focused";
import { type PagedListState, usePagedList } from "@/hooks/use-paged-list";
import { useRuntime } from "@/hooks/use-runtime";

type ColumnList = PagedListState<ArticleSummary>;

/** The cheapest list that contains writer's columns. It may contain others too. */
function useSourceList(writer: Writer | undefined): ColumnList {
  const { news } = useRuntime();
  const fullList = usePagedList(
    news.createArticleListResource({ section: "opinion" }),
  );
  // A server that sends no writerId does not filter by it either.
  const canServerFilter = fullList.data?.some(({ writerId }) => writerId);
  const shouldRequest = Boolean(
    writer && canServerFilter && fullList.nextPageStatus !== "ended",
  );
  const writerList = usePagedList(
    news.createArticleListResource({
      section: "opinion",
      writerId: writer?.id,
    }),
    { isEnabled: shouldRequest },
  );
  const isUnavailable = !writerList.data && writerList.failure !== null;
  return shouldRequest && !isUnavailable ? writerList : fullList;
}

/**
 * Every column, or only writer's. A page may hold none of writer's columns, so
 * loading continues until the result grows or the source list ends.
 */
export function useColumns(writer: Writer | undefined): ColumnList {
  const source = useSourceList(writer);
  const isScreenFocused = useIsScreenFocused();
  const { data, nextPageStatus, loadNextPage } = source;
  const columns = useMemo(
    () =>
      writer
        ? data?.filter((column) => isColumnByWriter(column, writer))
        : data,
    [data, writer],
  );

  const revision = `${source.revision} ${writer?.id}`;
  const [target, setTarget] = useState({ revision, columnCount: 1 });
  const targetCount = target.revision === revision ? target.columnCount : 1;
  const columnCount = columns?.length ?? 0;
  const isBelowTarget = columnCount < targetCount;

  useEffect(() => {
    if (isBelowTarget && isScreenFocused && nextPageStatus === "available")
      loadNextPage();
  }, [isBelowTarget, isScreenFocused, loadNextPage, nextPageStatus]);

  const isPaging =
    nextPageStatus === "available" || nextPageStatus === "loading";
  return {
    ...source,
    data: columnCount === 0 && isPaging ? undefined : columns,
    revision,
    loadNextPage() {
      setTarget({ revision, columnCount: columnCount + 1 });
      loadNextPage();
    },
  };
}

import { useEffect } from "react";
import { useStore } from "zustand";

import { queryKeys } from "@/api/query-keys";
import type { Page } from "@/api/resource";
import type {
  Article,
  ArticlePage,
  ArticleSummary,
} from "@/api/resources/articles";
import type { BreakingItem } from "@/api/resources/breaking";
import { type QueryState, useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { useIsArticleSaved } from "@/hooks/use-saved-articles";
import type { Fetched } from "@/storage/entry-store";
import { createOpenedArticleResource } from "@/stores/articles/open-article";
import { selectNewerCopy } from "@/stores/articles/stored-article";
import type { Runtime } from "@/stores/runtime/runtime";

interface ArticleState extends QueryState<Article> {
  /** The article, or what a list knew of it while the body is missing. */
  summary: ArticleSummary | undefined;
  /** All that the phone may know of an article without a summary. */
  breakingTitle: string | undefined;
  /** When set, data is the reader's saved copy, or undefined. */
  isWithdrawn: boolean;
}

/** A link, a push or the breaking bar passes no summary, but Home may list it. */
function findSummary(
  { articles, news, queryClient }: Runtime,
  articleId: string,
): ArticleSummary | undefined {
  return (
    articles.getRememberedSummary(articleId) ??
    queryClient
      .getQueryData<Fetched<ArticlePage>>(
        queryKeys.resource(news.createArticleListResource({})),
      )
      ?.value.items.find(({ id }) => id === articleId)
  );
}

function findBreakingTitle(
  { news, queryClient }: Runtime,
  articleId: string,
): string | undefined {
  return queryClient
    .getQueryData<Fetched<Page<BreakingItem>>>(
      queryKeys.resource(news.breakingResource),
    )
    ?.value.items.find((item) => item.articleId === articleId)?.title;
}

/** The newer of the stored text and the server's, which is requested each time. */
export function useArticle(articleId: string): ArticleState {
  const runtime = useRuntime();
  const { articles, clock } = runtime;
  const request = useResource(createOpenedArticleResource(runtime, articleId));
  const isSaved = useIsArticleSaved(articleId);
  const isWithdrawn = useStore(articles.withdrawals, (withdrawals) =>
    withdrawals.has(articleId),
  );

  useEffect(() => {
    void articles.loadArticle(articleId);
    void articles.markOpened(articleId);
  }, [articleId, articles]);

  function selectCopy(
    stored = articles.state.getState().loadedArticles.get(articleId),
  ): Fetched<Article> | null | undefined {
    const { data: value, fetchedAt } = request;
    if (isWithdrawn) return stored && (isSaved ? stored : null);
    if (!value || fetchedAt === undefined) return stored;
    return selectNewerCopy(
      { value, fetchedAt },
      stored,
      clock.getCurrentTime(),
    );
  }

  // Storing the response or the time of reading changes no text, so it must not
  // render the screen again. null: no copy. undefined: storage is being read.
  const article = useStore(articles.state, ({ loadedArticles }) => {
    const copy = selectCopy(loadedArticles.get(articleId));
    return copy && copy.value;
  });

  return {
    data: article ?? undefined,
    fetchedAt: selectCopy()?.fetchedAt,
    failure: article === undefined ? null : request.failure,
    isFetching: request.isFetching,
    retry: request.retry,
    summary: article ?? findSummary(runtime, articleId),
    breakingTitle: article ? undefined : findBreakingTitle(runtime, articleId),
    isWithdrawn: isWithdrawn && article !== undefined,
  };
}

import { useEffect, useState } from "react";

import { isWithdrawalError } from "@/api/news-source";
import { queryKeys } from "@/api/query-keys";
import {
  type Article,
  ARTICLE_LIST_OPTIONS,
  type ArticleSummary,
} from "@/api/resources/articles";
import { type QueryState, useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { readStoredArticle } from "@/stores/stored-articles";

interface ArticleState extends QueryState<Article> {
  /** The article, or what the list knew of it while the body loads. */
  summary: ArticleSummary | undefined;
  isWithdrawn: boolean;
}

/** Loads an article, and keeps it among the opened ones unless it is withdrawn. */
export function useArticle(articleId: string): ArticleState {
  const { clock, contentStores, news, queryClient } = useRuntime();
  const state = useResource(news.createArticleResource(articleId), {
    readCache: () => readStoredArticle(contentStores, articleId),
  });
  const { data: article, fetchedAt } = state;
  // A later connection failure must not bring a withdrawn article back.
  const [wasWithdrawn, setWasWithdrawn] = useState(false);
  const isWithdrawn =
    isWithdrawalError(state.error, true) ||
    (wasWithdrawn && state.failure !== null);
  if (isWithdrawn !== wasWithdrawn) setWasWithdrawn(isWithdrawn);

  useEffect(() => {
    if (!article || fetchedAt === undefined || isWithdrawn) return;
    void contentStores.openedArticles.write(articleId, {
      value: article,
      fetchedAt,
      usedAt: clock.getCurrentTime(),
    });
  }, [article, articleId, clock, contentStores, fetchedAt, isWithdrawn]);

  useEffect(() => {
    if (!isWithdrawn) return;
    void contentStores.openedArticles.remove(articleId);
    void contentStores.downloadedArticles.remove(articleId);
    void queryClient.invalidateQueries({
      queryKey: queryKeys.resourcesByName(ARTICLE_LIST_OPTIONS.name),
    });
    return () =>
      queryClient.removeQueries({
        queryKey: queryKeys.resource(news.createArticleResource(articleId)),
        type: "inactive",
      });
  }, [articleId, contentStores, isWithdrawn, news, queryClient]);

  return {
    ...state,
    summary:
      article ??
      queryClient.getQueryData<ArticleSummary>(
        queryKeys.articleSummary(articleId),
      ),
    isWithdrawn,
  };
}

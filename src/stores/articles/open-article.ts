import { isWithdrawalError } from "@/api/news-source";
import type { Resource } from "@/api/resource";
import type { Article, ArticleSummary } from "@/api/resources/articles";

import { createResourceQuery } from "../runtime/resource-queries";
import type { Runtime } from "../runtime/runtime";

/** The request for an article, which stores its text or its withdrawal. */
export function createOpenedArticleResource(
  { articles, news }: Runtime,
  articleId: string,
): Resource<Article> {
  const resource = news.createArticleResource(articleId);
  return {
    ...resource,
    onResponse: (copy) => void articles.addOpened(copy),
    async load(context) {
      try {
        return await resource.load(context);
      } catch (error) {
        const known =
          articles.getRememberedSummary(articleId) ??
          (await articles.readArticle(articleId));
        if (isWithdrawalError(error, known !== null))
          await articles.withdraw(articleId);
        throw error;
      }
    },
  };
}

/** Sends the request and reads the stored copy, before the screen renders. */
export function preloadArticle(
  runtime: Runtime,
  summary: ArticleSummary,
): Promise<void> {
  const resource = createOpenedArticleResource(runtime, summary.id);
  runtime.articles.rememberSummary(summary);
  void runtime.queryClient.prefetchQuery(
    createResourceQuery(runtime, resource),
  );
  return runtime.articles.loadArticle(summary.id);
}

import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { queryKeys } from "@/api/query-keys";
import type { ArticleSummary } from "@/api/resources/articles";
import { preloadResource } from "@/stores/runtime/resource-queries";
import { readStoredArticle } from "@/stores/stored-articles";

import { useRuntime } from "./use-runtime";

/** Opens Article, whose header renders from summary while the body loads. */
export function useOpenArticle(): (summary: ArticleSummary) => void {
  const runtime = useRuntime();
  const navigation = useNavigation();

  return useCallback(
    async (summary) => {
      const articleId = summary.id;
      runtime.queryClient.setQueryData(
        queryKeys.articleSummary(articleId),
        summary,
      );
      // The request starts first, so that it overlaps the screen's render.
      await preloadResource(
        runtime,
        runtime.news.createArticleResource(articleId),
        () => readStoredArticle(runtime.contentStores, articleId),
      );
      navigation.navigate("Article", { articleId });
    },
    [navigation, runtime],
  );
}

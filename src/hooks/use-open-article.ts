import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { preloadArticle } from "@/stores/articles/open-article";

import { useRuntime } from "./use-runtime";

/** Opens Article, whose header renders from summary while the body loads. */
export function useOpenArticle(): (summary: ArticleSummary) => void {
  const runtime = useRuntime();
  const navigation = useNavigation();

  return useCallback(
    async (summary) => {
      await preloadArticle(runtime, summary);
      navigation.navigate("Article", { articleId: summary.id });
    },
    [navigation, runtime],
  );
}

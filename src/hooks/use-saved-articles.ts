import { useMemo } from "react";
import { useStore } from "zustand";

import type { Article } from "@/api/resources/articles";
import { translate } from "@/i18n/translate";
import { playConfirmationHaptic } from "@/platform/haptics";
import type { Fetched } from "@/storage/entry-store";

import { useRuntime } from "./use-runtime";
import { useShowToast } from "./use-show-toast";

const SAVE_MESSAGES = {
  stored: "saved.added",
  "over-limit": "saved.limitReached",
  failed: "saved.saveFailed",
} as const;

interface SavedArticleActions {
  saveArticle: (article: Fetched<Article>) => Promise<void>;
  /** Offers to undo the removal. */
  removeArticle: (articleId: string) => Promise<void>;
}

/** Needs the article's screen, or the saved index, to have been loaded. */
export function useIsArticleSaved(articleId: string): boolean {
  return useStore(
    useRuntime().articles.state,
    ({ saved, loadedArticles }) =>
      saved?.has(articleId) ??
      loadedArticles.get(articleId)?.reasons.saved !== undefined,
  );
}

export function useSavedArticleActions(): SavedArticleActions {
  const { articles } = useRuntime();
  const showToast = useShowToast();

  return useMemo(() => {
    async function saveArticle(
      article: Fetched<Article>,
      savedAt?: number,
    ): Promise<void> {
      const result = await articles.save(article, savedAt);
      if (result === "stored") playConfirmationHaptic();
      showToast(translate(SAVE_MESSAGES[result]));
    }

    async function removeArticle(articleId: string): Promise<void> {
      const result = await articles.unsave(articleId);
      if (result === "failed")
        return showToast(translate("saved.removeFailed"));
      // A repeated tap finds nothing to remove, and leaves the first one's Undo.
      if (result?.reasons.saved === undefined) return;
      showToast(translate("saved.removed"), {
        label: translate("common.undo"),
        onPress: () => void saveArticle(result, result.reasons.saved),
      });
    }

    return { saveArticle, removeArticle };
  }, [articles, showToast]);
}

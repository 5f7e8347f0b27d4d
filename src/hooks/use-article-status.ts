import { useStore } from "zustand";

import { useRuntime } from "./use-runtime";
import { useLoadArticleIndexes } from "./use-stored-articles";

export type ArticleStatus = "unread" | "read" | "unavailable";

/** "unavailable" means that isOffline is set and the text is not on the phone. */
export function useArticleStatus(
  articleId: string,
  isOffline: boolean,
): ArticleStatus {
  useLoadArticleIndexes(isOffline ? "all" : "recent");
  return useStore(
    useRuntime().articles.state,
    ({ opened, downloaded, saved }) => {
      if (opened?.has(articleId)) return "read";
      if (!isOffline || !saved) return "unread";
      const isStored = saved.has(articleId) || downloaded?.has(articleId);
      return isStored ? "unread" : "unavailable";
    },
  );
}

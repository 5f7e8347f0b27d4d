import type { EntryIndex } from "@/storage/entry-index";

import { useIndexCondition } from "./use-entry-index";
import { useRuntime } from "./use-runtime";

export type ArticleStatus = "unread" | "read" | "unavailable";

/** "unavailable" means that isOffline is set and the text is not on the phone. */
export function useArticleStatus(
  articleId: string,
  isOffline: boolean,
): ArticleStatus {
  const { openedArticles, downloadedArticles, savedArticles } =
    useRuntime().contentStores;
  const lacksArticle = (index: EntryIndex): boolean =>
    isOffline && !index.has(articleId);

  const isRead = useIndexCondition(openedArticles, (index) =>
    index.has(articleId),
  );
  const absences = [
    useIndexCondition(openedArticles, lacksArticle),
    useIndexCondition(downloadedArticles, lacksArticle, isOffline),
    useIndexCondition(savedArticles, lacksArticle, isOffline),
  ];

  if (isRead) return "read";
  return absences.every(Boolean) ? "unavailable" : "unread";
}

import type { Article } from "@/api/resources/articles";
import { translate } from "@/i18n/translate";
import { playConfirmationHaptic } from "@/platform/haptics";
import type { Entry, Fetched } from "@/storage/entry-store";
import { readArticleEntry } from "@/stores/stored-articles";

import { useIndexCondition } from "./use-entry-index";
import { useRuntime } from "./use-runtime";
import { useShowToast } from "./use-show-toast";

const WRITE_MESSAGES = {
  stored: "saved.added",
  "over-limit": "saved.limitReached",
  failed: "saved.saveFailed",
} as const;

interface SavedArticleActions {
  saveArticle: (article: Fetched<Article>) => Promise<void>;
  /** Offers to undo the removal. */
  removeArticle: (articleId: string) => Promise<void>;
}

export function useIsArticleSaved(articleId: string): boolean {
  return useIndexCondition(useRuntime().contentStores.savedArticles, (index) =>
    index.has(articleId),
  );
}

export function useSavedArticleActions(): SavedArticleActions {
  const { clock, contentStores } = useRuntime();
  const { savedArticles } = contentStores;
  const showToast = useShowToast();

  async function writeEntry(entry: Entry<Article>): Promise<void> {
    const result = await savedArticles.write(entry.value.id, entry);
    if (result === "stored") playConfirmationHaptic();
    showToast(translate(WRITE_MESSAGES[result]));
  }

  return {
    saveArticle: (article) =>
      writeEntry({ ...article, usedAt: clock.getCurrentTime() }),
    async removeArticle(articleId) {
      const entry = await readArticleEntry(savedArticles, articleId);
      if (!(await savedArticles.remove(articleId))) {
        showToast(translate("saved.removeFailed"));
        return;
      }
      showToast(
        translate("saved.removed"),
        entry
          ? {
              label: translate("common.undo"),
              onPress: () => void writeEntry(entry),
            }
          : undefined,
      );
    },
  };
}

import { createContext, type ReactElement, useContext } from "react";

import type { Article } from "@/api/resources/articles";
import { FloatingBarItem } from "@/components/layout/floating-bar";
import {
  useIsArticleSaved,
  useSavedArticleActions,
} from "@/hooks/use-saved-articles";
import { translate } from "@/i18n/translate";
import type { Fetched } from "@/storage/entry-store";

/**
 * undefined until the body has loaded. It is a context so that the body's
 * arrival renders this button again, and not the whole action bar.
 */
export const LoadedArticleContext = createContext<Fetched<Article> | undefined>(
  undefined,
);

export function SaveButton({ articleId }: { articleId: string }): ReactElement {
  const article = useContext(LoadedArticleContext);
  const isSaved = useIsArticleSaved(articleId);
  const { saveArticle, removeArticle } = useSavedArticleActions();

  function toggleSaved(): void {
    if (isSaved) void removeArticle(articleId);
    else if (article) void saveArticle(article);
  }

  return (
    <FloatingBarItem
      icon={isSaved ? "bookmark-filled" : "bookmark"}
      label={translate(isSaved ? "article.saved" : "article.save")}
      isDisabled={!article}
      onPress={toggleSaved}
    />
  );
}

import { memo, type ReactElement } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { ArticleLink } from "@/components/article/article-link";
import { ArticleMetadata } from "@/components/article/article-metadata";
import { useArticleStatus } from "@/hooks/use-article-status";

import { HighlightedText } from "./highlighted-text";
import { useRecordSearch } from "./use-record-search";

interface SearchResultRowProps {
  article: ArticleSummary;
  /** Defaults to the article's excerpt. */
  snippet: string | undefined;
  query: string;
  isOffline: boolean;
}

export const SearchResultRow = memo(function SearchResultRow({
  article,
  snippet = article.excerpt,
  query,
  isOffline,
}: SearchResultRowProps): ReactElement {
  const status = useArticleStatus(article.id, isOffline);
  const recordSearch = useRecordSearch();

  return (
    <ArticleLink
      article={article}
      status={status}
      onOpen={() => recordSearch(query)}
      className="gap-1 rounded-card bg-surface px-3.5 py-3"
    >
      <HighlightedText
        text={article.title}
        query={query}
        variant="rowTitle"
        color={status === "unread" ? "foreground" : "muted"}
      />
      {snippet ? (
        <HighlightedText
          text={snippet}
          query={query}
          variant="excerpt"
          color="muted"
          numberOfLines={3}
        />
      ) : null}
      <ArticleMetadata article={article} status={status} />
    </ArticleLink>
  );
});

import { type ReactElement, type ReactNode, useCallback } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { PagedList } from "@/components/layout/paged-list";
import type { PagedListState } from "@/hooks/use-paged-list";
import { useIsLargeText } from "@/theme/theme-provider";

import { ArticleListSkeleton } from "./article-list-skeleton";
import { ArticleRow } from "./article-row";
import { FeaturedArticleCard } from "./featured-article-card";

interface ArticleListProps {
  /** From useArticleList. */
  state: PagedListState<ArticleSummary>;
  emptyView: ReactNode;
}

/** A featured card over rows, or with large text rows only. */
export function ArticleList({
  state,
  emptyView,
}: ArticleListProps): ReactElement {
  const isOffline = state.failure === "connection";
  const hasFeaturedCard = !useIsLargeText();
  const getCardType = useCallback(
    (_: ArticleSummary, index: number) =>
      index === 0 && hasFeaturedCard ? "featured" : "row",
    [hasFeaturedCard],
  );
  const renderCard = useCallback(
    (article: ArticleSummary, index: number) => {
      const Card =
        getCardType(article, index) === "featured"
          ? FeaturedArticleCard
          : ArticleRow;
      return <Card article={article} isOffline={isOffline} />;
    },
    [getCardType, isOffline],
  );

  return (
    <PagedList
      state={state}
      renderCard={renderCard}
      getCardType={getCardType}
      skeleton={<ArticleListSkeleton hasFeaturedCard={hasFeaturedCard} />}
      emptyView={emptyView}
    />
  );
}

import { type ReactElement, type ReactNode, useCallback } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { PagedList } from "@/components/layout/paged-list";
import type { PagedListState } from "@/hooks/use-paged-list";

import { ArticleListSkeleton } from "./article-list-skeleton";
import { ArticleRow } from "./article-row";
import { FeaturedArticleCard } from "./featured-article-card";

interface ArticleListProps {
  /** From useArticleList. */
  state: PagedListState<ArticleSummary>;
  emptyView: ReactNode;
}

function getCardType(_: ArticleSummary, index: number): string {
  return index === 0 ? "featured" : "row";
}

/** A featured card over rows. */
export function ArticleList({
  state,
  emptyView,
}: ArticleListProps): ReactElement {
  const isOffline = state.failure === "connection";
  const renderCard = useCallback(
    (article: ArticleSummary, index: number) => {
      const Card = index === 0 ? FeaturedArticleCard : ArticleRow;
      return <Card article={article} isOffline={isOffline} />;
    },
    [isOffline],
  );

  return (
    <PagedList
      state={state}
      renderCard={renderCard}
      getCardType={getCardType}
      skeleton={<ArticleListSkeleton hasFeaturedCard />}
      emptyView={emptyView}
    />
  );
}

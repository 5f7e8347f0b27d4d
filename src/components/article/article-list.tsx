import type { ReactElement, ReactNode } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { PagedList } from "@/components/layout/paged-list";
import type { PagedListState } from "@/hooks/use-paged-list";

import { ArticleListSkeleton } from "./article-list-skeleton";
import { ArticleRow } from "./article-row";
import { FeaturedArticleCard } from "./featured-article-card";

const OFFER_ROW_INDEX = 4;

interface ArticleListProps {
  /** From useArticleList. */
  state: PagedListState<ArticleSummary>;
  emptyView: ReactNode;
  /** A card shown after the first screenful of headlines. */
  offer?: ReactElement;
  onFirstPaint?: () => void;
}

/** A featured card over rows. */
export function ArticleList({
  state,
  emptyView,
  offer,
  onFirstPaint,
}: ArticleListProps): ReactElement {
  const isOffline = state.failure === "connection";

  function renderCard(article: ArticleSummary, index: number): ReactElement {
    if (index === 0)
      return <FeaturedArticleCard article={article} isOffline={isOffline} />;
    return (
      <>
        <ArticleRow article={article} isOffline={isOffline} />
        {index === OFFER_ROW_INDEX && offer}
      </>
    );
  }

  return (
    <PagedList
      state={state}
      renderCard={renderCard}
      getCardType={(_, index) => (index === 0 ? "featured" : "row")}
      skeleton={<ArticleListSkeleton hasFeaturedCard />}
      emptyView={emptyView}
      onFirstPaint={onFirstPaint}
    />
  );
}

import { type ReactElement, useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { ArticleSummary } from "@/api/resources/articles";
import { ArticleListSkeleton } from "@/components/article/article-list-skeleton";
import { ArticleRow } from "@/components/article/article-row";
import { FeaturedArticleCard } from "@/components/article/featured-article-card";
import type { HeaderCollapse } from "@/components/layout/collapsible-header";
import { MessageView } from "@/components/layout/message-view";
import { PagedList } from "@/components/layout/paged-list";
import { useToday } from "@/hooks/use-current-time";
import type { PagedListState } from "@/hooks/use-paged-list";
import { useRuntime } from "@/hooks/use-runtime";
import { useSetting } from "@/hooks/use-settings";
import { translate } from "@/i18n/translate";
import { type Follow, matchesFollow } from "@/stores/follow-store";
import { useIsLargeText } from "@/theme/theme-provider";

import { ArticlePair } from "./article-pair";
import { DownloadPrompt } from "./download-prompt";
import { DayHeading, VisitDivider } from "./feed-dividers";
import { buildFeedEntries, type FeedEntry } from "./feed-entries";
import { OpinionStrip } from "./opinion-strip";

interface FeedListProps {
  state: PagedListState<ArticleSummary>;
  headerCollapse?: HeaderCollapse;
  /** "All", which also has the divider, the download prompt and the opinion strip. */
  isFrontPage?: boolean;
  /** Set for the followed feed, which has rows only and names each one's follow. */
  follows?: Follow[];
  header?: ReactElement;
  footer?: ReactElement;
  onFirstPaint?: () => void;
}

function getEntryType({ type }: FeedEntry): string {
  return type;
}

/** A list of articles, arranged by day. */
export function FeedList({
  state,
  isFrontPage = false,
  follows,
  ...listProps
}: FeedListProps): ReactElement {
  const { visit } = useRuntime();
  const today = useToday();
  const [previousNewestSeenAt, previousSeenPostdatedIds] = useStore(
    visit,
    useShallow((record): [number?, string[]?] =>
      isFrontPage
        ? [record.previousNewestSeenAt, record.previousSeenPostdatedIds]
        : [],
    ),
  );
  const isLargeText = useIsLargeText();
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  // With large text, a featured headline would not fit a small screen.
  const hasFeaturedCard = !follows && !isLargeText;
  const canPairCards = hasFeaturedCard && !isDataSaverEnabled;
  const isOffline = state.failure === "connection";

  const entries = useMemo(
    () =>
      state.data &&
      buildFeedEntries(state.data, {
        today,
        hasFeaturedCard,
        canPairCards,
        isFrontPage,
        previousNewestSeenAt,
        previousSeenPostdatedIds,
      }),
    [
      canPairCards,
      hasFeaturedCard,
      isFrontPage,
      previousNewestSeenAt,
      previousSeenPostdatedIds,
      state.data,
      today,
    ],
  );

  const renderEntry = useCallback(
    (entry: FeedEntry): ReactElement => {
      const article = entry.articles[0]!;
      switch (entry.type) {
        case "featured":
          return (
            <FeaturedArticleCard article={article} isOffline={isOffline} />
          );
        case "row":
          return (
            <ArticleRow
              article={article}
              isOffline={isOffline}
              follow={follows?.find((follow) => matchesFollow(article, follow))}
            />
          );
        case "pair":
          return (
            <ArticlePair articles={entry.articles} isOffline={isOffline} />
          );
        case "day-heading":
          return <DayHeading day={entry.day} today={today} />;
        case "visit-divider":
          return <VisitDivider newCount={entry.newCount} />;
        case "download-prompt":
          return <DownloadPrompt isOffline={isOffline} />;
        case "opinion-strip":
          return <OpinionStrip isOffline={isOffline} />;
      }
    },
    [follows, isOffline, today],
  );

  return (
    <PagedList
      state={{ ...state, data: entries }}
      renderCard={renderEntry}
      getCardType={getEntryType}
      skeleton={<ArticleListSkeleton hasFeaturedCard={hasFeaturedCard} />}
      emptyView={
        <MessageView
          icon="newspaper"
          title={translate(
            follows ? "following.emptyTitle" : "feed.emptyTitle",
          )}
          message={translate(
            follows ? "following.emptyMessage" : "feed.emptyMessage",
          )}
          action={{
            label: translate("feed.refresh"),
            onPress: () => void state.refresh(),
          }}
        />
      }
      {...listProps}
    />
  );
}

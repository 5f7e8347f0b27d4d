import { startOfDay } from "date-fns/startOfDay";

import type { ArticleSummary } from "@/api/resources/articles";

/** The lead and its first rows, which need no «اليوم» heading. */
const TOP_STORY_COUNT = 5;
// The opinion strip closes a day, within this range of article indexes.
const MIN_STRIP_INDEX = 10;
const MAX_STRIP_INDEX = 16;

/** One cell of a feed. articles is empty for a cell between the articles. */
export type FeedEntry = { id: string; articles: ArticleSummary[] } & (
  | { type: "featured" | "row" | "pair" | "download-prompt" | "opinion-strip" }
  | { type: "day-heading"; day: number }
  | { type: "visit-divider"; newCount: number }
);

interface FeedLayout {
  /** The start of the current day on the phone, in epoch milliseconds. */
  today: number;
  hasFeaturedCard: boolean;
  canPairCards: boolean;
  /** Adds the download prompt and the opinion strip. */
  isFrontPage: boolean;
  /** Articles published after this time are new since the last visit. */
  previousNewestSeenAt?: number;
  /** These were seen on that visit, although they are dated later. */
  previousSeenPostdatedIds?: string[];
}

function hasImage({ thumbnailUrl, imageUrl }: ArticleSummary): boolean {
  return Boolean(thumbnailUrl ?? imageUrl);
}

/** Arranges articles, which are newest first, without changing their order. */
export function buildFeedEntries(
  articles: ArticleSummary[],
  {
    today,
    hasFeaturedCard,
    canPairCards,
    isFrontPage,
    previousNewestSeenAt = Infinity,
    previousSeenPostdatedIds = [],
  }: FeedLayout,
): FeedEntry[] {
  const times = articles.map(({ publishedAt }) => Date.parse(publishedAt));
  const days = times.map((time) =>
    time >= today ? today : startOfDay(time).getTime(),
  );
  const isNew = ({ id }: ArticleSummary, index: number): boolean =>
    times[index]! > previousNewestSeenAt &&
    !previousSeenPostdatedIds.includes(id);
  const dividerIndex = articles.findLastIndex(isNew) + 1;

  const entries: FeedEntry[] = [];
  const addOnce = (type: "download-prompt" | "opinion-strip"): void => {
    if (isFrontPage && !entries.some((entry) => entry.type === type))
      entries.push({ type, id: type, articles: [] });
  };
  let headedDay: number | undefined;

  for (let index = 0; index < articles.length; index++) {
    const article = articles[index]!;
    const { id } = article;
    const day = days[index]!;
    if (index === 0 && hasFeaturedCard) {
      entries.push({ type: "featured", id, articles: [article] });
      continue;
    }

    const isTopStory =
      day === today && headedDay === undefined && index < TOP_STORY_COUNT;
    const opensDay = day !== headedDay && !isTopStory;
    if (index === dividerIndex && index > 0) {
      const newCount = articles.filter(isNew).length;
      entries.push({
        type: "visit-divider",
        id: "visit-divider",
        articles: [],
        newCount,
      });
    }
    if (index >= TOP_STORY_COUNT) addOnce("download-prompt");
    if (index >= (opensDay ? MIN_STRIP_INDEX : MAX_STRIP_INDEX))
      addOnce("opinion-strip");
    if (opensDay) {
      entries.push({ type: "day-heading", id: `day ${id}`, articles: [], day });
      headedDay = day;
    }

    const pair = articles.slice(index, index + 2);
    const isPaired =
      canPairCards &&
      opensDay &&
      day < today &&
      days[index + 1] === day &&
      index + 1 !== dividerIndex &&
      pair.every(hasImage);
    if (isPaired) {
      entries.push({ type: "pair", id: `pair ${id}`, articles: pair });
      index++;
    } else {
      entries.push({ type: "row", id, articles: [article] });
    }
  }
  return entries;
}

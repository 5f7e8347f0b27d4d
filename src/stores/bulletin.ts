import type { ArticleSummary } from "@/api/resources/articles";
import type { BreakingItem } from "@/api/resources/breaking";
import type { CurrencyRate } from "@/api/resources/rates";
import { formatDecimal } from "@/i18n/format-number";
import { formatClockTime, formatDate, formatInstant } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { removeInvisibleMarks } from "@/lib/bidi";
import { DAY_MS } from "@/lib/durations";

import { type Follow, matchesFollow } from "./follow-store";

const MAX_BULLETIN_LENGTH = 3000;
const MAX_HEADLINE_COUNT = 10;
const MAX_TITLE_LENGTH = 200;
const MAX_SENTENCE_LENGTH = 160;
// Followed articles leave room for the main news, and only recent ones lead.
const MAX_FOLLOWED_COUNT = 6;
const MAX_FOLLOWED_AGE_MS = 7 * DAY_MS;

// A full stop after a single letter ends an abbreviation, such as «د.».
const FIRST_SENTENCE = /^.*?[^\s.]{2}[.!?؟](?=\s)/s;

function getTime({ publishedAt }: ArticleSummary): number {
  return Date.parse(publishedAt);
}

/** The followed articles, then the latest news. Each group is newest first. */
export function selectBulletinArticles(
  articles: ArticleSummary[],
  follows: Follow[],
): ArticleSummary[] {
  const newestFirst = [...articles].sort(
    (first, second) => getTime(second) - getTime(first),
  );
  const isFollowed = (article: ArticleSummary): boolean =>
    getTime(newestFirst[0]!) - getTime(article) <= MAX_FOLLOWED_AGE_MS &&
    follows.some((follow) => matchesFollow(article, follow));

  const followed = newestFirst.filter(isFollowed);
  const news = newestFirst.filter(
    (article) => article.section !== "opinion" && !isFollowed(article),
  );
  const followedCount = Math.max(
    MAX_FOLLOWED_COUNT,
    MAX_HEADLINE_COUNT - news.length,
  );
  return [...followed.slice(0, followedCount), ...news].slice(
    0,
    MAX_HEADLINE_COUNT,
  );
}

/** Cuts text at a word, and marks the cut. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength).replace(/\s+\S*$/, "")}…`;
}

function formatDateTime(instant: string | number): string {
  return `${formatInstant(instant, "EEEE")} ${formatDate(instant)}، ${formatClockTime(instant)}`;
}

function formatHeadline(
  { title, excerpt, publishedAt }: ArticleSummary,
  index: number,
  newsTime: number,
): string {
  const date = formatDate(publishedAt);
  const dateLabel = date === formatDate(newsTime) ? "" : ` (${date})`;
  const headline = `${index + 1}. ${truncateText(title, MAX_TITLE_LENGTH)}${dateLabel}`;
  if (!excerpt) return headline;
  const sentence = FIRST_SENTENCE.exec(excerpt)?.[0] ?? excerpt;
  return `${headline}\n${truncateText(sentence, MAX_SENTENCE_LENGTH)}`;
}

interface BulletinContent {
  /** At least one, from selectBulletinArticles. */
  articles: ArticleSummary[];
  breakingItem?: BreakingItem;
  dollarRate?: CurrencyRate;
  now: number;
}

/**
 * The message is dated by its newest headline, never by the day of sharing, and
 * a headline of another day carries its own date.
 */
export function composeBulletin({
  articles,
  breakingItem,
  dollarRate,
  now,
}: BulletinContent): string {
  const newsTime = Math.min(now, Math.max(...articles.map(getTime)));
  const heading = translate("bulletin.heading", {
    publisher: translate("common.appName"),
    time: formatDateTime(newsTime),
  });
  const breakingLine =
    breakingItem &&
    translate("bulletin.breaking", {
      title: truncateText(breakingItem.title, MAX_TITLE_LENGTH),
      time: formatDateTime(breakingItem.createdAt),
    });
  const rateLine =
    dollarRate &&
    translate("bulletin.dollarRate", {
      buy: formatDecimal(dollarRate.buy),
      sell: formatDecimal(dollarRate.sell),
      time: formatDateTime(dollarRate.updatedAt),
    });

  const headlines = articles.map((article, index) =>
    formatHeadline(article, index, newsTime),
  );
  const joinParagraphs = (): string =>
    [heading, breakingLine, ...headlines, rateLine]
      .filter(Boolean)
      .join("\n\n");
  while (headlines.length > 1 && joinParagraphs().length > MAX_BULLETIN_LENGTH)
    headlines.pop();
  return removeInvisibleMarks(joinParagraphs());
}

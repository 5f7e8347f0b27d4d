import {
  type ArticleFilter,
  type ArticleSummary,
  isArticleChanged,
} from "@/api/resources/articles";
import { HOUR_MS } from "@/lib/durations";

import type { ArticleIndexes } from "./article-index";
import {
  type IndexEntry,
  isOlderText,
  type KnownSummary,
  type Withdrawals,
} from "./stored-article";

// A CDN can go on listing an article for a while after its withdrawal.
const STALE_LIST_LIFETIME_MS = HOUR_MS;

interface ListSources {
  /** The server's rows, in its order, each article once. */
  listed: ArticleSummary[];
  /** When the server sent listed. */
  listedAt: number;
  /** The stored articles that belong in the list. Of two with one id, the last counts. */
  stored: KnownSummary[];
  withdrawals: Withdrawals;
}

/** Whether the server would list summary under filter. */
export function matchesFilter(
  summary: ArticleSummary,
  { section, stateCode, countryCode, writerId }: ArticleFilter,
): boolean {
  return (
    (section ? summary.section === section : summary.section !== "opinion") &&
    (!stateCode || summary.stateCode === stateCode) &&
    (!countryCode || summary.countryCode === countryCode) &&
    (!writerId || summary.writerId === writerId)
  );
}

/** A list from well after a withdrawal shows that the article is back. */
export function isStillWithdrawn(
  withdrawals: Withdrawals,
  articleId: string,
  listedAt: number,
): boolean {
  const withdrawnAt = withdrawals.get(articleId) ?? -Infinity;
  return listedAt < withdrawnAt + STALE_LIST_LIFETIME_MS;
}

/** The stored articles whose text is a correction of their row in listed. */
export function findCorrections(
  listed: ArticleSummary[],
  listedAt: number,
  { opened, downloaded, saved }: ArticleIndexes,
): IndexEntry[] {
  return listed.flatMap((summary) => {
    const { id } = summary;
    const entry = opened?.get(id) ?? downloaded?.get(id) ?? saved?.get(id);
    const isCorrection =
      entry &&
      isArticleChanged(summary, entry.summary) &&
      isOlderText({ summary, fetchedAt: listedAt }, entry);
    return isCorrection ? entry : [];
  });
}

export function compareNewestFirst(
  first: ArticleSummary,
  second: ArticleSummary,
): number {
  if (first.publishedAt === second.publishedAt) return 0;
  return first.publishedAt > second.publishedAt ? -1 : 1;
}

/**
 * Every listed and stored article once, with its newest text, except the
 * withdrawn ones. The server's rows keep their order, and a stored article
 * goes below the last row that is as new, so a pinned row stays where it is.
 */
export function mergeList({
  listed,
  listedAt,
  stored,
  withdrawals,
}: ListSources): ArticleSummary[] {
  const unlisted = new Map(stored.map((known) => [known.summary.id, known]));
  const rows = listed
    .map((summary) => {
      const known = unlisted.get(summary.id);
      unlisted.delete(summary.id);
      return known && isOlderText({ summary, fetchedAt: listedAt }, known)
        ? known.summary
        : summary;
    })
    .filter(({ id }) => !isStillWithdrawn(withdrawals, id, listedAt));
  const additions = [...unlisted.values()]
    .map(({ summary }) => summary)
    .filter(({ id }) => !withdrawals.has(id))
    .sort(compareNewestFirst);

  const oldestFirst: ArticleSummary[] = [];
  for (;;) {
    const row = rows.at(-1);
    const addition = additions.at(-1);
    const isRowNext =
      row && (!addition || row.publishedAt < addition.publishedAt);
    const next = (isRowNext ? rows : additions).pop();
    if (!next) return oldestFirst.reverse();
    oldestFirst.push(next);
  }
}

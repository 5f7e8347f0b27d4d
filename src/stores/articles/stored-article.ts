import { z } from "zod/v3";

import {
  type Article,
  articleSchema,
  type ArticleSummary,
} from "@/api/resources/articles";
import { countUtf8Bytes } from "@/lib/byte-size";
import type { Fetched } from "@/storage/entry-store";

export const KEEP_REASONS = ["opened", "downloaded", "saved"] as const;

export type KeepReason = (typeof KEEP_REASONS)[number];

/** When each reason to keep an article was added, in epoch milliseconds. */
export type KeepReasons = Partial<Record<KeepReason, number>>;

/** The only copy of an article on the phone. It is removed with its last reason. */
export interface StoredArticle extends Fetched<Article> {
  byteCount: number;
  reasons: KeepReasons;
}

export const storedArticleSchema = z.object({
  value: articleSchema,
  fetchedAt: z.number(),
  byteCount: z.number(),
  reasons: z.record(z.enum(KEEP_REASONS), z.number()),
});

/** A headline, and when it was requested. */
export interface KnownSummary {
  summary: ArticleSummary;
  fetchedAt: number;
}

/** What lists and limits need of a stored article, without its body. */
export interface IndexEntry extends KnownSummary {
  byteCount: number;
  /** When the article got the reason of this entry's index. */
  addedAt: number;
}

/** The articles that are kept for one reason, by id. */
export type ArticleIndex = ReadonlyMap<string, IndexEntry>;

/** When the phone learnt of each withdrawal, by article id. */
export type Withdrawals = ReadonlyMap<string, number>;

export function getArticleKey(articleId: string): string {
  return `articles/${articleId}`;
}

export function measureArticle(article: Article): number {
  return countUtf8Bytes(JSON.stringify(article));
}

export function extractSummary({
  bodyHtml,
  imageCaption,
  related,
  tags,
  ...summary
}: Article): ArticleSummary {
  return summary;
}

export function sumIndexBytes(entries: Iterable<IndexEntry>): number {
  let byteCount = 0;
  for (const entry of entries) byteCount += entry.byteCount;
  return byteCount;
}

/**
 * Whether candidate is an older text than current. The publisher's updatedAt
 * decides first, because a CDN can answer a later request with an older text.
 */
export function isOlderText(
  candidate: KnownSummary,
  current: KnownSummary,
): boolean {
  const candidateEdit = candidate.summary.updatedAt;
  const currentEdit = current.summary.updatedAt;
  return candidateEdit && currentEdit && candidateEdit !== currentEdit
    ? candidateEdit < currentEdit
    : candidate.fetchedAt < current.fetchedAt;
}

/** The newer text of the two. A tie goes to candidate. */
export function selectNewerCopy(
  candidate: Fetched<Article>,
  current: Fetched<Article> | null | undefined,
  now: number,
): Fetched<Article> {
  if (!current) return candidate;
  // A time in the future comes from a wrong clock, and would block corrections.
  const fetchedAt = current.fetchedAt > now ? -Infinity : current.fetchedAt;
  return isOlderText(
    { summary: candidate.value, fetchedAt: candidate.fetchedAt },
    { summary: current.value, fetchedAt },
  )
    ? current
    : candidate;
}

/** Each article of summaries once, with its newest text. */
export function selectNewestSummaries<Known extends KnownSummary>(
  summaries: Known[],
): Known[] {
  const newestById = new Map<string, Known>();
  for (const known of summaries) {
    const other = newestById.get(known.summary.id);
    if (!other || isOlderText(other, known))
      newestById.set(known.summary.id, known);
  }
  return [...newestById.values()];
}

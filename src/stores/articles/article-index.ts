import type { ArticleSummary } from "@/api/resources/articles";

import {
  type ArticleIndex,
  extractSummary,
  type IndexEntry,
  KEEP_REASONS,
  type KeepReason,
  selectNewestSummaries,
  type StoredArticle,
} from "./stored-article";

/** An index is null until it is loaded. The saved one is loaded last. */
export type ArticleIndexes = Record<KeepReason, ArticleIndex | null>;

/** "recent" is the opened and downloaded articles, whose number is small. */
export type IndexScope = "recent" | "all";

export function isScopeLoaded(
  indexes: ArticleIndexes,
  scope: IndexScope,
): boolean {
  return (scope === "all" ? indexes.saved : indexes.opened) !== null;
}

export function getIndexKey(reason: KeepReason): string {
  return `article-index/${reason}`;
}

// The summaries were validated before they were stored, and zod takes too long
// on 1,000 of them.
export function parseIndex(data: unknown): ArticleIndex {
  return new Map(
    (data as IndexEntry[]).map((entry) => {
      const { id, title, publishedAt } = entry.summary;
      if ([id, title, publishedAt].some((field) => typeof field !== "string"))
        throw new Error("index entry has no id, title or publishedAt");
      return [id, entry];
    }),
  );
}

export function updateIndex(
  index: Map<string, IndexEntry>,
  reason: KeepReason,
  { value, fetchedAt, byteCount, reasons }: StoredArticle,
): ArticleIndex {
  const addedAt = reasons[reason];
  index.delete(value.id);
  if (addedAt !== undefined) {
    const summary = extractSummary(value);
    index.set(value.id, { summary, fetchedAt, byteCount, addedAt });
  }
  return index;
}

/** The entries of the loaded indexes that satisfy matches, each article once. */
export function listIndexEntries(
  indexes: ArticleIndexes,
  matches: (summary: ArticleSummary) => boolean = () => true,
): IndexEntry[] {
  return selectNewestSummaries(
    KEEP_REASONS.flatMap((reason) =>
      [...(indexes[reason]?.values() ?? [])].filter(({ summary }) =>
        matches(summary),
      ),
    ),
  );
}

import {
  type Article,
  type ArticleSummary,
  articleSummarySchema,
} from "@/api/resources/articles";
import type { SearchFilter } from "@/api/resources/search";
import { extractPlainText } from "@/lib/extract-plain-text";
import { normalizeArabic } from "@/lib/normalize-arabic";

import { listSearchTerms } from "./match-words";

/** A stored article, prepared once for any number of queries. */
export interface SearchDocument {
  summary: ArticleSummary;
  bodyText: string;
  normalizedText: string;
}

export function createSearchDocument(article: Article): SearchDocument {
  const { title, excerpt = "", tags = [] } = article;
  const bodyText = extractPlainText(article.bodyHtml);
  return {
    // Parsing drops bodyHtml, so that it does not stay in memory.
    summary: articleSummarySchema.parse(article),
    bodyText,
    normalizedText: normalizeArabic(
      [title, excerpt, ...tags, bodyText].join("\n"),
    ),
  };
}

/** The documents in section that contain every word of query, newest first. */
export function findDocuments(
  documents: SearchDocument[],
  { query, section }: SearchFilter,
): SearchDocument[] {
  const terms = listSearchTerms(query);
  return documents
    .filter(({ summary }) => !section || summary.section === section)
    .filter(({ normalizedText }) =>
      terms.every((term) => normalizedText.includes(term)),
    )
    .sort(
      (first, second) =>
        Date.parse(second.summary.publishedAt) -
        Date.parse(first.summary.publishedAt),
    );
}

import { createStore, type StoreApi } from "zustand/vanilla";

import type { Article, ArticleSummary } from "@/api/resources/articles";
import type { SearchFilter } from "@/api/resources/search";
import { extractPlainText } from "@/lib/extract-plain-text";
import { normalizeArabic } from "@/lib/normalize-arabic";
import { listKnownSummaries } from "@/stores/articles/known-summaries";
import type { Runtime } from "@/stores/runtime/runtime";

import { listSearchTerms } from "./match-words";

const BATCH_SIZE = 10;

/** An article or a headline on the phone, prepared once for any number of queries. */
export interface SearchDocument {
  summary: ArticleSummary;
  bodyText: string;
  normalizedText: string;
  /** The fetchedAt of the stored article, or undefined for a headline alone. */
  bodyFetchedAt?: number;
}

export type SearchIndex = StoreApi<{
  documents: SearchDocument[];
  /** documents gain their bodies batch by batch while this is set. */
  isUpdating: boolean;
}>;

export function createSearchIndex(): SearchIndex {
  return createStore(() => ({ documents: [], isUpdating: true }));
}

function createDocument(
  summary: ArticleSummary,
  article?: Article,
): SearchDocument {
  const { title, excerpt } = summary;
  const bodyText = article ? extractPlainText(article.bodyHtml) : "";
  const texts = [title, excerpt, ...(article?.tags ?? []), bodyText];
  return {
    summary,
    bodyText,
    normalizedText: normalizeArabic(texts.join("\n")),
  };
}

/** Publishes the headlines first, then reads only the new and changed bodies. */
export async function updateSearchIndex(
  index: SearchIndex,
  runtime: Runtime,
  signal: AbortSignal,
): Promise<void> {
  const [headlines, storedEntries] = await Promise.all([
    listKnownSummaries(runtime),
    runtime.articles.loadIndex(),
  ]);
  const fetchTimes = new Map(
    storedEntries.map(({ summary, fetchedAt }) => [summary.id, fetchedAt]),
  );
  const previousDocuments = new Map(
    index
      .getState()
      .documents.map((document) => [document.summary.id, document]),
  );
  const documents = new Map<string, SearchDocument>();
  const pendingSummaries: ArticleSummary[] = [];

  for (const { summary } of headlines) {
    const previous = previousDocuments.get(summary.id);
    const isCurrent =
      previous !== undefined &&
      previous.summary.title === summary.title &&
      previous.bodyFetchedAt === fetchTimes.get(summary.id);
    documents.set(summary.id, isCurrent ? previous : createDocument(summary));
    if (!isCurrent && fetchTimes.has(summary.id))
      pendingSummaries.push(summary);
  }

  async function indexBody(summary: ArticleSummary): Promise<void> {
    const article = await runtime.articles.readArticle(summary.id);
    documents.set(summary.id, {
      ...createDocument(summary, article?.value),
      bodyFetchedAt: fetchTimes.get(summary.id),
    });
  }

  while (!signal.aborted) {
    const isUpdating = pendingSummaries.length > 0;
    index.setState({ documents: [...documents.values()], isUpdating });
    if (!isUpdating) return;
    // Key presses and frames are handled between batches.
    await new Promise((resolve) => setTimeout(resolve, 0));
    await Promise.all(pendingSummaries.splice(0, BATCH_SIZE).map(indexBody));
  }
}

/** The documents in section that contain every term of query, newest first. */
export function findDocuments(
  documents: SearchDocument[],
  { query, section }: SearchFilter,
): SearchDocument[] {
  const terms = listSearchTerms(query);
  if (terms.length === 0) return [];
  return documents
    .filter(
      ({ summary, normalizedText }) =>
        (!section || summary.section === section) &&
        terms.every((term) => normalizedText.includes(term)),
    )
    .sort(
      (first, second) =>
        Date.parse(second.summary.publishedAt) -
        Date.parse(first.summary.publishedAt),
    );
}

import { useQuery } from "@tanstack/react-query";

import { useIsScreenFocused } from "@/hooks/use-is-screen-focused";
import { useRuntime } from "@/hooks/use-runtime";
import type { Runtime } from "@/stores/runtime/runtime";

import { createSearchDocument, type SearchDocument } from "./search-documents";

const QUERY_KEY = ["search-documents"];
const BATCH_SIZE = 10;
const NO_DOCUMENTS: SearchDocument[] = [];

type StoredDocument = SearchDocument & { fetchedAt: number };

interface SearchDocumentsState {
  /** Grows batch by batch while isUpdating is set. */
  documents: SearchDocument[];
  isUpdating: boolean;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reads only the stored articles that the query cache has no current document for. */
async function updateDocuments({
  articles,
  queryClient,
  signal,
}: Runtime): Promise<StoredDocument[]> {
  const withdrawals = articles.withdrawals.getState();
  const fetchTimes = new Map(
    (await articles.loadIndex())
      .filter(({ summary }) => !withdrawals.has(summary.id))
      .map(({ summary, fetchedAt }) => [summary.id, fetchedAt]),
  );
  let documents = (
    queryClient.getQueryData<StoredDocument[]>(QUERY_KEY) ?? []
  ).filter(
    ({ summary, fetchedAt }) =>
      fetchedAt >= (fetchTimes.get(summary.id) ?? Infinity),
  );
  const currentIds = new Set(documents.map(({ summary }) => summary.id));
  const pendingIds = [...fetchTimes.keys()].filter((id) => !currentIds.has(id));

  while (pendingIds.length > 0 && !signal.aborted) {
    queryClient.setQueryData(QUERY_KEY, documents);
    const entries = await Promise.all(
      pendingIds
        .splice(0, BATCH_SIZE)
        .map((articleId) => articles.readArticle(articleId)),
    );
    documents = documents.concat(
      entries.flatMap((entry) =>
        entry
          ? { ...createSearchDocument(entry.value), fetchedAt: entry.fetchedAt }
          : [],
      ),
    );
    // Key presses and frames are handled between batches.
    await yieldToEventLoop();
  }
  return documents;
}

/** The opened, downloaded and saved articles, updated when the screen gains focus. */
export function useSearchDocuments(isEnabled: boolean): SearchDocumentsState {
  const runtime = useRuntime();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => updateDocuments(runtime),
    enabled: useIsScreenFocused() && isEnabled,
    structuralSharing: false,
  });
  return {
    documents: query.data ?? NO_DOCUMENTS,
    isUpdating: query.isFetching,
  };
}

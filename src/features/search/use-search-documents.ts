import { useQuery } from "@tanstack/react-query";

import { useIsScreenFocused } from "@/hooks/use-is-screen-focused";
import { useRuntime } from "@/hooks/use-runtime";
import type { Runtime } from "@/stores/runtime/runtime";
import {
  listStoredArticleIds,
  readStoredArticle,
} from "@/stores/stored-articles";

import { createSearchDocument, type SearchDocument } from "./search-documents";

const QUERY_KEY = ["search-documents"];
const BATCH_SIZE = 10;
const NO_DOCUMENTS: SearchDocument[] = [];

interface SearchDocumentsState {
  /** Grows batch by batch while isUpdating is set. */
  documents: SearchDocument[];
  isUpdating: boolean;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reads only the stored articles that the query cache has no document for. */
async function updateDocuments({
  contentStores,
  queryClient,
  signal,
}: Runtime): Promise<SearchDocument[]> {
  const storedIds = new Set(await listStoredArticleIds(contentStores));
  const cachedDocuments =
    queryClient.getQueryData<SearchDocument[]>(QUERY_KEY) ?? [];
  const cachedIds = new Set(cachedDocuments.map(({ summary }) => summary.id));
  const pendingIds = [...storedIds].filter((id) => !cachedIds.has(id));

  let documents = cachedDocuments.filter(({ summary }) =>
    storedIds.has(summary.id),
  );
  while (pendingIds.length > 0 && !signal.aborted) {
    queryClient.setQueryData(QUERY_KEY, documents);
    const entries = await Promise.all(
      pendingIds
        .splice(0, BATCH_SIZE)
        .map((articleId) => readStoredArticle(contentStores, articleId)),
    );
    documents = documents.concat(
      entries.flatMap((entry) =>
        entry ? createSearchDocument(entry.value) : [],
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

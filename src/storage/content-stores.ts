import { MEGABYTE } from "@/lib/byte-size";

import { createEntryStore, type EntryStore } from "./entry-store";
import type { RecordStorage } from "./record-storage";

export const DOWNLOAD_ARTICLE_COUNT = 60;

export interface ContentStores {
  /** The first page of each list and every other resource, by request URL. */
  responses: EntryStore;
  openedArticles: EntryStore;
  downloadedArticles: EntryStore;
  savedArticles: EntryStore;
}

/** responses and openedArticles are the cache, and share its 10 MB budget. */
export function createContentStores(storage: RecordStorage): ContentStores {
  return {
    responses: createEntryStore({
      storage,
      namespace: "responses",
      maxBytes: 4 * MEGABYTE,
      onLimit: "evict",
    }),
    openedArticles: createEntryStore({
      storage,
      namespace: "opened-articles",
      maxBytes: 6 * MEGABYTE,
      maxCount: 50,
      onLimit: "evict",
    }),
    downloadedArticles: createEntryStore({
      storage,
      namespace: "downloaded-articles",
      maxBytes: 5 * MEGABYTE,
      maxCount: DOWNLOAD_ARTICLE_COUNT,
      onLimit: "evict",
    }),
    savedArticles: createEntryStore({
      storage,
      namespace: "saved-articles",
      maxBytes: 25 * MEGABYTE,
      maxCount: 1000,
      onLimit: "refuse",
    }),
  };
}

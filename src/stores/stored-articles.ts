import {
  type Article,
  articleSchema,
  type ArticleSummary,
  articleSummarySchema,
} from "@/api/resources/articles";
import type { ContentStores } from "@/storage/content-stores";
import type { Entry, EntryStore } from "@/storage/entry-store";

function listArticleStores(stores: ContentStores): EntryStore[] {
  return [
    stores.openedArticles,
    stores.downloadedArticles,
    stores.savedArticles,
  ];
}

export function readArticleEntry(
  store: EntryStore,
  articleId: string,
): Promise<Entry<Article> | null> {
  return store.read(articleId, articleSchema.parse);
}

/** The newest copy of an article among the opened, downloaded and saved ones. */
export async function readStoredArticle(
  stores: ContentStores,
  articleId: string,
): Promise<Entry<Article> | null> {
  const entries = await Promise.all(
    listArticleStores(stores).map((store) =>
      readArticleEntry(store, articleId),
    ),
  );
  const [newestEntry] = entries
    .filter((entry) => entry !== null)
    .sort((first, second) => second.fetchedAt - first.fetchedAt);
  return newestEntry ?? null;
}

export async function listStoredArticleIds(
  stores: ContentStores,
): Promise<string[]> {
  const indexes = await Promise.all(
    listArticleStores(stores).map((store) => store.loadIndex()),
  );
  return [...new Set(indexes.flatMap((index) => [...index.keys()]))];
}

/** Leaves out an article that is absent or corrupt. */
export async function readArticleSummaries(
  store: EntryStore,
  articleIds: string[],
): Promise<ArticleSummary[]> {
  const entries = await Promise.all(
    articleIds.map((articleId) =>
      store.read(articleId, articleSummarySchema.parse),
    ),
  );
  return entries.flatMap((entry) => entry?.value ?? []);
}

import { isWithdrawalError } from "@/api/news-source";
import {
  createNextPageResource,
  type Page,
  type Resource,
} from "@/api/resource";
import type { Article, ArticleSummary } from "@/api/resources/articles";
import { DOWNLOAD_ARTICLE_COUNT } from "@/storage/content-stores";

import type { RuntimeCore } from "../runtime/runtime-core";

const PAGE_SIZE = 20;
const PAGE_COUNT = DOWNLOAD_ARTICLE_COUNT / PAGE_SIZE;
const CONCURRENT_REQUEST_COUNT = 3;

export class StorageFullError extends Error {}

type ListedArticle = Article | ArticleSummary;

export interface DownloadContext {
  core: RuntimeCore;
  signal: AbortSignal;
  /** Called for each listed article that is stored or skipped. */
  onArticleProcessed: () => void;
  /** Receives the failure of one request, and throws to end the download. */
  onRequestFailed: (error: unknown) => void;
}

/** Requests bodies with the page only when most of its articles are missing. */
async function fetchPage(
  { core, signal }: DownloadContext,
  cursor: string,
): Promise<Page<ListedArticle>> {
  const index = await core.contentStores.downloadedArticles.loadIndex();
  const fetchFrom = async (
    resource: Resource<Page<ListedArticle>>,
  ): Promise<Page<ListedArticle>> =>
    (
      await core.resourceLoader.fetchResource(
        createNextPageResource(resource, cursor),
        { signal },
      )
    ).value;

  if (index.size >= PAGE_SIZE / 2) {
    const page = await fetchFrom(core.news.createArticleListResource({}));
    const missingCount = page.items.filter(({ id }) => !index.has(id)).length;
    if (missingCount <= PAGE_SIZE / 2) return page;
  }
  return fetchFrom(core.news.createFullArticleListResource({}));
}

async function fetchArticle(
  context: DownloadContext,
  listed: ListedArticle,
): Promise<Article | null> {
  if ("bodyHtml" in listed && listed.bodyHtml !== undefined) return listed;
  try {
    return (
      await context.core.resourceLoader.fetchResource(
        context.core.news.createArticleResource(listed.id),
        { signal: context.signal },
      )
    ).value;
  } catch (error) {
    if (!isWithdrawalError(error, true)) context.onRequestFailed(error);
    return null;
  }
}

async function storeArticle(
  context: DownloadContext,
  listed: ListedArticle,
): Promise<void> {
  const { clock, contentStores } = context.core;
  const isStored = (await contentStores.downloadedArticles.loadIndex()).has(
    listed.id,
  );
  const article = isStored ? null : await fetchArticle(context, listed);

  if (article) {
    const result = await contentStores.downloadedArticles.write(article.id, {
      value: article,
      fetchedAt: clock.getCurrentTime(),
      // The store then evicts the articles that were published first.
      usedAt: Date.parse(article.publishedAt),
    });
    if (result === "failed")
      throw new StorageFullError("downloadedArticles.write failed");
  }
  context.onArticleProcessed();
}

/** Removes stored articles that the list skipped, which were withdrawn. */
async function removeUnlistedArticles(
  core: RuntimeCore,
  listed: ListedArticle[],
): Promise<void> {
  const { downloadedArticles } = core.contentStores;
  const oldestListedTime = Math.min(
    ...listed.map(({ publishedAt }) => Date.parse(publishedAt)),
  );

  for (const [articleId, { usedAt }] of await downloadedArticles.loadIndex()) {
    const isListed = listed.some(({ id }) => id === articleId);
    if (!isListed && usedAt > oldestListedTime)
      await downloadedArticles.remove(articleId);
  }
}

/** Stores the latest articles as they arrive, newest first. */
export async function downloadArticles(
  context: DownloadContext,
): Promise<void> {
  const listed: ListedArticle[] = [];
  let cursor: string | undefined = "";

  for (
    let pageIndex = 0;
    pageIndex < PAGE_COUNT && cursor !== undefined;
    pageIndex++
  ) {
    const page: Page<ListedArticle> = await fetchPage(context, cursor);
    cursor = page.nextCursor;
    listed.push(...page.items);
    await removeUnlistedArticles(context.core, listed);

    for (
      let start = 0;
      start < page.items.length;
      start += CONCURRENT_REQUEST_COUNT
    ) {
      const batch = page.items.slice(start, start + CONCURRENT_REQUEST_COUNT);
      await Promise.all(batch.map((article) => storeArticle(context, article)));
    }
  }
}

import { queryKeys } from "@/api/query-keys";
import {
  type ArticleFilter,
  type ArticleSummary,
  isArticleChanged,
} from "@/api/resources/articles";

import { listIndexEntries } from "../articles/article-index";
import { matchesFilter } from "../articles/merge-list";
import {
  createFollowResource,
  type Follow,
  getFollowFilter,
} from "../follow-store";
import { downloadBodies, storeBodies } from "./download-bodies";
import { type DownloadContext, fetchForDownload } from "./download-context";

const FOLLOWED_ARTICLE_COUNT = 10;
// Each 100 can cost a request. The others are checked when they are opened.
const MAX_CHECKED_SAVED_COUNT = 100;

interface ListUpdate {
  filter: ArticleFilter;
  latestIds: string[];
  /** The stored articles whose text must be requested again. */
  outdatedIds: string[];
  /** Receives how many of latestIds are on the phone with their current text. */
  onProgress?: (storedCount: number, totalCount: number) => void;
}

/** The opened, downloaded and recently saved articles that are not withdrawn. */
async function listCheckedArticles({
  runtime: { articles },
}: DownloadContext): Promise<ArticleSummary[]> {
  await articles.loadIndexes("all");
  const { opened, downloaded, saved } = articles.state.getState();
  const recentlySaved = [...(saved ?? [])]
    .sort(([, first], [, second]) => second.addedAt - first.addedAt)
    .slice(0, MAX_CHECKED_SAVED_COUNT);

  return listIndexEntries(
    { opened, downloaded, saved: new Map(recentlySaved) },
    ({ id }) => !articles.withdrawals.getState().has(id),
  ).map(({ summary, fetchedAt }) => ({
    ...summary,
    // A server may send updatedAt only once an article has been edited.
    updatedAt: summary.updatedAt ?? new Date(fetchedAt).toISOString(),
  }));
}

/** Makes latestIds part of the download, and fetches only what the phone lacks. */
async function applyUpdate(
  context: DownloadContext,
  { filter, latestIds, outdatedIds, onProgress }: ListUpdate,
): Promise<void> {
  const { completedIds, keptIds, runtime } = context;
  const { opened, downloaded, saved } = runtime.articles.state.getState();
  const withdrawals = runtime.articles.withdrawals.getState();
  latestIds.forEach((id) => keptIds.add(id));

  for (const id of latestIds) {
    if (outdatedIds.includes(id) || withdrawals.has(id)) continue;
    if (downloaded?.has(id)) completedIds.add(id);
    else if (opened?.has(id) || saved?.has(id)) {
      const copy = await runtime.articles.readArticle(id);
      if (copy) await storeBodies(context, [copy]);
    }
  }

  const reportProgress = (): void =>
    onProgress?.(
      latestIds.filter((id) => completedIds.has(id)).length,
      latestIds.length,
    );
  const articleIds = [...new Set([...latestIds, ...outdatedIds])].filter(
    (id) => !completedIds.has(id),
  );
  reportProgress();
  await downloadBodies(context, {
    articleIds,
    // A page of bodies is worth its size only if the download keeps most of it.
    list:
      latestIds.length > FOLLOWED_ARTICLE_COUNT
        ? { filter, latestIds }
        : undefined,
    onProgress: reportProgress,
  });
}

/** Brings the latest count articles of filter, and those stored, up to date. */
export async function downloadLatest(
  context: DownloadContext,
  filter: ArticleFilter,
  count: number,
  onProgress?: ListUpdate["onProgress"],
): Promise<void> {
  const storedArticles = (await listCheckedArticles(context)).filter(
    (summary) => matchesFilter(summary, filter),
  );
  const changes = await fetchForDownload(
    context,
    context.runtime.news.createChangesResource({
      filter,
      count,
      storedArticles,
    }),
  );
  await applyUpdate(context, { filter, ...changes.value, onProgress });
}

/** Also stores the list's first page, which a search for a region cannot rebuild. */
export async function downloadFollowed(
  context: DownloadContext,
  follow: Follow,
): Promise<void> {
  const { news, queryClient } = context.runtime;
  const filter = getFollowFilter(follow);
  const resource = createFollowResource(news, follow);
  const page = await fetchForDownload(context, resource);
  queryClient.setQueryData(queryKeys.resource(resource), page);

  const summaries = page.value.items.slice(0, FOLLOWED_ARTICLE_COUNT);
  const outdatedIds = (await listCheckedArticles(context))
    .filter((stored) =>
      summaries.some(
        (item) => item.id === stored.id && isArticleChanged(stored, item),
      ),
    )
    .map(({ id }) => id);
  const latestIds = summaries.map(({ id }) => id);
  await applyUpdate(context, { filter, latestIds, outdatedIds });
}

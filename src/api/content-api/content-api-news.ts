import { type ApiError, isNotFoundError } from "../api-error";
import {
  type ArticleChanges,
  type ChangeQuery,
  DEFAULT_ID_NAMESPACE,
  MissingArticleError,
  type NewsSource,
} from "../news-source";
import type { LoadContext, Resource } from "../resource";
import {
  type Article,
  type ArticleSummary,
  CHANGES_OPTIONS,
  isArticleChanged,
} from "../resources/articles";
import {
  breakingEndpoint,
  createArticleEndpoint,
  createArticleListEndpoint,
  createFullArticleListEndpoint,
  createSearchEndpoint,
  regionCountsEndpoint,
  writersEndpoint,
} from "./news-endpoints";

const PAGE_SIZE = 20;

function createArticleResource(articleId: string): Resource<Article> {
  const endpoint = createArticleEndpoint(articleId);
  return {
    ...endpoint,
    load: (context) =>
      endpoint.load(context).catch((error: ApiError) => {
        if (!isNotFoundError(error)) throw error;
        throw new MissingArticleError(error.status === 410);
      }),
  };
}

/** The content API has no call for changes, so this compares its latest pages. */
async function loadChanges(
  context: LoadContext,
  { filter, count, storedArticles }: ChangeQuery,
): Promise<ArticleChanges> {
  const list = createArticleListEndpoint(filter);
  const listed = new Map<string, ArticleSummary>();
  let cursor: string | undefined;
  let oldestListedTime = "";

  for (let offset = 0; offset < count; offset += PAGE_SIZE) {
    const { items, nextCursor } = await list.load(context, cursor);
    items.forEach((summary) => listed.set(summary.id, summary));
    // An old article may be pinned first, so only the last one ends the range.
    oldestListedTime = items.at(-1)?.publishedAt ?? oldestListedTime;
    cursor = nextCursor;
    if (!cursor) break;
  }

  const outdatedArticles = storedArticles.filter((stored) => {
    const listedSummary = listed.get(stored.id);
    if (listedSummary) return isArticleChanged(stored, listedSummary);
    return !cursor || stored.publishedAt > oldestListedTime;
  });
  return {
    latestIds: [...listed.keys()].slice(0, count),
    outdatedIds: outdatedArticles.map(({ id }) => id),
  };
}

export function createContentApiNews(baseUrl: string): NewsSource {
  return {
    baseUrl,
    idNamespace: DEFAULT_ID_NAMESPACE,
    createArticleListResource: createArticleListEndpoint,
    createFullArticleListResource: createFullArticleListEndpoint,
    createArticleResource,
    createChangesResource: (query) => ({
      ...CHANGES_OPTIONS,
      load: (context) => loadChanges(context, query),
    }),
    createSearchResource: createSearchEndpoint,
    breakingResource: breakingEndpoint,
    writersResource: writersEndpoint,
    regionCountsResource: regionCountsEndpoint,
  };
}

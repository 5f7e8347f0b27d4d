import type { NewsSource } from "../news-source";
import { buildUrl, type QueryParams } from "../resource";
import {
  ARTICLE_LIST_OPTIONS,
  ARTICLE_OPTIONS,
  type ArticleFilter,
  CHANGES_OPTIONS,
} from "../resources/articles";
import { BREAKING_OPTIONS } from "../resources/breaking";
import { REGION_COUNTS_OPTIONS } from "../resources/region-counts";
import { SEARCH_OPTIONS } from "../resources/search";
import { WRITERS_OPTIONS } from "../resources/writers";
import {
  loadArticle,
  loadArticlesById,
  loadSearchResults,
  loadSummaries,
} from "./articles";
import type { CategoryMapping } from "./categories";
import { loadChanges } from "./changes";
import { loadBreakingItems, loadRegionCounts, loadWriters } from "./overviews";
import { createSite } from "./site";

/** The news of a stock WordPress site at homeUrl, through its REST API. */
export function createWordPressNews(
  homeUrl: string,
  categoryMapping: CategoryMapping,
): NewsSource {
  const site = createSite(homeUrl, categoryMapping);

  /** Starts with the site's address, so that no other source's stored value matches. */
  function buildKey(path: string, params?: QueryParams): string {
    return buildUrl(site.url + path, params);
  }

  function buildListKey(filter: ArticleFilter): string {
    const { section, stateCode, countryCode, writerId } = filter;
    return buildKey(ARTICLE_LIST_OPTIONS.name, {
      section,
      stateCode,
      countryCode,
      writerId,
    });
  }

  return {
    baseUrl: site.url,
    idNamespace: site.url,
    createArticleListResource: (filter) => ({
      ...ARTICLE_LIST_OPTIONS,
      key: buildListKey(filter),
      load: (context, cursor, onUpdate) =>
        loadSummaries(context, site, { filter, cursor, onUpdate }),
    }),
    createArticleResource: (articleId) => ({
      ...ARTICLE_OPTIONS,
      key: buildKey("/article", { articleId }),
      load: (context) => loadArticle(context, site, articleId),
    }),
    createArticleBatchResource: (articleIds) => ({
      ...ARTICLE_OPTIONS,
      key: buildKey("/article-batch", { articleIds: articleIds.join() }),
      load: async (context) => ({
        items: await loadArticlesById(context, site, articleIds),
      }),
    }),
    createChangesResource: (query) => ({
      ...CHANGES_OPTIONS,
      load: (context) => loadChanges(context, site, query),
    }),
    createSearchResource: (filter) => ({
      ...SEARCH_OPTIONS,
      key: buildKey("/search", { q: filter.query, section: filter.section }),
      load: (context, cursor) =>
        loadSearchResults(context, site, filter, cursor),
    }),
    breakingResource: {
      ...BREAKING_OPTIONS,
      key: buildKey("/breaking"),
      load: (context) => loadBreakingItems(context, site),
    },
    writersResource: {
      ...WRITERS_OPTIONS,
      key: buildKey("/writers"),
      load: (context) => loadWriters(context, site),
    },
    regionCountsResource: {
      ...REGION_COUNTS_OPTIONS,
      key: buildKey("/region-counts"),
      load: (context) => loadRegionCounts(context, site),
    },
  };
}

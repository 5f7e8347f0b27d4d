import { isNotFoundError } from "../api-error";
import type { Page } from "../resource";
import {
  type Article,
  ARTICLE_LIST_OPTIONS,
  ARTICLE_OPTIONS,
  type ArticleFilter,
  articleSchema,
  type ArticleSummary,
  articleSummarySchema,
} from "../resources/articles";
import { BREAKING_OPTIONS, breakingItemSchema } from "../resources/breaking";
import {
  REGION_COUNTS_OPTIONS,
  regionCountSchema,
} from "../resources/region-counts";
import {
  SEARCH_OPTIONS,
  type SearchFilter,
  type SearchResult,
  searchResultSchema,
} from "../resources/search";
import { WRITERS_OPTIONS, writerSchema } from "../resources/writers";
import {
  decodePage,
  decodeRecord,
  unwrapBreakingBody,
} from "./decode-response";
import { createEndpointResource, type EndpointResource } from "./endpoint";

const ARTICLES_PATH = "/articles";

export function createArticleListEndpoint({
  section,
  stateCode,
  countryCode,
  writerId,
}: ArticleFilter): EndpointResource<Page<ArticleSummary>> {
  return createEndpointResource({
    ...ARTICLE_LIST_OPTIONS,
    path: ARTICLES_PATH,
    params: { section, stateCode, countryCode, writerId },
    decode: (body, context) => decodePage(articleSummarySchema, body, context),
  });
}

/** A server that ignores `include` sends summaries. */
export function createFullArticleListEndpoint(
  filter: ArticleFilter,
): EndpointResource<Page<Article | ArticleSummary>> {
  return createEndpointResource({
    path: ARTICLES_PATH,
    params: { ...createArticleListEndpoint(filter).params, include: "body" },
    decode: (body, context) =>
      decodePage(articleSchema.partial({ bodyHtml: true }), body, context),
    staleTimeMs: 0,
  });
}

export function createArticleEndpoint(
  articleId: string,
): EndpointResource<Article> {
  return createEndpointResource({
    ...ARTICLE_OPTIONS,
    path: `${ARTICLES_PATH}/${encodeURIComponent(articleId)}`,
    decode: (body, context) => decodeRecord(articleSchema, body, context),
  });
}

export function createSearchEndpoint({
  query,
  section,
}: SearchFilter): EndpointResource<Page<SearchResult>> {
  return createEndpointResource({
    ...SEARCH_OPTIONS,
    path: "/search",
    params: { q: query, section },
    decode: (body, context) => decodePage(searchResultSchema, body, context),
  });
}

export const breakingEndpoint = createEndpointResource({
  ...BREAKING_OPTIONS,
  path: "/breaking",
  decode: (body, context) =>
    decodePage(breakingItemSchema, unwrapBreakingBody(body), context),
  isEmptyResult: isNotFoundError,
});

export const writersEndpoint = createEndpointResource({
  ...WRITERS_OPTIONS,
  path: "/writers",
  decode: (body, context) => decodePage(writerSchema, body, context),
});

export const regionCountsEndpoint = createEndpointResource({
  ...REGION_COUNTS_OPTIONS,
  path: "/region-counts",
  decode: (body, context) =>
    body === null ? null : decodePage(regionCountSchema, body, context),
  // A server that lacks this optional call answers with its own 404 page.
  isEmptyResult: ({ status }) => status === 404,
});

import { ApiError } from "./api-error";
import type { Page, Resource } from "./resource";
import type {
  Article,
  ArticleFilter,
  ArticlePage,
  ArticleSummary,
} from "./resources/articles";
import type { BreakingItem } from "./resources/breaking";
import type { RegionCount } from "./resources/region-counts";
import type { SearchFilter, SearchResult } from "./resources/search";
import type { Writer } from "./resources/writers";

export interface ChangeQuery {
  filter: ArticleFilter;
  /** How many of filter's latest articles to list, at most 100. */
  count: number;
  /** The stored articles that match filter. */
  storedArticles: ArticleSummary[];
}

export interface ArticleChanges {
  /** The ids of filter's latest articles, in the order of its list. */
  latestIds: string[];
  /**
   * The stored articles that changed or may have been withdrawn. Requesting
   * each one gives its new text or the withdrawal.
   */
  outdatedIds: string[];
}

/** The namespace of every article that storage format 1 could hold. */
export const DEFAULT_ID_NAMESPACE = "";

/** The publisher's news, whichever kind of server holds it. */
export interface NewsSource {
  /** The server's address. Media on its origin keeps its URL scheme. */
  baseUrl: string;
  /** Under another idNamespace, the same id may name another article. */
  idNamespace: string;
  /**
   * Newest first. Without filter.section, opinion is left out. The key of every
   * list starts with the key of the unfiltered one.
   */
  createArticleListResource(filter: ArticleFilter): Resource<ArticlePage>;
  /**
   * The same list, with the same cursors, as whole articles. An item lacks
   * bodyHtml when the server cannot send it in a list. Never stored. Absent when
   * createArticleBatchResource is present.
   */
  createFullArticleListResource?(
    filter: ArticleFilter,
  ): Resource<Page<Article | ArticleSummary>>;
  /** Never stored. isWithdrawalError tells its failures apart. */
  createArticleResource(articleId: string): Resource<Article>;
  /**
   * The published articles among at most 20 ids. Never stored. Absent when the
   * server cannot select articles by id.
   */
  createArticleBatchResource?(articleIds: string[]): Resource<Page<Article>>;
  /** The cheapest way to compare stored articles with the server. Never stored. */
  createChangesResource(query: ChangeQuery): Resource<ArticleChanges>;
  /** Never stored, because it reveals what the reader typed. */
  createSearchResource(filter: SearchFilter): Resource<Page<SearchResult>>;
  breakingResource: Resource<Page<BreakingItem>>;
  writersResource: Resource<Page<Writer>>;
  /** Article counts of the last 7 days, or null if the server has none. */
  regionCountsResource: Resource<Page<RegionCount> | null>;
}

/** The news server itself, and no host in front of it, lacks the article. */
export class MissingArticleError extends ApiError {
  constructor(
    /** The server states that the article existed. */
    readonly isGone: boolean,
  ) {
    super("server", "the server does not have the article");
  }
}

/**
 * isKnown is whether the phone has seen the article in a list or whole. An
 * unknown article may be missing because its push arrived before it.
 */
export function isWithdrawalError(error: unknown, isKnown: boolean): boolean {
  return error instanceof MissingArticleError && (error.isGone || isKnown);
}

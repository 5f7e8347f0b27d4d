import { normalizeArabic } from "@/lib/normalize-arabic";

import { ApiError } from "../api-error";
import { MissingArticleError } from "../news-source";
import type { LoadContext, Page } from "../resource";
import type {
  Article,
  ArticleFilter,
  ArticlePage,
  ArticleSummary,
} from "../resources/articles";
import type { SearchFilter } from "../resources/search";
import {
  decodeArticle,
  decodeSummary,
  type FullPost,
  fullPostSchema,
  type Post,
  postSchema,
  type Terms,
} from "./decode-post";
import { buildPostFilter, selectSection } from "./post-filter";
import {
  fetchPostPage,
  fetchMatchingPosts,
  fetchPostsById,
  isPostId,
  type PostView,
} from "./posts";
import { joinStems, parseSearchWords } from "./search-words";
import type { Site } from "./site";
import { createCommonTagsResource } from "./tags";

const PAGE_SIZE = 20;
const MAX_REQUESTS_PER_PAGE = 3;

const SUMMARY_FIELDS = "date_gmt,modified_gmt,link,title,categories,tags";

/** Without excerpts, which would double the size of a page. */
const HEADLINE_VIEW: PostView<Post> = {
  schema: postSchema,
  fields: SUMMARY_FIELDS,
  embeds: ["wp:featuredmedia"],
};

const EXCERPT_VIEW: PostView<Post> = {
  schema: postSchema,
  fields: `${SUMMARY_FIELDS},excerpt.rendered`,
  embeds: ["wp:featuredmedia", "author"],
};

const ARTICLE_VIEW: PostView<FullPost> = {
  schema: fullPostSchema,
  fields: `${EXCERPT_VIEW.fields},content.rendered`,
  embeds: ["wp:featuredmedia", "author", "wp:term"],
};

/** Call it after the posts arrive, so that the tags do not compete with them. */
async function loadTerms(
  context: LoadContext,
  site: Site,
  posts: Post[],
): Promise<Terms> {
  const categories = await site.loadCategories(
    context,
    posts.flatMap((post) => post.categories),
  );
  const commonTags = await context.readLookup(
    createCommonTagsResource(site.url),
  );
  return { categories, commonTags };
}

/** Continues past pages of which the app's own filtering leaves nothing. */
async function skipEmptyPages<Result extends Page<unknown>>(
  loadPage: (cursor?: string) => Promise<Result>,
  cursor: string | undefined,
): Promise<Result> {
  let page = await loadPage(cursor);
  for (let count = 1; count < MAX_REQUESTS_PER_PAGE; count++) {
    if (page.items.length > 0 || !page.nextCursor) break;
    page = await loadPage(page.nextCursor);
  }
  return page;
}

interface ListRequest {
  filter: ArticleFilter;
  cursor?: string;
  /** Receives the page again with its regions, if the tags arrive after it. */
  onUpdate?: (page: ArticlePage) => void;
}

async function loadSummaryPage(
  context: LoadContext,
  site: Site,
  { filter, cursor, onUpdate }: ListRequest,
): Promise<ArticlePage> {
  const postFilter = await buildPostFilter(context, site, filter);
  if (!postFilter) return { items: [] };
  const { params, labels, accepts, isRegionSearch } = postFilter;
  const isOpinion = filter.section === "opinion";

  const view = isOpinion || accepts ? EXCERPT_VIEW : HEADLINE_VIEW;
  const query = { params, pageSize: PAGE_SIZE, cursor };
  const { items: posts, nextCursor } = await fetchPostPage(
    context,
    site,
    view,
    query,
  );

  function decodePage(terms: Terms): ArticlePage {
    const items = posts
      .map((post) => decodeSummary(post, terms))
      .filter(({ section }) => isOpinion || section !== "opinion")
      .filter((summary) => accepts?.(summary) ?? true)
      .map((summary) => ({ ...summary, ...labels }));
    return { items, nextCursor, isRegionSearch };
  }

  const terms = await loadTerms(context, site, posts);
  const page = decodePage(terms);
  if (!terms.commonTags && page.items.length > 0) {
    context.loadLookup(createCommonTagsResource(site.url)).then(
      (commonTags) => onUpdate?.(decodePage({ ...terms, commonTags })),
      () => undefined,
    );
  }
  return page;
}

export function loadSummaries(
  context: LoadContext,
  site: Site,
  request: ListRequest,
): Promise<ArticlePage> {
  return skipEmptyPages(
    (cursor) => loadSummaryPage(context, site, { ...request, cursor }),
    request.cursor,
  );
}

export async function loadArticlesById(
  context: LoadContext,
  site: Site,
  articleIds: string[],
): Promise<Article[]> {
  const [posts] = await Promise.all([
    fetchPostsById(context, site, ARTICLE_VIEW, articleIds),
    site.loadCategories(context),
  ]);
  const terms = await loadTerms(context, site, posts);
  return posts.map((post) => decodeArticle(post, terms));
}

/**
 * Asks the collection, because /posts/{id} answers a draft and a blocked API
 * alike with 401. Only an empty list proves that the post is not published.
 */
export async function loadArticle(
  context: LoadContext,
  site: Site,
  articleId: string,
): Promise<Article> {
  if (!isPostId(articleId))
    throw new ApiError("server", "articleId is not a WordPress post id");
  const [article] = await loadArticlesById(context, site, [articleId]);
  if (!article) throw new MissingArticleError(false);
  if (article.id !== articleId) throw new Error("the site ignores `include`");
  return article;
}

export async function loadSearchResults(
  context: LoadContext,
  site: Site,
  { query, section }: SearchFilter,
  firstCursor?: string,
): Promise<Page<ArticleSummary>> {
  const words = parseSearchWords(query);
  const search = joinStems(words);
  const sectionParams = section
    ? selectSection(await site.loadCategories(context), section)
    : {};
  // An empty `search` would match every post.
  if (!search || !sectionParams) return { items: [] };

  function hasRequiredText({ title, excerpt = "" }: ArticleSummary): boolean {
    const text = normalizeArabic(`${title} ${excerpt}`);
    return words.every(({ requiredText = "" }) => text.includes(requiredText));
  }

  return skipEmptyPages(async (cursor) => {
    const page = await fetchMatchingPosts(context, site, EXCERPT_VIEW, {
      params: { ...sectionParams, search },
      pageSize: PAGE_SIZE,
      cursor,
    });
    const terms = await loadTerms(context, site, page.items);
    const summaries = page.items.map((post) => decodeSummary(post, terms));
    return { ...page, items: summaries.filter(hasRequiredText) };
  }, firstCursor);
}

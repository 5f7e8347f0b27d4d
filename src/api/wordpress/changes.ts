import type { ArticleChanges, ChangeQuery } from "../news-source";
import type { LoadContext } from "../resource";
import { isArticleChanged } from "../resources/articles";
import { postStubSchema } from "./decode-post";
import { buildPostFilter } from "./post-filter";
import { fetchLatestPosts, fetchPostsById, isPostId } from "./posts";
import { MAX_PAGE_SIZE } from "./rest-api";
import type { Site } from "./site";

const VERSION_VIEW = { schema: postStubSchema, fields: "modified_gmt" };

/** Compares modification times. `modified_after` would miss the withdrawals. */
export async function loadChanges(
  context: LoadContext,
  site: Site,
  { filter, count, storedArticles }: ChangeQuery,
): Promise<ArticleChanges> {
  // Without the categories, the filter would not leave opinion out.
  await site.loadCategories(context);
  const postFilter = await buildPostFilter(context, site, filter);
  const latestPosts = postFilter
    ? await fetchLatestPosts(context, site, VERSION_VIEW, {
        params: {
          ...postFilter.params,
          // The margin replaces posts that need a password.
          per_page: Math.min(count + 5, MAX_PAGE_SIZE),
        },
      })
    : [];

  const storedPosts = storedArticles.filter(({ id }) => isPostId(id));
  const listedIds = new Set(latestPosts.map(({ id }) => id));
  const olderPosts = await fetchPostsById(
    context,
    site,
    VERSION_VIEW,
    storedPosts.map(({ id }) => id).filter((id) => !listedIds.has(id)),
  );
  const postsById = new Map(
    [...latestPosts, ...olderPosts].map((post) => [post.id, post]),
  );

  const outdatedArticles = storedPosts.filter((stored) => {
    const post = postsById.get(stored.id);
    return !post || isArticleChanged(stored, { updatedAt: post.modified_gmt });
  });
  return {
    latestIds: [...listedIds].slice(0, count),
    outdatedIds: outdatedArticles.map(({ id }) => id),
  };
}

import { DAY_MS } from "@/lib/durations";

import type { LoadContext, Page } from "../resource";
import { type BreakingItem, breakingItemSchema } from "../resources/breaking";
import type { RegionCount } from "../resources/region-counts";
import type { Writer } from "../resources/writers";
import {
  decodeByline,
  headlineSchema,
  type PostStub,
  postStubSchema,
} from "./decode-post";
import { excludeOpinion, selectSection, selectTerms } from "./post-filter";
import { fetchLatestPosts, fetchPostPage } from "./posts";
import { MAX_PAGE_SIZE } from "./rest-api";
import type { Site } from "./site";
import { createTagSearchResource, fetchTagsById, type Tag } from "./tags";
import { findNamedRegion, isBreakingName } from "./term-names";

const BREAKING_POST_COUNT = 3;
const WRITER_SAMPLE_SIZE = 60;
const COUNT_PERIOD_MS = 7 * DAY_MS;
const MAX_COUNTED_PAGE_COUNT = 10;

const HEADLINE_VIEW = { schema: headlineSchema, fields: "date_gmt,title" };

function listBreakingIds(terms: Tag[]): number[] {
  return terms.filter(({ name }) => isBreakingName(name)).map(({ id }) => id);
}

/** The latest posts in the category or tag «عاجل». Each expires after 6 hours. */
export async function loadBreakingItems(
  context: LoadContext,
  site: Site,
): Promise<Page<BreakingItem>> {
  const tagSearch = createTagSearchResource(site.url, "عاجل");
  const [index, knownTags] = await Promise.all([
    site.loadCategories(context),
    context.loadLookup(tagSearch),
  ]);
  const categoryIds = listBreakingIds([...index.values()]);
  let tagIds = listBreakingIds(knownTags);
  // An editor creates the tag with the first breaking post, so each poll looks.
  if (categoryIds.length === 0 && tagIds.length === 0)
    tagIds = listBreakingIds(await tagSearch.load(context));
  if (categoryIds.length === 0 && tagIds.length === 0) return { items: [] };

  const posts = await fetchLatestPosts(context, site, HEADLINE_VIEW, {
    params: {
      ...selectTerms(categoryIds, tagIds),
      per_page: BREAKING_POST_COUNT,
    },
    // The clock trusts only the Date of a response that no cache replayed.
    isUncacheable: true,
  });
  return {
    items: posts.map(({ id, title, date_gmt }) =>
      breakingItemSchema.parse({ articleId: id, title, createdAt: date_gmt }),
    ),
  };
}

/** The writers of the latest columns, most recent first. */
export async function loadWriters(
  context: LoadContext,
  site: Site,
): Promise<Page<Writer>> {
  const params = selectSection(await site.loadCategories(context), "opinion");
  if (!params) return { items: [] };
  const columns = await fetchLatestPosts(
    context,
    site,
    { ...HEADLINE_VIEW, embeds: ["author"] },
    { params: { ...params, per_page: WRITER_SAMPLE_SIZE } },
  );

  const writers = new Map<string, Writer>();
  for (const column of columns) {
    const { writerId: id, authorName: name } = decodeByline(column, true);
    if (id && name && !writers.has(id)) writers.set(id, { id, name });
  }
  return { items: [...writers.values()] };
}

async function fetchWeekOfPosts(
  context: LoadContext,
  site: Site,
): Promise<PostStub[]> {
  const params = {
    ...excludeOpinion(await site.loadCategories(context)),
    after: new Date(context.getCurrentTime() - COUNT_PERIOD_MS).toISOString(),
  };
  const view = { schema: postStubSchema, fields: "categories,tags" };
  const posts: PostStub[] = [];
  let cursor: string | undefined;

  for (let count = 0; count < MAX_COUNTED_PAGE_COUNT; count++) {
    const query = { params, pageSize: MAX_PAGE_SIZE, cursor };
    const page = await fetchPostPage(context, site, view, query);
    posts.push(...page.items);
    cursor = page.nextCursor;
    if (!cursor) break;
  }
  return posts;
}

/** null if no post of the week has a region, as on a site that marks none. */
export async function loadRegionCounts(
  context: LoadContext,
  site: Site,
): Promise<Page<RegionCount> | null> {
  const posts = await fetchWeekOfPosts(context, site);
  const index = await site.loadCategories(context);
  const tagIds = new Set(posts.flatMap(({ tags }) => tags));
  const tags = await fetchTagsById(context, site.url, [...tagIds]);
  const regionsByTagId = new Map(
    tags.map(({ id, name }) => [id, findNamedRegion(name)]),
  );

  const counts = new Map<string, RegionCount>();
  for (const post of posts) {
    const regions = [
      ...post.categories.map((id) => index.get(id)?.region),
      ...post.tags.map((id) => regionsByTagId.get(id)),
    ].filter((region) => region !== undefined);
    const regionsByKey = new Map(
      regions.map((region) => [`${region.kind} ${region.code}`, region]),
    );
    for (const [key, region] of regionsByKey) {
      const articleCount = (counts.get(key)?.articleCount ?? 0) + 1;
      counts.set(key, { ...region, articleCount });
    }
  }
  return counts.size > 0 ? { items: [...counts.values()] } : null;
}

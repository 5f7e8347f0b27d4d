import { z } from "zod/v3";

import { SECOND_MS } from "@/lib/durations";

import {
  type LoadContext,
  type Page,
  parseRecords,
  type QueryParams,
  type Schema,
} from "../resource";
import {
  isPublicPost,
  isUntitledPost,
  POST_STUB_FIELDS,
  type PostStub,
} from "./decode-post";
import { fetchRecords, fetchRecordsById, type RestRequest } from "./rest-api";
import type { Site } from "./site";

type Embed = "author" | "wp:featuredmedia" | "wp:term";

/** What to request of each post, and the schema that validates it. */
export interface PostView<Item> {
  schema: Schema<Item>;
  fields: string;
  embeds?: Embed[];
}

interface PostQuery {
  params: QueryParams;
  pageSize: number;
  cursor?: string;
}

/** date is in the site's time zone, like the `before` parameter. */
const positionSchema = z.object({ id: z.number(), date: z.string() });

function buildViewParams({
  fields,
  embeds = [],
}: PostView<unknown>): QueryParams {
  // WordPress embeds only what both _links and _embedded select.
  const embedFields = embeds.length > 0 ? ["_embedded"] : [];
  const linkFields = embeds.map((embed) => `_links.${embed}`);
  return {
    _fields: [POST_STUB_FIELDS, fields, ...linkFields, ...embedFields].join(),
    _embed: embeds.join(),
  };
}

function parsePublicPosts<Item extends PostStub>(
  context: LoadContext,
  { schema }: PostView<Item>,
  records: unknown[],
): Item[] {
  const titledRecords = records.filter((record) => !isUntitledPost(record));
  return parseRecords(schema, titledRecords, context.onInvalidRecord).filter(
    isPublicPost,
  );
}

/**
 * A cursor is "<before> <excluded ids>": the second after the last post, and the
 * ids already listed in that post's second. A page number would repeat a post
 * after each publication.
 */
function buildDateCursor(records: unknown[], cursor = ""): string {
  const positions = parseRecords(positionSchema, records);
  const lastDate = positions.at(-1)?.date;
  const before = new Date(Date.parse(`${lastDate}Z`) + SECOND_MS)
    .toISOString()
    .slice(0, -".000Z".length);
  const [previousBefore, previousIds] = cursor.split(" ");
  const ids = [
    ...(previousBefore === before ? [previousIds] : []),
    ...positions.filter(({ date }) => date === lastDate).map(({ id }) => id),
  ];
  return `${before} ${ids.join()}`;
}

/** The public posts among the latest params.per_page, newest first. */
export async function fetchLatestPosts<Item extends PostStub>(
  context: LoadContext,
  site: Site,
  view: PostView<Item>,
  request: Omit<RestRequest, "route">,
): Promise<Item[]> {
  const records = await fetchRecords(context, site.url, {
    ...request,
    route: "posts",
    params: { ...buildViewParams(view), ...request.params },
  });
  return parsePublicPosts(context, view, records);
}

/** One page of public posts, newest first. It may be short before the end. */
export async function fetchPostPage<Item extends PostStub>(
  context: LoadContext,
  site: Site,
  view: PostView<Item>,
  { params, pageSize, cursor }: PostQuery,
): Promise<Page<Item>> {
  const [before, exclude] = cursor?.split(" ") ?? [];
  const records = await fetchRecords(context, site.url, {
    route: "posts",
    params: {
      ...buildViewParams({ ...view, fields: `date,${view.fields}` }),
      ...params,
      per_page: pageSize,
      before,
      exclude,
    },
  });
  return {
    items: parsePublicPosts(context, view, records),
    nextCursor:
      records.length < pageSize ? undefined : buildDateCursor(records, cursor),
  };
}

/** One page of public posts, with title matches first. A cursor is an offset. */
export async function fetchMatchingPosts<Item extends PostStub>(
  context: LoadContext,
  site: Site,
  view: PostView<Item>,
  { params, pageSize, cursor = "0" }: PostQuery,
): Promise<Page<Item>> {
  const offset = Number(cursor);
  const records = await fetchRecords(context, site.url, {
    route: "posts",
    params: {
      ...buildViewParams(view),
      ...params,
      orderby: "relevance",
      per_page: pageSize,
      offset,
    },
    isUncacheable: true,
  });
  return {
    items: parsePublicPosts(context, view, records),
    nextCursor:
      records.length < pageSize ? undefined : String(offset + pageSize),
  };
}

/** An article that was stored from another source may have any id. */
export function isPostId(articleId: string): boolean {
  return /^\d+$/.test(articleId);
}

/** The public posts among postIds. An absent one is unpublished or deleted. */
export async function fetchPostsById<Item extends PostStub>(
  context: LoadContext,
  site: Site,
  view: PostView<Item>,
  postIds: string[],
): Promise<Item[]> {
  const records = await fetchRecordsById(
    context,
    site.url,
    { route: "posts", params: buildViewParams(view) },
    postIds.filter(isPostId),
  );
  return parsePublicPosts(context, view, records);
}

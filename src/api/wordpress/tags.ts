import { z } from "zod/v3";

import { HOUR_MS } from "@/lib/durations";
import { convertHtmlToText } from "@/lib/html-to-text";

import {
  buildUrl,
  type LoadContext,
  parseRecords,
  type Resource,
} from "../resource";
import { fetchRecords, fetchRecordsById, MAX_PAGE_SIZE } from "./rest-api";
import { findNamedRegion, isBreakingName } from "./term-names";

const tagSchema = z.object({ id: z.number(), name: z.string() });

export const tagResponseSchema = tagSchema.extend({
  name: z.string().transform(convertHtmlToText),
});

export type Tag = z.infer<typeof tagSchema>;

const TAG_FIELDS = { _fields: "id,name" };

/** The tags that name a region or breaking news, among the 100 most used matches. */
function createTagsResource(
  siteUrl: string,
  search: string | undefined,
  staleTimeMs: number,
): Resource<Tag[]> {
  return {
    name: "/tags",
    key: buildUrl(`${siteUrl}/tags`, { search }),
    async load(context) {
      const records = await fetchRecords(context, siteUrl, {
        route: "tags",
        params: {
          ...TAG_FIELDS,
          search,
          orderby: "count",
          order: "desc",
          per_page: MAX_PAGE_SIZE,
        },
        isUncacheable: search !== undefined,
      });
      return parseRecords(
        tagResponseSchema,
        records,
        context.onInvalidRecord,
      ).filter(({ name }) => findNamedRegion(name) || isBreakingName(name));
    },
    storedSchema: z.array(tagSchema),
    staleTimeMs,
  };
}

/** Labels the rows of a list with their region, without a request per page. */
export function createCommonTagsResource(siteUrl: string): Resource<Tag[]> {
  return createTagsResource(siteUrl, undefined, 24 * HOUR_MS);
}

/** The tags whose name contains text, however rarely they are used. */
export function createTagSearchResource(
  siteUrl: string,
  text: string,
): Resource<Tag[]> {
  return createTagsResource(siteUrl, text, HOUR_MS);
}

export async function fetchTagsById(
  context: LoadContext,
  siteUrl: string,
  tagIds: number[],
): Promise<Tag[]> {
  const request = { route: "tags", params: TAG_FIELDS } as const;
  const records = await fetchRecordsById(context, siteUrl, request, tagIds);
  return parseRecords(tagResponseSchema, records, context.onInvalidRecord);
}

import { z } from "zod/v3";

import { MINUTE_MS, SECOND_MS } from "@/lib/durations";
import { type Section, SECTIONS } from "@/lib/sections";

import {
  datetimeSchema,
  httpUrlSchema,
  idSchema,
  dropInvalidValue,
  regionCodeSchema,
  textSchema,
} from "../field-schemas";
import { createPageSchema, type Page } from "../resource";

export const articleSummarySchema = z.object({
  id: idSchema,
  title: textSchema,
  section: dropInvalidValue(z.enum(SECTIONS)),
  publishedAt: datetimeSchema,
  updatedAt: dropInvalidValue(datetimeSchema),
  canonicalUrl: httpUrlSchema,
  excerpt: dropInvalidValue(textSchema),
  imageUrl: dropInvalidValue(httpUrlSchema),
  thumbnailUrl: dropInvalidValue(httpUrlSchema),
  authorName: dropInvalidValue(textSchema),
  writerId: dropInvalidValue(idSchema),
  stateCode: dropInvalidValue(regionCodeSchema),
  countryCode: dropInvalidValue(regionCodeSchema),
});

export const articleSchema = articleSummarySchema.extend({
  bodyHtml: z.string(),
  imageCaption: dropInvalidValue(textSchema),
  tags: dropInvalidValue(z.array(textSchema)),
  related: dropInvalidValue(
    z
      .array(dropInvalidValue(articleSummarySchema))
      .transform((summaries) =>
        summaries.filter((summary) => summary !== undefined),
      ),
  ),
});

export type ArticleSummary = z.infer<typeof articleSummarySchema>;
export type Article = z.infer<typeof articleSchema>;

export interface ArticleFilter {
  section?: Section;
  stateCode?: string;
  countryCode?: string;
  writerId?: string;
}

export interface ArticlePage extends Page<ArticleSummary> {
  /** The articles mention the filter's region, and may be about another. */
  isRegionSearch?: boolean;
}

export const ARTICLE_LIST_OPTIONS = {
  name: "/articles",
  storedSchema: createPageSchema(articleSummarySchema).and(
    z.object({ isRegionSearch: dropInvalidValue(z.boolean()) }),
  ),
  staleTimeMs: 2 * MINUTE_MS,
};

/** No storedSchema, because the article store decides which articles are kept. */
export const ARTICLE_OPTIONS = {
  name: "/articles/{id}",
  // Each opening checks for a correction or withdrawal.
  staleTimeMs: 5 * SECOND_MS,
};

export const CHANGES_OPTIONS = {
  name: "article-changes",
  key: "article-changes",
  staleTimeMs: 0,
};

/** A field that either side lacks is no evidence of a change. */
export function isArticleChanged(
  stored: ArticleSummary,
  listed: Partial<ArticleSummary>,
): boolean {
  // A CDN can go on listing the text from before a correction.
  if (
    stored.updatedAt &&
    listed.updatedAt &&
    stored.updatedAt !== listed.updatedAt
  )
    return listed.updatedAt > stored.updatedAt;
  return (["title", "excerpt"] as const).some(
    (field) =>
      stored[field] !== undefined &&
      listed[field] !== undefined &&
      stored[field] !== listed[field],
  );
}

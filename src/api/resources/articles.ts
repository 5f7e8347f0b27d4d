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
import { parsePage } from "../parse-page";
import type { Page, Resource } from "../resource";

export const ARTICLES_PATH = "/articles";

export const articleSummarySchema = z.object({
  id: idSchema,
  title: textSchema,
  section: z.enum(SECTIONS),
  publishedAt: datetimeSchema,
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

export function createArticleListResource(
  filter: ArticleFilter,
): Resource<Page<ArticleSummary>> {
  const { section, stateCode, countryCode, writerId } = filter;
  return {
    path: ARTICLES_PATH,
    params: { section, stateCode, countryCode, writerId },
    parse: (body, onInvalidRecord) =>
      parsePage(articleSummarySchema, body, onInvalidRecord),
    staleTimeMs: 2 * MINUTE_MS,
  };
}

/** The latest articles. A server that ignores `include` sends summaries. */
export const articlesWithBodyResource: Resource<
  Page<Article | ArticleSummary>
> = {
  path: ARTICLES_PATH,
  params: { include: "body" },
  parse: (body, onInvalidRecord) =>
    parsePage(articleSchema.partial({ bodyHtml: true }), body, onInvalidRecord),
  staleTimeMs: 0,
  isTransient: true,
};

/** Transient, because the article stores decide which articles are kept. */
export function createArticleResource(articleId: string): Resource<Article> {
  return {
    path: `${ARTICLES_PATH}/${encodeURIComponent(articleId)}`,
    parse: (body) => articleSchema.parse(body),
    // Each opening checks for a correction or withdrawal, usually for a 304.
    staleTimeMs: 5 * SECOND_MS,
    isTransient: true,
  };
}

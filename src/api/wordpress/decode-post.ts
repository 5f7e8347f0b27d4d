import { z } from "zod/v3";

import { convertHtmlToText } from "@/lib/html-to-text";
import { normalizeArabic } from "@/lib/normalize-arabic";

import { dropInvalidValue, httpUrlSchema, textSchema } from "../field-schemas";
import type { Article, ArticleSummary } from "../resources/articles";
import { type CategoryIndex, findSection } from "./categories";
import { type Tag, tagResponseSchema } from "./tags";
import { findNamedRegion, isBreakingName } from "./term-names";

/** Marks the id of a writer who is named in titles and has no user account. */
export const NAMED_WRITER_PREFIX = "name:";

/** A theme's "read more" link. */
const FINAL_LINK = /<a\b(?:(?!<a\b).)*<\/a>(?=(?:\s|<\/\w+>)*$)/s;
/** «هالة النور تكتب: العنوان» and «العنوان .. بقلم: هالة النور». */
const TITLE_BYLINE =
  /^([^:«»]{3,40}?) [يت]كتب ?(?::|\.\.|…)|بقلم ?[:/] ?(.{3,60})$/;

const renderedSchema = z.object({ rendered: z.string() });

const excerptSchema = renderedSchema.transform(
  ({ rendered }) =>
    convertHtmlToText(rendered.replace(FINAL_LINK, "")) || undefined,
);

/** WordPress leaves the Z out of its GMT dates. */
const gmtSchema = z
  .string()
  .transform((text) => `${text}Z`)
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());

const imageSizeSchema = dropInvalidValue(
  z.object({ source_url: httpUrlSchema }),
);

const mediaSchema = z.object({
  media_type: z.literal("image"),
  source_url: httpUrlSchema,
  caption: dropInvalidValue(excerptSchema),
  media_details: dropInvalidValue(
    z.object({
      sizes: z.object({
        thumbnail: imageSizeSchema,
        medium_large: imageSizeSchema,
        large: imageSizeSchema,
      }),
    }),
  ),
});

const termSchema = tagResponseSchema.extend({ taxonomy: z.string() });
const idsSchema = z.array(z.number()).default([]);

/** The fields that every request for posts selects. */
export const POST_STUB_FIELDS = "id,excerpt.protected";

export const postStubSchema = z.object({
  id: z.number().transform(String),
  excerpt: z.object({ protected: z.boolean() }),
  modified_gmt: dropInvalidValue(gmtSchema),
  categories: idsSchema,
  tags: idsSchema,
});

export const headlineSchema = postStubSchema.extend({
  date_gmt: gmtSchema,
  title: renderedSchema
    .transform(({ rendered }) => convertHtmlToText(rendered))
    .pipe(textSchema),
  // An embed that the site refuses is an error object, and costs only itself.
  _embedded: dropInvalidValue(
    z.object({
      author: dropInvalidValue(z.array(tagResponseSchema)),
      "wp:featuredmedia": dropInvalidValue(z.array(mediaSchema)),
      "wp:term": dropInvalidValue(z.array(z.array(termSchema).catch([]))),
    }),
  ),
});

export const postSchema = headlineSchema.extend({
  link: httpUrlSchema,
  excerpt: z.object({
    protected: z.boolean(),
    rendered: z.string().default(""),
  }),
});

export const fullPostSchema = postSchema.extend({ content: renderedSchema });

export type PostStub = z.infer<typeof postStubSchema>;
type Headline = z.infer<typeof headlineSchema>;
export type Post = z.infer<typeof postSchema>;
export type FullPost = z.infer<typeof fullPostSchema>;

export interface Terms {
  categories: CategoryIndex;
  /** The site's most used tags. undefined until they first arrive. */
  commonTags: Tag[] | undefined;
}

/** A post such as an aside has no title, so the app has no headline for it. */
export function isUntitledPost(record: unknown): boolean {
  const { title } = (record ?? {}) as { title?: { rendered?: unknown } };
  return title?.rendered === "";
}

/** WordPress lists a post that needs a password, without its text. */
export function isPublicPost(post: PostStub): boolean {
  return !post.excerpt.protected;
}

/** Editors often post a column from their own account and name its writer in the title. */
export function decodeByline(
  { title, _embedded }: Headline,
  isColumn: boolean,
): Pick<ArticleSummary, "authorName" | "writerId"> {
  const match = isColumn ? TITLE_BYLINE.exec(title) : null;
  const titleName = (match?.[1] ?? match?.[2])?.trim();
  if (titleName) {
    const writerId = NAMED_WRITER_PREFIX + normalizeArabic(titleName);
    return { authorName: titleName, writerId };
  }
  const author = _embedded?.author?.[0];
  if (!author?.name) return {};
  return {
    authorName: author.name,
    writerId: isColumn ? String(author.id) : undefined,
  };
}

function listEmbeddedTags({ _embedded }: Post): Tag[] {
  const terms = _embedded?.["wp:term"]?.flat() ?? [];
  return terms.filter(({ taxonomy }) => taxonomy === "post_tag");
}

export function decodeSummary(post: Post, terms: Terms): ArticleSummary {
  const section = findSection(terms.categories, post.categories);
  const tags = [
    ...listEmbeddedTags(post),
    ...(terms.commonTags ?? []).filter(({ id }) => post.tags.includes(id)),
  ];
  const regions = [
    ...post.categories.map((id) => terms.categories.get(id)?.region),
    ...tags.map(({ name }) => findNamedRegion(name)),
  ];
  const media = post._embedded?.["wp:featuredmedia"]?.[0];
  const sizes = media?.media_details?.sizes;
  // WordPress makes no size that is larger than the upload.
  const imageUrl = (sizes?.medium_large ?? sizes?.large ?? media)?.source_url;

  return {
    id: post.id,
    title: post.title,
    section,
    publishedAt: post.date_gmt,
    updatedAt: post.modified_gmt,
    canonicalUrl: post.link,
    excerpt: excerptSchema.parse(post.excerpt),
    imageUrl,
    thumbnailUrl: sizes?.thumbnail?.source_url ?? imageUrl,
    ...decodeByline(post, section === "opinion"),
    stateCode: regions.find((region) => region?.kind === "state")?.code,
    countryCode: regions.find((region) => region?.kind === "country")?.code,
  };
}

export function decodeArticle(post: FullPost, terms: Terms): Article {
  return {
    ...decodeSummary(post, terms),
    bodyHtml: post.content.rendered,
    imageCaption: post._embedded?.["wp:featuredmedia"]?.[0]?.caption,
    tags: listEmbeddedTags(post)
      .map(({ name }) => name)
      .filter((name) => name !== "" && !isBreakingName(name)),
  };
}

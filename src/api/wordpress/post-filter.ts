import { normalizeArabic } from "@/lib/normalize-arabic";
import type { Section } from "@/lib/sections";
import { getRegionName } from "@/regions/regions";

import type { LoadContext, QueryParams } from "../resource";
import type { ArticleFilter, ArticleSummary } from "../resources/articles";
import { type CategoryIndex, listCategoryIds } from "./categories";
import { NAMED_WRITER_PREFIX } from "./decode-post";
import { joinStems, parseSearchWords } from "./search-words";
import type { Site } from "./site";
import { createCommonTagsResource, createTagSearchResource } from "./tags";
import { isRegionName, type Region } from "./term-names";

/** A shorter country name is mostly found inside other words: «مصر» in «مصرف». */
const MIN_RELIABLE_NAME_LENGTH = 5;

/** An ArticleFilter in WordPress's terms. */
export interface PostFilter {
  params: QueryParams;
  /** Fields that every listed post takes, since a post may have several terms. */
  labels?: ArticleFilter;
  /** Rejects what params cannot. It may read the title and the excerpt. */
  accepts?: (summary: ArticleSummary) => boolean;
  isRegionSearch?: boolean;
}

function selectCategories(
  param: "categories" | "categories_exclude",
  categoryIds: number[],
): QueryParams {
  if (categoryIds.length === 0) return {};
  return {
    [`${param}[terms]`]: categoryIds.join(),
    [`${param}[include_children]`]: "true",
  };
}

/** Selects the posts that have any of the categories or tags. */
export function selectTerms(
  categoryIds: number[],
  tagIds: number[],
): QueryParams {
  const hasBoth = categoryIds.length > 0 && tagIds.length > 0;
  return {
    ...selectCategories("categories", categoryIds),
    tags: tagIds.join(),
    tax_relation: hasBoth ? "OR" : undefined,
  };
}

function listSectionIds(index: CategoryIndex, section: Section): number[] {
  return listCategoryIds(index, ({ ownSection }) => ownSection === section);
}

export function excludeOpinion(index: CategoryIndex): QueryParams {
  return selectCategories(
    "categories_exclude",
    listSectionIds(index, "opinion"),
  );
}

/** null when the site has no category for section. */
export function selectSection(
  index: CategoryIndex,
  section: Section,
): QueryParams | null {
  const categoryIds = listSectionIds(index, section);
  if (categoryIds.length === 0) return null;
  return {
    ...selectCategories("categories", categoryIds),
    ...(section === "opinion" ? {} : excludeOpinion(index)),
  };
}

function buildWriterFilter(writerId: string): PostFilter {
  const name = writerId.slice(NAMED_WRITER_PREFIX.length);
  return {
    params: writerId.startsWith(NAMED_WRITER_PREFIX)
      ? { search: joinStems(parseSearchWords(name)) }
      : { author: writerId },
    accepts: (summary) => summary.writerId === writerId,
  };
}

function buildRegionSearch({ kind }: Region, name: string): PostFilter {
  // Two quoted phrases find «البحر الأحمر» with and without its hamza.
  const search = `"${name.replace(/[\u064B-\u065F]/g, "").replace(/ ال[أإ]/, ' ال" "')}"`;
  const normalizedName = normalizeArabic(name);
  if (kind === "state" || normalizedName.length >= MIN_RELIABLE_NAME_LENGTH)
    return { params: { search }, isRegionSearch: true };

  const wholeWord = new RegExp(
    `(^|[^ء-ي])[وف]?[بل]?${normalizedName}($|[^ء-ي])`,
  );
  return {
    params: { search },
    accepts: ({ title, excerpt = "" }) =>
      wholeWord.test(normalizeArabic(`${title} ${excerpt}`)),
    isRegionSearch: true,
  };
}

async function findRegionTagIds(
  context: LoadContext,
  site: Site,
  region: Region,
  name: string,
): Promise<number[]> {
  // WordPress searches tags for one substring, so this takes the longest stem.
  const [stem = name] = parseSearchWords(name)
    .map((word) => word.stem)
    .sort((first, second) => second.length - first.length);
  const tagLists = await Promise.all([
    context.loadLookup(createTagSearchResource(site.url, stem)),
    context.loadLookup(createCommonTagsResource(site.url)),
  ]);
  const tags = tagLists.flat().filter((tag) => isRegionName(tag.name, region));
  return [...new Set(tags.map(({ id }) => id))];
}

async function buildRegionFilter(
  context: LoadContext,
  site: Site,
  region: Region,
): Promise<PostFilter | null> {
  const name = getRegionName(region.kind, region.code);
  if (!name) return null;
  const [index, tagIds] = await Promise.all([
    site.loadCategories(context),
    findRegionTagIds(context, site, region, name),
  ]);
  const categoryIds = listCategoryIds(index, (category) =>
    isRegionName(category.name, region),
  );

  if (categoryIds.length === 0 && tagIds.length === 0) {
    const filter = buildRegionSearch(region, name);
    return {
      ...filter,
      params: { ...filter.params, ...excludeOpinion(index) },
    };
  }
  const terms = selectTerms(categoryIds, tagIds);
  return {
    // With tax_relation, WordPress would also OR the exclusion.
    params: { ...terms, ...(terms.tax_relation ? {} : excludeOpinion(index)) },
    labels: { [`${region.kind}Code`]: region.code },
  };
}

/** Resolves to null when no post can match filter. */
export async function buildPostFilter(
  context: LoadContext,
  site: Site,
  { section, stateCode, countryCode, writerId }: ArticleFilter,
): Promise<PostFilter | null> {
  if (stateCode)
    return buildRegionFilter(context, site, { kind: "state", code: stateCode });
  if (countryCode) {
    const region = { kind: "country", code: countryCode } as const;
    return buildRegionFilter(context, site, region);
  }
  if (!section) {
    // On the first launch, the posts and the categories load in parallel.
    const index = await site.readCategories(context);
    return { params: index ? excludeOpinion(index) : {} };
  }

  const params = selectSection(await site.loadCategories(context), section);
  if (!params) return null;
  const writerFilter = writerId ? buildWriterFilter(writerId) : undefined;
  return {
    ...writerFilter,
    params: { ...params, ...writerFilter?.params },
    labels: { section },
  };
}

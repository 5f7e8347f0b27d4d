import { z } from "zod/v3";

import { HOUR_MS } from "@/lib/durations";
import { convertHtmlToText } from "@/lib/html-to-text";
import { type Section, SECTIONS } from "@/lib/sections";

import { type LoadContext, parseRecords, type Resource } from "../resource";
import { fetchRecords, MAX_PAGE_SIZE } from "./rest-api";
import { findNamedRegion, normalizeTermName, type Region } from "./term-names";

const MAX_CATEGORY_COUNT = 2000;

const categorySchema = z.object({
  id: z.number(),
  name: z.string(),
  slug: z.string(),
  /** 0 for a top-level category. */
  parent: z.number(),
});

const categoryResponseSchema = categorySchema.extend({
  name: z.string().transform(convertHtmlToText),
  slug: z.string().transform(decodeSlug),
});

export type Category = z.infer<typeof categorySchema>;

/** The names or slugs of the categories that belong to each section. */
export type CategoryMapping = Record<Section, string[]>;

export interface MappedCategory extends Category {
  /** The section that its own name or slug selects. */
  ownSection?: Section;
  /** Its own section or its nearest ancestor's. Opinion takes precedence. */
  section?: Section;
  region?: Region;
}

export type CategoryIndex = Map<number, MappedCategory>;

/** WordPress cuts a long slug, possibly inside a percent-encoded character. */
function decodeSlug(slug: string): string {
  try {
    return decodeURIComponent(slug);
  } catch {
    return slug;
  }
}

export function mapCategories(
  categories: Category[],
  mapping: CategoryMapping,
): CategoryIndex {
  const sectionsByName = new Map(
    SECTIONS.flatMap((section) =>
      mapping[section].map((name) => [normalizeTermName(name), section]),
    ),
  );
  const index: CategoryIndex = new Map(
    categories.map((category) => [
      category.id,
      {
        ...category,
        ownSection:
          sectionsByName.get(normalizeTermName(category.name)) ??
          sectionsByName.get(normalizeTermName(category.slug)),
        region: findNamedRegion(category.name),
      },
    ]),
  );

  for (const category of index.values()) {
    // Iterating a Set visits what is added meanwhile, and ends on a cycle.
    const lineage = new Set([category]);
    for (const { parent, ownSection, region } of lineage) {
      if (ownSection === "opinion") category.section = ownSection;
      category.section ??= ownSection;
      category.region ??= region;
      const parentCategory = index.get(parent);
      if (parentCategory) lineage.add(parentCategory);
    }
  }
  return index;
}

export function listCategoryIds(
  index: CategoryIndex,
  predicate: (category: MappedCategory) => boolean,
): number[] {
  return [...index.values()].filter(predicate).map(({ id }) => id);
}

/** Opinion if any of the categories is, and otherwise the first section. */
export function findSection(
  index: CategoryIndex,
  categoryIds: number[],
): Section | undefined {
  const sections = categoryIds.map((id) => index.get(id)?.section);
  return sections.includes("opinion") ? "opinion" : sections.find(Boolean);
}

async function loadCategories(
  context: LoadContext,
  siteUrl: string,
): Promise<Category[]> {
  const records: unknown[] = [];
  for (let offset = 0; offset < MAX_CATEGORY_COUNT; offset += MAX_PAGE_SIZE) {
    const page = await fetchRecords(context, siteUrl, {
      route: "categories",
      params: {
        _fields: "id,name,slug,parent",
        orderby: "id",
        per_page: MAX_PAGE_SIZE,
        offset,
      },
    });
    records.push(...page);
    if (page.length < MAX_PAGE_SIZE) break;
  }
  return parseRecords(categoryResponseSchema, records, context.onInvalidRecord);
}

/** The site's categories, unmapped, so that a changed mapping applies at once. */
export function createCategoriesResource(
  siteUrl: string,
): Resource<Category[]> {
  return {
    name: "/categories",
    key: `${siteUrl}/categories`,
    load: (context) => loadCategories(context, siteUrl),
    storedSchema: z.array(categorySchema),
    staleTimeMs: HOUR_MS,
  };
}

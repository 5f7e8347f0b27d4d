import type { z } from "zod/v3";

import { MINUTE_MS } from "@/lib/durations";
import type { Section } from "@/lib/sections";

import { dropInvalidValue, textSchema } from "../field-schemas";
import { parsePage } from "../parse-page";
import type { Page, Resource } from "../resource";
import { articleSummarySchema } from "./articles";

const searchResultSchema = articleSummarySchema.extend({
  snippet: dropInvalidValue(textSchema),
});

type SearchResult = z.infer<typeof searchResultSchema>;

export interface SearchFilter {
  query: string;
  section?: Section;
}

/** Transient, because the URL and the results reveal what the reader typed. */
export function createSearchResource({
  query,
  section,
}: SearchFilter): Resource<Page<SearchResult>> {
  return {
    path: "/search",
    params: { q: query, section },
    parse: (body, onInvalidRecord) =>
      parsePage(searchResultSchema, body, onInvalidRecord),
    // Returning from an article must not download the results again.
    staleTimeMs: 30 * MINUTE_MS,
    isTransient: true,
  };
}

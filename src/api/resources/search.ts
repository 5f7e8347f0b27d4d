import type { z } from "zod/v3";

import { MINUTE_MS } from "@/lib/durations";
import type { Section } from "@/lib/sections";

import { dropInvalidValue, textSchema } from "../field-schemas";
import { articleSummarySchema } from "./articles";

export const searchResultSchema = articleSummarySchema.extend({
  snippet: dropInvalidValue(textSchema),
});

export type SearchResult = z.infer<typeof searchResultSchema>;

export interface SearchFilter {
  query: string;
  section?: Section;
}

/** No storedSchema, because the key and the results reveal what the reader typed. */
export const SEARCH_OPTIONS = {
  name: "/search",
  staleTimeMs: MINUTE_MS,
};

import { z } from "zod/v3";

import { MINUTE_MS } from "@/lib/durations";

import { regionCodeSchema } from "../field-schemas";
import { countSchema } from "../number-schemas";
import { parsePage } from "../parse-page";
import type { Page, Resource } from "../resource";

const regionCountSchema = z.object({
  kind: z.enum(["state", "country"]),
  code: regionCodeSchema,
  articleCount: countSchema,
});

type RegionCount = z.infer<typeof regionCountSchema>;

/** Article counts of the last 7 days, or null if the server lacks the call. */
export const regionCountsResource: Resource<Page<RegionCount> | null> = {
  path: "/region-counts",
  parse: (body, onInvalidRecord) =>
    body === null ? null : parsePage(regionCountSchema, body, onInvalidRecord),
  staleTimeMs: 15 * MINUTE_MS,
  isOptional: true,
};

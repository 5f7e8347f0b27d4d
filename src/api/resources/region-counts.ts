import { z } from "zod/v3";

import { MINUTE_MS } from "@/lib/durations";

import { countSchema, regionCodeSchema } from "../field-schemas";
import { createPageSchema } from "../resource";

export const regionCountSchema = z.object({
  kind: z.enum(["state", "country"]),
  code: regionCodeSchema,
  articleCount: countSchema,
});

export type RegionCount = z.infer<typeof regionCountSchema>;

export const REGION_COUNTS_OPTIONS = {
  name: "/region-counts",
  storedSchema: createPageSchema(regionCountSchema).nullable(),
  staleTimeMs: 2 * MINUTE_MS,
};

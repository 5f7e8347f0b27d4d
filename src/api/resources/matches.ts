import { z } from "zod/v3";

import { MINUTE_MS } from "@/lib/durations";

import { createListResource } from "../content-api/endpoint";
import {
  countSchema,
  datetimeSchema,
  dropInvalidValue,
  idSchema,
  textSchema,
} from "../field-schemas";

const matchSchema = z.object({
  id: idSchema,
  home: textSchema,
  away: textSchema,
  competition: textSchema,
  kickoff: datetimeSchema,
  status: z.enum(["scheduled", "live", "finished", "postponed"]),
  homeScore: dropInvalidValue(countSchema),
  awayScore: dropInvalidValue(countSchema),
});

export type Match = z.infer<typeof matchSchema>;

export const matchesResource = createListResource(matchSchema, {
  path: "/matches",
  staleTimeMs: MINUTE_MS,
});

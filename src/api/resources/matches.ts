import { z } from "zod/v3";

import { MINUTE_MS } from "@/lib/durations";

import {
  datetimeSchema,
  idSchema,
  dropInvalidValue,
  textSchema,
} from "../field-schemas";
import { countSchema } from "../number-schemas";
import { parsePage } from "../parse-page";
import type { Page, Resource } from "../resource";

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

export const matchesResource: Resource<Page<Match>> = {
  path: "/matches",
  parse: (body, onInvalidRecord) =>
    parsePage(matchSchema, body, onInvalidRecord),
  staleTimeMs: MINUTE_MS,
};

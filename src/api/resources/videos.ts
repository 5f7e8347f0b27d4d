import { z } from "zod/v3";

import { MINUTE_MS } from "@/lib/durations";

import { createListResource } from "../content-api/endpoint";
import {
  datetimeSchema,
  httpUrlSchema,
  idSchema,
  numberSchema,
  textSchema,
} from "../field-schemas";

const videoSchema = z.object({
  id: idSchema,
  title: textSchema,
  thumbnailUrl: httpUrlSchema,
  durationSec: numberSchema
    .pipe(z.number().nonnegative())
    .transform(Math.round),
  publishedAt: datetimeSchema,
  streamUrl: httpUrlSchema,
});

export type Video = z.infer<typeof videoSchema>;

export const videosResource = createListResource(videoSchema, {
  path: "/videos",
  staleTimeMs: 10 * MINUTE_MS,
});

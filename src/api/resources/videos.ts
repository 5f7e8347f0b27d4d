import { z } from "zod/v3";

import { MINUTE_MS } from "@/lib/durations";

import {
  datetimeSchema,
  httpUrlSchema,
  idSchema,
  textSchema,
} from "../field-schemas";
import { numberSchema } from "../number-schemas";
import { parsePage } from "../parse-page";
import type { Page, Resource } from "../resource";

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

export const videosResource: Resource<Page<Video>> = {
  path: "/videos",
  parse: (body, onInvalidRecord) =>
    parsePage(videoSchema, body, onInvalidRecord),
  staleTimeMs: 10 * MINUTE_MS,
};

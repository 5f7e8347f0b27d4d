import { z } from "zod/v3";

import { HOUR_MS } from "@/lib/durations";

import {
  datetimeSchema,
  idSchema,
  dropInvalidValue,
  textSchema,
} from "../field-schemas";
import { parsePage } from "../parse-page";
import type { Page, Resource } from "../resource";

const DEFAULT_LIFETIME_MS = 6 * HOUR_MS;

const breakingItemSchema = z
  .object({
    articleId: idSchema,
    title: textSchema,
    createdAt: datetimeSchema,
    expiresAt: dropInvalidValue(datetimeSchema),
  })
  .transform((item) => ({
    ...item,
    expiresAt:
      item.expiresAt ??
      new Date(Date.parse(item.createdAt) + DEFAULT_LIFETIME_MS).toISOString(),
  }));

export type BreakingItem = z.infer<typeof breakingItemSchema>;

export const breakingResource: Resource<Page<BreakingItem>> = {
  path: "/breaking",
  parse: (body, onInvalidRecord) =>
    parsePage(breakingItemSchema, body, onInvalidRecord),
  staleTimeMs: 0,
};

import { z } from "zod/v3";

import { HOUR_MS } from "@/lib/durations";

import {
  datetimeSchema,
  idSchema,
  dropInvalidValue,
  textSchema,
} from "../field-schemas";
import { createPageSchema } from "../resource";

const DEFAULT_LIFETIME_MS = 6 * HOUR_MS;

export const breakingItemSchema = z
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

export const BREAKING_OPTIONS = {
  name: "/breaking",
  storedSchema: createPageSchema(breakingItemSchema),
  staleTimeMs: 0,
};

export function sortNewestFirst(items: BreakingItem[]): BreakingItem[] {
  return [...items].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** The items that have not expired, newest first. */
export function listLiveItems(
  items: BreakingItem[],
  now: number,
): BreakingItem[] {
  return sortNewestFirst(items).filter(
    (item) => Date.parse(item.expiresAt) > now,
  );
}

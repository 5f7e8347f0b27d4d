import { z } from "zod/v3";

import type { Fetched } from "@/storage/entry-store";

import { dropInvalidValue, idSchema } from "./field-schemas";
import type { HttpRequest } from "./http-client";

export type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

export interface InvalidRecord {
  /** The record's index in the response's list. */
  index: number;
  fields: string[];
}

export type InvalidRecordListener = (record: InvalidRecord) => void;

export interface LoadContext {
  /** Undefined when the publisher has no content API. */
  contentApiUrl: string | undefined;
  /** Resolves to the unvalidated JSON body, or rejects with an ApiError. */
  fetchJson(
    url: string,
    options?: Pick<HttpRequest, "method" | "extractJson">,
  ): Promise<unknown>;
  /**
   * Another resource's value, even if stale. Waits for the network only if none
   * is stored, or if the stored one is older than maxAgeMs.
   */
  loadLookup<Value>(
    resource: Resource<Value>,
    maxAgeMs?: number,
  ): Promise<Value>;
  /** Like loadLookup, but never waits for the network. */
  readLookup<Value>(resource: Resource<Value>): Promise<Value | undefined>;
  getCurrentTime(): number;
  onInvalidRecord: InvalidRecordListener;
}

/** A value that a server supplies, in one request or several. */
export interface Resource<Value> {
  /** The kind of resource, for logs and invalidation. It holds no parameter. */
  name: string;
  /** Identifies the value in the query cache and in storage. */
  key: string;
  /**
   * Requests and decodes the value. cursor selects a later page of a list.
   * onUpdate receives the value again if details arrive after it has resolved.
   */
  load(
    context: LoadContext,
    cursor?: string,
    onUpdate?: (value: Value) => void,
  ): Promise<Value>;
  /** Receives each response, for a store that keeps it under its own rules. */
  onResponse?(response: Fetched<Value>): void;
  /** Validates the stored value. Without it, the value is never stored. */
  storedSchema?: Schema<Value>;
  /** Carries part of the stored value over to the value that replaces it. */
  mergeStored?(value: Value, storedValue: Value): Value;
  /** How long a value is shown before the next use requests it again. */
  staleTimeMs: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
  /** For a page filtered on the phone: publishedAt of the last record examined. */
  scannedUntil?: string;
}

/** Drops and reports each invalid record. Throws if every record is invalid. */
export function parseRecords<Item>(
  recordSchema: Schema<Item>,
  records: unknown[],
  onInvalidRecord?: InvalidRecordListener,
): Item[] {
  const items = records.flatMap((record, index) => {
    const result = recordSchema.safeParse(record);
    if (result.success) return [result.data];
    onInvalidRecord?.({
      index,
      fields: result.error.issues.map((issue) => issue.path.join(".")),
    });
    return [];
  });
  if (items.length === 0 && records.length > 0) {
    throw new Error(`all ${records.length} records in items are invalid`);
  }
  return items;
}

/** The schema of a stored page. A corrupt item costs only itself. */
export function createPageSchema<Item>(
  itemSchema: Schema<Item>,
): Schema<Page<Item>> {
  return z.object({
    items: z
      .array(z.unknown())
      .transform((items) => parseRecords(itemSchema, items)),
    nextCursor: dropInvalidValue(idSchema),
  });
}

export type QueryParams = Record<string, string | number | undefined>;

/** Appends the params that have a value to path, as an encoded query. */
export function buildUrl(path: string, params: QueryParams = {}): string {
  const query = Object.entries(params)
    .flatMap(([name, value]) =>
      value ? `${encodeURIComponent(name)}=${encodeURIComponent(value)}` : [],
    )
    .join("&");
  return query ? `${path}?${query}` : path;
}

/** The page at cursor, which is never stored. An empty cursor is page 1. */
export function createNextPageResource<Value>(
  firstPage: Resource<Value>,
  cursor: string,
): Resource<Value> {
  return {
    name: firstPage.name,
    key: `${firstPage.key} ${cursor}`,
    load: (context) => firstPage.load(context, cursor || undefined),
    staleTimeMs: firstPage.staleTimeMs,
  };
}

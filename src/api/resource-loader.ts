import { ZodError } from "zod/v3";

import type { Logger } from "@/platform/dependencies";
import type { EntryStore, Fetched } from "@/storage/entry-store";

import { ApiError } from "./api-error";
import type { HttpClient } from "./http-client";
import { createLookupCache } from "./lookup-cache";
import type { LoadContext, Resource } from "./resource";

interface FetchOptions {
  signal?: AbortSignal;
  /** The timeout of each request. The default is the HTTP client's. */
  timeoutMs?: number;
}

export interface ResourceLoader {
  /** Requests, decodes and stores resource, or rejects with an ApiError. */
  fetchResource<Value>(
    resource: Resource<Value>,
    options?: FetchOptions,
  ): Promise<Fetched<Value>>;
  readCachedResource<Value>(
    resource: Resource<Value>,
  ): Promise<Fetched<Value> | null>;
}

interface ResourceLoaderOptions {
  contentApiUrl: string | undefined;
  httpClient: HttpClient;
  responses: EntryStore;
  logger: Logger;
  getCurrentTime: () => number;
}

/** Names the invalid fields without quoting their values. */
function describeDecodingError(error: unknown): string {
  if (error instanceof ZodError) {
    const fields = error.issues.map((issue) => issue.path.join(".") || "body");
    return `invalid fields: ${fields.join(", ")}`;
  }
  return String(error);
}

export function createResourceLoader({
  contentApiUrl,
  httpClient,
  responses,
  logger,
  getCurrentTime,
}: ResourceLoaderOptions): ResourceLoader {
  const lookups = createLookupCache({
    fetchResource,
    readCachedResource,
    getCurrentTime,
  });

  async function loadValue<Value>(
    resource: Resource<Value>,
    options: FetchOptions,
  ): Promise<Value> {
    const call = resource.name;
    const context: LoadContext = {
      contentApiUrl,
      fetchJson: (url, method) =>
        httpClient.sendRequest({ url, method, ...options }),
      loadLookup: (lookup, maxAgeMs) =>
        lookups.load(lookup, options.timeoutMs, maxAgeMs),
      readLookup: (lookup) => lookups.read(lookup, options.timeoutMs),
      getCurrentTime,
      onInvalidRecord: ({ index, fields }) =>
        logger.logError("record_dropped", {
          call,
          index,
          fields: fields.join(", "),
        }),
    };

    try {
      return await resource.load(context);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      const reason = describeDecodingError(error);
      logger.logError("response_rejected", { call, reason });
      throw new ApiError("server", reason);
    }
  }

  async function fetchResource<Value>(
    resource: Resource<Value>,
    options: FetchOptions = {},
  ): Promise<Fetched<Value>> {
    let value: Value = await loadValue(resource, options);
    if (resource.mergeStored) {
      const stored = await readCachedResource(resource);
      if (stored) value = resource.mergeStored(value, stored.value);
    }
    const fetchedAt = getCurrentTime();
    if (resource.storedSchema) {
      void responses.write(resource.key, {
        value,
        fetchedAt,
        usedAt: fetchedAt,
      });
    }
    return { value, fetchedAt };
  }

  async function readCachedResource<Value>({
    key,
    storedSchema,
  }: Resource<Value>): Promise<Fetched<Value> | null> {
    if (!storedSchema) return null;
    const entry = await responses.read(key, storedSchema.parse);
    return entry && { value: entry.value, fetchedAt: entry.fetchedAt };
  }

  return { fetchResource, readCachedResource };
}

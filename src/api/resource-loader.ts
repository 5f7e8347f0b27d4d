import { ZodError } from "zod/v3";

import type { Logger } from "@/platform/dependencies";
import type { EntryStore, Fetched } from "@/storage/entry-store";

import { ApiError } from "./api-error";
import type { HttpClient } from "./http-client";
import { createLookupCache } from "./lookup-cache";
import type { LoadContext, Resource } from "./resource";

interface FetchOptions<Value> {
  signal?: AbortSignal;
  /** The timeout of each request. The default is the HTTP client's. */
  timeoutMs?: number;
  /** Receives the response again if details arrive after it has resolved. */
  onUpdate?: (response: Fetched<Value>) => void;
}

export interface ResourceLoader {
  /** Requests, decodes and stores resource, or rejects with an ApiError. */
  fetchResource<Value>(
    resource: Resource<Value>,
    options?: FetchOptions<Value>,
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
    { signal, timeoutMs }: FetchOptions<Value>,
    onUpdate: (value: Value) => void,
  ): Promise<Value> {
    const call = resource.name;
    const context: LoadContext = {
      contentApiUrl,
      fetchJson: (url, options) =>
        httpClient.sendRequest({ url, signal, timeoutMs, ...options }),
      loadLookup: (lookup, maxAgeMs) =>
        lookups.load(lookup, timeoutMs, maxAgeMs),
      readLookup: (lookup) => lookups.read(lookup, timeoutMs),
      getCurrentTime,
      onInvalidRecord: ({ index, fields }) =>
        logger.logError("record_dropped", {
          call,
          index,
          fields: fields.join(", "),
        }),
    };

    try {
      return await resource.load(context, undefined, onUpdate);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      const reason = describeDecodingError(error);
      logger.logError("response_rejected", { call, reason });
      throw new ApiError("server", reason);
    }
  }

  async function fetchResource<Value>(
    resource: Resource<Value>,
    options: FetchOptions<Value> = {},
  ): Promise<Fetched<Value>> {
    const sentAt = Date.now();

    function storeValue(value: Value): Fetched<Value> {
      // Counted back from now, because the response may have corrected the clock.
      const fetchedAt = getCurrentTime() - (Date.now() - sentAt);
      const response = { value, fetchedAt };
      if (resource.storedSchema) void responses.write(resource.key, response);
      resource.onResponse?.(response);
      return response;
    }

    const value = await loadValue(resource, options, (updatedValue) => {
      const response = storeValue(updatedValue);
      options.onUpdate?.(response);
    });
    if (!resource.mergeStored) return storeValue(value);
    const stored = await readCachedResource(resource);
    return storeValue(
      stored ? resource.mergeStored(value, stored.value) : value,
    );
  }

  async function readCachedResource<Value>({
    key,
    storedSchema,
  }: Resource<Value>): Promise<Fetched<Value> | null> {
    return storedSchema ? responses.read(key, storedSchema.parse) : null;
  }

  return { fetchResource, readCachedResource };
}

import type { Fetched } from "@/storage/entry-store";

import type { Resource } from "./resource";

/**
 * Holds the small resources that others need to load, such as a site's
 * categories. A stale value is used at once and refreshed in the background.
 */
export interface LookupCache {
  /** Waits for the network only if it holds no value younger than maxAgeMs. */
  load<Value>(
    resource: Resource<Value>,
    timeoutMs?: number,
    maxAgeMs?: number,
  ): Promise<Value>;
  /** Never waits for the network, but requests a value that is absent. */
  read<Value>(
    resource: Resource<Value>,
    timeoutMs?: number,
  ): Promise<Value | undefined>;
}

interface LookupCacheOptions {
  fetchResource<Value>(
    resource: Resource<Value>,
    options: { timeoutMs?: number },
  ): Promise<Fetched<Value>>;
  readCachedResource<Value>(
    resource: Resource<Value>,
  ): Promise<Fetched<Value> | null>;
  getCurrentTime: () => number;
}

interface Lookup<Value> {
  response: Promise<Fetched<Value> | null>;
  /** Shared by every caller, so no caller's signal aborts it. */
  request?: Promise<Value>;
}

export function createLookupCache(options: LookupCacheOptions): LookupCache {
  const lookups = new Map<string, Lookup<unknown>>();

  function getLookup<Value>(resource: Resource<Value>): Lookup<Value> {
    const lookup = lookups.get(resource.key) ?? {
      response: options.readCachedResource(resource),
    };
    lookups.set(resource.key, lookup);
    return lookup as Lookup<Value>;
  }

  function requestValue<Value>(
    resource: Resource<Value>,
    timeoutMs?: number,
  ): Promise<Value> {
    const lookup = getLookup(resource);
    lookup.request ??= options
      .fetchResource(resource, { timeoutMs })
      .then((fetched) => {
        lookup.response = Promise.resolve(fetched);
        return fetched.value;
      })
      .finally(() => (lookup.request = undefined));
    return lookup.request;
  }

  function isYoungerThan(
    { fetchedAt }: Fetched<unknown>,
    ageMs: number,
  ): boolean {
    // A value dated in the future, after a clock change, is not young.
    return Math.abs(options.getCurrentTime() - fetchedAt) < ageMs;
  }

  async function read<Value>(
    resource: Resource<Value>,
    timeoutMs?: number,
    maxAgeMs = Infinity,
  ): Promise<Value | undefined> {
    const response = await getLookup(resource).response;
    // The next use repeats a failed request.
    if (!response || !isYoungerThan(response, resource.staleTimeMs))
      requestValue(resource, timeoutMs).catch(() => undefined);
    return response && isYoungerThan(response, maxAgeMs)
      ? response.value
      : undefined;
  }

  return {
    read,
    load: async (resource, timeoutMs, maxAgeMs) =>
      (await read(resource, timeoutMs, maxAgeMs)) ??
      requestValue(resource, timeoutMs),
  };
}

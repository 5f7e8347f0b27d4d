import type { Fetched } from "@/storage/entry-store";

import type { Resource } from "./resource";

/**
 * Holds the small resources that others need to load, such as a site's
 * categories. A stale value is used at once and refreshed in the background.
 */
export interface LookupCache {
  /** Waits for the network only if no value is in memory or storage. */
  load<Value>(resource: Resource<Value>, timeoutMs?: number): Promise<Value>;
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
  latest: Promise<Fetched<Value> | null>;
  /** Shared by every caller, so no caller's signal aborts it. */
  request?: Promise<Value>;
}

export function createLookupCache(options: LookupCacheOptions): LookupCache {
  const lookups = new Map<string, Lookup<unknown>>();

  function getLookup<Value>(resource: Resource<Value>): Lookup<Value> {
    const lookup = lookups.get(resource.key) ?? {
      latest: options.readCachedResource(resource),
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
        lookup.latest = Promise.resolve(fetched);
        return fetched.value;
      })
      .finally(() => (lookup.request = undefined));
    return lookup.request;
  }

  async function read<Value>(
    resource: Resource<Value>,
    timeoutMs?: number,
  ): Promise<Value | undefined> {
    const latest = await getLookup(resource).latest;
    const isFresh =
      latest !== null &&
      Math.abs(options.getCurrentTime() - latest.fetchedAt) <
        resource.staleTimeMs;
    // The next use repeats a failed request.
    if (!isFresh) requestValue(resource, timeoutMs).catch(() => undefined);
    return latest?.value;
  }

  return {
    read,
    load: async (resource, timeoutMs) =>
      (await read(resource, timeoutMs)) ?? requestValue(resource, timeoutMs),
  };
}

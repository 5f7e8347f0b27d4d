import type { UseQueryOptions } from "@tanstack/react-query";

import { queryKeys } from "@/api/query-keys";
import type { Resource } from "@/api/resource";
import type { Fetched } from "@/storage/entry-store";

import type { RuntimeCore } from "./runtime-core";

export function createResourceQuery<Value>(
  { queryClient, resourceLoader }: RuntimeCore,
  resource: Resource<Value>,
): UseQueryOptions<Fetched<Value>> & { staleTime: number } {
  const queryKey = queryKeys.resource(resource);
  return {
    queryKey,
    queryFn: ({ signal }) =>
      resourceLoader.fetchResource(resource, {
        signal,
        onUpdate: (response) => queryClient.setQueryData(queryKey, response),
      }),
    staleTime: resource.staleTimeMs,
  };
}

/** Copies the stored response into the query cache, unless that has one. */
export async function restoreResource<Value>(
  { clock, resourceLoader, queryClient }: RuntimeCore,
  resource: Resource<Value>,
): Promise<void> {
  const queryKey = queryKeys.resource(resource);
  if (queryClient.getQueryData(queryKey)) return;

  const cached = await resourceLoader.readCachedResource(resource);
  if (!cached || queryClient.getQueryData(queryKey)) return;
  // React Query measures age on the uncorrected clock. A response dated in the
  // future, after a clock change, must not count as fresh.
  const ageMs = Math.abs(clock.getCurrentTime() - cached.fetchedAt);
  queryClient.setQueryData(
    queryKey,
    { value: cached.value, fetchedAt: cached.fetchedAt },
    { updatedAt: Date.now() - ageMs },
  );
}

/** Restores resource and, without waiting, requests it if it is stale. */
export async function preloadResource<Value>(
  core: RuntimeCore,
  resource: Resource<Value>,
): Promise<void> {
  await restoreResource(core, resource);
  void core.queryClient.prefetchQuery(createResourceQuery(core, resource));
}

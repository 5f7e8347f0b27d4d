import type { Resource } from "./resource";

export const queryKeys = {
  resource: (resource: Resource<unknown>) =>
    ["resource", resource.name, resource.key] as const,
  resourcesByName: (name: string) => ["resource", name] as const,
  nextPages: (resource: Resource<unknown>, firstPageFetchedAt?: number) =>
    ["next-pages", resource.key, firstPageFetchedAt] as const,
};

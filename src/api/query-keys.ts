import { buildResourceUrl, type Resource } from "./resource";

export const queryKeys = {
  resource: (resource: Resource<unknown>) =>
    ["resource", resource.path, buildResourceUrl(resource)] as const,
  resourcesAtPath: (path: string) => ["resource", path] as const,
  restoredResource: (resource: Resource<unknown>) =>
    ["restored-resource", buildResourceUrl(resource)] as const,
  nextPages: (resource: Resource<unknown>, firstPageFetchedAt?: number) =>
    ["next-pages", buildResourceUrl(resource), firstPageFetchedAt] as const,
  articleSummary: (articleId: string) =>
    ["article-summary", articleId] as const,
  savedArticleSummary: (articleId: string) =>
    ["saved-article-summary", articleId] as const,
  downloadedSummaries: (articleIds: string[]) =>
    ["downloaded-summaries", articleIds] as const,
};

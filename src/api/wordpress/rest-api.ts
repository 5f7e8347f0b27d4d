import { z } from "zod/v3";

import { buildUrl, type LoadContext, type QueryParams } from "../resource";

/** WordPress refuses a larger per_page. */
export const MAX_PAGE_SIZE = 100;

export interface RestRequest {
  route: "posts" | "categories" | "tags";
  params: QueryParams;
  /** Keeps the request out of the phone's HTTP cache and any CDN. */
  isUncacheable?: boolean;
}

/** Resolves to the unvalidated records of one page of a collection. */
export async function fetchRecords(
  { fetchJson }: LoadContext,
  siteUrl: string,
  { route, params, isUncacheable }: RestRequest,
): Promise<unknown[]> {
  // Unlike /wp-json/, rest_route also works with plain permalinks.
  const url = buildUrl(`${siteUrl}/`, {
    rest_route: `/wp/v2/${route}`,
    ...params,
    // WordPress sends no Cache-Control, and no cache stores a POST.
    _method: isUncacheable ? "GET" : undefined,
  });
  const body = await fetchJson(url, isUncacheable ? "POST" : "GET");
  return z.array(z.unknown()).parse(body);
}

/** Resolves to the unvalidated records that exist among ids. */
export async function fetchRecordsById(
  context: LoadContext,
  siteUrl: string,
  { route, params }: RestRequest,
  ids: (string | number)[],
): Promise<unknown[]> {
  const records: unknown[] = [];
  // An empty `include` would match every record.
  for (let start = 0; start < ids.length; start += MAX_PAGE_SIZE) {
    const include = ids.slice(start, start + MAX_PAGE_SIZE).join();
    const page = await fetchRecords(context, siteUrl, {
      route,
      params: { ...params, include, per_page: MAX_PAGE_SIZE },
    });
    records.push(...page);
  }
  return records;
}

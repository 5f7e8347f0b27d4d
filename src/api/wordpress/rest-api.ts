import { z } from "zod/v3";

import { buildUrl, type LoadContext, type QueryParams } from "../resource";

/** WordPress refuses a larger per_page. */
export const MAX_PAGE_SIZE = 100;

export interface RestRequest {
  route: "posts" | "categories" | "tags";
  params: QueryParams;
  /** Sends a POST, whose URL and response no HTTP cache stores. */
  isUncacheable?: boolean;
}

const JSON_START = /\[\{"|\[\]$|\{"code":/;

/** A plugin's PHP notice precedes the JSON. A web page does not end in a bracket. */
function removePhpNotices(bodyText: string): string {
  const text = bodyText.trimEnd();
  const isJson = text.endsWith("]") || text.endsWith("}");
  return isJson ? text.slice(Math.max(text.search(JSON_START), 0)) : text;
}

/** Resolves to the unvalidated records of one page of a collection. */
export async function fetchRecords(
  { fetchJson, getCurrentTime }: LoadContext,
  siteUrl: string,
  { route, params, isUncacheable }: RestRequest,
): Promise<unknown[]> {
  // Unlike /wp-json/, rest_route also works with plain permalinks.
  const url = buildUrl(`${siteUrl}/`, {
    rest_route: `/wp/v2/${route}`,
    ...params,
    // WordPress sends no Cache-Control, so iOS may replay a URL for hours, and
    // a host's default Expires makes Android do the same.
    _: getCurrentTime(),
    _method: isUncacheable ? "GET" : undefined,
  });
  const body = await fetchJson(url, {
    method: isUncacheable ? "POST" : "GET",
    extractJson: removePhpNotices,
  });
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

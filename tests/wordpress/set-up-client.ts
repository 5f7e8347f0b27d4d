import { createHttpClient } from "@/api/http-client";
import { createNextPageResource } from "@/api/resource";
import { createResourceLoader } from "@/api/resource-loader";

import { setUpSite } from "./set-up-site";

export const site = setUpSite();
/** The app's side of site, without storage. Each test gets new values. */
export const client = {};

beforeEach(() => {
  client.clockOffsetMs = 0;
  client.news = site.createNews();
  client.loader = createResourceLoader({
    httpClient: createHttpClient({}),
    responses: { read: async () => null, write: async () => true },
    logger: { logError: jest.fn() },
    getCurrentTime: () => Date.now() + client.clockOffsetMs,
  });
});

export async function load(resource, cursor?) {
  const page = cursor ? createNextPageResource(resource, cursor) : resource;
  return (await client.loader.fetchResource(page)).value;
}

export function loadList(filter = {}, cursor?) {
  return load(client.news.createArticleListResource(filter), cursor);
}

export async function listTitles(filter = {}) {
  return (await loadList(filter)).items.map(({ title }) => title);
}

export async function searchTitles(query, section?) {
  const { items } = await load(
    client.news.createSearchResource({ query, section }),
  );
  return items.map(({ title }) => title);
}

export function loadArticle(articleId) {
  return load(client.news.createArticleResource(articleId));
}

export function buildPosts(count, buildFields = (_index) => ({})) {
  return Array.from({ length: count }, (_, index) => ({
    title: `خبر ${index}`,
    minutesAgo: 10 + index,
    ...buildFields(index),
  }));
}

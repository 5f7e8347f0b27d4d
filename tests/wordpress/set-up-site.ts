import { once } from "node:events";
import { createServer, request as sendRequest } from "node:http";
import { buffer } from "node:stream/consumers";
import { gzipSync } from "node:zlib";

import { createWordPressNews } from "@/api/wordpress/wordpress-news";

import { seedWordPress } from "../../dev/wordpress/seed-wordpress";
import { startWordPress } from "../../dev/wordpress/start-wordpress";
import { PUBLISHER } from "../../publisher.config";

/**
 * Stands where a host's web server does: it gzips, and records each request.
 * A response waits for proxy.beforeResponse(request), if that is set.
 */
async function startProxy(siteUrl) {
  const proxy = { requests: [], beforeResponse: undefined };
  const server = createServer(async ({ method, url, headers }, response) => {
    const params = new URL(url, siteUrl).searchParams;
    const request = { method, url, params, route: params.get("rest_route") };
    proxy.requests.push(request);

    const [upstream] = await once(
      sendRequest(siteUrl + url, { method, headers }).end(),
      "response",
    );
    const body = gzipSync(await buffer(upstream));
    request.byteCount = body.length + upstream.rawHeaders.join(": ").length;
    await proxy.beforeResponse?.(request);
    response
      .writeHead(upstream.statusCode, {
        ...upstream.headers,
        "content-encoding": "gzip",
      })
      .end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}

/**
 * One WordPress site for the calling test file. Posts that a test publishes and
 * plugins that it activates are removed after it.
 */
export function setUpSite({ isSeeded = false } = {}) {
  const publishedIds = [];
  let wordpress;

  const site = {
    proxy: undefined,
    createNews: (mapping = PUBLISHER.categories) =>
      createWordPressNews(`${site.proxy.url}/`, mapping),
    async publishPosts(posts) {
      const ids = await wordpress.publishPosts(posts);
      publishedIds.push(...ids);
      return ids;
    },
    publishPost: async (post) => (await site.publishPosts([post]))[0],
    updatePost: (postId, fields) => wordpress.updatePost(postId, fields),
    deletePosts: (postIds) => wordpress.deletePosts(postIds),
    setPlugins: (names) => wordpress.setPlugins(names),
  };

  beforeAll(async () => {
    wordpress = await startWordPress();
    if (isSeeded) await seedWordPress(wordpress);
    site.proxy = await startProxy(wordpress.url);
  });
  beforeEach(() => {
    site.proxy.requests = [];
    site.proxy.beforeResponse = undefined;
  });
  afterEach(async () => {
    await wordpress.setPlugins([]);
    if (publishedIds.length > 0)
      await wordpress.deletePosts(publishedIds.splice(0));
  });
  afterAll(() => {
    site.proxy?.close();
    wordpress?.close();
  });
  return site;
}

/** Gzipped bodies plus headers. */
export function sumBytes(requests) {
  return requests.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

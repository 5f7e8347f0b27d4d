import { MINUTE_MS } from "@/lib/durations";
import { createOpenedArticleResource } from "@/stores/articles/open-article";

import { setUpApp } from "../support/render-app";
import { startRuntime } from "../support/start-runtime";

/** A phone on which an earlier launch ran prepare, five minutes ago. */
export async function setUpPhone(prepare) {
  const app = await setUpApp();
  const runtime = await startRuntime(app);
  await prepare(runtime, app.api);
  await Promise.all([
    runtime.responses.loadIndex(),
    runtime.articles.loadIndex(),
  ]);
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  return app;
}

export function loadList({ news, resourceLoader }, filter = {}) {
  return resourceLoader.fetchResource(news.createArticleListResource(filter));
}

export function readArticle(runtime, articleId) {
  return runtime.resourceLoader.fetchResource(
    createOpenedArticleResource(runtime, articleId),
  );
}

export async function launchOffline(app, ...route) {
  await app.setIsOnline(false);
  await app.launchScreen(...route);
}

export function correctLead(api, changes) {
  Object.assign(api.content.articles[0], changes);
}

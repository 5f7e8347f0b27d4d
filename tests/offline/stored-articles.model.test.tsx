import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import fc from "fast-check";

import { useArticleList } from "@/hooks/use-article-list";
import { RuntimeContext } from "@/hooks/use-runtime";
import { MINUTE_MS } from "@/lib/durations";
import { createOpenedArticleResource } from "@/stores/articles/open-article";
import { startDownload } from "@/stores/offline-download/start-download";

import { setUpApp, START_TIME } from "../support/render-app";
import { startRuntime } from "../support/start-runtime";

// More than one page, and few enough for the actions to meet on one article.
const INITIAL_ARTICLE_COUNT = 23;
const TARGET_INDEXES = [0, 1, 2, 22];

/** The text and updatedAt of an article's nth version. */
function buildVersion(version) {
  return {
    title: `نسخة ${version}`,
    bodyHtml: `<p>نسخة ${version}</p>`,
    updatedAt: new Date(START_TIME + version * MINUTE_MS).toISOString(),
  };
}

function readVersion(text) {
  return Number(/\d+/.exec(text)[0]);
}

function findPublished({ app }, articleId) {
  return app.api.content.articles.find(({ id }) => id === articleId);
}

async function openArticle(system, model, articleId) {
  const { articles, resourceLoader } = system.runtime;
  articles.rememberSummary({ id: articleId });
  await articles.markOpened(articleId);
  await resourceLoader
    .fetchResource(createOpenedArticleResource(system.runtime, articleId))
    .catch(() => null);
  if (!findPublished(system, articleId)) model.withdrawnIds.add(articleId);
}

const ACTIONS = {
  publish({ app }, model) {
    model.articleIds.unshift(app.api.publishArticle(buildVersion(0)).id);
  },
  correct(system, _, articleId) {
    const article = findPublished(system, articleId);
    if (article)
      Object.assign(article, buildVersion(readVersion(article.title) + 1));
  },
  withdraw(system, _, articleId) {
    if (findPublished(system, articleId))
      system.app.api.withdrawArticle(articleId);
  },
  async open(system, model, articleId) {
    await openArticle(system, model, articleId);
    const article = findPublished(system, articleId);
    if (article) model.versions.set(articleId, readVersion(article.title));
  },
  async openThroughStaleCdn(system, model, articleId) {
    const article = findPublished(system, articleId);
    if (!article) return;
    const current = { ...article };
    Object.assign(article, buildVersion(0));
    await openArticle(system, model, articleId);
    Object.assign(article, current);
  },
  async save({ runtime }, model, articleId) {
    const copy = await runtime.articles.readArticle(articleId);
    if (!copy) return;
    await runtime.articles.save(copy);
    model.savedIds.add(articleId);
  },
  async unsave({ runtime }, model, articleId) {
    await runtime.articles.unsave(articleId);
    model.savedIds.delete(articleId);
  },
  async loadHome({ runtime }) {
    await runtime.resourceLoader.fetchResource(
      runtime.news.createArticleListResource({}),
    );
  },
  async download({ app, runtime }, model) {
    await startDownload(runtime);
    for (const { id, title } of app.api.content.articles)
      model.versions.set(id, readVersion(title));
  },
  async cutDownload({ app, runtime }, _model, _articleId, skipCount) {
    app.api.setFault({ type: "refusal", skipCount });
    await startDownload(runtime);
    app.api.clearFaults();
  },
  async clearCache({ runtime }, model) {
    await runtime.responses.clear();
    await runtime.articles.release("opened");
    const { downloaded } = runtime.articles.state.getState();
    for (const id of model.versions.keys())
      if (!downloaded.has(id) && !model.savedIds.has(id))
        model.versions.delete(id);
  },
  async restart(system) {
    system.runtime = await startRuntime(system.app);
  },
};

/** No saved article is lost, and no stored text is older than it has been. */
async function checkStoredArticles(system, model) {
  const { articles } = system.runtime;
  const entries = await articles.loadIndex();
  expect([...articles.state.getState().saved.keys()].sort()).toEqual(
    [...model.savedIds].sort(),
  );

  const versions = new Map();
  for (const { summary } of entries) {
    const { value } = await articles.readArticle(summary.id);
    const version = readVersion(value.bodyHtml);
    expect(summary.title).toBe(value.title);
    expect(version).toBeGreaterThanOrEqual(model.versions.get(summary.id) ?? 0);
    versions.set(summary.id, version);
  }
  model.versions = versions;
}

/** After a restart offline, Home holds each stored article once, with its text. */
async function checkOfflineList(system, model) {
  const { app } = system;
  await app.setIsOnline(false);
  const runtime = await startRuntime(app);
  const { result, unmount } = renderHook(() => useArticleList({}), {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <NavigationContainer>{children}</NavigationContainer>
        </QueryClientProvider>
      </RuntimeContext>
    ),
  });
  await waitFor(
    () => {
      expect(runtime.articles.state.getState().saved).not.toBeNull();
      expect(result.current.failure).toBe("connection");
    },
    { interval: 5 },
  );
  const rows = result.current.data ?? [];
  unmount();
  await app.setIsOnline(true);

  const withdrawals = runtime.articles.withdrawals.getState();
  expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
  expect(rows.filter(({ id }) => model.withdrawnIds.has(id))).toEqual([]);
  for (const [articleId, version] of model.versions) {
    if (withdrawals.has(articleId) && !findPublished(system, articleId))
      continue;
    const row = rows.find(({ id }) => id === articleId);
    expect(row && readVersion(row.title)).toBeGreaterThanOrEqual(version);
  }
}

it("loses no saved article, restores no older text, and lists each stored article once", async () => {
  const app = await setUpApp();
  const stepsArbitrary = fc.array(
    fc.tuple(
      fc.constantFrom(...Object.keys(ACTIONS)),
      fc.constantFrom(...TARGET_INDEXES),
      fc.nat(5),
    ),
    { minLength: 20, maxLength: 30 },
  );

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      app.storage.values.clear();
      app.api.content.articles = [];
      const system = { app, runtime: await startRuntime(app) };
      const model = {
        articleIds: [],
        savedIds: new Set(),
        /** The withdrawals that the reader has met. */
        withdrawnIds: new Set(),
        /** The lowest version that each stored article may have. */
        versions: new Map(),
      };
      for (let count = 0; count < INITIAL_ARTICLE_COUNT; count++)
        ACTIONS.publish(system, model);

      for (const [name, articleIndex, skipCount] of steps) {
        jest.setSystemTime(Date.now() + MINUTE_MS);
        await ACTIONS[name](
          system,
          model,
          model.articleIds[articleIndex],
          skipCount,
        );
        await checkStoredArticles(system, model);
      }
      await checkOfflineList(system, model);
    }),
    { seed: 2027, numRuns: 12, endOnFailure: true },
  );
});

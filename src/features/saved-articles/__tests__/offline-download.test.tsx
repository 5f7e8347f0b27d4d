import { screen, waitFor } from "@testing-library/react-native";

import { listRequests } from "../../../../tests/support/api-requests";
import {
  getListedIds,
  LEAD_TITLE,
  openArticle,
  pullToRefresh,
  tap,
} from "../../../../tests/support/reader-actions";
import { advanceTime, renderApp } from "../../../../tests/support/render-app";
import { buildStoredArticles } from "../../../../tests/support/stored-articles";

const ARTICLE_PATH = /^\/articles\//;

async function renderHome(options) {
  const app = await renderApp(options);
  await screen.findByText(LEAD_TITLE);
  await waitFor(() =>
    expect(app.storage.values.has("responses//breaking")).toBe(true),
  );
  await advanceTime(1000);
  return app;
}

/** Taps the download button with this label, and waits for the run to succeed. */
async function download(label = "تنزيل") {
  await tap("button", label);
  await screen.findByRole("button", { name: "تحديث" });
}

async function restartOffline(app) {
  await app.setIsOnline(false);
  await app.launch();
  await screen.findByText(/^غير متصل/);
}

function countStored({ storage }, namespace = "downloaded-articles") {
  return [...storage.values.keys()].filter((key) =>
    key.startsWith(`${namespace}/`),
  ).length;
}

it("opens an article that was never opened, offline and after a restart", async () => {
  const app = await renderHome();
  await download();

  await restartOffline(app);
  await openArticle(LEAD_TITLE);

  expect(screen.getByText(/^افتُتح صباح اليوم/)).toBeOnTheScreen();
});

it("lists all 60 articles on Home offline", async () => {
  const app = await renderHome();
  await download();

  await restartOffline(app);

  await waitFor(() => expect(getListedIds()).toHaveLength(60));
});

it("still lists the downloaded articles under a newer cached page", async () => {
  const app = await renderHome();
  await download();
  await advanceTime(1000);
  app.api.publishArticle({ title: "خبر أحدث" });
  await pullToRefresh();
  await screen.findByText("خبر أحدث");

  await restartOffline(app);

  await waitFor(() => expect(getListedIds()).toHaveLength(61));
});

it("lists a section that was never opened from the download", async () => {
  const app = await renderHome();
  await download();
  await restartOffline(app);

  await tap("tab", "رياضة");

  await screen.findByText(/^الجماهير/);
  const sections = getListedIds().map(
    (id) =>
      app.api.content.articles.find((article) => article.id === id).section,
  );
  expect(new Set(sections)).toEqual(new Set(["sports"]));
});

it("stores the rates, weather and control layer", async () => {
  const { storage } = await renderHome();

  await download();

  await waitFor(() =>
    expect([...storage.values.keys()]).toEqual(
      expect.arrayContaining([
        "responses//rates",
        "responses//weather",
        "responses//control-layer",
      ]),
    ),
  );
});

it("takes at most 10 requests and 150 KB", async () => {
  const { api } = await renderHome();
  api.requests.length = 0;

  await download();

  expect(api.requests.length).toBeLessThanOrEqual(10);
  expect(
    api.requests.reduce((total, request) => total + request.responseBytes, 0),
  ).toBeLessThan(150_000);
});

it("requests only the new article's body on a second run", async () => {
  const app = await renderHome();
  await download();
  const { id } = app.api.publishArticle();
  app.api.requests.length = 0;

  await download("تحديث");

  const bodyRequests = app.api.requests.filter(
    ({ path, query }) => query.include || ARTICLE_PATH.test(path),
  );
  expect(bodyRequests.map(({ path }) => path)).toEqual([`/articles/${id}`]);
  expect(countStored(app)).toBe(60);
});

it("drops a withdrawn article on a second run", async () => {
  const app = await renderHome();
  await download();
  app.api.withdrawArticle("a-1002");

  await download("تحديث");

  expect(app.storage.values.has("downloaded-articles/a-1002")).toBe(false);
  expect(countStored(app)).toBe(60);
});

it("keeps the first half when the connection drops halfway", async () => {
  const app = await renderHome();
  app.api.setSpecOnly(true);
  app.api.setFault({ type: "refusal", skipCount: 29 }, "article");

  await tap("button", "تنزيل");

  await screen.findByText(/^لا يوجد اتصال بالإنترنت/);
  expect(countStored(app)).toBe(29);
});

it("fetches three articles at a time from a spec-only server, and stops on cancel", async () => {
  const { api } = await renderHome();
  api.setSpecOnly(true);
  api.setFault({ type: "hang", skipCount: 6 }, "article");
  await tap("button", "تنزيل");
  await screen.findByText("جارٍ التنزيل: 6 من 60");
  await waitFor(() => expect(listRequests(api, ARTICLE_PATH)).toHaveLength(9));

  await tap("button", "إيقاف");

  await screen.findByText(/^أوقفت التنزيل/);
  expect(listRequests(api, ARTICLE_PATH)).toHaveLength(9);
});

it("downloads the other articles when the server fails on one", async () => {
  const app = await renderHome();
  app.api.setSpecOnly(true);
  app.api.setFault({ type: "status", status: 500, requestCount: 1 }, "article");

  await tap("button", "تنزيل");

  await screen.findByText(/^لم يكتمل التنزيل/);
  expect(countStored(app)).toBe(59);
});

it("names a full disk as the cause", async () => {
  const { storage } = await renderHome();
  storage.isFull = true;

  await tap("button", "تنزيل");

  expect(await screen.findByText(/^لا توجد مساحة كافية/)).toBeOnTheScreen();
});

it("does not displace the opened articles", async () => {
  const app = await renderHome({
    storedRecords: buildStoredArticles("opened-articles", 50),
  });

  await download();

  expect(countStored(app, "opened-articles")).toBe(50);
});

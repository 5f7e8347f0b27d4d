import { waitFor } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/durations";

import { listRequests } from "../../../../tests/support/api-requests";
import {
  resumeAt,
  setAppState,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";
import { startRuntime } from "../../../../tests/support/start-runtime";
import { buildStoredArticles } from "../../../../tests/support/stored-articles";
import { startDownload } from "../start-download";

const ARTICLE_PATH = /^\/articles\//;

async function setUp(options) {
  const app = await setUpApp(options);
  return { app, api: app.api, runtime: await startRuntime(app) };
}

async function setUpDownloaded(options) {
  const phone = await setUp(options);
  await startDownload(phone.runtime);
  phone.api.requests.length = 0;
  return phone;
}

function listDownloaded({ articles }) {
  return [...articles.state.getState().downloaded.values()].map(
    ({ summary }) => summary,
  );
}

function listNewsIds(runtime) {
  return listDownloaded(runtime)
    .filter(({ section }) => section !== "opinion")
    .map(({ id }) => id);
}

function getStatus({ offlineDownload }) {
  return offlineDownload.run.getState().status;
}

/** The ids of single requests for a body, and "page" for each page of bodies. */
function listBodyRequests(api) {
  return api.requests
    .filter(({ path, query }) => query.include || ARTICLE_PATH.test(path))
    .map(({ path, query }) => (query.include ? "page" : path.split("/")[2]));
}

function correctArticle(api, articleId, changes) {
  Object.assign(
    api.content.articles.find(({ id }) => id === articleId),
    changes,
  );
}

/** Runs the fake clock about 100 times faster than real time until task ends. */
async function fastForward(task) {
  let isDone = false;
  void task.finally(() => (isDone = true));
  while (!isDone) {
    await new Promise((resolve) => setTimeout(resolve, 5));
    jest.advanceTimersByTime(500);
  }
}

describe("a first download", () => {
  it("stores the latest 60 articles", async () => {
    const { runtime } = await setUpDownloaded();

    expect(listNewsIds(runtime)).toHaveLength(60);
  });

  it("stores the latest 10 columns", async () => {
    const { api, runtime } = await setUp();
    for (let count = 0; count < 11; count++)
      api.publishArticle({ section: "opinion" });

    await startDownload(runtime);

    expect(
      listDownloaded(runtime).filter(({ section }) => section === "opinion"),
    ).toHaveLength(10);
  });

  it("stores what every service needs", async () => {
    const { runtime } = await setUpDownloaded();

    expect([...(await runtime.responses.loadIndex()).keys()].sort()).toEqual([
      "/bank-formats",
      "/control-layer",
      "/matches",
      "/rates",
      "/weather",
      "/writers",
    ]);
  });

  it("requests nothing that no source offers", async () => {
    const { api, runtime } = await setUp();
    for (const feature in runtime.offers) runtime.offers[feature] = false;

    await startDownload(runtime);

    expect(
      listRequests(api, /^\/(?!articles)/).map(({ path }) => path),
    ).toEqual(["/writers"]);
  });

  it("takes at most 25 requests", async () => {
    const { api, runtime } = await setUp();

    await startDownload(runtime);

    expect(api.requests.length).toBeLessThanOrEqual(25);
  });

  it("takes under 150 KB", async () => {
    const { api, runtime } = await setUp();

    await startDownload(runtime);

    expect(
      api.requests.reduce((sum, { responseBytes }) => sum + responseBytes, 0),
    ).toBeLessThan(150_000);
  });

  it("does not displace the opened articles", async () => {
    const { runtime } = await setUp({
      storedRecords: buildStoredArticles("opened-articles", 50),
    });

    await startDownload(runtime);

    expect(runtime.articles.state.getState().opened.size).toBe(50);
  });
});

describe("a followed list", () => {
  const storedRecords = {
    follows: { follows: [{ kind: "state", code: "GZ", name: "الجزيرة" }] },
  };

  it("is requested first", async () => {
    const { api, runtime } = await setUp({ storedRecords });

    await startDownload(runtime);

    expect(api.requests[0].query).toEqual({ stateCode: "GZ" });
  });

  it("keeps its latest 10 articles, also outside the latest 60", async () => {
    const { runtime } = await setUpDownloaded({
      storedRecords,
      apiOptions: { archiveSize: 400 },
    });

    expect(
      listDownloaded(runtime).filter(({ stateCode }) => stateCode === "GZ"),
    ).toHaveLength(10);
  });
});

describe("an update", () => {
  it("requests no body when nothing changed", async () => {
    const { api, runtime } = await setUpDownloaded();

    await startDownload(runtime);

    expect(listBodyRequests(api)).toEqual([]);
  });

  it("requests only the new article's body", async () => {
    const { api, runtime } = await setUpDownloaded();
    const { id } = api.publishArticle();

    await startDownload(runtime);

    expect(listBodyRequests(api)).toEqual([id]);
  });

  it("drops the articles that are no longer among the latest", async () => {
    const { api, runtime } = await setUpDownloaded();
    api.publishArticle();

    await startDownload(runtime);

    expect(listNewsIds(runtime)).toHaveLength(60);
  });

  it.each([
    { title: "عنوان مصحّح" },
    { excerpt: "ملخص مصحّح" },
    { updatedAt: "2027-01-10T12:30:00.000Z" },
  ])("stores the corrected body after the change %j", async (change) => {
    const { api, runtime } = await setUpDownloaded();
    correctArticle(api, "a-1002", { ...change, bodyHtml: "<p>تصحيح</p>" });

    await startDownload(runtime);

    expect((await runtime.articles.readArticle("a-1002")).value.bodyHtml).toBe(
      "<p>تصحيح</p>",
    );
  });

  it("removes a withdrawn article", async () => {
    const { api, runtime } = await setUpDownloaded();
    api.withdrawArticle("a-1002");

    await startDownload(runtime);

    expect(await runtime.articles.readArticle("a-1002")).toBeNull();
  });

  it("keeps all 60 when it is cut at page 2 under an old pinned article", async () => {
    const { api, runtime } = await setUpDownloaded();
    const idsBefore = listNewsIds(runtime);
    const oldTime = new Date(START_TIME - 30 * DAY_MS).toISOString();
    // The server sorts by the first reading of the time, and sends the later one.
    let readCount = 0;
    Object.defineProperty(api.publishArticle(), "publishedAt", {
      get: () => (readCount++ ? oldTime : new Date().toISOString()),
    });
    api.setFault({ type: "refusal", skipCount: 1 }, "articles");

    await startDownload(runtime);

    expect(listNewsIds(runtime)).toEqual(idsBefore);
  });

  it("keeps the older articles while the new ones fail", async () => {
    const { api, runtime } = await setUpDownloaded();
    api.publishArticle();
    api.setFault({ type: "status", status: 500 }, "article");

    await startDownload(runtime);

    expect(listNewsIds(runtime)).toHaveLength(60);
  });
});

describe("an interrupted download", () => {
  /** Three pages of headlines and the first page of bodies arrive. */
  async function setUpInterrupted() {
    const phone = await setUp();
    phone.runtime.interfaceState.setState({ hasShownHeadlines: true });
    phone.api.setFault({ type: "refusal", skipCount: 4 });
    await startDownload(phone.runtime);
    phone.api.clearFaults();
    phone.api.requests.length = 0;
    return phone;
  }

  it("is known as 20 of 60 after a restart", async () => {
    const { app } = await setUpInterrupted();

    const { offlineDownload } = await startRuntime(app);

    expect(offlineDownload.record.getState().progress).toEqual({
      storedCount: 20,
      totalCount: 60,
    });
  });

  it("fetches no stored body again after 9 new articles", async () => {
    const { api, runtime } = await setUpInterrupted();
    const storedIds = listNewsIds(runtime);
    for (let count = 0; count < 9; count++) api.publishArticle();

    await startDownload(runtime);

    expect(getStatus(runtime)).toBe("completed");
    expect(
      listBodyRequests(api).filter(
        (id) => id === "page" || storedIds.includes(id),
      ),
    ).toEqual([]);
  });

  it("continues on reconnection", async () => {
    const { app, runtime } = await setUpInterrupted();
    await app.setIsOnline(false);

    await app.setIsOnline(true);

    await waitFor(() => expect(listNewsIds(runtime)).toHaveLength(60));
  });
});

describe("a slow or failing server", () => {
  it("completes 500-word articles at 20 kbit/s with 2.5 s of latency", async () => {
    const { api, runtime } = await setUp();
    const words = api.content.articles.flatMap(({ bodyHtml }) =>
      bodyHtml.replace(/<.*?>/g, " ").split(/\s+/),
    );
    api.content.articles.forEach((article, articleIndex) => {
      article.bodyHtml = Array.from(
        { length: 500 },
        (_, index) =>
          words[((articleIndex * 500 + index) * 7919) % words.length],
      ).join(" ");
    });
    api.setBandwidthLimit({ bitsPerSecond: 20_000, latencyMs: 2500 });

    await fastForward(startDownload(runtime));

    expect(getStatus(runtime)).toBe("completed");
    expect(listBodyRequests(api).filter((id) => id === "page")).toHaveLength(3);
  });

  it("falls back to single articles when a page of bodies times out", async () => {
    const { api, runtime } = await setUp();
    api.setFault({ type: "hang", skipCount: 3, requestCount: 1 }, "articles");
    const download = startDownload(runtime);
    await waitFor(() => expect(listBodyRequests(api)).toEqual(["page"]));

    jest.advanceTimersByTime(MINUTE_MS);
    await download;

    expect(listNewsIds(runtime)).toHaveLength(60);
  });

  it("keeps what arrived before the connection dropped", async () => {
    const { api, runtime } = await setUp();
    api.setSpecOnly(true);
    api.setFault({ type: "refusal", skipCount: 29 }, "article");

    await startDownload(runtime);

    expect(listNewsIds(runtime)).toHaveLength(29);
  });

  it("downloads the other articles when the server fails on one", async () => {
    const { api, runtime } = await setUp();
    api.setSpecOnly(true);
    api.setFault({ type: "status", status: 500, requestCount: 1 }, "article");

    await startDownload(runtime);

    expect(listNewsIds(runtime)).toHaveLength(59);
  });

  it("stops when the server asks for fewer requests", async () => {
    const { api, runtime } = await setUp();
    api.setFault({ type: "status", status: 429, skipCount: 3 });

    await startDownload(runtime);

    expect(api.requests).toHaveLength(4);
  });
});

describe("automatic updates", () => {
  /** A later launch, with one new article, that has not shown its headlines. */
  async function relaunch(app, elapsedMs) {
    jest.setSystemTime(Date.now() + elapsedMs);
    const { id } = app.api.publishArticle();
    return { runtime: await startRuntime(app), articleId: id };
  }

  function showHeadlines({ interfaceState }) {
    interfaceState.setState({ hasShownHeadlines: true });
  }

  async function expectStored({ articles }, articleId) {
    await waitFor(async () =>
      expect(await articles.readArticle(articleId)).not.toBeNull(),
    );
  }

  /** An update begins with a request for the headlines, in the same tick. */
  function expectNoUpdate({ queryClient }) {
    expect(queryClient.isFetching()).toBe(0);
  }

  it("fetch the new article on a launch three days later", async () => {
    const { app } = await setUpDownloaded();
    const { runtime, articleId } = await relaunch(app, 3 * DAY_MS);

    showHeadlines(runtime);

    await expectStored(runtime, articleId);
  });

  it("run on a return to the app", async () => {
    const { api, runtime } = await setUpDownloaded();
    showHeadlines(runtime);
    const { id } = api.publishArticle();

    await resumeAt(Date.now() + HOUR_MS);

    await expectStored(runtime, id);
  });

  it("run when the link recovers without a word from the network monitor", async () => {
    const { app } = await setUpDownloaded();
    const { runtime, articleId } = await relaunch(app, DAY_MS);
    app.link.isUp = false;
    showHeadlines(runtime);
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

    app.link.isUp = true;
    await runtime.resourceLoader.fetchResource(runtime.news.breakingResource);

    await expectStored(runtime, articleId);
  });

  it("wait for the headlines", async () => {
    const { app } = await setUpDownloaded();
    const { runtime } = await relaunch(app, DAY_MS);

    await resumeAt(Date.now());

    expect(app.api.requests).toEqual([]);
    expectNoUpdate(runtime);
  });

  it("run at most once an hour", async () => {
    const { app } = await setUpDownloaded();
    const { runtime } = await relaunch(app, 59 * MINUTE_MS);

    showHeadlines(runtime);

    expectNoUpdate(runtime);
  });

  it("wait for a first manual download", async () => {
    const { runtime } = await setUp();

    showHeadlines(runtime);

    expectNoUpdate(runtime);
  });

  it("do not run once they are switched off", async () => {
    const phone = await setUpDownloaded();
    phone.runtime.offlineDownload.setIsAutomaticUpdateEnabled(false);
    const { runtime } = await relaunch(phone.app, DAY_MS);

    showHeadlines(runtime);

    expectNoUpdate(runtime);
  });

  it("stop when the reader leaves the app", async () => {
    const { app } = await setUpDownloaded();
    const { runtime } = await relaunch(app, DAY_MS);
    app.api.setFault({ type: "hang" }, "article");
    showHeadlines(runtime);
    await waitFor(() => expect(listBodyRequests(app.api)).toHaveLength(1));

    await setAppState("background");

    await waitFor(() => expect(getStatus(runtime)).toBe("idle"));
  });
});

import { DAY_MS, MINUTE_MS } from "@/lib/durations";

import { listRequests } from "../../../../tests/support/api-requests";
import { START_TIME } from "../../../../tests/support/render-app";
import { buildStoredArticles } from "../../../../tests/support/stored-articles";
import { startDownload } from "../start-download";
import {
  listBodyRequests,
  listDownloaded,
  listNewsIds,
  setUp,
  setUpDownloaded,
  sumResponseBytes,
} from "./set-up-download";

function correctArticle(api, articleId, changes) {
  Object.assign(
    api.content.articles.find(({ id }) => id === articleId),
    changes,
  );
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
    for (const feature in runtime.availableFeatures)
      runtime.availableFeatures[feature] = false;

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

    expect(sumResponseBytes(api)).toBeLessThan(150_000);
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

  it("does not request a service whose response is fresh", async () => {
    const { api, runtime } = await setUpDownloaded();

    await startDownload(runtime);

    expect(listRequests(api, "/writers")).toEqual([]);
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

describe("an update of an article that is only saved", () => {
  /** The saved column is the 11th, so the download does not hold it. */
  async function setUpSaved() {
    const phone = await setUp();
    const { id } = phone.api.publishArticle({ section: "opinion" });
    jest.setSystemTime(Date.now() + MINUTE_MS);
    for (let count = 0; count < 10; count++)
      phone.api.publishArticle({ section: "opinion" });
    const { articles, news, resourceLoader } = phone.runtime;
    await articles.save(
      await resourceLoader.fetchResource(news.createArticleResource(id)),
    );
    return { ...phone, id };
  }

  it("keeps its correction", async () => {
    const { api, id, runtime } = await setUpSaved();
    correctArticle(api, id, { title: "عنوان مصحّح" });

    await startDownload(runtime);

    expect((await runtime.articles.readArticle(id)).value.title).toBe(
      "عنوان مصحّح",
    );
  });

  it("learns of its withdrawal", async () => {
    const { api, id, runtime } = await setUpSaved();
    api.withdrawArticle(id);

    await startDownload(runtime);

    expect(runtime.articles.withdrawals.getState().has(id)).toBe(true);
  });

  it("asks about its withdrawal only once", async () => {
    const { api, id, runtime } = await setUpSaved();
    api.withdrawArticle(id);
    await startDownload(runtime);
    api.requests.length = 0;

    await startDownload(runtime);

    expect(listRequests(api, `/articles/${id}`)).toHaveLength(0);
  });
});

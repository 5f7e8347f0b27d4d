import { once } from "node:events";
import { createServer } from "node:http";

import { screen, waitFor } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "@/lib/durations";
import { createOpenedArticleResource } from "@/stores/articles/open-article";
import { startDownload } from "@/stores/offline-download/start-download";

import {
  getListedIds,
  LEAD_TITLE,
  scrollToListEnd,
  tapLabel,
} from "../support/reader-actions";
import { setUpApp } from "../support/render-app";
import { startRuntime } from "../support/start-runtime";

const LEAD = { articleId: "a-1001" };
const LEAD_BODY = /^افتُتح صباح اليوم/;
const WITHDRAWN_TITLE = "لم يعد هذا الخبر متاحًا";
const RETRY = "إعادة المحاولة";

/** A phone on which an earlier launch ran prepare, five minutes ago. */
async function setUpPhone(prepare) {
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

function loadList({ news, resourceLoader }, filter = {}) {
  return resourceLoader.fetchResource(news.createArticleListResource(filter));
}

function readArticle(runtime, articleId) {
  return runtime.resourceLoader.fetchResource(
    createOpenedArticleResource(runtime, articleId),
  );
}

async function launchOffline(app, ...route) {
  await app.setIsOnline(false);
  await app.launchScreen(...route);
}

function expectRowCount(count) {
  return waitFor(() => expect(getListedIds()).toHaveLength(count));
}

function correctLead(api, changes) {
  Object.assign(api.content.articles[0], changes);
}

describe("a list offline", () => {
  it("keeps its 20 headlines after a download was cut at 2 articles", async () => {
    const app = await setUpPhone(async (runtime, api) => {
      await loadList(runtime);
      api.setSpecOnly(true);
      api.setFault({ type: "refusal", skipCount: 2 }, "article");
      await startDownload(runtime);
    });

    await launchOffline(app, "Home");

    await screen.findByText(/^غير متصل/);
    await expectRowCount(20);
  });

  it("keeps a state's rows that the download lacks", async () => {
    const app = await setUpPhone(async (runtime) => {
      await loadList(runtime, { stateCode: "KH" });
      await startDownload(runtime);
    });

    await launchOffline(app, "RegionArticles", { kind: "state", code: "KH" });

    await screen.findByText(/^غير متصل/);
    await expectRowCount(13);
  });

  it("lists the whole download under a newer cached page", async () => {
    const app = await setUpPhone(async (runtime, api) => {
      await startDownload(runtime);
      api.publishArticle();
      await loadList(runtime);
    });

    await launchOffline(app, "Home");

    await expectRowCount(61);
  });

  it("lists an article that was read beyond page 1", async () => {
    const app = await setUpPhone(async (runtime) => {
      await loadList(runtime);
      await readArticle(runtime, "a-1025");
    });

    await launchOffline(app, "Home");

    await waitFor(() => expect(getListedIds().at(20)).toBe("a-1025"));
  });

  it("lists a saved article in a section that was never visited", async () => {
    const app = await setUpPhone(async (runtime) => {
      await runtime.articles.save(await readArticle(runtime, "a-1002"));
      await runtime.articles.release("opened");
    });

    await launchOffline(app, "SectionArticles", { section: "sports" });

    await waitFor(() => expect(getListedIds()).toEqual(["a-1002"]));
  });

  it("does not call the stored articles the end of the list", async () => {
    const app = await setUpPhone((runtime) => readArticle(runtime, "a-1002"));

    await launchOffline(app, "SectionArticles", { section: "sports" });

    expect(await screen.findByText(/^تعذّر تحميل المزيد/)).toBeOnTheScreen();
  });

  it("keeps its stored rows when the connection returns", async () => {
    const app = await setUpPhone(async (runtime) => {
      await startDownload(runtime);
      await loadList(runtime);
    });
    await launchOffline(app, "Home");
    await expectRowCount(60);

    await app.setIsOnline(true);

    await waitFor(() => expect(screen.queryByText(/^غير متصل/)).toBeNull());
    expect(getListedIds()).toHaveLength(60);
  });
});

it("has the new headlines readable after a launch in signal three days later", async () => {
  const app = await setUpPhone(startDownload);
  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  const { id } = app.api.publishArticle({ bodyHtml: "<p>متن اليوم</p>" });
  await app.launchScreen("Home");
  await waitFor(() => expect(app.storage.dump()).toContain("متن اليوم"));

  await launchOffline(app, "Article", { articleId: id });

  expect(await screen.findByText(/متن اليوم/)).toBeOnTheScreen();
});

describe("with signal but no data", () => {
  it("shows a section's stored articles while its request hangs", async () => {
    const app = await setUpPhone(startDownload);
    app.api.setFault({ type: "hang" });

    await app.launchScreen("SectionArticles", { section: "sports" });

    await screen.findByText(/^الجماهير/);
    expect(screen.queryByText(/^غير متصل/)).toBeNull();
  });

  it("shows a download that is newer than the cached page", async () => {
    const app = await setUpPhone(async (runtime, api) => {
      await loadList(runtime);
      jest.setSystemTime(Date.now() + MINUTE_MS);
      api.publishArticle({ title: "خبر أحدث" });
      await startDownload(runtime);
    });
    app.api.setFault({ type: "hang" });

    await app.launchScreen("Home");

    await screen.findByText("خبر أحدث");
    expect(screen.queryByText(/^غير متصل/)).toBeNull();
  });

  it("continues a cached page with stored articles", async () => {
    const app = await setUpPhone(async (runtime) => {
      await startDownload(runtime);
      await loadList(runtime);
      runtime.offlineDownload.setIsAutomaticUpdateEnabled(false);
    });
    app.api.setFault({ type: "hang" });
    await app.launchScreen("Home");
    await screen.findByText(LEAD_TITLE);

    await scrollToListEnd();

    await expectRowCount(60);
    expect(screen.queryByText(/^غير متصل/)).toBeNull();
  });
});

describe("an article offline", () => {
  it("opens from the download", async () => {
    const app = await setUpPhone(startDownload);

    await launchOffline(app, "Article", LEAD);

    expect(await screen.findByText(LEAD_BODY)).toBeOnTheScreen();
  });

  it("has the correction that was read online before the cache was cleared", async () => {
    const app = await setUpPhone(async (runtime, api) => {
      await startDownload(runtime);
      correctLead(api, { bodyHtml: "<p>النص المصحّح</p>" });
      await readArticle(runtime, LEAD.articleId);
      await runtime.articles.release("opened");
    });

    await launchOffline(app, "Article", LEAD);

    expect(await screen.findByText(/النص المصحّح/)).toBeOnTheScreen();
  });

  it("is found in Search by its corrected text", async () => {
    const app = await setUpPhone(async (runtime, api) => {
      await startDownload(runtime);
      correctLead(api, { title: "عنوان جديد", bodyHtml: "<p>استدراك</p>" });
      await startDownload(runtime);
    });

    await launchOffline(app, "Search", { query: "استدراك" });

    expect(await screen.findByLabelText(/^عنوان جديد/)).toBeOnTheScreen();
  });

  it("shows its known excerpt when it is not stored", async () => {
    const app = await setUpPhone(loadList);
    await launchOffline(app, "Home");

    await tapLabel(LEAD_TITLE);

    expect(
      await screen.findByText(app.api.content.articles[0].excerpt),
    ).toBeOnTheScreen();
  });

  it("shows the headline of a breaking item that no list holds", async () => {
    const app = await setUpPhone(({ news, resourceLoader }) =>
      resourceLoader.fetchResource(news.breakingResource),
    );
    await app.setIsOnline(false);
    await app.launch();

    await tapLabel(/^عاجل: /);

    expect(
      await screen.findByRole("heading", { name: /عودة الكهرباء/ }),
    ).toBeOnTheScreen();
  });
});

describe("a withdrawn article", () => {
  async function setUpWithdrawn(isSaved) {
    return setUpPhone(async (runtime, api) => {
      await loadList(runtime);
      const copy = await readArticle(runtime, LEAD.articleId);
      if (isSaved) await runtime.articles.save(copy);
      api.withdrawArticle(LEAD.articleId);
    });
  }

  it("leaves the cached list once it has been opened", async () => {
    const app = await setUpWithdrawn(false);
    await app.launchScreen("Article", LEAD);
    await screen.findByText(WITHDRAWN_TITLE);

    await launchOffline(app, "Home");

    await screen.findByText(/^غير متصل/);
    expect(getListedIds()).not.toContain(LEAD.articleId);
  });

  it("keeps the notice on its saved copy offline", async () => {
    const app = await setUpWithdrawn(true);
    await app.launchScreen("Article", LEAD);
    await screen.findByText(/هذه نسختك المحفوظة/);

    await launchOffline(app, "Article", LEAD);

    expect(await screen.findByText(/هذه نسختك المحفوظة/)).toBeOnTheScreen();
  });
});

describe("a 404 that is no withdrawal", () => {
  const host = createServer((_, response) => {
    response.writeHead(404, {
      "Content-Type": "text/html",
      Connection: "close",
    });
    response.end("<!doctype html><title>Not Found</title>");
  });
  beforeAll(() => once(host.listen(0, "127.0.0.1"), "listening"));
  afterAll(() => void host.close());

  it("from the host's own HTML page leaves the stored copy", async () => {
    const app = await setUpPhone((runtime) => readArticle(runtime, "a-1001"));
    app.sources.contentApiUrl = `http://127.0.0.1:${host.address().port}`;

    await app.launchScreen("Article", LEAD);

    await screen.findByText(/^تعذّر التحديث/);
    expect(screen.getByText(LEAD_BODY)).toBeOnTheScreen();
  });

  it("for a push that arrived before its article offers Retry", async () => {
    const app = await setUpApp();
    await app.launchScreen("Article", { articleId: "a-early" });
    await screen.findByLabelText(RETRY);
    app.api.publishArticle({ id: "a-early", title: "خبر وصل متأخرًا" });

    await tapLabel(RETRY);

    expect(await screen.findByText("خبر وصل متأخرًا")).toBeOnTheScreen();
  });
});

describe("clearing the cache after a download", () => {
  it.each([
    ["Currency", "ريال سعودي"],
    ["Weather", "بقية الولايات"],
    ["ControlMap", "الطرف أ"],
  ])("keeps %s readable offline", async (screenName, text) => {
    const app = await setUpPhone(startDownload);
    await launchOffline(app, "Settings");
    await tapLabel(/^مسح الذاكرة المؤقتة/);
    await screen.findByText(/^مُسحت/);

    await app.launchScreen(screenName);

    expect(await screen.findAllByText(text)).not.toHaveLength(0);
  });
});

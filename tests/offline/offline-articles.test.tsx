import { once } from "node:events";
import { createServer } from "node:http";

import { screen, waitFor } from "@testing-library/react-native";

import { DAY_MS } from "@/lib/durations";
import { startDownload } from "@/stores/offline-download/start-download";

import { getListedIds, LEAD_TITLE, tapLabel } from "../support/reader-actions";
import { setUpApp } from "../support/render-app";
import {
  correctLead,
  launchOffline,
  loadList,
  readArticle,
  setUpPhone,
} from "./set-up-phone";

const LEAD = { articleId: "a-1001" };
const LEAD_BODY = /^افتُتح صباح اليوم/;
const WITHDRAWN_TITLE = "لم يعد هذا الخبر متاحًا";
const RETRY = "إعادة المحاولة";

it("has the new headlines readable after a launch in signal three days later", async () => {
  const app = await setUpPhone(startDownload);
  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  const { id } = app.api.publishArticle({ bodyHtml: "<p>متن اليوم</p>" });
  await app.launchScreen("Home");
  await waitFor(() => expect(app.storage.dump()).toContain("متن اليوم"));

  await launchOffline(app, "Article", { articleId: id });

  expect(await screen.findByText(/متن اليوم/)).toBeOnTheScreen();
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

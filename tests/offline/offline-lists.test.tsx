import { screen, waitFor } from "@testing-library/react-native";

import { createWordPressNews } from "@/api/wordpress/wordpress-news";
import { MINUTE_MS, SECOND_MS } from "@/lib/durations";
import { listKnownSummaries } from "@/stores/articles/known-summaries";
import { startDownload } from "@/stores/offline-download/start-download";

import {
  getListedIds,
  LEAD_TITLE,
  scrollToListEnd,
} from "../support/reader-actions";
import { advanceTime } from "../support/render-app";
import { startRuntime } from "../support/start-runtime";
import {
  correctLead,
  launchOffline,
  loadList,
  readArticle,
  setUpPhone,
} from "./set-up-phone";

function expectRowCount(count) {
  return waitFor(() => expect(getListedIds()).toHaveLength(count));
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

  it("shows no error while the saved articles are being read", async () => {
    const app = await setUpPhone((runtime) => readArticle(runtime, "a-1001"));
    // Only the scope that includes the saved articles lists the keys.
    app.storage.getAllKeys = jest.fn(() => new Promise(() => undefined));

    await launchOffline(app, "SectionArticles", { section: "sports" });

    await waitFor(() => expect(app.storage.getAllKeys).toHaveBeenCalled());
    await advanceTime(SECOND_MS);
    expect(screen.queryByText(/^لا يوجد اتصال/)).toBeNull();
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

it("shows the corrected headline of an article that was read after the list", async () => {
  const app = await setUpPhone(async (runtime, api) => {
    await loadList(runtime);
    jest.setSystemTime(Date.now() + MINUTE_MS);
    correctLead(api, { title: "عنوان مصحّح" });
    await readArticle(runtime, "a-1001");
  });
  app.api.setFault({ type: "hang" });

  await app.launchScreen("Home");

  await screen.findByText("عنوان مصحّح");
  expect(screen.queryByText(/^غير متصل/)).toBeNull();
});

it("replaces the stored rows with page 1 once the server answers", async () => {
  const app = await setUpPhone((runtime) => readArticle(runtime, "a-1025"));
  app.api.setFault({ type: "hang" });
  await app.launchScreen("Home");
  await expectRowCount(1);

  app.api.clearFaults();

  await expectRowCount(20);
});

it("knows no headline from the cached lists of a former source", async () => {
  const app = await setUpPhone((runtime) => loadList(runtime));
  app.sources.news = createWordPressNews("https://paper.example", {});

  expect(await listKnownSummaries(await startRuntime(app))).toEqual([]);
});

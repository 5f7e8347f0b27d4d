import { screen } from "@testing-library/react-native";

import {
  findListedTitles,
  openArticle,
  tap,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { renderScreen, START_TIME } from "../../../../tests/support/render-app";
import { buildStoredArticles } from "../../../../tests/support/stored-articles";
import { openSearch, submitQuery } from "./search-actions";

describe("the search on the phone", () => {
  const OFFLINE_TITLE = "البحث في الأرشيف يحتاج إلى اتصال";

  /** A stored record, as a [key, entry] pair. */
  function buildRecord(namespace, id, overrides) {
    const value = {
      id,
      title: `خبر ${id}`,
      section: "society",
      publishedAt: "2027-01-09T10:00:00Z",
      canonicalUrl: `https://news.example/${id}`,
      bodyHtml: "<p>نص الخبر</p>",
      ...overrides,
    };
    const entry = { value, fetchedAt: START_TIME, usedAt: START_TIME };
    return [`${namespace}/${id}`, entry];
  }

  const RECORDS = Object.fromEntries([
    buildRecord("opened-articles", "1", {
      title: "زرافة مقروءة",
      publishedAt: "2027-01-07T10:00:00Z",
    }),
    buildRecord("downloaded-articles", "2", {
      title: "زرافة منزّلة",
      section: "sports",
    }),
    buildRecord("saved-articles", "3", {
      title: "خبر محفوظ",
      publishedAt: "2027-01-08T10:00:00Z",
      bodyHtml: "<p>شوهدت <strong>زَرافه</strong> في الدندر</p>",
    }),
    buildRecord("saved-articles", "4", { title: "خبر آخر" }),
  ]);

  function openOfflineSearch(records = RECORDS) {
    return openSearch({
      isOnline: false,
      storedRecords: records,
    });
  }

  it("says that the archive needs a connection before the reader types", async () => {
    await openOfflineSearch();

    expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  it("lists opened, downloaded and saved matches as the phone's, newest first", async () => {
    await openOfflineSearch();

    await submitQuery("زرافة");

    await screen.findByText("3 نتائج");
    expect(screen.getByText("نتائج من هاتفك")).toBeOnTheScreen();
    expect(await findListedTitles("stored-results")).toEqual([
      "زرافة منزّلة",
      "خبر محفوظ",
      "زرافة مقروءة",
    ]);
  });

  it("shows the matching passage of the body", async () => {
    await openOfflineSearch();

    await submitQuery("الدندر");

    expect(await screen.findByText("شوهدت زَرافه في الدندر")).toBeOnTheScreen();
  });

  it("does not match markup", async () => {
    await openOfflineSearch();

    await submitQuery("strong");

    expect(
      await screen.findByText("لا توجد نتائج على هاتفك"),
    ).toBeOnTheScreen();
  });

  it("applies the section filter", async () => {
    await openOfflineSearch();
    await submitQuery("زرافة");

    await tap("tab", "رياضة");

    await screen.findByText("نتيجة واحدة");
    expect(await findListedTitles("stored-results")).toEqual(["زرافة منزّلة"]);
  });

  it("opens a match", async () => {
    await openOfflineSearch();
    await submitQuery("الدندر");

    await openArticle(/^خبر محفوظ/);

    expect(
      screen.getByRole("heading", { name: "خبر محفوظ" }),
    ).toBeOnTheScreen();
  });

  it("searches the phone when the request gets no connection", async () => {
    const { api } = await openSearch({
      storedRecords: RECORDS,
    });
    api.setFault({ type: "refusal" }, "search");

    await submitQuery("زرافة");

    expect(await screen.findByText("3 نتائج")).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  });

  it("searches the phone when the server fails", async () => {
    const { api } = await openSearch({ storedRecords: RECORDS });
    api.setFault({ type: "status", status: 503 }, "search");

    await submitQuery("زرافة");

    expect(await screen.findByText("3 نتائج")).toBeOnTheScreen();
    expect(screen.getByText("تعذّر البحث في الأرشيف")).toBeOnTheScreen();
  });

  it("lists its matches while the request is pending", async () => {
    const { api } = await openSearch({ storedRecords: RECORDS });
    api.setFault({ type: "hang" }, "search");

    await submitQuery("الدندر");

    expect(await findListedTitles("stored-results")).toEqual(["خبر محفوظ"]);
    expect(screen.getByText("جارٍ البحث في الأرشيف")).toBeOnTheScreen();
  });

  it.each(["الدندر؟", "زرافة، الدندر", "(الدندر)", "زرافة من الدندر"])(
    "ignores the punctuation and stop words of %s",
    async (query) => {
      await openOfflineSearch();

      await submitQuery(query);

      expect(await findListedTitles("stored-results")).toEqual(["خبر محفوظ"]);
    },
  );

  it("finds a headline of a cached list", async () => {
    const app = await renderScreen("Opinion");
    await findListedTitles();
    await app.setIsOnline(false);

    await app.launchScreen("Search", { query: "تحويلات المغتربين" });

    expect(await findListedTitles("stored-results")).toEqual([
      expect.stringMatching(/^تحويلات المغتربين/),
    ]);
  });

  it("shows the archive's results on reconnecting", async () => {
    const app = await openOfflineSearch();
    app.api.publishArticle({ title: "زرافة في الأرشيف" });
    await submitQuery("زرافة");
    await screen.findByText("3 نتائج");

    await app.setIsOnline(true);

    expect(await findListedTitles()).toEqual(["زرافة في الأرشيف"]);
  });

  it("does not read the stored articles again for the next query", async () => {
    const { storage } = await openOfflineSearch(
      buildStoredArticles("saved-articles", 30),
    );
    await submitQuery("29");
    await screen.findByText("نتيجة واحدة");
    const getItem = jest.spyOn(storage, "getItem");

    await tapLabel("مسح النص");
    await submitQuery("نص مخزن");

    await screen.findByText("30 نتيجة");
    expect(getItem).not.toHaveBeenCalled();
  });
});

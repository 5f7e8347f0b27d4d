import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listRequests } from "../../../../tests/support/api-requests";
import {
  findListedTitles,
  getListedIds,
  openArticle,
  scrollToListEnd,
  tap,
  tapLabel,
  typeText,
} from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  renderScreen,
  START_TIME,
} from "../../../../tests/support/render-app";
import { buildStoredArticles } from "../../../../tests/support/stored-articles";

const FIELD_LABEL = "ابحث في الأخبار";
const SESAME_TITLE = /^السمسم ينعش/;

function openSearch(options) {
  return renderScreen("Search", options);
}

function typeQuery(text) {
  return typeText(FIELD_LABEL, text);
}

async function submitQuery(text) {
  await typeQuery(text);
  await act(async () =>
    fireEvent(screen.getByLabelText(FIELD_LABEL), "submitEditing"),
  );
}

function listSentQueries(api) {
  return listRequests(api, "/search").map(({ query }) => query.q);
}

describe("the query", () => {
  it("is not sent while it has one character", async () => {
    const { api } = await openSearch();

    await submitQuery("س");
    await advanceTime(1000);

    expect(screen.getByText(/اكتب حرفين على الأقل/)).toBeOnTheScreen();
    expect(listSentQueries(api)).toEqual([]);
  });

  it("is sent once for keys typed less than 300 ms apart", async () => {
    const { api } = await openSearch();

    for (const text of ["الس", "السم", "السمسم"]) {
      await typeQuery(text);
      await advanceTime(150);
    }
    await screen.findByLabelText(SESAME_TITLE);

    expect(listSentQueries(api)).toEqual(["السمسم"]);
  });

  it("is refused, and kept in the field, above 200 characters", async () => {
    const { api } = await openSearch();
    const text = "س".repeat(201);

    await submitQuery(text);

    expect(screen.getByText(/أطول من 200 حرف/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(text);
    expect(listSentQueries(api)).toEqual([]);
  });

  it("reaches the server with URL syntax as text", async () => {
    const { api } = await openSearch();

    await submitQuery("a&section=sports #1 50% c++ [x] (y)");
    await screen.findByText("لا توجد نتائج");

    expect(listRequests(api, "/search")[0].query).toEqual({
      q: "a&section=sports #1 50% c++ [x] (y)",
    });
  });

  it("comes from the route, as an article's tag sends it", async () => {
    const { api } = await openSearch({ params: { query: "السمسم" } });

    await screen.findByLabelText(SESAME_TITLE);

    expect(listSentQueries(api)).toEqual(["السمسم"]);
  });

  it("is sent again on each submit", async () => {
    const { api } = await openSearch();
    await submitQuery("زرافة");
    await screen.findByText("لا توجد نتائج");
    api.publishArticle({ title: "زرافة في الدندر" });

    await submitQuery("زرافة");

    expect(await findListedTitles()).toEqual(["زرافة في الدندر"]);
  });

  it.each([
    [30, 1],
    [61, 2],
  ])("after %i s in an article has been sent %i times", async (sec, count) => {
    const { api } = await openSearch();
    await submitQuery("السمسم");
    await openArticle(SESAME_TITLE);
    await advanceTime(sec * 1000);

    await tapLabel("رجوع");
    await advanceTime(1000);

    await findListedTitles();
    await waitFor(() => expect(listSentQueries(api)).toHaveLength(count));
  });

  it("loses its section filter when the field is cleared", async () => {
    await openSearch();
    await submitQuery("جسر");
    await tap("tab", "رياضة");

    await tapLabel("مسح النص");
    await submitQuery("السمسم");

    expect(screen.getByRole("tab", { name: "الكل" })).toBeSelected();
  });
});

describe("the results", () => {
  it("highlight a match that is spelled differently", async () => {
    await openSearch();

    await typeQuery("الاقتصاد");

    const [match] = await screen.findAllByText("الإقتصاد");
    expect(match).toHaveStyle({ backgroundColor: "#FBEDC8" });
  });

  it("show the excerpt when the server sends no snippet", async () => {
    const { api } = await openSearch();
    api.setSpecOnly(true);

    await submitQuery("السمسم");

    expect(await screen.findByText(/^الوارد إلى سوق/)).toBeOnTheScreen();
  });

  it("are not replaced by a slow earlier response", async () => {
    const { api } = await openSearch();
    api.setFault({ type: "hang", requestCount: 1 }, "search");
    await submitQuery("جسر");
    await waitFor(() => expect(listSentQueries(api)).toEqual(["جسر"]));
    await submitQuery("السمسم");
    const expectedTitles = await findListedTitles();

    api.clearFaults();
    await advanceTime(1000);

    expect(expectedTitles[0]).toMatch(SESAME_TITLE);
    expect(await findListedTitles()).toEqual(expectedTitles);
  });

  it("are limited to the selected section", async () => {
    const { api } = await openSearch();
    api.publishArticle({ title: "زرافة في الملعب", section: "sports" });
    api.publishArticle({ title: "زرافة في السوق", section: "economy" });
    await submitQuery("زرافة");

    await tap("tab", "رياضة");

    expect(await findListedTitles()).toEqual(["زرافة في الملعب"]);
  });

  it("load the next page at the end of the list", async () => {
    const { api } = await openSearch();
    for (let number = 1; number <= 21; number++)
      api.publishArticle({ title: `زرافة ${number}` });
    await submitQuery("زرافة");
    await findListedTitles();

    await scrollToListEnd();

    expect(await screen.findByLabelText(/^زرافة 1؛/)).toBeOnTheScreen();
  });

  it("keep their pages and their list over a network drop", async () => {
    const app = await openSearch();
    for (let number = 1; number <= 21; number++)
      app.api.publishArticle({ title: `زرافة ${number}` });
    await submitQuery("زرافة");
    await findListedTitles();
    await scrollToListEnd();
    await screen.findByText("وصلت إلى نهاية القائمة");
    const list = screen.getByTestId("paged-list");

    await app.setIsOnline(false);
    await app.setIsOnline(true);

    await waitFor(() => expect(screen.queryByText(/غير متصل/)).toBeNull());
    expect(screen.getByTestId("paged-list") === list).toBe(true);
    expect(getListedIds()).toHaveLength(21);
  });

  it("lose an article that was found withdrawn", async () => {
    const { api } = await openSearch();
    const { id } = api.publishArticle({ title: "زرافة في الدندر" });
    await submitQuery("زرافة");
    await findListedTitles();
    api.withdrawArticle(id);
    await tapLabel(/^زرافة في الدندر/);
    await screen.findAllByText(/سحب|سُحب/);

    await tapLabel("رجوع");

    expect(await screen.findByText("لا توجد نتائج")).toBeOnTheScreen();
  });

  it("leave the query out of storage and the log", async () => {
    const { api, storage } = await openSearch();
    api.publishArticle({ title: "زرافة" });
    api.setFault({ type: "one-malformed" }, "search");

    await typeQuery("زرافة");
    await findListedTitles();

    await waitFor(() => expect(storage.dump()).toContain("record_dropped"));
    expect(storage.dump()).not.toContain("زرافة");
    expect(storage.dump()).not.toContain(encodeURIComponent("زرافة"));
  });
});

describe("without results, Search suggests", () => {
  it("removing the section filter", async () => {
    await openSearch();
    await submitQuery("السمسم");
    await tap("tab", "رياضة");

    await tapLabel("ابحث في كل الأقسام");

    expect((await findListedTitles())[0]).toMatch(SESAME_TITLE);
  });

  it("a single word of the query", async () => {
    await openSearch();
    await submitQuery("زرافة السمسم");

    await tapLabel("السمسم");

    expect((await findListedTitles())[0]).toMatch(SESAME_TITLE);
  });

  it("a section", async () => {
    await openSearch();
    await submitQuery("زرافة");
    await screen.findByText("لا توجد نتائج");

    await tap("button", "صحة");

    expect(await screen.findByText(/^مستشفى كسلا/)).toBeOnTheScreen();
  });
});

function storeRecentQueries(queries) {
  const searches = queries.map((query) => ({ query, at: "2027-01-09" }));
  return { storedRecords: { "recent-searches": { searches } } };
}

function listRecentQueries() {
  return screen
    .queryAllByLabelText(/^إزالة من سجل البحث/)
    .map(({ props }) => props.accessibilityLabel.split(": ")[1]);
}

describe("recent queries", () => {
  it("include a submitted query after a restart", async () => {
    const app = await openSearch();
    await submitQuery("السمسم");

    await app.launchScreen("Search");

    expect(listRecentQueries()).toEqual(["السمسم"]);
  });

  it("include a query whose result was opened", async () => {
    await openSearch();
    await typeQuery("السمسم");
    await openArticle(SESAME_TITLE);

    await tapLabel("رجوع");
    await tapLabel("مسح النص");

    expect(listRecentQueries()).toEqual(["السمسم"]);
  });

  it("hold one spelling of a query, at the top", async () => {
    await openSearch(storeRecentQueries(["كسلا", "الإقتصاد"]));

    await submitQuery("الاقتصاد");
    await tapLabel("مسح النص");

    expect(listRecentQueries()).toEqual(["الاقتصاد", "كسلا"]);
  });

  it("drop the oldest of 11", async () => {
    const queries = Array.from({ length: 10 }, (_, index) => `خبر ${index}`);
    await openSearch(storeRecentQueries(queries));

    await submitQuery("كسلا");
    await tapLabel("مسح النص");

    expect(listRecentQueries()).toEqual(["كسلا", ...queries.slice(0, 9)]);
  });

  it("can be removed one at a time", async () => {
    await openSearch(storeRecentQueries(["كسلا", "نيالا"]));

    await tapLabel("إزالة من سجل البحث: كسلا");

    expect(listRecentQueries()).toEqual(["نيالا"]);
  });

  it("can be cleared", async () => {
    await openSearch(storeRecentQueries(["كسلا", "نيالا"]));

    await tapLabel("مسح السجل");

    expect(listRecentQueries()).toEqual([]);
  });

  it("run again on a tap", async () => {
    await openSearch(storeRecentQueries(["السمسم"]));

    await tapLabel("السمسم");

    expect((await findListedTitles())[0]).toMatch(SESAME_TITLE);
  });
});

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

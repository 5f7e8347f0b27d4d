import { screen, waitFor } from "@testing-library/react-native";

import { listRequests } from "../../../../tests/support/api-requests";
import {
  findListedTitles,
  getListedIds,
  openArticle,
  scrollToListEnd,
  tap,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { advanceTime } from "../../../../tests/support/render-app";
import {
  FIELD_LABEL,
  openSearch,
  SESAME_TITLE,
  submitQuery,
  typeQuery,
} from "./search-actions";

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
    // Too old for Home's first page, whose headlines are stored.
    api.publishArticle({ title: "زرافة", publishedAt: "2026-01-01T00:00:00Z" });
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

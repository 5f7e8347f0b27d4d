import { screen, waitFor } from "@testing-library/react-native";

import { listRequests } from "../../../../tests/support/api-requests";
import {
  findListedTitles,
  getListedIds,
  LEAD_TITLE,
  pullToRefresh,
  scrollTo,
  scrollToListEnd,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  renderScreen,
  resumeAt,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";
import { MINUTE_MS, renderHome } from "./home-actions";

const END_OF_LIST = "وصلت إلى نهاية القائمة";

describe("launch", () => {
  it("shows headlines on a first launch while every other call hangs", async () => {
    const app = await setUpApp();
    app.api.setFault({ type: "hang" });
    app.api.setFault({ type: "delay", delayMs: 0 }, "articles");

    await app.launch();

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
    expect(listRequests(app.api, "/articles")).toHaveLength(1);
  });

  it("shows headlines on a later launch while every call hangs", async () => {
    const app = await renderHome();
    await advanceTime(10 * MINUTE_MS);
    app.api.setFault({ type: "hang" });

    await app.launch();

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });

  it("shows a cached page that is a year old", async () => {
    const app = await renderHome();
    await app.setIsOnline(false);
    jest.setSystemTime(START_TIME + 365 * 24 * 60 * MINUTE_MS);

    await app.launchScreen("Home");

    expect(
      await screen.findByText("غير متصل – آخر تحديث 10 يناير 2027، 2:08 م"),
    ).toBeOnTheScreen();
    expect(screen.getByText(LEAD_TITLE)).toBeOnTheScreen();
  });

  it("loads the list when the phone reconnects", async () => {
    const app = await renderScreen("Home", { isOnline: false });
    await screen.findByText("لا يوجد اتصال بالإنترنت");

    await app.setIsOnline(true);

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });
});

describe("paging", () => {
  it("lists an article once when a later page repeats it", async () => {
    const { api } = await renderHome();
    const [lead] = api.content.articles;
    api.publishArticle({
      ...lead,
      publishedAt: new Date(START_TIME - 30 * 60 * MINUTE_MS).toISOString(),
    });

    for (const expectedCount of [39, 59, 72]) {
      await scrollToListEnd();
      await waitFor(() => expect(getListedIds()).toHaveLength(expectedCount));
    }

    expect(new Set(getListedIds()).size).toBe(72);
    expect(screen.getByText(END_OF_LIST)).toBeOnTheScreen();
  });

  it("ends the list when the server repeats a cursor", async () => {
    const { api } = await renderHome();
    api.setFault({ type: "repeated-cursor" }, "articles");

    await scrollToListEnd();

    expect(await screen.findByText(END_OF_LIST)).toBeOnTheScreen();
  });

  it("keeps the loaded rows when the next page fails, and retries it", async () => {
    const { api } = await renderHome();
    api.setFault({ type: "status", status: 500 }, "articles");
    await scrollToListEnd();
    await screen.findByText("تعذّر تحميل المزيد");
    expect(getListedIds()).toHaveLength(20);
    api.clearFaults();

    await tapLabel("إعادة المحاولة");

    await waitFor(() => expect(getListedIds()).toHaveLength(40));
  });

  it("loads a failed next page when the phone reconnects", async () => {
    const app = await renderHome();
    await app.setIsOnline(false);
    await scrollToListEnd();
    await screen.findByText("تعذّر تحميل المزيد");

    await app.setIsOnline(true);

    await waitFor(() => expect(getListedIds()).toHaveLength(40));
  });
});

describe("refresh", () => {
  it("requests only page 1 on a pull, and replaces the list", async () => {
    const { api } = await renderHome();
    await scrollToListEnd();
    await waitFor(() => expect(getListedIds()).toHaveLength(40));
    const { id } = api.publishArticle();
    await scrollTo("paged-list", 0, 4000);
    api.requests.length = 0;

    await pullToRefresh();

    await waitFor(() => expect(getListedIds()[0]).toBe(id));
    expect(
      listRequests(api, "/articles").map(({ query }) => query.cursor),
    ).toEqual([undefined]);
  });

  it("keeps the list when a pull fails", async () => {
    const { api } = await renderHome();
    api.setFault({ type: "status", status: 503 }, "articles");

    await pullToRefresh();

    expect(
      await screen.findByText("تعذّر التحديث – آخر تحديث 2:08 م"),
    ).toBeOnTheScreen();
    expect(getListedIds()).toHaveLength(20);
  });

  async function refreshInBackground(scrollOffset) {
    const { api } = await renderHome();
    await scrollTo("paged-list", scrollOffset, 4000);
    api.publishArticle({ title: "خبر جديد" });
    await resumeAt(START_TIME + 5 * MINUTE_MS);
  }

  it("shows fresh articles by itself when the reader has not scrolled", async () => {
    await refreshInBackground(0);

    expect(await screen.findByText("خبر جديد")).toBeOnTheScreen();
    expect(screen.queryByText("أخبار جديدة")).not.toBeOnTheScreen();
  });

  it("leaves a scrolled list in place, and offers the fresh articles", async () => {
    await refreshInBackground(100);

    await screen.findByLabelText("أخبار جديدة");

    expect((await findListedTitles())[0]).toMatch(LEAD_TITLE);
  });

  it("shows the new articles when their pill is tapped", async () => {
    await refreshInBackground(100);

    await tapLabel("أخبار جديدة");

    expect(await screen.findByText("خبر جديد")).toBeOnTheScreen();
  });
});

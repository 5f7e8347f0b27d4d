import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listRequests } from "../../../../tests/support/api-requests";
import {
  findListedTitles,
  getListedIds,
  LEAD_TITLE,
  openArticle,
  pullToRefresh,
  scrollTo,
  scrollToListEnd,
  tap,
} from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  renderApp,
  setAppState,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

const MINUTE_MS = 60_000;
const END_OF_LIST = "وصلت إلى نهاية القائمة";

async function renderHome(options) {
  const app = await renderApp(options);
  await screen.findByText(LEAD_TITLE);
  return app;
}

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

    await app.launch();

    expect(
      await screen.findByText("غير متصل – آخر تحديث 10 يناير 2027، 2:08 م"),
    ).toBeOnTheScreen();
    expect(screen.getByText(LEAD_TITLE)).toBeOnTheScreen();
  });

  it("loads the list when the phone reconnects", async () => {
    const app = await renderApp({ isOnline: false });
    await screen.findByText("لا يوجد اتصال بالإنترنت");

    await app.setIsOnline(true);

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });
});

describe("paging", () => {
  it("lists each article once, although one is published between pages", async () => {
    const { api } = await renderHome();
    api.publishArticle();

    for (const expectedCount of [40, 60, 72]) {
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
    api.setFault({ type: "status", status: 500, requestCount: 1 }, "articles");
    await scrollToListEnd();
    await screen.findByText("تعذّر تحميل المزيد");
    expect(getListedIds()).toHaveLength(20);

    await tap("button", "إعادة المحاولة");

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

  async function refreshInBackground() {
    const { api } = await renderHome();
    await setAppState("background");
    api.publishArticle({ title: "خبر جديد" });
    await advanceTime(5 * MINUTE_MS);
    await setAppState("active");
    await screen.findByRole("button", { name: "أخبار جديدة" });
  }

  it("leaves the list in place after a background refresh", async () => {
    await refreshInBackground();

    expect((await findListedTitles())[0]).toMatch(LEAD_TITLE);
  });

  it("shows the new articles when their pill is tapped", async () => {
    await refreshInBackground();

    await tap("button", "أخبار جديدة");

    expect(await screen.findByText("خبر جديد")).toBeOnTheScreen();
  });
});

describe("rows", () => {
  it("shares the headline and link on a long press", async () => {
    const app = await setUpApp();
    app.api.publishArticle({
      title: "عنوان",
      canonicalUrl: "https://mogran.example/a",
    });
    await app.launch();

    fireEvent(await screen.findByRole("link", { name: "عنوان" }), "longPress");

    expect(app.shareSheet.shareText).toHaveBeenCalledWith(
      "عنوان\nhttps://mogran.example/a",
    );
  });

  it("dims a row after its article was opened", async () => {
    await renderHome();
    await openArticle(/^الجماهير/);

    await tap("button", "رجوع");

    await screen.findByText("مقروء");
    expect(screen.getByText(/^الجماهير/)).toHaveStyle({ color: "#4D4840" });
  });

  it("marks, offline, the rows whose text is not on the phone", async () => {
    const app = await renderHome();
    await openArticle(LEAD_TITLE);
    await tap("button", "رجوع");

    await app.setIsOnline(false);

    await screen.findAllByText("يحتاج إلى اتصال");
    expect(screen.getByRole("link", { name: /^الجماهير/ })).toHaveTextContent(
      /يحتاج إلى اتصال/,
    );
    expect(
      screen.getByRole("link", { name: LEAD_TITLE }),
    ).not.toHaveTextContent(/يحتاج إلى اتصال/);
  });

  it("logs a malformed record and lists the others", async () => {
    const app = await setUpApp();
    app.api.setFault({ type: "one-malformed" }, "articles");

    await app.launch();

    await screen.findByText(LEAD_TITLE);
    expect(await app.logger.readLines()).toEqual([
      expect.stringContaining('record_dropped {"call":"/articles"'),
    ]);
  });
});

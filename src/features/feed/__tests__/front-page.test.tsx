import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  listRequests,
  waitForResponses,
} from "../../../../tests/support/api-requests";
import {
  getListCells,
  getListedIds,
  LEAD_TITLE,
  openArticle,
  scrollTo,
  scrollToListEnd,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { renderScreen, setUpApp } from "../../../../tests/support/render-app";
import { renderHome } from "./home-actions";

describe("the masthead", () => {
  it("shows today in both calendars", async () => {
    await renderHome();

    expect(
      await screen.findByText("الأحد 10 يناير · 2 شعبان 1448 هـ"),
    ).toBeOnTheScreen();
  });

  it("shows the date when no headline can load", async () => {
    await renderScreen("Home", { isOnline: false });

    expect(await screen.findByText(/2 شعبان 1448/)).toBeOnTheScreen();
  });

  it("names the state of the weather report", async () => {
    await renderHome();

    expect(await screen.findByLabelText(/^الخرطوم .31°/)).toBeOnTheScreen();
  });
});

describe("the opinion strip", () => {
  const listColumnRequests = (api) =>
    listRequests(api, "/articles").filter(
      ({ query }) => query.section === "opinion",
    );

  it("is not requested while it is far from the screen", async () => {
    const { api } = await renderHome();

    await screen.findByText(/31°/);

    expect(listColumnRequests(api)).toEqual([]);
  });

  it("lists the latest columns when the reader nears it", async () => {
    await renderHome();

    await scrollTo("paged-list", 1100, 4000);

    expect(await screen.findByText(/^ماذا نقول لأطفال/)).toBeOnTheScreen();
  });

  it("is not requested under data saver", async () => {
    const { api } = await renderHome({
      storedRecords: { settings: { isDataSaverEnabled: true } },
    });
    await scrollTo("paged-list", 1100, 4000);

    await scrollToListEnd();

    await waitFor(() => expect(getListedIds()).toHaveLength(40));
    expect(listColumnRequests(api)).toEqual([]);
  });

  it("omits a column that the reader found withdrawn", async () => {
    const { api } = await renderHome();
    await scrollTo("paged-list", 1100, 4000);
    await screen.findByText(/^ماذا نقول لأطفال/);
    api.withdrawArticle("c-101");
    await tapLabel(/^ماذا نقول لأطفال/);
    await screen.findByText("لم يعد هذا الخبر متاحًا");

    await tapLabel("رجوع");

    await screen.findByLabelText("كل المقالات");
    expect(screen.queryByText(/^ماذا نقول لأطفال/)).not.toBeOnTheScreen();
  });

  it("is absent under a section", async () => {
    const app = await setUpApp();
    for (let count = 0; count < 20; count++)
      app.api.publishArticle({ section: "sports" });
    await app.launchScreen("Home");
    await tapLabel("رياضة");
    await waitFor(() =>
      expect(listRequests(app.api, "/articles")).toHaveLength(2),
    );
    await waitForResponses(app.link);
    await screen.findByText("خبر تجريبي رقم 2020");

    await scrollToListEnd();

    expect(screen.queryByLabelText("كل المقالات")).not.toBeOnTheScreen();
  });
});

describe("rows", () => {
  it("names a row by its headline, section, region and time", async () => {
    await renderHome();

    expect(
      screen.getByLabelText(/^مستشفى كسلا.*؛ صحة، كسلا، قبل ساعتين$/),
    ).toBeOnTheScreen();
  });

  it("shows a row's region", async () => {
    await renderHome();

    expect(screen.getByText("صحة · كسلا · قبل ساعتين")).toBeOnTheScreen();
  });

  it("cuts no headline at the largest text size", async () => {
    await renderHome({ storedRecords: { settings: { textScale: 1.5 } } });

    const headlines = [LEAD_TITLE, /^الجماهير/].map((title) =>
      screen.getByText(title),
    );

    expect(headlines.map(({ props }) => props.numberOfLines)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it("puts the time under the section from 130%, beside the thumbnail", async () => {
    await renderHome({ storedRecords: { settings: { textScale: 1.3 } } });

    expect(
      screen.getByText("صحة · كسلا\nقبل ساعتين", {
        normalizer: (text) => text,
      }),
    ).toBeOnTheScreen();
  });

  it.each([
    ["pairs a past day's first cards", { textScale: 1.2 }, "pair"],
    ["pairs no cards from 130%", { textScale: 1.3 }, "row"],
    ["pairs no cards under data saver", { isDataSaverEnabled: true }, "row"],
  ])("%s", async (_, settings, expectedType) => {
    const app = await setUpApp({ storedRecords: { settings } });
    app.api.content.articles = [];
    for (let count = 0; count < 3; count++)
      app.api.publishArticle({ publishedAt: "2027-01-09T10:00:00Z" });

    await app.launchScreen("Home");
    await screen.findByText("خبر تجريبي رقم 2001");

    expect(getListCells().at(-1).type).toBe(expectedType);
  });

  it("renders no row again when the reader leaves Home and returns", async () => {
    await renderHome();
    await screen.findByText(/31°/);
    const { props } = screen.getByLabelText(/^مستشفى كسلا/);

    await tapLabel("رأي");
    await tapLabel("الرئيسية");

    // React gives an element a new props object each time it renders.
    expect(screen.getByLabelText(/^مستشفى كسلا/).props === props).toBe(true);
  });

  it("shares the headline and a readable link on a long press", async () => {
    const app = await setUpApp();
    app.api.publishArticle({
      title: "عنوان",
      canonicalUrl: "https://mogran.example/%D8%AC%D8%B3%D8%B1",
    });
    await app.launchScreen("Home");

    fireEvent(await screen.findByLabelText(/^عنوان/), "longPress");

    expect(app.shareSheet.shareText).toHaveBeenCalledWith(
      "عنوان\nhttps://mogran.example/جسر",
    );
  });

  it("dims a row after its article was opened", async () => {
    await renderHome();
    await openArticle(/^الجماهير/);

    await tapLabel("رجوع");

    await screen.findByText("مقروء");
    expect(screen.getByText(/^الجماهير/)).toHaveStyle({ color: "#4D4840" });
  });

  it("marks, offline, the rows whose text is not on the phone", async () => {
    const app = await renderHome();
    await openArticle(LEAD_TITLE);
    await tapLabel("رجوع");

    await app.setIsOnline(false);

    await screen.findAllByText("يحتاج إلى اتصال");
    expect(screen.getByLabelText(/^الجماهير/)).toHaveTextContent(
      /يحتاج إلى اتصال/,
    );
    expect(screen.getByLabelText(LEAD_TITLE)).not.toHaveTextContent(
      /يحتاج إلى اتصال/,
    );
  });

  it("logs a malformed record and lists the others", async () => {
    const app = await setUpApp();
    app.api.setFault({ type: "one-malformed" }, "articles");

    await app.launchScreen("Home");

    await screen.findByText(LEAD_TITLE);
    expect(await app.logger.readLines()).toEqual([
      expect.stringContaining('record_dropped {"call":"/articles"'),
    ]);
  });
});

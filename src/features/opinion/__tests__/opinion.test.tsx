import { screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import {
  findListedTitles,
  openArticle,
  scrollToListEnd,
  tap,
} from "../../../../tests/support/reader-actions";
import { renderApp } from "../../../../tests/support/render-app";

const FIRST_TITLE = "ماذا نقول لأطفال لم يدخلوا مدرسة منذ ثلاث سنوات؟";
const HALA = { writerId: "w-1", authorName: "هالة النور" };
const TAYEB = { writerId: "w-2", authorName: "الطيب إدريس" };

async function openOpinion(options) {
  const app = await renderApp(options);
  await tap("tab", "رأي");
  await screen.findByRole("tab", { name: HALA.authorName });
  return app;
}

async function findCard(title) {
  return within(await screen.findByRole("link", { name: title }));
}

function listTitlesBy(api, writer) {
  return api.content.articles
    .filter(({ writerId }) => writerId === writer.writerId)
    .map(({ title }) => title);
}

/** Each column is newer than all before it. */
function publishColumns(api, writer, count) {
  for (let index = 0; index < count; index++)
    api.publishArticle({ section: "opinion", ...writer });
}

function listColumnRequests(api) {
  return api.requests.filter(({ query }) => query.section === "opinion");
}

async function expectTitles(expectedTitles) {
  await screen.findByText("وصلت إلى نهاية القائمة");
  expect(await findListedTitles()).toEqual(expectedTitles);
}

describe("a column's card", () => {
  it("shows the writer, the column name and the date", async () => {
    await openOpinion();

    const card = await findCard(FIRST_TITLE);

    expect(card.getByText("هالة النور")).toBeOnTheScreen();
    expect(card.getByText("على الضفاف · قبل 6 ساعات")).toBeOnTheScreen();
  });

  it("shows the initial of a writer who has no avatar", async () => {
    await openOpinion();

    const card = await findCard(/^تحويلات المغتربين/);

    expect(card.getByText("م", { includeHiddenElements: true })).toBeTruthy();
  });

  it("shows the author's name when the writers fail to load", async () => {
    const { api } = await renderApp();
    api.setFault({ type: "status", status: 503 }, "writers");

    await tap("tab", "رأي");

    expect((await findCard(FIRST_TITLE)).getByText("هالة النور")).toBeTruthy();
  });

  it("opens Article with the writer's byline", async () => {
    await openOpinion();

    await openArticle(FIRST_TITLE);

    expect(screen.getByText(/^على الضفاف · 10 يناير/)).toBeOnTheScreen();
  });

  it("is marked as read after it was opened", async () => {
    await openOpinion();
    await openArticle(FIRST_TITLE);

    await tap("button", "رجوع");

    expect(
      await (await findCard(FIRST_TITLE)).findByText("مقروء"),
    ).toBeTruthy();
  });

  it("is marked offline when its text is not on the phone", async () => {
    const app = await openOpinion();
    const card = await findCard(FIRST_TITLE);

    await app.setIsOnline(false);

    expect(await card.findByText("يحتاج إلى اتصال")).toBeOnTheScreen();
  });

  it("has no image under data saver", async () => {
    await openOpinion({
      storedRecords: { settings: { isDataSaverEnabled: true } },
    });

    await findCard(FIRST_TITLE);

    const list = within(screen.getByTestId("paged-list"));
    expect(list.UNSAFE_queryAllByType(Image).length).toBe(0);
  });
});

describe("a writer's chip", () => {
  it("filters a complete list without another request", async () => {
    const { api } = await openOpinion();
    await findListedTitles();

    await tap("tab", HALA.authorName);

    await expectTitles(listTitlesBy(api, HALA));
    expect(listColumnRequests(api)).toHaveLength(1);
  });

  it("asks the server for the writer when the list has more pages", async () => {
    const { api } = await renderApp();
    publishColumns(api, TAYEB, 45);
    await tap("tab", "رأي");
    await findListedTitles();

    await tap("tab", HALA.authorName);

    await expectTitles(listTitlesBy(api, HALA));
    expect(listColumnRequests(api).map(({ query }) => query)).toEqual([
      { section: "opinion" },
      { section: "opinion", writerId: "w-1" },
    ]);
  });

  it("pages a spec-only server until it finds the writer", async () => {
    const { api } = await renderApp();
    api.setSpecOnly(true);
    publishColumns(api, TAYEB, 45);
    await tap("tab", "رأي");

    await tap("tab", HALA.authorName);

    await expectTitles(listTitlesBy(api, HALA));
  });

  it("scrolls on past spec-only pages that lack the writer", async () => {
    const { api } = await renderApp();
    api.setSpecOnly(true);
    publishColumns(api, TAYEB, 45);
    publishColumns(api, HALA, 20);
    await tap("tab", "رأي");
    await tap("tab", HALA.authorName);
    await findListedTitles();

    await scrollToListEnd();

    expect(await screen.findByRole("link", { name: FIRST_TITLE })).toBeTruthy();
  });

  it("says so when the list ends without a column by the writer", async () => {
    const { api } = await renderApp();
    api.setSpecOnly(true);
    api.content.writers = [{ id: "w-9", name: "سلمى", columnTitle: "جديد" }];
    publishColumns(api, TAYEB, 45);
    await tap("tab", "رأي");

    await tap("tab", "سلمى");

    expect(await screen.findByText(/منشورة بقلم سلمى/)).toBeOnTheScreen();
  });

  it("filters the cached page when offline", async () => {
    const app = await renderApp();
    publishColumns(app.api, TAYEB, 25);
    app.api.publishArticle({ title: "عمود جديد", section: "opinion", ...HALA });
    await tap("tab", "رأي");
    await screen.findByRole("tab", { name: HALA.authorName });
    await findListedTitles();
    await app.setIsOnline(false);

    await tap("tab", HALA.authorName);

    await waitFor(async () =>
      expect(await findListedTitles()).toEqual(["عمود جديد"]),
    );
  });
});

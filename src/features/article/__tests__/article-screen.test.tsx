import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Linking } from "react-native";

import {
  LEAD_TITLE,
  openArticle,
  scrollTo,
  tap,
} from "../../../../tests/support/reader-actions";
import { advanceTime, setUpApp } from "../../../../tests/support/render-app";

const WITHDRAWN_TITLE = "لم يعد هذا الخبر متاحًا";

const ARTICLE = {
  id: "test-article",
  title: "عنوان الخبر",
  section: "health",
  authorName: "كاتب تجريبي",
  canonicalUrl: "https://mogran.example/test",
  bodyHtml: "<p>الفقرة الأولى</p><p>الفقرة الثانية</p>",
};

async function launchWithArticle(overrides = {}) {
  const app = await setUpApp();
  app.api.publishArticle({ ...ARTICLE, ...overrides });
  await app.launch();
  return app;
}

async function renderArticle(overrides) {
  const app = await launchWithArticle(overrides);
  await openArticle(ARTICLE.title);
  return app;
}

it("shows the headline and author from the list while the body loads", async () => {
  const { api } = await launchWithArticle();
  api.setFault({ type: "hang" }, "article");

  await tap("link", ARTICLE.title);

  expect(
    await screen.findByRole("heading", { name: ARTICLE.title }),
  ).toBeOnTheScreen();
  expect(screen.getByText("كاتب تجريبي")).toBeOnTheScreen();
  expect(screen.getByLabelText("جارٍ التحميل")).toBeOnTheScreen();
});

it("shows the date and the reading time", async () => {
  await renderArticle({ bodyHtml: `<p>${"كلمة ".repeat(400)}</p>` });

  expect(
    screen.getByText("10 يناير 2027 · قراءة في 3 دقائق"),
  ).toBeOnTheScreen();
});

it("shares the headline and canonical link in one tap", async () => {
  const { shareSheet } = await renderArticle();

  await tap("button", "مشاركة");

  expect(shareSheet.shareText).toHaveBeenCalledWith(
    "عنوان الخبر\nhttps://mogran.example/test",
  );
});

it("shares the full text without markup", async () => {
  const { shareSheet } = await renderArticle();

  await tap("button", /^مشاركة النص كاملًا/);

  expect(shareSheet.shareText).toHaveBeenCalledWith(
    "عنوان الخبر\n\nالفقرة الأولى\n\nالفقرة الثانية\n\nhttps://mogran.example/test",
  );
});

it("opens the article on the website", async () => {
  await renderArticle();

  await tap("button", "الموقع");

  expect(openURL).toHaveBeenCalledWith("https://mogran.example/test");
});

it("enlarges the text up to 150%, and keeps that after a restart", async () => {
  const app = await renderArticle();
  await tap("button", "حجم الخط");
  for (let step = 0; step < 4; step++) await tap("button", "تكبير الخط");

  await app.launch();
  await openArticle(ARTICLE.title);

  expect(screen.getByRole("heading", { name: ARTICLE.title })).toHaveStyle({
    fontSize: 39,
  });
});

it("offers the section's latest articles when the API gives no related ones", async () => {
  const app = await launchWithArticle();
  app.api.setSpecOnly(true);
  await openArticle(ARTICLE.title);

  await scrollTo("article-scroll", 500);

  await screen.findByRole("heading", { name: "اقرأ أيضًا" });
  expect(screen.getByRole("link", { name: /^مستشفى كسلا/ })).toBeOnTheScreen();
  expect(
    screen.queryByRole("link", { name: ARTICLE.title }),
  ).not.toBeOnTheScreen();
});

it("uses the section and state as tags when the API gives none", async () => {
  await renderArticle({ tags: undefined, stateCode: "KA" });

  expect(await screen.findByRole("button", { name: "صحة" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "كسلا" })).toBeOnTheScreen();
});

it("opens from a mogran:// link, with Home beneath it", async () => {
  Linking.getInitialURL.mockResolvedValueOnce("mogran://article/test-article");
  await launchWithArticle();
  await screen.findByText(/الفقرة الأولى/);

  await tap("button", "رجوع");

  expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
});

describe("a withdrawn article", () => {
  async function reopenAfterWithdrawal(app) {
    await tap("button", "رجوع");
    app.api.withdrawArticle(ARTICLE.id);
    await advanceTime(10_000);
    await tap("link", ARTICLE.title);
  }

  it("says so and leaves the cache", async () => {
    const app = await renderArticle();

    await reopenAfterWithdrawal(app);

    await screen.findByText(WITHDRAWN_TITLE);
    await waitFor(() =>
      expect(app.storage.dump()).not.toContain("الفقرة الأولى"),
    );
  });

  it("leaves the list when the reader returns to it", async () => {
    const app = await renderArticle();
    await reopenAfterWithdrawal(app);

    await tap("button", "العودة إلى الرئيسية");

    await screen.findByText(LEAD_TITLE);
    await waitFor(() =>
      expect(screen.queryByText(ARTICLE.title)).not.toBeOnTheScreen(),
    );
  });

  it("does not reopen from memory once the phone is offline", async () => {
    const app = await renderArticle();
    await reopenAfterWithdrawal(app);
    await screen.findByText(WITHDRAWN_TITLE);
    await app.setIsOnline(false);
    await tap("button", "رجوع");
    await advanceTime(1000);

    await tap("link", ARTICLE.title);

    expect(
      await screen.findByText("لا يوجد اتصال بالإنترنت"),
    ).toBeOnTheScreen();
  });

  it("keeps the reader's saved copy, under a notice", async () => {
    const app = await renderArticle();
    await tap("button", "حفظ");

    await reopenAfterWithdrawal(app);

    expect(await screen.findByText(/هذه نسختك المحفوظة/)).toBeOnTheScreen();
    expect(screen.getByText(/الفقرة الأولى/)).toBeOnTheScreen();
  });
});

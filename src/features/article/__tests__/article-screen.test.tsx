import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Linking, ScrollView } from "react-native";

import {
  LEAD_TITLE,
  openArticle,
  scrollTo,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { advanceTime, setUpApp } from "../../../../tests/support/render-app";
import { ARTICLE, HIDDEN, layOutPage, renderArticle } from "./article-actions";

const WITHDRAWN_TITLE = "لم يعد هذا الخبر متاحًا";
const ARABIC_URL = "https://mogran.example/%D8%AC%D8%B3%D8%B1%20%D8%9F";
const ROW_NAME = /^عنوان الخبر/;

async function launchWithArticle(overrides = {}) {
  const app = await setUpApp();
  app.api.content.articles.length = 1;
  app.api.publishArticle({ ...ARTICLE, ...overrides });
  await app.launchScreen("Home");
  return app;
}

async function openFromHome() {
  const app = await launchWithArticle();
  await openArticle(ROW_NAME);
  return app;
}

function scrollToEnd() {
  return scrollTo("article-scroll", 500);
}

describe("before the body has loaded", () => {
  it("shows the headline and author from the list", async () => {
    const { api } = await launchWithArticle();
    api.setFault({ type: "hang" }, "article");

    await tapLabel(ROW_NAME);

    expect(
      await screen.findByRole("heading", { name: ARTICLE.title }),
    ).toBeOnTheScreen();
    expect(screen.getByText("كاتب تجريبي")).toBeOnTheScreen();
    expect(screen.getByLabelText("جارٍ التحميل")).toBeOnTheScreen();
  });

  it("shows the known excerpt offline", async () => {
    const app = await launchWithArticle({ excerpt: "ملخص الخبر" });
    await screen.findByLabelText(ROW_NAME);
    await app.setIsOnline(false);

    await tapLabel(ROW_NAME);

    await screen.findByText("لا يوجد اتصال بالإنترنت");
    expect(screen.getByText("ملخص الخبر")).toBeOnTheScreen();
  });
});

it("renders neither the header nor the bars again when the body arrives", async () => {
  const { api } = await launchWithArticle();
  api.setFault({ type: "status", status: 503 }, "article");
  await tapLabel(ROW_NAME);
  const retryButton = await screen.findByLabelText("إعادة المحاولة");
  // React gives an element a new props object each time it renders.
  const listProps = () => [
    screen.getByLabelText("رجوع").props,
    screen.getByLabelText("صحة").props,
    screen.getByText("كاتب تجريبي").props,
    screen.getByLabelText("مشاركة").props,
  ];
  const previousProps = listProps();

  api.clearFaults();
  fireEvent.press(retryButton);
  await screen.findByText("الفقرة الأولى");

  expect(listProps().filter((props) => !previousProps.includes(props))).toEqual(
    [],
  );
});

describe("sharing", () => {
  it("sends the headline and the link with its Arabic letters decoded", async () => {
    const { shareSheet } = await renderArticle({ canonicalUrl: ARABIC_URL });

    await tapLabel("مشاركة");

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      "عنوان الخبر\nhttps://mogran.example/جسر%20%D8%9F",
    );
  });

  it("sends the full text with the publisher's name and the date", async () => {
    const { shareSheet } = await renderArticle({
      publishedAt: "2026-03-02T09:14:00Z",
      canonicalUrl: ARABIC_URL,
      bodyHtml: "<p>الفقرة <b>الأولى</b></p><p>الفقرة الثانية</p>",
    });
    await scrollToEnd();

    await tapLabel(/^مشاركة النص كاملًا/);

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      "عنوان الخبر\nالمقرن · 2 مارس 2026\n\nالفقرة الأولى\n\nالفقرة الثانية\n\nhttps://mogran.example/جسر%20%D8%9F",
    );
  });
});

describe("the text size", () => {
  it("stops at 150%", async () => {
    await renderArticle({}, { settings: { textScale: 1.3 } });
    await tapLabel("حجم الخط");

    await tapLabel("تكبير الخط");

    expect(screen.getByLabelText("تكبير الخط")).toBeDisabled();
  });

  it("stays after a restart", async () => {
    const app = await renderArticle({}, { settings: { textScale: 1.3 } });
    await tapLabel("حجم الخط");
    await tapLabel("تكبير الخط");

    await app.launchScreen("Article", { articleId: ARTICLE.id });

    expect(
      await screen.findByRole("heading", { name: ARTICLE.title }),
    ).toHaveStyle({ fontSize: 39 });
  });

  it("keeps the same line of the same paragraph under the top bar", async () => {
    await renderArticle();
    await layOutPage(400, 200);
    // The middle of the second paragraph is under the 64-high bar.
    await scrollTo("article-scroll", 400 + 200 + 100 - 64);
    await tapLabel("حجم الخط");

    await tapLabel("تكبير الخط");
    await layOutPage(500, 300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: 500 + 300 + 150 - 64,
      animated: false,
    });
  });

  it("no longer holds that line once its sheet is closed", async () => {
    await renderArticle();
    await layOutPage(400, 200);
    await scrollTo("article-scroll", 600);
    await tapLabel("حجم الخط");
    await tapLabel("إغلاق");

    await layOutPage(500, 300);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

describe("the footer", () => {
  it("offers the section's latest articles when the API gives no related ones", async () => {
    const app = await setUpApp();
    app.api.publishArticle(ARTICLE);
    app.api.setSpecOnly(true);
    await app.launchScreen("Article", { articleId: ARTICLE.id });
    await screen.findByText(/قراءة في/);

    await scrollToEnd();

    await screen.findByRole("heading", { name: "اقرأ أيضًا" });
    expect(screen.getByLabelText(/^مستشفى كسلا/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(ROW_NAME)).not.toBeOnTheScreen();
  });

  it("omits a related article that the reader found withdrawn", async () => {
    const app = await renderArticle();
    await scrollToEnd();
    const { id } = app.api.content.articles.find(({ title }) =>
      title.startsWith("مستشفى كسلا"),
    );
    await screen.findByLabelText(/^مستشفى كسلا/);
    app.api.withdrawArticle(id);

    await tapLabel(/^مستشفى كسلا/);
    await screen.findByText(WITHDRAWN_TITLE);

    expect(screen.getByText("اقرأ أيضًا", HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^مستشفى كسلا/, HIDDEN)).toBeNull();
  });

  it("uses the section and state as tags when the API gives none", async () => {
    await renderArticle({ tags: undefined, stateCode: "KA" });

    await scrollToEnd();

    expect(screen.getByRole("button", { name: "صحة" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "كسلا" })).toBeOnTheScreen();
  });

  it("opens a section from its tag", async () => {
    await renderArticle({ tags: ["رياضة"] });
    await scrollToEnd();

    await tapLabel("رياضة");

    expect(await screen.findByText(/^الجماهير/)).toBeOnTheScreen();
  });

  it("returns from that section to the article", async () => {
    await renderArticle({ tags: ["رياضة"] });
    await scrollToEnd();
    await tapLabel("رياضة");
    await screen.findByText(/^الجماهير/);

    await tapLabel("رجوع");

    expect(await screen.findByText("الفقرة الأولى")).toBeOnTheScreen();
  });

  it("searches for any other tag", async () => {
    await renderArticle({ tags: ["السمسم"] });
    await scrollToEnd();

    await tapLabel("السمسم");

    expect(await screen.findByDisplayValue("السمسم")).toBeOnTheScreen();
  });
});

it("opens the article on the website", async () => {
  await renderArticle();

  await tapLabel("الموقع");

  expect(openURL).toHaveBeenCalledWith("https://mogran.example/test");
});

it("opens from a mogran:// link, with Home beneath it", async () => {
  Linking.getInitialURL.mockResolvedValueOnce("mogran://article/test-article");
  const app = await setUpApp();
  app.api.publishArticle(ARTICLE);
  await app.launch();
  await screen.findByText(/الفقرة الأولى/);

  await tapLabel("رجوع");

  expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
});

describe("a withdrawn article", () => {
  async function reopenAfterWithdrawal(app) {
    await tapLabel("رجوع");
    app.api.withdrawArticle(ARTICLE.id);
    await advanceTime(10_000);
    await tapLabel(ROW_NAME);
  }

  it("says so", async () => {
    await reopenAfterWithdrawal(await openFromHome());

    expect(await screen.findByText(WITHDRAWN_TITLE)).toBeOnTheScreen();
  });

  it("is removed from the phone", async () => {
    const app = await openFromHome();

    await reopenAfterWithdrawal(app);

    await screen.findByText(WITHDRAWN_TITLE);
    await waitFor(() =>
      expect(app.storage.dump()).not.toContain("الفقرة الأولى"),
    );
  });

  it("leaves the list when the reader returns to it", async () => {
    const app = await openFromHome();
    await reopenAfterWithdrawal(app);

    await tapLabel("العودة إلى الرئيسية");

    await screen.findByText(LEAD_TITLE);
    await waitFor(() =>
      expect(screen.queryByText(ARTICLE.title)).not.toBeOnTheScreen(),
    );
  });

  it("keeps the reader's saved copy, under a notice", async () => {
    const app = await openFromHome();
    await tapLabel("حفظ");

    await reopenAfterWithdrawal(app);

    expect(await screen.findByText(/هذه نسختك المحفوظة/)).toBeOnTheScreen();
    expect(screen.getByText(/الفقرة الأولى/)).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Linking, ScrollView } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import {
  LEAD_TITLE,
  openArticle,
  scrollTo,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  setAppState,
  setUpApp,
} from "../../../../tests/support/render-app";

const WITHDRAWN_TITLE = "لم يعد هذا الخبر متاحًا";
const IMAGE_URL = "https://news.example/bridge.webp";
const ARABIC_URL = "https://mogran.example/%D8%AC%D8%B3%D8%B1%20%D8%9F";

const ARTICLE = {
  id: "test-article",
  title: "عنوان الخبر",
  section: "health",
  authorName: "كاتب تجريبي",
  canonicalUrl: "https://mogran.example/test",
  bodyHtml: "<p>الفقرة الأولى</p><p>الفقرة الثانية</p><p>الفقرة الثالثة</p>",
};
const HIDDEN = { includeHiddenElements: true };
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

async function renderArticle(overrides = {}, { settings = {}, voice } = {}) {
  const app = await setUpApp({ storedRecords: { settings } });
  app.speechEngine.voice = voice;
  app.api.publishArticle(ARTICLE);
  Object.assign(
    app.api.content.articles.find(({ id }) => id === ARTICLE.id),
    overrides,
  );
  await app.launchScreen("Article", { articleId: ARTICLE.id });
  await screen.findByText(/قراءة في/);
  return app;
}

function scrollToEnd() {
  return scrollTo("article-scroll", 500);
}

/** Reports the heights of the header and of the three paragraphs. */
async function layOutPage(headerHeight, paragraphHeight) {
  const layOut = (element, height) =>
    fireEvent(element, "layout", { nativeEvent: { layout: { height } } });
  layOut(screen.getByTestId("article-header", HIDDEN), headerHeight);
  for (const paragraph of screen.getAllByText(/^الفقرة /, HIDDEN)) {
    layOut(paragraph, paragraphHeight);
  }
  await advanceTime(20);
}

function findImage(url) {
  return screen.root.findAll((node) => node.props.source === url)[0];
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

describe("the header", () => {
  const PUBLISHED_AT = "2027-01-10T09:08:00Z";

  it("shows the reading time", async () => {
    await renderArticle({ bodyHtml: `<p>${"كلمة ".repeat(400)}</p>` });

    expect(screen.getByText("قراءة في 3 دقائق")).toBeOnTheScreen();
  });

  it("shows the date and time of publication", async () => {
    await renderArticle({ publishedAt: PUBLISHED_AT });

    expect(screen.getByText("10 يناير 2027 · 11:08 ص")).toBeOnTheScreen();
  });

  it("shows the time of a later edit", async () => {
    await renderArticle({
      publishedAt: PUBLISHED_AT,
      updatedAt: "2027-01-10T11:40:00Z",
    });

    expect(screen.getByText("آخر تحديث 1:40 م")).toBeOnTheScreen();
  });

  it("shows no edit that is part of publishing", async () => {
    await renderArticle({
      publishedAt: PUBLISHED_AT,
      updatedAt: "2027-01-10T09:08:05Z",
    });

    expect(screen.queryByText(/آخر تحديث/)).not.toBeOnTheScreen();
  });

  it("puts Back, the caption, the headline and the body in reading order", async () => {
    await renderArticle({ imageUrl: IMAGE_URL, imageCaption: "تعليق" });
    const tree = JSON.stringify(screen.toJSON());

    const indexes = [
      '"رجوع"',
      '["تعليق"]',
      '["عنوان الخبر"]',
      "الفقرة الأولى",
    ].map((text) => tree.indexOf(text));

    expect(indexes).not.toContain(-1);
    expect(indexes).toEqual([...indexes].sort((a, b) => a - b));
  });

  it("opens the writer's page from a column's byline", async () => {
    await renderArticle({ section: "opinion", authorName: "هاله النور" });

    await tapLabel("هالة النور");

    expect(await screen.findByText(/^ماذا نقول لأطفال/)).toBeOnTheScreen();
  });

  it("opens the region's list", async () => {
    await renderArticle({ stateCode: "KA" });

    await tapLabel("كسلا");

    expect(await screen.findByText(/^مستشفى كسلا/)).toBeOnTheScreen();
  });
});

describe("the lead image", () => {
  async function failUnderDataSaver() {
    await renderArticle(
      { imageUrl: IMAGE_URL },
      { settings: { isDataSaverEnabled: true } },
    );
    await tapLabel("تحميل الصورة");
    act(() => findImage(IMAGE_URL).props.onError());
  }

  it("shows the caption of its copy in the body", async () => {
    await renderArticle({
      imageUrl: IMAGE_URL,
      imageCaption: undefined,
      bodyHtml: `<figure><img src="${IMAGE_URL}"><figcaption>الجسر ليلًا</figcaption></figure><p>نص</p>`,
    });

    expect(screen.getByText("الجسر ليلًا")).toBeOnTheScreen();
  });

  it("says that it failed under data saver", async () => {
    await failUnderDataSaver();

    expect(screen.getByText("تعذّر تحميل الصورة")).toBeOnTheScreen();
  });

  it("loads again on Retry", async () => {
    await failUnderDataSaver();

    await tapLabel("إعادة المحاولة");

    expect(findImage(IMAGE_URL)).toBeDefined();
  });

  it("opens full screen, where a pinch enlarges it", async () => {
    await renderArticle({ imageUrl: IMAGE_URL });
    await tapLabel("تكبير الصورة");

    await act(async () =>
      getByGestureTestId("image-pinch").handlers.onChange({
        scaleChange: 2,
        focalX: 0,
        focalY: 0,
      }),
    );
    await advanceTime(50);

    expect(
      getAnimatedStyle(screen.getByTestId("zoomed-image")).transform,
    ).toContainEqual({ scale: 2 });
  });

  it("returns from full screen to the article", async () => {
    await renderArticle({ imageUrl: IMAGE_URL });
    await tapLabel("تكبير الصورة");

    await tapLabel("إغلاق");

    expect(screen.queryByTestId("zoomed-image")).not.toBeOnTheScreen();
  });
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

describe("listening", () => {
  async function startListening() {
    const { speechEngine } = await renderArticle(
      { stateCode: "KA" },
      { voice: "ar-local" },
    );
    await tapLabel("استمع");
    return speechEngine;
  }

  function finishUtterance(speechEngine) {
    return act(async () => speechEngine.currentUtterance.onDone());
  }

  it("is not offered without an Arabic voice", async () => {
    await renderArticle();

    expect(screen.queryByLabelText("استمع")).not.toBeOnTheScreen();
  });

  it("starts with the headline, in the Arabic voice", async () => {
    const speechEngine = await startListening();

    expect(speechEngine.currentUtterance).toMatchObject({
      text: "عنوان الخبر.\nالفقرة الأولى",
      voice: "ar-local",
      rate: 1,
    });
  });

  it("continues with the next paragraph", async () => {
    const speechEngine = await startListening();

    await finishUtterance(speechEngine);

    expect(speechEngine.currentUtterance.text).toBe("الفقرة الثانية");
    expect(screen.getByText("تستمع إلى الفقرة 2 من 3")).toBeOnTheScreen();
  });

  it("highlights only the spoken paragraph", async () => {
    const highlight = { backgroundColor: "#DFE9F9" };

    await finishUtterance(await startListening());

    expect(screen.getByText("الفقرة الثانية")).toHaveStyle(highlight);
    expect(screen.getByText("الفقرة الأولى")).not.toHaveStyle(highlight);
  });

  it("scrolls to the spoken paragraph", async () => {
    const speechEngine = await startListening();
    await layOutPage(400, 200);

    await finishUtterance(speechEngine);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 400 + 200 - 128 }),
    );
  });

  it("follows again when the reader picks a paragraph after scrolling away", async () => {
    await startListening();
    await layOutPage(400, 200);
    await scrollTo("article-scroll", 900);

    await tapLabel("التالية");

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 400 + 200 - 128 }),
    );
  });

  it("is silent while paused", async () => {
    const speechEngine = await startListening();

    await tapLabel("إيقاف مؤقت");

    expect(speechEngine.currentUtterance).toBeUndefined();
  });

  it("resumes at the paused paragraph", async () => {
    const speechEngine = await startListening();
    await tapLabel("التالية");
    await tapLabel("إيقاف مؤقت");

    await tapLabel("متابعة الاستماع");

    expect(speechEngine.currentUtterance.text).toBe("الفقرة الثانية");
  });

  it("returns to the previous paragraph", async () => {
    const speechEngine = await startListening();
    await tapLabel("التالية");
    await tapLabel("التالية");

    await tapLabel("السابقة");

    expect(speechEngine.currentUtterance.text).toBe("الفقرة الثانية");
  });

  it("cycles through the four speeds", async () => {
    const speechEngine = await startListening();
    const rates = [];

    for (let step = 0; step < 4; step++) {
      await tapLabel("السرعة");
      rates.push(speechEngine.currentUtterance.rate);
    }

    expect(rates).toEqual([1.25, 1.5, 0.75, 1]);
  });

  it("closes the player after the last paragraph", async () => {
    const speechEngine = await startListening();

    for (let step = 0; step < 3; step++) await finishUtterance(speechEngine);

    expect(screen.getByLabelText("مشاركة")).toBeOnTheScreen();
  });

  it("speaks a correction that arrives meanwhile", async () => {
    const app = await renderArticle({}, { voice: "ar-local" });
    await tapLabel("استمع");
    await tapLabel("التالية");
    await app.setIsOnline(false);
    app.api.content.articles.find(({ id }) => id === ARTICLE.id).bodyHtml =
      "<p>الفقرة الأولى</p><p>الفقرة المصححة</p>";
    await advanceTime(10_000);

    await app.setIsOnline(true);

    await screen.findByText("الفقرة المصححة");
    expect(app.speechEngine.currentUtterance.text).toBe("الفقرة المصححة");
  });

  it("stops when the reader opens another screen", async () => {
    const speechEngine = await startListening();

    await tapLabel("كسلا");

    await waitFor(() => expect(speechEngine.currentUtterance).toBeUndefined());
  });

  it("pauses when the reader leaves the app", async () => {
    const speechEngine = await startListening();

    await setAppState("background");

    expect(speechEngine.currentUtterance).toBeUndefined();
    expect(screen.getByText("توقفت عند الفقرة 1 من 3")).toBeOnTheScreen();
  });

  it("says what to check when the engine fails", async () => {
    const speechEngine = await startListening();

    await act(async () => speechEngine.currentUtterance.onError());

    expect(await screen.findByText(/^تعذّرت القراءة/)).toBeOnTheScreen();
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

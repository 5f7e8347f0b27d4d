import { act, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import { tapLabel } from "../../../../tests/support/reader-actions";
import { advanceTime } from "../../../../tests/support/render-app";
import { renderArticle } from "./article-actions";

const IMAGE_URL = "https://news.example/bridge.webp";

function findImage(url) {
  return screen.root.findAll((node) => node.props.source === url)[0];
}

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

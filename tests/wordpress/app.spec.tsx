import { screen, waitFor } from "@testing-library/react-native";

import { createArticles } from "../../dev/fixtures/create-articles";
import { openMap, tapRegion } from "../support/map-actions";
import {
  findListedTitles,
  getListedIds,
  LEAD_TITLE,
  openArticle,
  pullToRefresh,
  scrollToListEnd,
  tap,
  typeText,
} from "../support/reader-actions";
import { advanceTime } from "../support/render-app";
import {
  download,
  renderWordPressApp,
  setUpWordPressApp,
  site,
} from "./set-up-app";

const FIXTURES = createArticles(0, 0);

function findFixture(title) {
  return FIXTURES.find((fixture) => fixture.title === title);
}

describe("acceptance", () => {
  it('1: lists the latest articles under "All"', async () => {
    await renderWordPressApp();

    expect((await findListedTitles())[0]).toMatch(LEAD_TITLE);
    expect(screen.getByRole("tab", { name: "الكل" })).toBeSelected();
  });

  it("2: opens a post tagged «عاجل» from the breaking bar", async () => {
    await site.publishPost({ title: "إغلاق الجسر", tags: ["عاجل"] });
    await renderWordPressApp();

    await tap("link", "عاجل: إغلاق الجسر");

    expect(
      await screen.findByRole("heading", { name: "إغلاق الجسر" }),
    ).toBeOnTheScreen();
  });

  it("4: lists only sports articles when sports is selected", async () => {
    await renderWordPressApp();

    await tap("tab", "رياضة");

    const titles = await findListedTitles();
    expect(new Set(titles.map((title) => findFixture(title).section))).toEqual(
      new Set(["sports"]),
    );
  });

  it("5: opens a state's articles from the map", async () => {
    await renderWordPressApp();
    await openMap();

    await tapRegion("GZ");

    await screen.findByRole("heading", { name: "أخبار ولاية الجزيرة" });
    const titles = await findListedTitles();
    expect(
      new Set(titles.map((title) => findFixture(title).stateCode)),
    ).toEqual(new Set(["GZ"]));
  });

  it("5: shows the empty message for a country with no articles", async () => {
    await renderWordPressApp();
    await openMap();
    await tap("tab", "العالم");

    await tapRegion("DZ");

    expect(
      await screen.findByText("لا توجد أخبار لهذه المنطقة بعد"),
    ).toBeOnTheScreen();
  });

  it("9: finds «الإقتصاد» when the reader types it without the hamza", async () => {
    await renderWordPressApp();
    await tap("button", "بحث");

    await typeText("ابحث في الأخبار", "الاقتصاد");

    expect(await findListedTitles()).toContain(
      "السمسم ينعش الإقتصاد في القضارف مع ذروة موسم الحصاد",
    );
  });

  it("11: opens a read article offline after a restart, with the banner", async () => {
    await site.publishPost({ title: "خبر مقروء", content: "نص الخبر المقروء" });
    const app = await renderWordPressApp();
    await openArticle(/^خبر مقروء/);

    await app.setIsOnline(false);
    await app.launch();
    await openArticle(/^خبر مقروء/);

    expect(await screen.findByText("نص الخبر المقروء")).toBeOnTheScreen();
    expect(await screen.findByText(/^غير متصل – آخر تحديث/)).toBeOnTheScreen();
  });
});

it("shows no breaking bar for a post older than 6 hours", async () => {
  await renderWordPressApp();
  await screen.findByTestId("breaking-bar");

  // The seeded breaking post is 4 hours old.
  site.proxy.beforeResponse = () => new Promise(() => undefined);
  await advanceTime(2 * 3_600_000 + 60_000);

  expect(screen.queryByTestId("breaking-bar")).not.toBeOnTheScreen();
});

it("labels a row with its tag's state on the first launch", async () => {
  await site.publishPost({ title: "موسم المانجو", tags: ["ولاية كسلا"] });
  const app = await setUpWordPressApp();

  await app.launchScreen("Home");

  expect(
    await screen.findByLabelText(/^موسم المانجو؛.*كسلا/),
  ).toBeOnTheScreen();
});

it("completes a download although a post has no title", async () => {
  await site.publishPost({ title: "", content: "ملاحظة بلا عنوان" });
  const app = await setUpWordPressApp();
  await app.launchScreen("SavedArticles");

  await tap("button", "تنزيل");

  expect(await screen.findByText("جاهز للقراءة دون إنترنت")).toBeOnTheScreen();
});

it("says that a region's articles mention it when the site has no term for it", async () => {
  await site.publishPost({ title: "بعثة إلى المكسيك" });
  const app = await setUpWordPressApp();

  await app.launchScreen("RegionArticles", { kind: "country", code: "MX" });

  expect(await findListedTitles()).toEqual(["بعثة إلى المكسيك"]);
  expect(screen.getByText(/ورد فيها اسم/)).toBeOnTheScreen();
});

it("merges a followed state, country and writer by date", async () => {
  const follows = [
    { kind: "state", code: "GZ", name: "الجزيرة" },
    { kind: "country", code: "EG", name: "مصر" },
    { kind: "writer", name: "هالة النور" },
  ];
  await renderWordPressApp({ storedRecords: { follows: { follows } } });

  await tap("tab", "أتابع");

  expect((await findListedTitles()).slice(0, 3)).toEqual([
    expect.stringMatching(LEAD_TITLE),
    expect.stringContaining("ماذا نقول لأطفال"),
    expect.stringMatching(/^دور نشر سودانية/),
  ]);
});

it("continues the list where it ended while posts are published", async () => {
  await renderWordPressApp();
  await pullToRefresh();
  const firstPageIds = getListedIds();
  const newIds = await site.publishPosts([{ title: "أ" }, { title: "ب" }]);

  await scrollToListEnd();

  await waitFor(() =>
    expect(getListedIds()).toHaveLength(firstPageIds.length + 20),
  );
  expect(getListedIds().filter((id) => newIds.includes(id))).toEqual([]);
});

it("keeps a correction that the reader saw, for reading offline", async () => {
  const id = await site.publishPost({
    title: "حصيلة",
    content: "النص الأول",
    minutesAgo: 1,
  });
  const app = await renderWordPressApp();
  await openArticle(/^حصيلة/);
  await site.updatePost(id, { post_content: "النص المصحح" });
  await advanceTime(60_000);
  await app.launchScreen("Article", { articleId: id });
  await screen.findByText("النص المصحح");

  await app.setIsOnline(false);
  await app.launchScreen("Article", { articleId: id });

  expect(await screen.findByText("النص المصحح")).toBeOnTheScreen();
});

it("says that a post was withdrawn, and takes it off the list", async () => {
  const id = await site.publishPost({ title: "خبر مسحوب" });
  await renderWordPressApp();
  await site.updatePost(id, { post_status: "draft" });

  await tap("link", /^خبر مسحوب/);
  await screen.findByText("لم يعد هذا الخبر متاحًا");
  await tap("button", "رجوع");

  await waitFor(() => expect(getListedIds()).not.toContain(id));
});

it("keeps a read article when the site blocks its API", async () => {
  const id = await site.publishPost({ title: "خبر باق", content: "نص باق" });
  const app = await renderWordPressApp();
  await openArticle(/^خبر باق/);
  await site.setPlugins(["block-api"]);
  await advanceTime(60_000);

  await app.launchScreen("Article", { articleId: id });

  await screen.findByText(/تعذّر التحديث/);
  expect(screen.getByText("نص باق")).toBeOnTheScreen();
});

describe("with WordPress alone", () => {
  const ABSENT_FEATURES =
    /فيديو|العملات|الدولار|الطقس|المباريات|BBAN|تحقّ?ق من خبر|السيطرة|إشعارات|°/;

  it.each(["Home", "Map", "Services", "Settings", "About", "SavedArticles"])(
    "%s offers nothing that needs the content API",
    async (name) => {
      const app = await setUpWordPressApp();

      await app.launchScreen(name);

      const texts = screen.queryAllByText(ABSENT_FEATURES);
      const controls = screen.queryAllByLabelText(ABSENT_FEATURES);
      expect([
        ...texts.map(({ props }) => String(props.children)),
        ...controls.map(({ props }) => props.accessibilityLabel),
      ]).toEqual([]);
    },
  );

  it("sends requests to the site's REST API only", async () => {
    const app = await renderWordPressApp({
      storedRecords: { "push-registration": { breakingPush: true } },
    });

    await download();
    for (const tab of ["رأي", "الخريطة", "خدمات"]) await tap("tab", tab);
    await tap("button", "الإعدادات");

    expect(app.api.requests).toEqual([]);
    expect(new Set(site.proxy.requests.map(({ route }) => route))).toEqual(
      new Set(["/wp/v2/posts", "/wp/v2/categories", "/wp/v2/tags"]),
    );
  });
});

it("takes the news from WordPress and the rest from the content API", async () => {
  const app = await renderWordPressApp({ hasContentApi: true });

  await tap("tab", "فيديو");
  await findListedTitles();

  const paths = app.api.requests.map(({ path }) => path);
  expect(paths).toContain("/videos");
  expect(paths.filter((path) => /articles|breaking/.test(path))).toEqual([]);
});

import { expect } from "@playwright/test";

import { expectText, tap } from "../support/app-test";
import { scrollToText } from "../support/article-actions";
import { defineScreenshots } from "../support/screenshot-test";

defineScreenshots("edited article", async ({ page, api, capture }) => {
  Object.assign(
    api.content.articles.find(({ id }) => id === "a-1004")!,
    {
      imageCaption: "الأهرامات الملكية في البجراوية (رسم توضيحي)",
      publishedAt: "2027-01-10T09:08:00Z",
      updatedAt: "2027-01-10T11:40:00Z",
    },
  );
  await page.goto("/article/a-1004");
  await expectText(page, "استمع");
  await capture("article-edited");

  await tap(page, "button", /^تكبير الصورة/);
  await expect(page.getByTestId("zoomed-image")).toBeVisible();
  await capture("article-image-viewer");
  await tap(page, "button", "إغلاق");

  await tap(page, "button", "استمع");
  await tap(page, "button", "السرعة");
  await tap(page, "button", "التالية");
  await expectText(page, /^تستمع إلى الفقرة 2/);
  await capture("article-listening");

  await tap(page, "button", "إيقاف مؤقت");
  await capture("article-listening-paused");
});

defineScreenshots(
  "article that is not stored",
  async ({ page, api, capture }) => {
    await page.goto("/");
    await expectText(page, /^افتتاح جسر/);
    await page.route(`${api.baseUrl}/articles/*`, (route) => route.abort());
    await tap(page, "link", /^افتتاح جسر/);
    await scrollToText(page, /^الجسر يربط/, "center");
    await capture("article-excerpt");
  },
);

defineScreenshots("column", async ({ page, capture }) => {
  await page.goto("/article/c-101");
  await expectText(page, "استمع");
  await capture("article-column");
});

defineScreenshots(
  "failed lead image",
  async ({ page, capture }) => {
    await page.route("**/media/images/*", (route) => route.abort());
    await page.goto("/article/a-1004");
    await tap(page, "button", "تحميل الصورة");
    await expectText(page, "تعذّر تحميل الصورة");
    await capture("article-image-failed");
  },
  { settings: { isDataSaverEnabled: true } },
);

defineScreenshots("an article's section", async ({ page, capture }) => {
  await page.goto("/article/a-1002");
  await expectText(page, "استمع");
  await tap(page, "link", /^رياضة$/);
  await expect(page.getByTestId("paged-list").last()).toBeVisible();
  await expect(page.getByLabel("جارٍ التحميل")).toBeHidden();
  await capture("section-articles");
});

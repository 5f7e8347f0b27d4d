import { expect } from "@playwright/test";

import { expectText, tap, test } from "./support/app-test";
import { scrollToText } from "./support/article-actions";

const LONG_BODY_HTML = Array.from(
  { length: 30 },
  (_, index) => `<p>الفقرة ${index + 1}: ${"كلمة من الخبر ".repeat(12)}</p>`,
).join("");

test.beforeEach(async ({ page, api }) => {
  api.content.articles.find(({ id }) => id === "a-1001")!.bodyHtml =
    LONG_BODY_HTML;
  await page.goto("/article/a-1001");
});

test("keeps the paragraph in place when the text grows", async ({ page }) => {
  await scrollToText(page, /^الفقرة 14:/);
  await scrollToText(page, /^الفقرة 12:/);
  const paragraph = page.getByText(/^الفقرة 12:/);
  // Relative to the page, because the breaking bar above it grows too.
  const getTop = async () =>
    (await paragraph.boundingBox())!.y -
    (await page.getByTestId("article-scroll").boundingBox())!.y;
  expect(await getTop()).toBeCloseTo(64, -1);

  await tap(page, "button", "حجم الخط");
  for (let step = 0; step < 3; step++) await tap(page, "button", "تكبير الخط");

  await expect(paragraph).toHaveCSS("font-size", "29px");
  await expect.poll(getTop).toBeCloseTo(64, -1);
});

test("follows the spoken paragraph into a part that had not mounted", async ({
  page,
}) => {
  await tap(page, "button", "استمع");

  for (let step = 0; step < 19; step++) await tap(page, "button", "التالية");

  await expectText(page, "تستمع إلى الفقرة 20 من 30");
  await expect(page.getByText(/^الفقرة 20:/)).toBeInViewport();
});

test("enlarges a full-screen image on a double tap", async ({ page }) => {
  await tap(page, "button", /^تكبير الصورة/);
  const image = page.getByTestId("zoomed-image");
  await expect(image).toBeVisible();

  await page.mouse.dblclick(195, 400, { delay: 30 });

  await expect(image).toHaveCSS("transform", /^matrix\(2\.5, /);
});

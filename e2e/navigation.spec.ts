import { expect, type Page } from "@playwright/test";

import { expectText, tap, test } from "./support/app-test";

const LEAD_TITLE = /^افتتاح جسر جديد/;

function getScrollOffset(page: Page, testId: string): Promise<number> {
  return page
    .getByTestId(testId)
    .first()
    .evaluate((view) => view.scrollTop);
}

test("opens nothing when the breaking bar's close button is tapped twice", async ({
  page,
}) => {
  await page.goto("/");
  await expectText(page, LEAD_TITLE);
  const closeButton = page.getByRole("button", { name: "إخفاء الخبر العاجل" });
  const { x, y, width, height } = (await closeButton.boundingBox())!;
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);

  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(closeButton).toBeHidden();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();

  // Search can be tapped only on Home, and only once taps are accepted again.
  await tap(page, "button", "بحث");
  await expectText(page, /^ابحث في أرشيف/);
});

test("returns to where an article was left after it is opened again", async ({
  page,
  api,
}) => {
  const bodyHtml = "<p>فقرة من فقرات الخبر.</p>".repeat(20);
  api.setSpecOnly(true);
  api.publishArticle({ title: "الخبر الثاني", section: "health", bodyHtml });
  api.publishArticle({ title: "الخبر الأول", section: "health", bodyHtml });

  async function scrollToRelated(title: RegExp): Promise<void> {
    await expectText(page, "فقرة من فقرات الخبر.");
    const link = page.getByRole("link", { name: title }).last();
    await expect(async () => {
      await page
        .getByTestId("article-scroll")
        .last()
        .evaluate((view) => void (view.scrollTop = view.scrollHeight));
      await expect(link).toBeInViewport({ timeout: 500 });
    }).toPass();
  }

  await page.goto("/");
  await tap(page, "link", /^الخبر الأول/);
  await scrollToRelated(/^الخبر الثاني/);
  await tap(page, "link", /^الخبر الثاني/);
  await expect(
    page.getByRole("heading", { name: "الخبر الثاني" }),
  ).toBeVisible();
  await scrollToRelated(/^الخبر الأول/);
  await tap(page, "link", /^الخبر الأول/);
  await expect(
    page.getByRole("heading", { name: "الخبر الأول" }),
  ).toBeInViewport();

  await tap(page, "button", "رجوع");
  await expect(page.getByTestId("article-scroll")).toHaveCount(2);
  await tap(page, "button", "رجوع");

  await expect(page.getByTestId("article-scroll")).toHaveCount(1);
  await expect(
    page.getByRole("link", { name: /^الخبر الثاني/ }),
  ).toBeInViewport();
});

test.describe("with reduced motion", () => {
  test.use({ contextOptions: { reducedMotion: "reduce" } });

  test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await expectText(page, LEAD_TITLE);
    await page
      .getByTestId("paged-list")
      .evaluate((list) => void (list.scrollTop = 1200));
    await expect(page.getByText(LEAD_TITLE)).not.toBeInViewport();
  });

  async function visitArticle(page: Page): Promise<void> {
    await page.getByRole("link", { name: /^عاجل/ }).click();
    await expectText(page, /قراءة في/);
    await tap(page, "button", "رجوع");
    await expect(page.getByTestId("article-scroll")).toHaveCount(0);
  }

  test("returns to the same position in Home", async ({ page }) => {
    const expectedOffset = await getScrollOffset(page, "paged-list");

    await visitArticle(page);

    expect(await getScrollOffset(page, "paged-list")).toBeCloseTo(
      expectedOffset,
      -2,
    );
  });

  test("loads no page while Home is covered", async ({ page, api }) => {
    await visitArticle(page);

    expect(api.requests.filter(({ query }) => query.cursor)).toEqual([]);
  });
});

import { expect, type Page } from "@playwright/test";

import { expectText, tap, test } from "./support/app-test";

const LEAD_TITLE = /^افتتاح جسر جديد/;

test.use({ viewport: { width: 390, height: 844 } });

async function scrollMastheadAway(page: Page): Promise<void> {
  await page.goto("/");
  await expectText(page, LEAD_TITLE);
  await page
    .getByTestId("paged-list")
    .evaluate((list) => (list.scrollTop = 600));
  await expect(
    page.getByRole("heading", { name: "المقرن" }),
  ).not.toBeInViewport();
}

test("shows three whole headlines above the tab bar", async ({ page }) => {
  await page.goto("/");
  await expectText(page, "عاجل");

  const headline = await page.getByText(/^مستشفى كسلا/).boundingBox();
  const tab = await page.getByRole("tab", { name: "الرئيسية" }).boundingBox();

  expect(headline!.y + headline!.height).toBeLessThan(tab!.y);
});

test("keeps the chips when the masthead scrolls away", async ({ page }) => {
  await scrollMastheadAway(page);

  await expect(page.getByRole("tab", { name: "الكل" })).toBeInViewport({
    ratio: 1,
  });
});

test("brings the masthead back for a section that is loading", async ({
  page,
  api,
}) => {
  await scrollMastheadAway(page);
  api.setFault({ type: "hang" }, "articles");

  await tap(page, "tab", "رياضة");

  await expect(page.getByRole("heading", { name: "المقرن" })).toBeInViewport();
});

import { expect, type Page } from "@playwright/test";

import { expectText, START_TIME, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";

const HOUR_MS = 3_600_000;
const LEAD_TITLE = /^افتتاح جسر جديد/;
const FOLLOWS = {
  follows: [
    { kind: "state", code: "GZ", name: "الجزيرة" },
    { kind: "country", code: "EG", name: "مصر" },
  ],
};

/** Scrolls until text, which may not be mounted yet, is offset below the list's top. */
async function scrollToText(
  page: Page,
  text: string | RegExp,
  offset: number,
): Promise<void> {
  const list = page.getByTestId("paged-list");
  const target = list.getByText(text).first();
  await expect(async () => {
    if (!(await target.isVisible()))
      await list.evaluate((view) => (view.scrollTop += 300));
    await expect(target).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(async () => {
    const distance =
      (await target.boundingBox())!.y - (await list.boundingBox())!.y - offset;
    await list.evaluate((view, pixels) => (view.scrollTop += pixels), distance);
    expect(Math.abs(distance)).toBeLessThan(2);
  }).toPass();
}

defineScreenshots(
  "a later visit",
  async ({ page, api, capture }) => {
    api.withdrawArticle("a-1016");
    api.withdrawArticle("a-1018");
    api.publishArticle({
      ...api.content.articles.find(({ id }) => id === "a-1015"),
      publishedAt: new Date(START_TIME - 15 * HOUR_MS).toISOString(),
    });
    await page.goto("/");
    await expectText(page, /2 شعبان/);
    await expectText(page, "عاجل");
    await capture("home-visit");

    await scrollToText(page, /منذ زيارتك الأخيرة/, 120);
    await capture("home-visit-divider");

    await scrollToText(page, /^اليوم /, 8);
    await capture("home-today");

    await scrollToText(page, "كل المقالات", 130);
    await expectText(page, /^ماذا نقول لأطفال/);
    await capture("home-opinion-strip");

    await page.context().setOffline(true);
    await expectText(page, /غير متصل/);
    await capture("home-scrolled-offline");

    api.publishArticle();
    await page.context().setOffline(false);
    await expectText(page, "أخبار جديدة");
    await capture("home-new-articles");
  },
  { follows: FOLLOWS, visit: { newestSeenAt: START_TIME - HOUR_MS } },
);

defineScreenshots(
  "following",
  async ({ page, capture }) => {
    await page.goto("/");
    await tap(page, "tab", "أتابع");
    await expectText(page, "وصلت إلى نهاية القائمة");
    await tap(page, "button", "إضافة متابعة");
    await expectText(page, "الطيب إدريس");
    await capture("following-picker");

    await tap(page, "radio", "هالة النور");
    await expectText(page, /^ماذا نقول لأطفال/);
    await expect(page.getByText(/^تجد جديد/)).toBeHidden({ timeout: 10_000 });
    await capture("following");

    await tap(page, "button", "إلغاء متابعة الجزيرة");
    await expectText(page, "تراجع");
    await capture("following-undo");
  },
  { follows: FOLLOWS },
);

defineScreenshots(
  "following states",
  async ({ page, api, capture }) => {
    await page.goto("/");
    await expectText(page, LEAD_TITLE);
    api.setFault({ type: "hang" }, "articles");
    await tap(page, "tab", "أتابع");
    await expect(page.getByLabel("جارٍ التحميل")).toBeVisible();
    await capture("following-loading");

    api.content.articles = [];
    api.clearFaults();
    await expectText(page, "لا أخبار بعد عمّا تتابعه");
    await capture("following-empty");
  },
  { follows: FOLLOWS },
);

import { expect } from "@playwright/test";

import { expectText, tap } from "../support/app-test";
import { scrollToText } from "../support/article-actions";
import { defineScreenshots } from "../support/screenshot-test";

const LEAD_TITLE = /^افتتاح جسر جديد/;

defineScreenshots("home and article", async ({ page, api, capture }) => {
  await page.goto("/");
  await expectText(page, LEAD_TITLE);
  await expectText(page, "عاجل");
  await capture("home");

  api.setFault({ type: "hang" }, "article");
  await tap(page, "link", LEAD_TITLE);
  await expect(page.getByLabel("جارٍ التحميل")).toBeVisible();
  await capture("article-loading");

  api.clearFaults();
  await expectText(page, /قراءة في/);
  await capture("article");

  await scrollToText(page, "اقرأ أيضًا");
  await page
    .getByTestId("article-scroll")
    .evaluate((view) => (view.scrollTop = view.scrollHeight));
  await capture("article-end");

  await tap(page, "button", "حجم الخط");
  await expectText(page, "خيارات القراءة");
  await capture("article-text-size");
});

defineScreenshots("home states", async ({ page, api, capture }) => {
  api.setFault({ type: "hang" }, "articles");
  await page.goto("/");
  await expect(page.getByLabel("جارٍ التحميل")).toBeVisible();
  await capture("home-loading");

  api.setFault({ type: "status", status: 503 }, "articles");
  await tap(page, "tab", "سياسة");
  await expectText(page, "تعذّر التحميل");
  await capture("home-server-error");

  api.setFault({ type: "empty" }, "articles");
  await tap(page, "button", "إعادة المحاولة");
  await expectText(page, "لا توجد أخبار هنا بعد");
  await capture("home-empty");
});

defineScreenshots("offline reading", async ({ page, capture }) => {
  await page.goto("/");
  await tap(page, "link", LEAD_TITLE);
  await expectText(page, /قراءة في/);
  await page.context().setOffline(true);
  await expectText(page, /غير متصل/);
  await capture("article-offline");

  await tap(page, "button", "رجوع");
  await expectText(page, "يحتاج إلى اتصال");
  await capture("home-offline");

  await tap(page, "link", /^الجماهير/);
  await expectText(page, "لا يوجد اتصال بالإنترنت");
  await capture("article-unavailable");

  await tap(page, "button", "رجوع");
  await tap(page, "tab", "سياسة");
  await expectText(page, "لا يوجد اتصال بالإنترنت");
  await capture("home-no-connection");
});

defineScreenshots("withdrawn article", async ({ page, api, capture }) => {
  api.withdrawArticle("a-1001");
  await page.goto("/article/a-1001");
  await expectText(page, "لم يعد هذا الخبر متاحًا");
  await capture("article-withdrawn");
});

defineScreenshots(
  "data saver",
  async ({ page, capture }) => {
    await page.goto("/");
    await expectText(page, LEAD_TITLE);
    await capture("home-data-saver");

    await tap(page, "link", LEAD_TITLE);
    await expectText(page, /قراءة في/);
    await capture("article-data-saver");
  },
  { settings: { isDataSaverEnabled: true } },
);

defineScreenshots("list footers", async ({ page, api, capture }) => {
  const scrollToText = (text: string) =>
    expect(async () => {
      await page
        .getByTestId("paged-list")
        .evaluate((list) => (list.scrollTop = list.scrollHeight));
      await expect(page.getByText(text)).toBeInViewport({
        ratio: 1,
        timeout: 500,
      });
    }).toPass();
  await page.goto("/");
  await expectText(page, LEAD_TITLE);

  api.setFault({ type: "status", status: 503 }, "articles");
  await scrollToText("تعذّر تحميل المزيد");
  await capture("home-next-page-failed");

  api.clearFaults();
  await tap(page, "button", "إعادة المحاولة");
  await scrollToText("وصلت إلى نهاية القائمة");
  await capture("home-list-ended");
});

defineScreenshots("render error", async ({ page, capture }) => {
  await page.goto("/");
  await tap(page, "button", "الإعدادات");
  // The state picker calls normalize while it renders.
  await page.evaluate(() =>
    Reflect.deleteProperty(String.prototype, "normalize"),
  );
  await tap(page, "button", /^ولايتي/);
  await expectText(page, "تعذّر عرض هذه الصفحة");
  await capture("render-error");
});

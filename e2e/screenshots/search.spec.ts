import { expect, type Page } from "@playwright/test";

import { expectText, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";

const RECENT_QUERIES = ["سعر الدولار", "ود مدني", "امتحانات الشهادة السودانية"];

async function openSearch(page: Page): Promise<void> {
  await page.goto("/");
  await expectText(page, /^افتتاح جسر جديد/);
  await tap(page, "button", "بحث");
}

function typeQuery(page: Page, text: string): Promise<void> {
  return page.getByLabel("ابحث في الأخبار").fill(text);
}

defineScreenshots("search", async ({ page, api, capture }) => {
  await openSearch(page);
  await expectText(page, "ابحث في أرشيف المقرن");
  await capture("search-start");

  api.setFault({ type: "hang" }, "search");
  await typeQuery(page, "كسوف الشمس");
  await expect(page.getByLabel("جارٍ التحميل")).toBeVisible();
  await capture("search-loading");

  await typeQuery(page, "النيل");
  await expectText(page, "جارٍ البحث في الأرشيف");
  await capture("search-pending");

  api.clearFaults();
  await typeQuery(page, "الاقتصاد");
  await expectText(page, "الإقتصاد");
  await capture("search-results");

  await tap(page, "tab", "رياضة");
  await typeQuery(page, "أسعار الصمغ العربي");
  await expectText(page, "جرّب كلمة واحدة");
  await capture("search-no-results");

  api.setFault({ type: "status", status: 503 }, "search");
  await tap(page, "button", "ابحث في كل الأقسام");
  await expectText(page, "تعذّر البحث في الأرشيف");
  await capture("search-server-error");

  await typeQuery(page, "السودان ".repeat(30));
  await expectText(page, /النص أطول من 200 حرف/);
  await capture("search-too-long");
});

defineScreenshots(
  "recent searches",
  async ({ page, capture }) => {
    await openSearch(page);
    await typeQuery(page, "س");
    await expectText(page, "بحثت مؤخرًا");
    await capture("search-recent");
  },
  {
    "recent-searches": {
      searches: RECENT_QUERIES.map((query) => ({
        query,
        at: "2027-01-09T10:00:00Z",
      })),
    },
  },
);

defineScreenshots("offline search", async ({ page, api, capture }) => {
  await page.goto("/");
  await tap(page, "link", /^افتتاح جسر جديد/);
  await expectText(page, /قراءة في/);
  await tap(page, "button", "رجوع");
  await tap(page, "button", "بحث");

  api.setFault({ type: "refusal" }, "search");
  await typeQuery(page, "جسر");
  await expectText(page, "البحث في الأرشيف يحتاج إلى اتصال");
  await capture("search-unreachable");

  await page.context().setOffline(true);
  await typeQuery(page, "النيل الازرق");
  await expect(page.getByText("الأزرق", { exact: true }).first()).toBeVisible();
  await capture("search-offline");

  await typeQuery(page, "كسوف الشمس");
  await expectText(page, "لا توجد نتائج على هاتفك");
  await capture("search-offline-no-results");

  await tap(page, "button", "مسح النص");
  await expectText(page, "تصفّح الأقسام");
  await capture("search-offline-start");
});

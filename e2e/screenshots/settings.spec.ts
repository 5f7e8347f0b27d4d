import { expect, type Page } from "@playwright/test";

import { expectText, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";

const PUSH_SWITCH = /^إشعارات الأخبار العاجلة/;

async function openSettings(page: Page): Promise<void> {
  await page.goto("/");
  await expectText(page, /^افتتاح جسر جديد/);
  await tap(page, "button", "الإعدادات");
  await expectText(page, /كيلوبايت/);
}

function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

defineScreenshots("settings", async ({ page, api, capture }) => {
  await openSettings(page);
  await capture("settings");

  api.setFault({ type: "hang" }, "push-tokens");
  await tap(page, "switch", PUSH_SWITCH);
  await expectText(page, /يكتمل التفعيل/);
  await capture("settings-push-pending");

  api.clearFaults();
  await expectText(page, "للعاجل فقط");
  await tap(page, "button", /^مسح الذاكرة المؤقتة/);
  await expectText(page, /مُسحت الذاكرة/);
  await capture("settings-cache-cleared");

  await tap(page, "button", "محو كل بياناتي");
  await expectText(page, "محو نهائي");
  await capture("settings-erase");

  await tap(page, "button", "محو نهائي");
  await expectText(page, /مُحيت كل بياناتك/);
  await expectText(page, /^افتتاح جسر جديد/);
  await capture("settings-erased");
});

defineScreenshots("push denied", async ({ page, api, capture }) => {
  await page.request.put(`${api.baseUrl}/admin/push/permission`, {
    data: { permission: "denied" },
  });
  await openSettings(page);
  await scrollToText(page, "معطّلة في إعدادات النظام");
  await capture("settings-push-denied");
});

defineScreenshots("push unavailable", async ({ page, capture }) => {
  await page.addInitScript(() => (globalThis.isFakePushConfigured = false));
  await openSettings(page);
  await scrollToText(page, /غير متاحة/);
  await capture("settings-push-unavailable");
});

defineScreenshots("about", async ({ page, capture }) => {
  await openSettings(page);
  await tap(page, "button", "عن المقرن");
  await expectText(page, /الإصدار \d/);
  await capture("about");

  await scrollToText(page, /الحدود تقريبية/);
  await capture("about-credits");
});

defineScreenshots(
  "first launch and notification",
  async ({ page, api, capture }) => {
    await page.goto("/");
    await expectText(page, "ليس الآن");
    await capture("push-explanation");

    await tap(page, "button", "تفعيل الإشعارات");
    await expect.poll(() => api.pushTokens.size).toBe(1);
    api.publishBreakingItem({ articleId: "a-1001" });
    await expect(page.getByRole("button", { name: /^إشعار:/ })).toBeVisible();
    await capture("push-notification");

    await tap(page, "button", /^إشعار:/);
    await expectText(page, /قراءة في/);
  },
  { "push-registration": {} },
);

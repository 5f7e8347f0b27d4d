import { expect } from "@playwright/test";

import { expectText, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";

const FIRST_VIDEO = /^صباح في جزيرة توتي/;
const SECOND_VIDEO = /^جولة في سوق أم درمان/;

defineScreenshots("video", async ({ page, api, capture }) => {
  await page.goto("/");
  await tap(page, "tab", "فيديو");
  await expectText(page, FIRST_VIDEO);
  await capture("video-list");

  api.setFault({ type: "hang" }, "video-streams");
  await tap(page, "link", FIRST_VIDEO);
  await expectText(page, "جارٍ تحميل الفيديو");
  await capture("video-buffering");

  api.clearFaults();
  await expect(page.getByText("جارٍ تحميل الفيديو")).toBeHidden();
  await capture("video-player");

  api.setFault({ type: "status", status: 503 }, "video-streams");
  await tap(page, "link", SECOND_VIDEO);
  await expectText(page, "تعذّر تشغيل الفيديو");
  await capture("video-failed");

  await tap(page, "button", "رجوع");
  await page.context().setOffline(true);
  await expectText(page, /غير متصل/);
  await capture("video-list-offline");

  await tap(page, "link", FIRST_VIDEO);
  await expectText(page, "الفيديو يحتاج إلى اتصال");
  await capture("video-offline");

  await page.context().setOffline(false);
  await expectText(page, "عاد الاتصال");
  await capture("video-reconnected");
});

defineScreenshots("video list states", async ({ page, api, capture }) => {
  await page.goto("/");
  await expectText(page, /^افتتاح جسر جديد/);
  api.setFault({ type: "hang" }, "videos");
  await tap(page, "tab", "فيديو");
  await expect(page.getByLabel("جارٍ التحميل")).toBeVisible();
  await capture("video-list-loading");

  await expectText(page, "لا يوجد اتصال بالإنترنت");
  await capture("video-list-no-connection");

  api.setFault({ type: "empty" }, "videos");
  await tap(page, "button", "إعادة المحاولة");
  await expectText(page, "لا توجد مقاطع بعد");
  await capture("video-list-empty");
});

defineScreenshots(
  "video with data saver",
  async ({ page, capture }) => {
    await page.goto("/");
    await tap(page, "tab", "فيديو");
    await expectText(page, FIRST_VIDEO);
    await capture("video-list-data-saver");
  },
  { settings: { isDataSaverEnabled: true } },
);

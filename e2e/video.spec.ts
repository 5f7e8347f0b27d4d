import { expect, type Page } from "@playwright/test";

import { expectText, tap, test } from "./support/app-test";

const FIRST_VIDEO = /^صباح في جزيرة توتي/;

async function expectPlayback(page: Page): Promise<void> {
  await expect
    .poll(() =>
      page
        .locator("video")
        .evaluate((video: HTMLVideoElement) => video.currentTime),
    )
    .toBeGreaterThan(0.5);
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await tap(page, "tab", "فيديو");
  await expectText(page, FIRST_VIDEO);
});

test("advances a fixture video's time after one tap", async ({ page }) => {
  await tap(page, "link", FIRST_VIDEO);

  await expectPlayback(page);
});

test("requests only the stream that was tapped", async ({ page, api }) => {
  await tap(page, "link", /^قطار العودة/);
  await expectPlayback(page);

  const streamPaths = api.requests
    .map(({ path }) => path)
    .filter((path) => path.startsWith("/media/videos/"));
  expect([...new Set(streamPaths)]).toEqual(["/media/videos/railway.mp4"]);
});

test("plays a failed stream after Retry", async ({ page, api }) => {
  api.setFault({ type: "status", status: 503 }, "video-streams");
  await tap(page, "link", FIRST_VIDEO);
  await expectText(page, "تعذّر تشغيل الفيديو");

  api.clearFaults();
  await tap(page, "button", "إعادة المحاولة");

  await expectPlayback(page);
});

test("pauses when an article opens over the player", async ({ page }) => {
  await tap(page, "link", FIRST_VIDEO);
  await expectPlayback(page);

  await page.getByLabel(/^عاجل:/).click();

  await expect(page.locator("video")).toHaveJSProperty("paused", true);
  await expect(page.locator("video")).toHaveJSProperty("ended", false);
});

test("does not mirror the video's controls", async ({ page }) => {
  await tap(page, "link", FIRST_VIDEO);

  await expect(page.locator("video")).toHaveCSS("direction", "ltr");
});

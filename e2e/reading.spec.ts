import { expect, type Page } from "@playwright/test";

import { expectText, tap, test } from "./support/app-test";
import { scrollToText } from "./support/article-actions";

const LEAD_TITLE = /^افتتاح جسر جديد/;

function scrollList(page: Page, offset: number): Promise<void> {
  return page
    .getByTestId("paged-list")
    .evaluate((list, top) => void (list.scrollTop = top), offset);
}

test("lays the tabs out from right to left", async ({ page }) => {
  await page.goto("/");

  const home = await page.getByRole("tab", { name: "الرئيسية" }).boundingBox();
  const services = await page.getByRole("tab", { name: "خدمات" }).boundingBox();

  expect(home!.x).toBeGreaterThan(services!.x);
});

test("fits three headlines above the tab bar", async ({ page }) => {
  await page.goto("/");
  await expectText(page, "عاجل");

  const thirdRow = await page
    .getByRole("link", { name: /^مستشفى كسلا/ })
    .boundingBox();
  const tab = await page.getByRole("tab", { name: "الرئيسية" }).boundingBox();

  expect(thirdRow!.y + thirdRow!.height).toBeLessThan(tab!.y);
});

test("scrolls to the top when the active tab is tapped", async ({ page }) => {
  await page.goto("/");
  await expectText(page, LEAD_TITLE);
  await scrollList(page, 1200);
  await expect(page.getByText(LEAD_TITLE)).not.toBeInViewport();

  await tap(page, "tab", "الرئيسية");

  await expect(page.getByText(LEAD_TITLE)).toBeInViewport();
});

test("loads one full image, and thumbnails only near the viewport", async ({
  page,
  api,
}) => {
  await page.goto("/");
  // The weather is requested after the rows have been painted.
  await expectText(page, "31°");
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete),
  );

  const countRequests = (prefix: string) =>
    api.requests.filter(({ path }) => path.startsWith(prefix)).length;
  expect(countRequests("/media/images/")).toBe(1);
  expect(countRequests("/media/thumbnails/")).toBeLessThanOrEqual(7);
});

test("gets a 304 for an unchanged breaking poll", async ({ page, api }) => {
  await page.clock.install();
  await page.goto("/");
  await expectText(page, "عاجل");

  await page.clock.fastForward("01:00");

  await expect
    .poll(() =>
      api.requests
        .filter(({ path }) => path === "/breaking")
        .map(({ status }) => status),
    )
    .toEqual([200, 304]);
});

test("contacts no server but the content API", async ({
  page,
  api,
  baseURL,
}) => {
  const origins = new Set<string>();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));

  await page.goto("/");
  for (const tabName of ["الخريطة", "رأي", "فيديو", "خدمات", "الرئيسية"])
    await tap(page, "tab", tabName);
  await tap(page, "link", LEAD_TITLE);
  await expectText(page, /قراءة في/);

  expect([...origins].sort()).toEqual([api.baseUrl, baseURL].sort());
});

test.describe("with data saver", () => {
  test.use({ storedRecords: { settings: { isDataSaverEnabled: true } } });

  test("requests no image on any screen", async ({ page, api }) => {
    await page.goto("/");
    await tap(page, "link", /^بعثة أثرية/);
    await tap(page, "button", "حفظ");
    await scrollToText(page, "اقرأ أيضًا");
    await tap(page, "button", "رجوع");
    await tap(page, "button", "على هاتفك");
    await expectText(page, "المحفوظة");
    await tap(page, "button", "رجوع");
    await tap(page, "button", "بحث");
    await page.getByLabel("ابحث في الأخبار").fill("جسر");
    await expectText(page, LEAD_TITLE);
    await tap(page, "button", "رجوع");
    await tap(page, "tab", "الخريطة");
    await tap(page, "button", /^الخرطوم/);
    await expectText(page, "أخبار ولاية الخرطوم");
    await tap(page, "button", "رجوع");
    await tap(page, "tab", "رأي");
    await tap(page, "link", /^ماذا نقول لأطفال/);
    await expectText(page, /قراءة في/);
    await tap(page, "button", "رجوع");
    await tap(page, "tab", "فيديو");
    await expectText(page, /^صباح في جزيرة توتي/);

    expect(
      api.requests.filter(({ path }) => path.startsWith("/media/")),
    ).toEqual([]);
  });

  test("loads an article's image on a tap", async ({ page, api }) => {
    await page.goto("/article/a-1001");

    await tap(page, "button", "تحميل الصورة");

    await expect
      .poll(
        () =>
          api.requests.filter(({ path }) => path.startsWith("/media/images/"))
            .length,
      )
      .toBe(1);
  });
});

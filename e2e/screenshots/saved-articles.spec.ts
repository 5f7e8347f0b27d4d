import { expectText, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";

defineScreenshots("offline download", async ({ page, api, capture }) => {
  await page.goto("/");
  await expectText(page, /^افتتاح جسر جديد/);
  await page
    .getByTestId("paged-list")
    .evaluate((list) => (list.scrollTop = 500));
  await page
    .getByText("للقراءة دون إنترنت")
    .evaluate((text) => text.scrollIntoView({ block: "center" }));
  await capture("home-download-offer");

  await tap(page, "button", "المحفوظات");
  await expectText(page, "لم تحفظ أي خبر بعد");
  await capture("saved-empty");

  api.setFault({ type: "hang", skipCount: 1 }, "articles");
  await tap(page, "button", "تنزيل");
  await expectText(page, "جارٍ التنزيل: 20 من 60");
  await capture("download-running");

  await tap(page, "button", "إيقاف");
  await expectText(page, /^أوقفت التنزيل/);
  await capture("download-interrupted");

  api.clearFaults();
  await tap(page, "button", "متابعة");
  await expectText(page, /^على هاتفك 60/);
  await capture("download-completed");
});

defineScreenshots("saved articles", async ({ page, capture }) => {
  for (const articleId of ["a-1016", "a-1020", "a-1007", "a-1002"]) {
    await page.goto(`/article/${articleId}`);
    await tap(page, "button", "حفظ");
    await expectText(page, /^حُفظ الخبر/);
  }
  await capture("article-saved");

  await page.goto("/");
  await tap(page, "button", "المحفوظات");
  await expectText(page, "4 أخبار محفوظة");
  await capture("saved");

  await tap(page, "button", /^إزالة من المحفوظات: الجماهير/);
  await expectText(page, "تراجع");
  await capture("saved-undo");
});

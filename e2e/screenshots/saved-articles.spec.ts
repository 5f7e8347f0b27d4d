import { expectText, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";

defineScreenshots("offline download", async ({ page, api, capture }) => {
  await page.goto("/");
  await expectText(page, /^افتتاح جسر جديد/);
  await tap(page, "button", "على هاتفك");
  await expectText(page, "لا أخبار في «المحفوظة»");
  await capture("on-phone-empty");

  // Three pages of headlines and one page of bodies arrive.
  api.setFault({ type: "hang", skipCount: 4 }, "articles");
  await tap(page, "button", "تنزيل");
  await expectText(page, "جارٍ التنزيل: 20 من 60");
  await capture("on-phone-downloading");

  await tap(page, "button", "إيقاف");
  await expectText(page, /^أوقفت التنزيل/);
  await capture("on-phone-interrupted");

  api.clearFaults();
  await tap(page, "button", "متابعة");
  await expectText(page, "جاهز للقراءة دون إنترنت");
  await tap(page, "link", /^الجماهير/);
  await expectText(page, /قراءة في/);
  await tap(page, "button", "رجوع");
  await page.getByTestId("saved-list").evaluate((list) => (list.scrollTop = 0));
  await capture("on-phone-ready");

  await tap(page, "button", /^حفظ: افتتاح جسر جديد/);
  await expectText(page, /^حُفظ الخبر/);
  await capture("on-phone-saving");
});

defineScreenshots("saved articles", async ({ page, api, capture }) => {
  for (const articleId of ["a-1016", "a-1020", "a-1007", "a-1002"]) {
    await page.goto(`/article/${articleId}`);
    await expectText(page, /قراءة في/);
    await tap(page, "button", "حفظ");
    await expectText(page, /^حُفظ الخبر/);
  }
  await capture("article-saved");

  api.withdrawArticle("a-1007");
  await page.goto("/article/a-1007");
  await expectText(page, /هذه نسختك المحفوظة/);
  await page.goto("/");
  await tap(page, "button", "على هاتفك");
  await expectText(page, "سحبه الناشر");
  await capture("on-phone-saved");

  await tap(page, "button", /^إزالة من المحفوظات: الجماهير/);
  await expectText(page, "تراجع");
  await capture("on-phone-undo");
});

defineScreenshots("download prompt", async ({ page, capture }) => {
  await page.goto("/");
  await expectText(page, /^افتتاح جسر جديد/);
  const prompt = page.getByText("للقراءة دون إنترنت");
  while ((await prompt.count()) === 0)
    await page
      .getByTestId("paged-list")
      .evaluate((list) => (list.scrollTop += 100));
  await prompt.evaluate((text) => text.scrollIntoView({ block: "center" }));
  await capture("home-download-prompt");

  await tap(page, "button", "تنزيل");
  await expectText(page, "جاهز للقراءة دون إنترنت");
  await capture("home-download-ready");
});

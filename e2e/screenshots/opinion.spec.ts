import { expect } from "@playwright/test";

import { expectText, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";

const FIRST_COLUMN = /^ماذا نقول لأطفال/;

defineScreenshots("opinion", async ({ page, capture }) => {
  await page.goto("/");
  await tap(page, "tab", "رأي");
  await expectText(page, /على الضفاف/);
  await capture("opinion");

  await tap(page, "link", FIRST_COLUMN);
  await expectText(page, /قراءة في/);
  await capture("opinion-article");

  await tap(page, "button", "رجوع");
  await tap(page, "tab", "هالة النور");
  await expectText(page, "مقروء");
  await capture("opinion-writer");

  await page.context().setOffline(true);
  await expectText(page, /غير متصل/);
  await capture("opinion-offline");
});

defineScreenshots("a writer's page", async ({ page, capture }) => {
  await page.goto("/");
  await tap(page, "tab", "رأي");
  await tap(page, "tab", "هالة النور");
  await tap(page, "button", "صفحة هالة النور");
  await expectText(page, "أحدث المقالات");
  await capture("writer");

  await tap(page, "button", "تابِع");
  await capture("writer-followed");
});

defineScreenshots(
  "opinion on a spec-only server",
  async ({ page, api, capture }) => {
    api.setSpecOnly(true);
    for (let index = 0; index < 65; index++)
      api.publishArticle({ section: "opinion", authorName: "الطيب ادريس" });
    api.setFault({ type: "status", status: 503 }, "writers");
    await page.goto("/");
    await tap(page, "tab", "رأي");
    await expectText(page, "تعذّر تحميل قائمة الكتّاب");
    await capture("opinion-writers-failed");

    api.clearFaults();
    await tap(page, "button", "إعادة المحاولة");
    await tap(page, "tab", "هالة النور");
    await expectText(page, "لا توجد مقالات حديثة");
    await capture("opinion-writer-older");

    await tap(page, "button", "صفحة هالة النور");
    await expectText(page, "عمود «على الضفاف»");
    api.setFault({ type: "status", status: 503 }, "articles");
    await tap(page, "button", "عرض مقالات أقدم");
    await expectText(page, "تعذّر تحميل المزيد");
    await capture("writer-older-failed");
  },
);

defineScreenshots("opinion states", async ({ page, api, capture }) => {
  await page.goto("/");
  await expectText(page, /^افتتاح جسر جديد/);
  api.setFault({ type: "hang" }, "articles");
  await tap(page, "tab", "رأي");
  await expectText(page, "هالة النور");
  await expect(page.getByLabel("جارٍ التحميل")).toBeVisible();
  await capture("opinion-loading");

  await expectText(page, "لا يوجد اتصال بالإنترنت");
  await capture("opinion-no-connection");

  api.setFault({ type: "empty" }, "articles");
  await tap(page, "button", "إعادة المحاولة");
  await expectText(page, "لا توجد مقالات بعد");
  await capture("opinion-empty");

  await tap(page, "tab", "هالة النور");
  await expectText(page, "عرض كل المقالات");
  await capture("opinion-writer-empty");
});

defineScreenshots(
  "opinion with data saver",
  async ({ page, capture }) => {
    await page.goto("/");
    await tap(page, "tab", "رأي");
    await expectText(page, /على الضفاف/);
    await capture("opinion-data-saver");
  },
  { settings: { isDataSaverEnabled: true } },
);

defineScreenshots("many writers", async ({ page, api, capture }) => {
  for (const name of ["سلمى عوض", "عمر الفاضل", "نهى بابكر", "مازن الأمين"])
    api.content.writers.push({ id: name, name });
  await page.goto("/");
  await tap(page, "tab", "رأي");
  await tap(page, "button", "كتّاب آخرون");
  await expectText(page, "كتّاب الرأي");
  await capture("opinion-writers-sheet");

  await tap(page, "radio", "مازن الأمين");
  await expectText(page, "صفحة مازن الأمين");
  await capture("opinion-writer-from-sheet");
});

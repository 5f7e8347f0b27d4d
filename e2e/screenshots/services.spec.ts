import { expect } from "@playwright/test";

import { DAY_MS, HOUR_MS } from "../../src/lib/durations";
import { expectText, START_TIME, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";
import { fillField, openHub, openService } from "../support/service-actions";

const DATA_SCREENS = [
  {
    name: "currency",
    title: "أسعار العملات",
    loadedText: "المبلغ",
    emptyText: "لم تُنشر أسعار العملات بعد",
  },
  {
    name: "weather",
    title: "الطقس",
    loadedText: "بقية الولايات",
    emptyText: "لم تُنشر حالة الطقس بعد",
  },
  {
    name: "matches",
    title: "المباريات",
    loadedText: "مباشر",
    emptyText: "لا توجد مباريات قادمة",
  },
  {
    name: "bban",
    title: "رقم BBAN",
    loadedText: "اختر البنك",
    emptyText: "لم تُنشر قائمة البنوك بعد",
  },
];

defineScreenshots("services hub", async ({ page, capture }) => {
  await page.goto("/");
  await expectText(page, "31°");
  await capture("home-date-weather");

  await tap(page, "tab", "خدمات");
  await expectText(page, "الدولار 2,000 جنيه");
  await expectText(page, "مباراتان اليوم");
  await capture("services");
});

defineScreenshots(
  "services hub without values",
  async ({ page, capture }) => {
    await openHub(page);
    await expectText(page, "الشراء والبيع والتحويل");
    await capture("services-data-saver");
  },
  { settings: { isDataSaverEnabled: true } },
);

defineScreenshots("stale service data", async ({ page, api, capture }) => {
  const updatedAt = new Date(START_TIME - 2 * DAY_MS).toISOString();
  api.content.rates[0]!.updatedAt = updatedAt;
  for (const report of api.content.weather) {
    Object.assign(report, { updatedAt, forecast: [] });
  }
  await openService(page, "أسعار العملات");
  await expectText(page, "الأسعار أقدم من 24 ساعة");
  await capture("currency-stale");

  await tap(page, "button", "رجوع");
  await tap(page, "button", /^الطقس،/);
  await expectText(page, "حُدّث قبل يومين");
  await capture("weather-stale");
});

defineScreenshots("prayer times", async ({ page, capture }) => {
  await openService(page, "مواقيت الصلاة");
  await expectText(page, "الشروق");
  await capture("prayer-times");

  await tap(page, "button", "اليوم التالي");
  await expectText(page, "الاثنين 11 يناير 2027");
  await capture("prayer-times-next-day");

  await tap(page, "button", "العودة إلى اليوم");
  await tap(page, "button", /^المكان/);
  await tap(page, "radio", /^القاهرة/);
  await capture("prayer-times-abroad");

  await tap(page, "button", /^المكان/);
  await expectText(page, "اختر مدينتك");
  await capture("prayer-times-picker");

  await tap(page, "button", "عرض الكل: مدن خارج السودان");
  await expectText(page, "الجيزة");
  await capture("prayer-times-picker-all");

  await fillField(page, "ابحث عن ولاية أو مدينة", "دارفور");
  await expectText(page, "نيالا");
  await capture("prayer-times-picker-search");

  await fillField(page, "ابحث عن ولاية أو مدينة", "طوكيو");
  await expectText(page, "لا توجد مدينة بهذا الاسم");
  await capture("prayer-times-picker-no-matches");
});

defineScreenshots("weather", async ({ page, api, capture }) => {
  api.content.weather = api.content.weather.filter(
    (report) => report.stateCode !== "RS",
  );
  await openService(page, "الطقس");
  await expectText(page, "بقية الولايات");
  await capture("weather");

  await tap(page, "button", /^نهر النيل،/);
  await capture("weather-minima");

  await tap(page, "button", /^الولاية/);
  await tap(page, "radio", "البحر الأحمر");
  await expectText(page, "لم يصل طقس هذه الولاية");
  await capture("weather-missing-state");
});

defineScreenshots("matches", async ({ page, capture }) => {
  await openService(page, "المباريات");
  await expectText(page, "مباشر");
  await capture("matches");

  await tap(page, "tab", "المنتهية");
  await expectText(page, "أمس");
  await capture("matches-finished");
});

defineScreenshots("outdated matches", async ({ page, api, capture }) => {
  const [liveMatch, , , postponedMatch] = api.content.matches;
  liveMatch!.kickoff = new Date(START_TIME - 5 * HOUR_MS).toISOString();
  postponedMatch!.kickoff = new Date(START_TIME - 20 * DAY_MS).toISOString();
  await openService(page, "المباريات");
  await page.getByText("المواعيد بتوقيت هاتفك").scrollIntoViewIfNeeded();
  await capture("matches-undated");

  await tap(page, "tab", "المنتهية");
  await expectText(page, "لم تصل النتيجة");
  await capture("matches-unreported");
});

defineScreenshots("date converter", async ({ page, capture }) => {
  await openService(page, "تحويل التاريخ");
  await expectText(page, "يوافق 10 يناير 2027");
  const clippedWidths = await page
    .getByRole("textbox")
    .evaluateAll((fields) =>
      fields.map((field) => field.scrollWidth - field.clientWidth),
    );
  expect(clippedWidths).toEqual([0, 0]);
  await capture("date-converter");

  await tap(page, "tab", "هجري إلى ميلادي");
  await tap(page, "button", /^الشهر/);
  await capture("date-converter-month-picker");
  await tap(page, "radio", "جمادى الآخرة");
  await expectText(page, "يوافق 2 جمادى الآخرة");
  await capture("date-converter-hijri");

  await fillField(page, "السنة", "1600");
  await expectText(page, "أدخل تاريخًا من");
  await capture("date-converter-out-of-range");
});

defineScreenshots("bban", async ({ page, capture }) => {
  await openService(page, "رقم BBAN");
  await expectText(page, "اختر البنك");
  await capture("bban");

  await tap(page, "button", /^البنك/);
  await capture("bban-bank-picker");
  await tap(page, "radio", "بنك السواقي التجريبي");
  await fillField(page, "رقم الفرع", "10");
  await fillField(page, "رقم الحساب", "501234001");
  await tap(page, "button", "نسخ رقم IBAN");
  await expectText(page, "SD21 2901 0501 2340 01");
  await capture("bban-result");

  await fillField(page, "رقم الحساب", "5012340012");
  await expectText(page, "رقم الحساب في هذا البنك 9 أرقام");
  await capture("bban-too-long");

  await fillField(page, "رقم الحساب", "000000000");
  await expectText(page, "لا يكون أصفارًا");
  await capture("bban-all-zeros");
});

for (const { name, title, loadedText, emptyText } of DATA_SCREENS) {
  defineScreenshots(`${name} states`, async ({ page, api, capture }) => {
    api.setFault({ type: "status", status: 503 });
    await openService(page, title);
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await expectText(page, "تعذّر التحميل");
    await capture(`${name}-server-error`);

    api.setFault({ type: "hang" });
    await openService(page, title);
    await expect(page.getByLabel("جارٍ التحميل").last()).toBeVisible();
    await capture(`${name}-loading`);

    api.setFault({ type: "empty" });
    await openService(page, title);
    await expectText(page, emptyText);
    await capture(`${name}-empty`);

    api.clearFaults();
    await tap(page, "button", "تحديث");
    await expectText(page, loadedText);
    await page.context().setOffline(true);
    await expectText(page, /غير متصل/);
    await capture(`${name}-offline`);
  });
}

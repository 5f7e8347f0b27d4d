import { expect, type Page } from "@playwright/test";

import { DAY_MS } from "../../src/lib/durations";
import { expectText, START_TIME, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";

const DATA_SCREENS = [
  {
    name: "currency",
    title: "أسعار العملات",
    loadedText: "المبلغ",
    emptyText: "لم تُنشر الأسعار بعد",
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

async function openHub(page: Page): Promise<void> {
  await page.goto("/");
  await tap(page, "tab", "خدمات");
}

async function openService(page: Page, title: string): Promise<void> {
  await openHub(page);
  await tap(page, "button", new RegExp(`^${title}،`));
}

async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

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
    await expectText(page, "الأسعار ومحوّل العملات");
    await capture("services-data-saver");
  },
  { settings: { isDataSaverEnabled: true } },
);

defineScreenshots("currency", async ({ page, capture }) => {
  await openService(page, "أسعار العملات");
  await fillField(page, "المبلغ", "10");
  await expectText(page, "20000.00");
  await capture("currency");

  await fillField(page, "المبلغ", "999999999999");
  await expectText(page, "1999999999998000.00");
  await capture("currency-large-amount");

  await fillField(page, "المبلغ", "1.2.3");
  await expectText(page, "اكتب المبلغ بالأرقام");
  await capture("currency-invalid-amount");

  await tap(page, "button", /^إلى عملة/);
  await expectText(page, "SDG");
  await capture("currency-picker");
});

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
  await expectText(page, "الصلاة القادمة");
  await capture("prayer-times");

  await tap(page, "button", "اليوم التالي");
  await expectText(page, "الاثنين 11 يناير 2027");
  await capture("prayer-times-next-day");

  await tap(page, "button", /^الولاية/);
  await expectText(page, "اختر ولايتك");
  await capture("prayer-times-state-picker");
});

defineScreenshots("weather", async ({ page, api, capture }) => {
  api.content.weather = api.content.weather.filter(
    (report) => report.stateCode !== "RS",
  );
  await openService(page, "الطقس");
  await expectText(page, "بقية الولايات");
  await capture("weather");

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

defineScreenshots("date converter", async ({ page, capture }) => {
  await openService(page, "تحويل التاريخ");
  await expectText(page, "يوافق 10 يناير 2027");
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

import { expect } from "@playwright/test";

import { expectText, tap } from "../support/app-test";
import {
  dragMap,
  findCenter,
  getLabel,
  getMap,
  openMap,
  pinchOpen,
  tapLabel,
} from "../support/map-actions";
import { defineScreenshots } from "../support/screenshot-test";

defineScreenshots("Sudan map", async ({ page, capture }) => {
  await openMap(page);
  await expectText(page, "أخبار هذا الأسبوع");
  await capture("map-sudan");

  await tapLabel(page, "KH");
  await expectText(page, "أخبار ولاية الخرطوم");
  await expect(page.getByLabel("جارٍ التحميل")).toBeHidden();
  await capture("map-state-articles");

  await tap(page, "button", "رجوع");
  await tap(page, "button", "تكبير الخريطة");
  await dragMap(page, { x: -80, y: -50 });
  await findCenter(getLabel(page, "GZ"));
  await capture("map-sudan-zoomed");

  await page
    .getByRole("button", { name: /هذا الأسبوع$/ })
    .last()
    .evaluate((row) => row.scrollIntoView());
  await capture("map-state-list");

  await tap(page, "button", "كل الولايات");
  await page.getByLabel("ابحث عن ولاية أو مدينة").fill("ام");
  await expectText(page, /^أم درمان/);
  await capture("map-state-search");
});

defineScreenshots("world map", async ({ page, capture }) => {
  await openMap(page);
  await expectText(page, "أخبار هذا الأسبوع");
  await tap(page, "tab", "العالم");
  await findCenter(getLabel(page, "EG"));
  await capture("map-world");

  await pinchOpen(page, await findCenter(getLabel(page, "SA")));
  await dragMap(page, { x: -120, y: 85 });
  await tap(page, "button", "تكبير الخريطة");
  await findCenter(getLabel(page, "BH"));
  await capture("map-world-zoomed");

  await tap(page, "button", "كل الدول");
  await expect(page.getByLabel("ابحث عن دولة")).toBeVisible();
  await capture("map-country-list");

  await page.getByLabel("ابحث عن دولة").fill("كندا");
  await tap(page, "button", /^كندا/);
  await expectText(page, "لا توجد أخبار لهذه المنطقة بعد");
  await capture("map-country-empty");
});

defineScreenshots("map without counts", async ({ page, api, capture }) => {
  api.setSpecOnly(true);
  await openMap(page);
  await capture("map-without-counts");
});

defineScreenshots("control map", async ({ page, capture }) => {
  await openMap(page);
  await tap(page, "button", "خريطة السيطرة");
  await findCenter(getLabel(page, "khartoum"));
  await capture("control-map");

  await tapLabel(page, "nyala");
  await expectText(page, "ولاية جنوب دارفور");
  await capture("control-map-southern-town");
  await tap(page, "button", "إغلاق");

  await tap(page, "button", "تكبير الخريطة");
  await findCenter(getLabel(page, "khartoum"));
  await capture("control-map-zoomed");

  const { x, y } = await findCenter(getLabel(page, "khartoum"));
  const center = await findCenter(getMap(page));
  await dragMap(page, { x: center.x - x, y: center.y - y - 20 });
  await tap(page, "button", "تكبير الخريطة");
  await tapLabel(page, "khartoum");
  await expectText(page, "ضمن مناطق الطرف ب");
  await capture("control-map-town");

  await tap(page, "tab", "قائمة");
  await expectText(page, "كل الولاية");
  await capture("control-map-list");

  await tap(page, "button", /^لا تعتمد على هذه الخريطة/);
  await expectText(page, "عن هذه الخريطة");
  await capture("control-map-disclaimer");
});

defineScreenshots("control map states", async ({ page, api, capture }) => {
  api.content.controlLayer!.updatedAt = "2026-12-29T08:00:00Z";
  api.setFault({ type: "hang" }, "control-layer");
  await openMap(page);
  await tap(page, "button", "خريطة السيطرة");
  await expect(page.getByLabel("جارٍ التحميل").last()).toBeVisible();
  await capture("control-map-loading");

  api.setFault({ type: "one-malformed" }, "control-layer");
  await tap(page, "button", "رجوع");
  await tap(page, "button", "خريطة السيطرة");
  await expectText(page, "تعذّر التحميل");
  await capture("control-map-error");

  api.setFault({ type: "empty" }, "control-layer");
  await tap(page, "button", "إعادة المحاولة");
  await expectText(page, "لا توجد خريطة سيطرة منشورة");
  await capture("control-map-empty");

  api.clearFaults();
  await tap(page, "button", "تحديث");
  await expectText(page, /لم تُحدَّث هذه الخريطة/);
  await findCenter(getLabel(page, "khartoum"));
  await capture("control-map-stale");

  api.setFault({ type: "one-malformed" }, "control-layer");
  await tap(page, "button", "تحديث");
  await expectText(page, /^تعذّر التحديث/);
  await capture("control-map-refresh-failed");
});

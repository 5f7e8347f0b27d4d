import { expect } from "@playwright/test";

import { expectText, test } from "./support/app-test";
import { findAccessibilityFaults } from "./support/find-accessibility-faults";

/** [screen, the labels to tap from Home, text that shows once it has loaded] */
const SCREENS: [string, (string | RegExp)[], string | RegExp][] = [
  ["Home", [], /^افتتاح جسر/],
  ["Article", [/^افتتاح جسر/], "استمع"],
  ["Saved", ["على هاتفك"], "لا أخبار في «المحفوظة»"],
  ["Search", ["بحث"], "تصفّح الأقسام"],
  ["Settings", ["الإعدادات"], "حسب الجهاز"],
  ["About", ["الإعدادات", "عن المقرن"], "بلا حساب ولا تتبّع"],
  ["Map", ["الخريطة"], "كل الولايات"],
  ["Region news", ["الخريطة", /^الخرطوم، /], "أخبار ولاية الخرطوم"],
  ["Control map", ["الخريطة", "خريطة السيطرة"], "لا تتوفر بيانات"],
  ["Opinion", ["رأي"], /^ماذا نقول/],
  ["Video", ["فيديو"], /^صباح في جزيرة/],
  ["Video player", ["فيديو", /^صباح في جزيرة/], "شاهد أيضًا"],
  ["Services", ["خدمات"], "من رقم حسابك البنكي"],
  ["Currency", ["خدمات", /^أسعار العملات/], "ريال سعودي"],
  ["Prayer times", ["خدمات", /^مواقيت الصلاة/], "الهيئة المصرية"],
  ["Weather", ["خدمات", /^الطقس/], "بقية الولايات"],
  ["Matches", ["خدمات", /^المباريات/], "المواعيد بتوقيت هاتفك"],
  ["Date converter", ["خدمات", /^تحويل التاريخ/], "تقويم أم القرى"],
  ["BBAN", ["خدمات", /^رقم BBAN/], "يُحسب الرقم على هاتفك"],
  ["Verify", ["خدمات", /^تحقق من خبر/], "بيانات التواصل اختيارية"],
];

for (const [name, labels, loadedText] of SCREENS) {
  test(`${name} has no unlabelled or undersized control`, async ({ page }) => {
    await page.goto("/");
    for (const label of labels)
      await page.getByLabel(label, { exact: true }).last().click();
    await expectText(page, loadedText);

    expect(await findAccessibilityFaults(page)).toEqual([]);
  });
}

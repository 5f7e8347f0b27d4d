import { seedWordPress } from "../../dev/wordpress/seed-wordpress";
import {
  startWordPress,
  type WordPressSite,
} from "../../dev/wordpress/start-wordpress";
import { expectText, tap, test } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";

let site: WordPressSite;

test.beforeAll(async () => {
  site = await startWordPress();
  await seedWordPress(site);
});
test.afterAll(() => site.close());

defineScreenshots("WordPress alone", async ({ page, capture }) => {
  await page.addInitScript((url) => (globalThis.wordpressUrl = url), site.url);
  await page.goto("/");
  await expectText(page, /^افتتاح جسر جديد/);
  await expectText(page, /^التيار الكهربائي يعود/);
  await capture("wordpress-home");

  await tap(page, "link", /^افتتاح جسر جديد/);
  await expectText(page, /قراءة في/);
  await capture("wordpress-article");
  await tap(page, "button", "رجوع");

  await tap(page, "tab", "رأي");
  await expectText(page, /^ماذا نقول لأطفال/);
  await capture("wordpress-opinion");

  await tap(page, "tab", "خدمات");
  await expectText(page, "مواقيت الصلاة");
  await capture("wordpress-services");

  await tap(page, "button", "الإعدادات");
  await expectText(page, /كيلوبايت/);
  await capture("wordpress-settings");
});

import type { Page } from "@playwright/test";

import type { FakeApi } from "../../dev/fake-api/start-fake-api";
import { expectText, tap } from "../support/app-test";
import { scrollToText } from "../support/article-actions";
import { defineScreenshots } from "../support/screenshot-test";

// Fictional, like the fixtures.
const RICH_BODY_HTML = `
<p>بدأت <b>هيئة الطرق</b> تشغيل الجسر الجديد صباح اليوم، ونشرت <a href="/schedule">جدول العبور الكامل</a> على موقعها. وتبلغ مساحة الساحة المجاورة 900 م<sup>2</sup>.</p>
<h2>ما الذي يتغير للسكان؟</h2>
<p>GPS الشاحنات سيوجّه السائقين إلى المسار الجديد، وهو أقصر بنصف ساعة.</p>
<ul><li>مساران للسيارات في كل اتجاه.</li><li>ممر للمشاة مفصول بحاجز، وفيه:<ul><li>إنارة بالطاقة الشمسية.</li><li>مقاعد مظللة.</li></ul></li></ul>
<blockquote><p>«كنا ننتظر العبّارة ساعتين، واليوم نصل إلى السوق قبل أن يبرد الشاي.»</p></blockquote>
<figure><img src="/media/images/highway-trucks.webp" alt="شاحنات على الطريق"><figcaption>الشاحنات تعبر الطريق المؤدي إلى الجسر. <b>رسم توضيحي</b></figcaption></figure>
<h3>مراحل التشغيل</h3>
<ol><li>فتح الجسر للسيارات الصغيرة والحافلات في الأسبوع الأول.</li><li>السماح للشاحنات ليلًا.</li></ol>
<table><caption>رسوم العبور بالجنيه</caption><tr><th rowspan="2">المركبة</th><th colspan="2">الرسم</th></tr><tr><th>نهارًا</th><th>ليلًا</th></tr><tr><td>سيارة</td><td>500</td><td>300</td></tr><tr><td>شاحنة</td><td>12,000</td><td>8,000</td></tr></table>
<hr>
<h4>من بيان الشركة المنفذة</h4>
<p>The bridge is open to all traffic.</p>
<iframe src="https://www.youtube.com/embed/bridge"></iframe>`;

async function openArticle(
  page: Page,
  api: FakeApi,
  articleId: string,
  bodyHtml?: string,
): Promise<void> {
  const article = api.content.articles.find(({ id }) => id === articleId);
  if (article && bodyHtml !== undefined) article.bodyHtml = bodyHtml;
  await page.goto(`/article/${articleId}`);
}

defineScreenshots("rich body", async ({ page, api, capture }) => {
  await openArticle(page, api, "a-1001", RICH_BODY_HTML);
  await scrollToText(page, /^بدأت/);
  await capture("body-text");

  await scrollToText(page, /كنا ننتظر/);
  await capture("body-quote-and-figure");

  await scrollToText(page, "السماح للشاحنات");
  await capture("body-table");
});

defineScreenshots("messy body", async ({ page, api, capture }) => {
  await openArticle(page, api, "a-1028");
  await scrollToText(page, /^تستعيد مجموعة/);
  await capture("body-messy");

  await scrollToText(page, /كما يبيّن الجدول/);
  await capture("body-messy-table");
});

defineScreenshots("embed card", async ({ page, api, capture }) => {
  await openArticle(page, api, "a-1018");
  await scrollToText(page, "شاهد الفيديو", "center");
  await capture("body-embed");
});

defineScreenshots("small image and cards", async ({ page, api, capture }) => {
  await openArticle(
    page,
    api,
    "a-1016",
    `<img src="/media/images/gold-scale.webp" width="150" height="150">
    [pdf-embedder url="https://mogran.example/report.pdf"]
    <img src="data:image/png;base64,${"A".repeat(2000)}">`,
  );
  await scrollToText(page, "افتح المستند", "center");
  await capture("body-small-image-and-cards");
});

defineScreenshots("long table", async ({ page, api, capture }) => {
  const rows = Array.from(
    { length: 1000 },
    (_, index) => `<tr><td>مركز ${index + 1}<td>${100 + index}`,
  );
  await openArticle(
    page,
    api,
    "a-1016",
    `<table><tr><th>المركز<th>عدد الطلاب${rows.join("")}</table>`,
  );
  await scrollToText(page, /^مركز 21$/, "center");
  await capture("body-long-table");
});

defineScreenshots("body too large", async ({ page, api, capture }) => {
  await openArticle(page, api, "a-1016", "<p>نص</p>".repeat(100_000));
  await scrollToText(page, "تعذّر عرض هذا الخبر هنا", "center");
  await capture("body-too-large");
});

defineScreenshots("empty body", async ({ page, api, capture }) => {
  await openArticle(page, api, "a-1016", "<p>&nbsp;</p>");
  await scrollToText(page, "لا يوجد نص لهذا الخبر", "center");
  await capture("body-empty");
});

defineScreenshots(
  "body image under data saver",
  async ({ page, api, capture }) => {
    await openArticle(page, api, "a-1001", RICH_BODY_HTML);
    await scrollToText(page, /كنا ننتظر/);
    await capture("body-image-data-saver");

    await page.route("**/highway-trucks.webp", (route) => route.abort());
    await tap(page, "button", /شاحنات على الطريق$/);
    await expectText(page, /تعذّر تحميل الصورة/);
    await capture("body-image-failed");
  },
  { settings: { isDataSaverEnabled: true } },
);

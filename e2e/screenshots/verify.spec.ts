import type { Page } from "@playwright/test";

import { HOUR_MS } from "../../src/lib/durations";
import {
  expectText,
  START_TIME,
  type StoredRecords,
  tap,
} from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";
import { fillField, openHub, openService } from "../support/service-actions";

const CLAIM_TEXT = "رسالة متداولة عن إغلاق الطريق القومي ابتداءً من الغد";

/** Stored requests, newest first. Their claims are fictional. */
function buildRecords(requests: Record<string, unknown>[]): StoredRecords {
  return Object.fromEntries(
    requests.map(({ claimText, source, ...request }, index) => {
      const time = START_TIME - (index * 20 + 1) * HOUR_MS;
      const namespace = request.serverRef ? "accepted" : "unsent";
      return [
        `verify-${namespace}/id-${index}`,
        {
          localId: `id-${index}`,
          createdAt: new Date(time).toISOString(),
          checkedAt: time,
          submission: { claimText, source },
          ...request,
        },
      ];
    }),
  );
}

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await page.mouse.move(160, 400);
  const target = page.getByText(text).last();
  // The list mounts a row only when it nears the viewport.
  while (!(await target.isVisible())) await page.mouse.wheel(0, 100);
  await target.evaluate((element) => element.scrollIntoView({ block: "end" }));
}

defineScreenshots("verify form", async ({ page, capture }) => {
  await openService(page, "تحقق من خبر");
  await expectText(page, "0 من 2000");
  await capture("verify-form");

  await tap(page, "tab", "طلباتي");
  await expectText(page, "لا توجد طلبات بعد");
  await capture("verify-list-empty");

  await tap(page, "tab", "طلب جديد");
  await tap(page, "button", "إضافة بيانات التواصل");
  await fillField(page, "نص الخبر", "خبر");
  await fillField(page, "رقم الهاتف", "0912");
  await fillField(page, "البريد الإلكتروني", "reader@");
  await tap(page, "button", "إرسال الطلب");
  await expectText(page, /10 أحرف/);
  await capture("verify-form-claim-error");

  await scrollToText(page, "حذف المسودة");
  await capture("verify-form-contact-errors");

  await tap(page, "button", "حذف المسودة");
  await expectText(page, "حذف المسودة؟");
  await capture("verify-discard-draft");

  await tap(page, "button", "حذف");
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("storage is full");
    };
  });
  await fillField(page, "نص الخبر", CLAIM_TEXT);
  await tap(page, "button", "إرسال الطلب");
  await expectText(page, /تعذّر الحفظ/);
  await capture("verify-form-storage-error");
});

defineScreenshots("verify confirmation", async ({ page, api, capture }) => {
  await openService(page, "تحقق من خبر");
  await fillField(page, "نص الخبر", CLAIM_TEXT);
  await page.context().setOffline(true);
  await tap(page, "button", "إرسال الطلب");
  await expectText(page, "في انتظار الاتصال");
  await capture("verify-queued");

  api.setFault({ type: "hang" }, "verify-submit");
  await page.context().setOffline(false);
  await expectText(page, "جارٍ الإرسال");
  await capture("verify-sending");

  api.clearFaults();
  await expectText(page, "الرقم المرجعي");
  await capture("verify-submitted");

  api.setFault({ type: "status", status: 422 }, "verify-submit");
  await tap(page, "button", "كتابة طلب آخر");
  await fillField(page, "نص الخبر", CLAIM_TEXT);
  await tap(page, "button", "إرسال الطلب");
  await expectText(page, "تعذّر الإرسال");
  await capture("verify-rejected");

  api.setFault({ type: "status", status: 503 }, "verify-submit");
  await tap(page, "button", "إعادة المحاولة");
  await expectText(page, "في انتظار الإرسال");
  await capture("verify-retrying");
});

defineScreenshots(
  "verify alerts",
  async ({ page, capture }) => {
    await openHub(page);
    await expectText(page, "وصلت نتيجة طلبك");
    await capture("services-verify-alerts");

    await tap(page, "button", /^تحقق من خبر/);
    await expectText(page, "نتيجة جديدة");
    await capture("verify-new-verdict");

    await scrollToText(page, /^استئناف/);
    await tap(page, "button", /^استئناف/);
    await scrollToText(page, /B6JY/);
    await capture("verify-long-note");
  },
  buildRecords([
    {
      status: "verified_false",
      serverRef: "P3HW-85ZC-6NEA",
      isVerdictUnseen: true,
      claimText: "رابط يَعِد بمنحة مالية لكل أسرة تسجّل بياناتها",
      verdictNote:
        "الرابط لا يتبع أي جهة رسمية. لا تُدخل بياناتك فيه. https://mogran.example/fact-check/41",
    },
    { status: "failed", claimText: "هل تأجلت امتحانات الشهادة إلى شهر مارس؟" },
    {
      status: "verified_true",
      serverRef: "B6JY-29FU-5HQC",
      claimText: "استئناف رحلات القطار بين عطبرة وبورتسودان",
      verdictNote:
        "أكدت هيئة السكة الحديد استئناف الرحلات، واطّلعنا على جدولها. ".repeat(
          6,
        ),
    },
  ]),
);

defineScreenshots(
  "verify long wait",
  async ({ page, capture }) => {
    await openService(page, "تحقق من خبر");
    await tap(page, "tab", "طلباتي");
    await expectText(page, /^الخادم مشغول/);
    await capture("verify-long-wait");
  },
  buildRecords([
    {
      status: "queued",
      claimText: CLAIM_TEXT,
      failureCount: 1,
      backoff: { start: 0, end: START_TIME + 2 * HOUR_MS },
    },
  ]),
);

defineScreenshots(
  "verify accepted requests",
  async ({ page, api, capture }) => {
    await openService(page, "تحقق من خبر");
    await tap(page, "tab", "طلباتي");
    await expectText(page, "قيد المراجعة");
    await capture("verify-list");

    await scrollToText(page, /^صورة لسيول/);
    await tap(page, "button", /^صورة لسيول/);
    await scrollToText(page, /T8RM/);
    await capture("verify-list-verdicts");

    await tap(page, "button", /^صورة لسيول/);
    await expectText(page, "تفاصيل الطلب");
    await capture("verify-details");

    await tap(page, "button", "إغلاق");
    await tap(page, "tab", "طلب جديد");
    api.setFault({ type: "status", status: 503 }, "verify-status");
    await tap(page, "tab", "طلباتي");
    await expectText(page, /^تعذّر التحديث/);
    await capture("verify-list-refresh-error");
  },
  buildRecords([
    { status: "submitted", serverRef: "D4VN-73GA-2WEK", claimText: CLAIM_TEXT },
    {
      status: "in_review",
      serverRef: "K7QM-42XD-9TRB",
      claimText: "هل تأجلت امتحانات الشهادة إلى شهر مارس؟",
    },
    {
      status: "verified_false",
      serverRef: "P3HW-85ZC-6NEA",
      claimText: "رابط يعد بمنحة مالية لكل أسرة تسجّل بياناتها",
      verdictNote: "الرابط لا يتبع أي جهة رسمية. لا تُدخل بياناتك فيه.",
    },
    {
      status: "verified_true",
      serverRef: "B6JY-29FU-5HQC",
      claimText: "استئناف رحلات القطار بين عطبرة وبورتسودان",
    },
    {
      status: "misleading",
      serverRef: "T8RM-56LS-3XPD",
      claimText:
        "صورة لسيول تغمر سوقًا كبيرًا، يقول ناشروها إنها التُقطت صباح اليوم وإن الطرق المؤدية إلى المدينة أُغلقت كلها، ويطلبون من السكان مغادرة منازلهم فورًا ونشر الرسالة على أوسع نطاق",
      source: "https://example.com/posts/2027/flooded-market?ref=group",
      verdictNote: "الصورة حقيقية، لكنها التُقطت قبل خمس سنوات.",
    },
  ]),
);

defineScreenshots(
  "verify unsent requests",
  async ({ page, api, capture }) => {
    api.setFault({ type: "hang" }, "verify-submit");
    await openService(page, "تحقق من خبر");
    await page.context().setOffline(true);
    await expectText(page, "في انتظار الاتصال");
    await capture("verify-list-unsent");

    await scrollToText(page, /^تعديل$/);
    await capture("verify-list-failed");

    await tap(page, "button", "تعديل");
    await expectText(page, "تعديل الطلب؟");
    await capture("verify-edit-warning");

    await tap(page, "button", "إلغاء");
    await tap(page, "button", "حذف الطلب");
    await expectText(page, "حذف الطلب؟");
    await capture("verify-delete");
  },
  {
    "verify-draft": { fields: { claimText: "سمعت أن أسعار الوقود" } },
    ...buildRecords([
      { status: "queued", claimText: CLAIM_TEXT },
      { status: "failed", claimText: "هل افتُتح المستشفى الجديد فعلًا؟" },
      {
        status: "failed",
        isRejected: true,
        claimText: "تسجيل صوتي عن انقطاع المياه أسبوعًا كاملًا",
      },
    ]),
  },
);

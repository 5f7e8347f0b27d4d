import { screen, waitFor } from "@testing-library/react-native";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { AccessibilityInfo } from "react-native";

import { tap, typeText } from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  renderScreen,
} from "../../../../tests/support/render-app";
import { submitClaim } from "../../../../tests/support/verify-actions";

const CLAIM_TEXT = "هل تأجلت امتحانات الشهادة؟";

function openForm(options) {
  return renderScreen("Verify", options);
}

async function openContactFields() {
  const app = await openForm();
  await tap("button", "إضافة بيانات التواصل");
  return app;
}

it("announces the error of a claim under 10 characters after trimming", async () => {
  await openForm();
  await submitClaim("  خبر قصير\u200F\u200F \n");
  const message = "اكتب نص الخبر في 10 أحرف على الأقل.";
  await screen.findByText(message);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    message,
  );
});

it("reports a pasted claim over the limit without cutting it", async () => {
  await openForm();
  await typeText("نص الخبر", "خ".repeat(2001));
  expect(await screen.findByRole("alert")).toHaveTextContent(/أطول من 2000/);
  expect(screen.getByText("2001 من 2000")).toBeOnTheScreen();
  expect(screen.getByLabelText("نص الخبر")).toHaveDisplayValue(
    "خ".repeat(2001),
  );
});

it("sends a claim of 2000 characters that include emoji", async () => {
  await openForm();
  await submitClaim("خ🔴".repeat(1000));
  expect(await screen.findByText("تم الإرسال")).toBeOnTheScreen();
});

it.each([
  ["رقم الهاتف", "0912", /رقم الهاتف غير صحيح/],
  ["البريد الإلكتروني", "reader@", /البريد الإلكتروني غير صحيح/],
  ["المصدر", "م".repeat(2001), /أطول من 2000/],
])("refuses an invalid %s", async (label, text, expectedError) => {
  const app = await openContactFields();
  await typeText(label, text);
  await submitClaim(CLAIM_TEXT);
  expect(await screen.findByRole("alert")).toHaveTextContent(expectedError);
  expect(app.api.verifyRequests).toEqual([]);
});

it("sends the entered fields, normalised, and no empty one", async () => {
  const app = await openContactFields();
  await typeText("الاسم", "  ");
  await typeText("رقم الهاتف", "\u202A+٢٤٩ ٩١ ٢٣٤-٥٦٧٨\u202C");
  await submitClaim(` ${CLAIM_TEXT}\n`);
  await screen.findByText("تم الإرسال");
  expect(app.api.verifyRequests[0].body).toStrictEqual({
    claimText: CLAIM_TEXT,
    contactPhone: "+249912345678",
  });
});

it("copies the reference code", async () => {
  const app = await openForm();
  await submitClaim(CLAIM_TEXT);
  await tap("button", "نسخ الرقم المرجعي");
  expect(setStringAsync).toHaveBeenCalledWith(
    app.api.verifyRequests[0].serverRef,
  );
});

it("removes contact details from storage once the server accepts them", async () => {
  const app = await openContactFields();
  await typeText("الاسم", "اسم للاختبار");
  await typeText("رقم الهاتف", "0912345678");
  await typeText("البريد الإلكتروني", "reader@example.com");
  await submitClaim(CLAIM_TEXT);
  await screen.findByText("تم الإرسال");
  expect(app.storage.dump()).not.toMatch(
    /اسم للاختبار|0912345678|reader@example/,
  );
});

it("logs a failed send without anything that was typed", async () => {
  const app = await openForm();
  app.api.setFault({ type: "status", status: 400 }, "verify-submit");
  await submitClaim(CLAIM_TEXT);
  await screen.findByText("تعذّر الإرسال");
  expect(await app.logger.readLines()).toEqual([
    expect.stringMatching(
      /^\S+ verify_send_failed \{"reason":"response has status 400"\}$/,
    ),
  ]);
});

it("restores the draft after a restart", async () => {
  const app = await openForm();
  await typeText("نص الخبر", CLAIM_TEXT);
  await app.launchScreen("Verify");
  expect(await screen.findByDisplayValue(CLAIM_TEXT)).toBeOnTheScreen();
});

it("removes a discarded draft from the form and from storage", async () => {
  const app = await openForm();
  await typeText("نص الخبر", CLAIM_TEXT);
  await tap("button", "حذف المسودة");
  await tap("button", "حذف");
  expect(screen.getByLabelText("نص الخبر")).toHaveDisplayValue("");
  expect(app.storage.dump()).not.toContain(CLAIM_TEXT);
});

it("keeps the text and says so when the request cannot be stored", async () => {
  const app = await openForm();
  app.storage.isFull = true;
  await submitClaim(CLAIM_TEXT);
  expect(await screen.findByRole("alert")).toHaveTextContent(/تعذّر الحفظ/);
  expect(screen.getByLabelText("نص الخبر")).toHaveDisplayValue(CLAIM_TEXT);
});

it.each(["lost-response", "captive-portal", "truncated-json", "all-malformed"])(
  "delivers one request after a %s",
  async (type) => {
    const app = await openForm();
    app.api.setFault({ type, requestCount: 1 }, "verify-submit");
    await submitClaim(CLAIM_TEXT);
    await waitFor(async () =>
      expect((await app.logger.readLines()).join()).toContain(
        "verify_send_failed",
      ),
    );
    await advanceTime(5000);
    await screen.findByText("تم الإرسال");
    expect(app.api.verifyRequests).toHaveLength(1);
  },
);

it("sends a queued request at launch, without opening the screen", async () => {
  const app = await openForm({ isOnline: false });
  await submitClaim(CLAIM_TEXT);
  await screen.findByText("في انتظار الاتصال");
  screen.unmount();
  await app.setIsOnline(true);
  await app.launchScreen("Services");
  await waitFor(() => expect(app.api.verifyRequests).toHaveLength(1));
});

it("sends the edited text of a rejected request instead", async () => {
  const app = await openForm();
  app.api.setFault(
    { type: "status", status: 422, requestCount: 1 },
    "verify-submit",
  );
  await submitClaim(CLAIM_TEXT);
  await tap("button", "تعديل");
  await screen.findByDisplayValue(CLAIM_TEXT);
  await submitClaim("نص الخبر بعد التعديل");
  await screen.findByText("تم الإرسال");
  expect(app.api.verifyRequests).toMatchObject([
    { body: { claimText: "نص الخبر بعد التعديل" } },
  ]);
  expect(app.storage.dump()).not.toContain(CLAIM_TEXT);
});

it("sends joined emoji as typed", async () => {
  const app = await openForm();
  const claimText = "منحة لكل أسرة 👨\u200D👩\u200D👧 ❤️\u200D🔥";
  await submitClaim(`\u200D${claimText}\u200F`);
  await screen.findByText("تم الإرسال");
  expect(app.api.verifyRequests[0].body).toEqual({ claimText });
});

it("pastes after the text that is already typed", async () => {
  await openForm();
  await typeText("نص الخبر", "وصلني هذا:");
  getStringAsync.mockResolvedValueOnce(CLAIM_TEXT);
  await tap("button", "لصق النص المنسوخ");
  expect(screen.getByLabelText("نص الخبر").props.value).toBe(
    `وصلني هذا:\n${CLAIM_TEXT}`,
  );
});

it("says so when there is nothing to paste", async () => {
  await openForm();
  await tap("button", "لصق النص المنسوخ");
  expect(await screen.findByText(/^لا يوجد نص منسوخ/)).toBeOnTheScreen();
});

it("starts with the contact fields collapsed", async () => {
  await openForm();
  await screen.findByText("بيانات التواصل اختيارية");
  expect(screen.queryByLabelText("رقم الهاتف")).not.toBeOnTheScreen();
});

it("shows the contact details of a restored draft, which would be sent", async () => {
  const draft = { fields: { contactPhone: "0912345678" } };
  await openForm({ storedRecords: { "verify-draft": draft } });
  expect(await screen.findByDisplayValue("0912345678")).toBeOnTheScreen();
});

it("names the wait that the server asked for, and sends on Retry", async () => {
  const app = await openForm();
  app.api.setFault(
    { type: "status", status: 503, retryAfterSeconds: 7200, requestCount: 1 },
    "verify-submit",
  );
  await submitClaim(CLAIM_TEXT);
  await screen.findByText(/وسنحاول إرساله بعد ساعتين\.$/);
  await tap("button", "إعادة المحاولة");
  expect(await screen.findByText("تم الإرسال")).toBeOnTheScreen();
});

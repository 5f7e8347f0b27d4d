import { screen } from "@testing-library/react-native";

import { tap, typeText } from "../../../../tests/support/reader-actions";
import { renderScreen } from "../../../../tests/support/render-app";
import { submitClaim } from "../../../../tests/support/verify-actions";

const CLAIM_TEXT = "هل تأجلت امتحانات الشهادة؟";

function buildFailedRecord(overrides) {
  return {
    "verify-unsent/id-1": {
      localId: "id-1",
      createdAt: "2027-01-09T10:00:00.000Z",
      status: "failed",
      submission: { claimText: CLAIM_TEXT },
      failureCount: 4,
      isRejected: false,
      mayBeDelivered: true,
      ...overrides,
    },
  };
}

/** A failed request makes the screen open on its list. */
async function openList(storedRecords) {
  const app = await renderScreen("Services", { storedRecords });
  await tap("button", "تحقق من خبر، تعذّر إرسال طلبك");
  await screen.findByText("تعذّر الإرسال");
  return app;
}

it("lists the draft, then the requests newest first", async () => {
  await openList(buildFailedRecord());
  await tap("tab", "طلب جديد");
  await submitClaim("هل أغلق الطريق القومي؟");
  await tap("button", "كتابة طلب آخر");
  await typeText("نص الخبر", "هل هذه مسودة؟");
  await tap("tab", "طلباتي");
  const claims = await screen.findAllByText(/^هل /);
  expect(claims.map(({ props }) => props.children)).toEqual([
    "هل هذه مسودة؟",
    "هل أغلق الطريق القومي؟",
    CLAIM_TEXT,
  ]);
});

it("cancels a queued request that is deleted", async () => {
  const app = await renderScreen("Verify", { isOnline: false });
  await submitClaim(CLAIM_TEXT);
  await tap("button", "عرض طلباتي");
  await tap("button", "حذف الطلب");
  await tap("button", "حذف");
  await app.setIsOnline(true);
  await tap("tab", "طلب جديد");
  await submitClaim("هل أغلق الطريق القومي؟");
  await screen.findByText("تم الإرسال");
  expect(app.api.verifyRequests).toHaveLength(1);
});

it("shows the source in the details of a request", async () => {
  const submission = { claimText: CLAIM_TEXT, source: "رسالة صوتية" };
  await openList(buildFailedRecord({ submission }));
  await tap("button", CLAIM_TEXT);
  expect(screen.getByText("رسالة صوتية")).toBeOnTheScreen();
});

describe("a request that ran out of retries", () => {
  it("is sent under its own key on Retry", async () => {
    const app = await openList(buildFailedRecord());
    await tap("button", "إعادة المحاولة");
    await screen.findByText("تم الإرسال");
    expect(app.api.verifyRequests).toMatchObject([{ idempotencyKey: "id-1" }]);
  });

  it("shows on the hub and its tab", async () => {
    await renderScreen("Services", { storedRecords: buildFailedRecord() });
    await screen.findByText("تعذّر إرسال طلبك");
    expect(screen.getByRole("tab", { name: "خدمات" })).toHaveAccessibilityValue(
      { text: "جديد في طلبات التحقق" },
    );
  });
});

describe("editing a failed request", () => {
  it("warns first if an earlier attempt may have arrived", async () => {
    await openList(buildFailedRecord());
    await tap("button", "تعديل");
    expect(screen.getByText(/^ربما وصل هذا الطلب/)).toBeOnTheScreen();
  });

  it("asks before it replaces a draft", async () => {
    await openList({
      ...buildFailedRecord({ isRejected: true, mayBeDelivered: false }),
      "verify-draft": { fields: { claimText: "نص المسودة" } },
    });
    await tap("button", "تعديل");
    expect(screen.getByText(/^لديك مسودة/)).toBeOnTheScreen();
  });
});

it("keeps the requests when the reader clears the cache", async () => {
  const app = await renderScreen("Settings", {
    storedRecords: buildFailedRecord(),
  });
  await tap("button", /^مسح الذاكرة المؤقتة/);
  await screen.findByText(/^مُسحت الذاكرة المؤقتة/);
  expect(app.storage.dump()).toContain(CLAIM_TEXT);
});

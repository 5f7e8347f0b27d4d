import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import {
  pullToRefresh,
  tap,
  typeText,
} from "../../../../tests/support/reader-actions";
import { renderScreen } from "../../../../tests/support/render-app";
import {
  openVerifyScreen,
  submitClaim,
} from "../../../../tests/support/verify-actions";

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

async function openScreen(options) {
  const app = await renderScreen("Services", options);
  if (options?.storedRecords) await screen.findByText("تعذّر إرسال طلبك");
  await openVerifyScreen();
  return app;
}

async function submitRequest() {
  const app = await renderScreen("Verify");
  await submitClaim(CLAIM_TEXT);
  await screen.findByText("تم الإرسال");
  const [{ serverRef }] = app.api.verifyRequests;
  const setStatus = (...review) =>
    app.api.setVerifyStatus(serverRef, ...review);
  return { ...app, setStatus };
}

it("leads from the empty list to the form", async () => {
  await openScreen();
  await tap("tab", "طلباتي");
  await tap("button", "أرسل خبرًا للتحقق");
  expect(screen.getByLabelText("نص الخبر")).toBeOnTheScreen();
});

it("lists the draft, then the requests newest first", async () => {
  await openScreen({ storedRecords: buildFailedRecord() });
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

it.each([
  ["in_review", "قيد المراجعة"],
  ["verified_true", "خبر صحيح"],
  ["verified_false", "خبر غير صحيح"],
  ["misleading", "خبر مضلل"],
])("shows the status %s and its note on opening", async (status, label) => {
  const app = await submitRequest();
  app.setStatus(status, "ملاحظة المحرر");
  await tap("tab", "طلباتي");
  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.getByText("ملاحظة المحرر")).toBeOnTheScreen();
});

it("refreshes on a pull", async () => {
  const app = await submitRequest();
  app.setStatus("in_review");
  await tap("tab", "طلباتي");
  await screen.findByText("قيد المراجعة");
  app.setStatus("verified_true");
  await pullToRefresh();
  expect(await screen.findByText("خبر صحيح")).toBeOnTheScreen();
});

it("refreshes a verdict that the editor changed, on opening", async () => {
  const app = await submitRequest();
  app.setStatus("verified_true");
  await tap("tab", "طلباتي");
  await screen.findByText("خبر صحيح");
  app.setStatus("verified_false", "تصحيح المحرر");
  await app.launchScreen("Verify");
  await tap("tab", "طلباتي");
  expect(await screen.findByText("تصحيح المحرر")).toBeOnTheScreen();
});

describe("a verdict that arrived while the app was closed", () => {
  async function relaunchWithVerdict(note = "ملاحظة المحرر") {
    const app = await submitRequest();
    app.setStatus("verified_false", note);
    await app.launchScreen("Services");
    await screen.findByText("وصلت نتيجة طلبك");
    return app;
  }

  it("marks the Services tab", async () => {
    await relaunchWithVerdict();
    expect(screen.getByRole("tab", { name: "خدمات" })).toHaveAccessibilityValue(
      { text: "جديد في طلبات التحقق" },
    );
  });

  it("opens on the list, marked as new", async () => {
    await relaunchWithVerdict();
    await openVerifyScreen();
    expect(await screen.findByText("نتيجة جديدة")).toBeOnTheScreen();
  });

  it("is no longer announced once displayed", async () => {
    await relaunchWithVerdict();
    await openVerifyScreen();
    await screen.findByText("نتيجة جديدة");
    await tap("button", "رجوع");
    expect(await screen.findByText(/^وصلك خبر تشك فيه/)).toBeOnTheScreen();
  });

  it("is collapsed on a later visit, until tapped", async () => {
    const app = await relaunchWithVerdict();
    await openVerifyScreen();
    await screen.findByText("نتيجة جديدة");
    await app.launchScreen("Verify");
    await tap("tab", "طلباتي");
    await screen.findByText("خبر غير صحيح");
    expect(screen.queryByText("ملاحظة المحرر")).not.toBeOnTheScreen();
    await tap("button", CLAIM_TEXT);
    expect(screen.getByText("ملاحظة المحرر")).toBeOnTheScreen();
  });

  it("is shared as text", async () => {
    const { shareSheet } = await relaunchWithVerdict();
    await openVerifyScreen();
    await tap("button", "مشاركة النتيجة");
    expect(shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(CLAIM_TEXT),
    );
  });

  it("opens the link in its note", async () => {
    await relaunchWithVerdict("التفاصيل في https://n.example/check/7.");
    await openVerifyScreen();
    await tap("link", "الدليل، n.example");
    expect(openURL).toHaveBeenCalledWith("https://n.example/check/7");
  });

  it("collapses a long note until the reader asks for it", async () => {
    await relaunchWithVerdict("شرح طويل ".repeat(60));
    await openVerifyScreen();
    const note = await screen.findByText(/^شرح طويل/);
    expect(note).toHaveProp("numberOfLines", 4);
    await tap("button", "عرض الرد كاملًا");
    expect(note).not.toHaveProp("numberOfLines");
  });
});

it("keeps the last status under a banner when the refresh fails", async () => {
  const app = await submitRequest();
  app.api.setFault({ type: "status", status: 503 }, "verify-status");
  await tap("tab", "طلباتي");
  expect(await screen.findByText(/^تعذّر التحديث/)).toBeOnTheScreen();
  expect(screen.getByText("تم الإرسال")).toBeOnTheScreen();
});

it("refreshes on reconnect", async () => {
  const app = await submitRequest();
  await app.setIsOnline(false);
  await tap("tab", "طلباتي");
  await screen.findByText(/^غير متصل/);
  app.setStatus("in_review");
  await app.setIsOnline(true);
  expect(await screen.findByText("قيد المراجعة")).toBeOnTheScreen();
});

it("keeps the last status when the server sends an unknown one", async () => {
  const app = await submitRequest();
  app.setStatus("archived");
  app.api.setFault(
    { type: "status", status: 503, requestCount: 1 },
    "verify-status",
  );
  await tap("tab", "طلباتي");
  // The banner disappears once the unknown status has been handled.
  await tap("button", "إعادة المحاولة");
  await waitFor(() =>
    expect(screen.queryByText(/^تعذّر التحديث/)).not.toBeOnTheScreen(),
  );
  expect(screen.getByText("تم الإرسال")).toBeOnTheScreen();
});

it("removes a deleted request from storage", async () => {
  const app = await submitRequest();
  await tap("tab", "طلباتي");
  await tap("button", "حذف الطلب");
  await tap("button", "حذف");
  await screen.findByText("لا توجد طلبات بعد");
  expect(app.storage.dump()).not.toContain(CLAIM_TEXT);
});

it("cancels a queued request that is deleted", async () => {
  const app = await openScreen({ isOnline: false });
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
  await openScreen({ storedRecords: buildFailedRecord({ submission }) });
  await tap("button", CLAIM_TEXT);
  expect(screen.getByText("رسالة صوتية")).toBeOnTheScreen();
});

describe("in Settings", () => {
  function openSettings() {
    return renderScreen("Settings", { storedRecords: buildFailedRecord() });
  }

  it("Clear cache keeps the requests", async () => {
    const app = await openSettings();
    await tap("button", /^مسح الذاكرة المؤقتة/);
    await screen.findByText(/^مُسحت الذاكرة المؤقتة/);
    expect(app.storage.dump()).toContain(CLAIM_TEXT);
  });

  it("Erase removes the requests", async () => {
    const app = await openSettings();
    await tap("button", /^محو/);
    await tap("button", "محو نهائي");
    await screen.findByText(/^مُحيت كل بياناتك/);
    expect(app.storage.dump()).not.toContain(CLAIM_TEXT);
  });
});

describe("a request that ran out of retries", () => {
  it("is sent under its own key on Retry", async () => {
    const app = await openScreen({ storedRecords: buildFailedRecord() });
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
    await openScreen({
      storedRecords: buildFailedRecord(),
    });
    await tap("button", "تعديل");
    expect(screen.getByText(/^ربما وصل هذا الطلب/)).toBeOnTheScreen();
  });

  it("asks before it replaces a draft", async () => {
    await openScreen({
      storedRecords: {
        ...buildFailedRecord({ isRejected: true, mayBeDelivered: false }),
        "verify-draft": { fields: { claimText: "نص المسودة" } },
      },
    });
    await tap("button", "تعديل");
    expect(screen.getByText(/^لديك مسودة/)).toBeOnTheScreen();
  });
});

import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { pullToRefresh, tap } from "../../../../tests/support/reader-actions";
import { renderScreen } from "../../../../tests/support/render-app";
import { submitClaim } from "../../../../tests/support/verify-actions";

const CLAIM_TEXT = "هل تأجلت امتحانات الشهادة؟";

async function openList(storedRecords = {}) {
  const app = await renderScreen("Verify", { storedRecords });
  await tap("tab", /^طلباتي/);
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
  await openList();
  await tap("button", "أرسل خبرًا للتحقق");
  expect(screen.getByLabelText("نص الخبر")).toBeOnTheScreen();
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
  beforeEach(async () => {
    const app = await submitRequest();
    app.setStatus("verified_false");
    await app.launchScreen("Services");
    await screen.findByText("وصلت نتيجة طلبك");
  });

  it("marks the Services tab", () => {
    expect(screen.getByRole("tab", { name: "خدمات" })).toHaveAccessibilityValue(
      { text: "جديد في طلبات التحقق" },
    );
  });

  it("opens on the list, marked as new", async () => {
    await tap("button", /^تحقق من خبر،/);
    expect(await screen.findByText("نتيجة جديدة")).toBeOnTheScreen();
  });

  it("is no longer announced once displayed", async () => {
    await tap("button", /^تحقق من خبر،/);
    await screen.findByText("نتيجة جديدة");
    await tap("button", "رجوع");
    expect(await screen.findByText(/^وصلك خبر تشك فيه/)).toBeOnTheScreen();
  });
});

describe("a stored verdict", () => {
  const VERDICT = {
    localId: "id-1",
    createdAt: "2027-01-09T10:00:00.000Z",
    checkedAt: 0,
    status: "verified_false",
    submission: { claimText: CLAIM_TEXT },
    serverRef: "P3HW-85ZC-6NEA",
  };

  function openVerdict(verdictNote, isVerdictUnseen = true) {
    return openList({
      "verify-accepted/id-1": { ...VERDICT, verdictNote, isVerdictUnseen },
    });
  }

  it("precedes a newer request while it is new", async () => {
    await openList({
      "verify-accepted/id-1": { ...VERDICT, isVerdictUnseen: true },
      "verify-accepted/id-2": {
        ...VERDICT,
        localId: "id-2",
        createdAt: "2027-01-10T10:00:00.000Z",
        status: "verified_true",
      },
    });
    const labels = await screen.findAllByText(/^خبر (غير )?صحيح$/);
    expect(labels[0]).toHaveTextContent("خبر غير صحيح");
  });

  it("is collapsed once seen, until tapped", async () => {
    await openVerdict("ملاحظة المحرر", false);
    await screen.findByText("خبر غير صحيح");
    expect(screen.queryByText("ملاحظة المحرر")).not.toBeOnTheScreen();
    await tap("button", CLAIM_TEXT);
    expect(screen.getByText("ملاحظة المحرر")).toBeOnTheScreen();
  });

  it("is shared as text", async () => {
    const { shareSheet } = await openVerdict();
    await tap("button", "مشاركة النتيجة");
    expect(shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(CLAIM_TEXT),
    );
  });

  it("opens the link in its note", async () => {
    await openVerdict("التفاصيل في https://n.example/check/7.");
    await tap("link", "الدليل، n.example");
    expect(openURL).toHaveBeenCalledWith("https://n.example/check/7");
  });

  it("collapses a long note until the reader asks for it", async () => {
    await openVerdict("شرح طويل ".repeat(60));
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

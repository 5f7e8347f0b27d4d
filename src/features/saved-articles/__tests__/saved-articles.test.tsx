import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listRequests } from "../../../../tests/support/api-requests";
import {
  getListedIds,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { renderScreen } from "../../../../tests/support/render-app";
import { buildStoredArticles } from "../../../../tests/support/stored-articles";

const READY = "جاهز للقراءة دون إنترنت";
const REMOVE = /^إزالة من المحفوظات/;

function renderPhoneScreen(group = "saved-articles", count = 0) {
  return renderScreen("SavedArticles", {
    storedRecords: buildStoredArticles(group, count),
  });
}

async function renderDownloaded() {
  const app = await renderPhoneScreen();
  await tapLabel("تنزيل");
  await screen.findByText(READY);
  return app;
}

function expectRows(ids) {
  return waitFor(() => expect(getListedIds("saved-list")).toEqual(ids));
}

describe("the segments", () => {
  it("explain how to save when nothing is stored", async () => {
    await renderPhoneScreen();

    expect(await screen.findByText(/^اضغط «حفظ»/)).toBeOnTheScreen();
  });

  it("open on the first one that has articles", async () => {
    await renderPhoneScreen("opened-articles", 1);

    expect(await screen.findByRole("tab", { name: "المقروءة" })).toBeSelected();
  });

  it("show the articles of a download that has just arrived", async () => {
    await renderDownloaded();

    expect(screen.getByRole("tab", { name: "المنزّلة" })).toBeSelected();
  });

  it("list the download by publication", async () => {
    const storedRecords = buildStoredArticles("downloaded-articles", 2);
    const [first] = Object.values(storedRecords);
    first.value.publishedAt = "2027-01-01T00:00:00.000Z";

    await renderScreen("SavedArticles", { storedRecords });

    await expectRows(["downloaded-articles-0", "downloaded-articles-1"]);
  });

  it("name only themselves when they are empty", async () => {
    await renderPhoneScreen("downloaded-articles", 2);

    await tapLabel("المحفوظة");

    expect(screen.getByText("لا أخبار في «المحفوظة»")).toBeOnTheScreen();
  });
});

describe("the bookmark", () => {
  it("saves a downloaded article", async () => {
    await renderPhoneScreen("downloaded-articles", 2);

    await tapLabel("حفظ: خبر مخزّن 1");
    await tapLabel("المحفوظة");

    await expectRows(["downloaded-articles-1"]);
  });

  it("removes one article on a double tap", async () => {
    await renderPhoneScreen("saved-articles", 3);
    const [firstBookmark] = await screen.findAllByLabelText(REMOVE);
    // Rendering takes longer here than the interval between two taps.
    const dateSpy = jest.spyOn(Date, "now").mockReturnValue(Date.now());
    await act(async () => fireEvent.press(firstBookmark));

    await tapLabel("إزالة من المحفوظات: خبر مخزّن 1");

    dateSpy.mockRestore();
    await expectRows(["saved-articles-1", "saved-articles-0"]);
  });

  it("restores a removed article to its position on undo", async () => {
    await renderPhoneScreen("saved-articles", 3);
    await tapLabel("إزالة من المحفوظات: خبر مخزّن 1");

    await tapLabel("تراجع");

    await expectRows([
      "saved-articles-2",
      "saved-articles-1",
      "saved-articles-0",
    ]);
  });

  it("names the limit for the 1,001st article", async () => {
    await renderScreen("Article", {
      params: { articleId: "a-1001" },
      storedRecords: buildStoredArticles("saved-articles", 1000),
    });
    await screen.findByText(/قراءة في/);

    await tapLabel("حفظ");

    expect(
      await screen.findByText(/1000 خبر أو 25 ميغابايت/),
    ).toBeOnTheScreen();
  });

  it("says so when the disk is too full to save", async () => {
    const { storage } = await renderPhoneScreen("opened-articles", 1);
    await screen.findByText("خبر مخزّن 0");
    storage.isFull = true;

    await tapLabel("حفظ: خبر مخزّن 0");

    expect(await screen.findByText(/^تعذّر حفظ الخبر/)).toBeOnTheScreen();
  });
});

describe("the status card", () => {
  it("counts the 60 latest articles and the 10 columns", async () => {
    await renderDownloaded();

    expect(screen.getByText("70 خبرًا")).toBeOnTheScreen();
  });

  it("says how far a cut download came, also after a restart", async () => {
    const app = await renderPhoneScreen();
    // The launch requests Home's page, which must not count towards the fault.
    await waitFor(() => expect(app.api.requests).toHaveLength(1));
    app.api.setFault({ type: "refusal", skipCount: 4 });
    await tapLabel("تنزيل");
    await screen.findByText(/^لا يوجد اتصال بالإنترنت/);

    await app.launchScreen("SavedArticles");

    expect(
      await screen.findByText("لم يكتمل التنزيل: 20 من 60"),
    ).toBeOnTheScreen();
  });

  describe("while three single articles hang", () => {
    async function startHangingDownload() {
      const { api } = await renderPhoneScreen();
      api.setSpecOnly(true);
      api.setFault({ type: "hang", skipCount: 6 }, "article");
      await tapLabel("تنزيل");
      await waitFor(() =>
        expect(listRequests(api, /^\/articles\//)).toHaveLength(9),
      );
      return api;
    }

    it("shows the progress", async () => {
      await startHangingDownload();

      expect(await screen.findByText("جارٍ التنزيل: 6 من 60")).toBeOnTheScreen();
    });

    it("requests nothing more after a cancellation", async () => {
      const api = await startHangingDownload();

      await tapLabel("إيقاف");

      await screen.findByText(/^أوقفت التنزيل/);
      expect(listRequests(api, /^\/articles\//)).toHaveLength(9);
    });
  });

  it("names a full disk as the cause", async () => {
    const { storage } = await renderPhoneScreen();
    storage.isFull = true;

    await tapLabel("تنزيل");

    expect(await screen.findByText(/^لا توجد مساحة كافية/)).toBeOnTheScreen();
  });

  it("keeps automatic updates off across a restart", async () => {
    const app = await renderScreen("SavedArticles", {
      storedRecords: { "offline-download": { isRequested: true } },
    });

    await tapLabel(/^تحديث تلقائي/);
    await app.launchScreen("SavedArticles");

    expect(await screen.findByLabelText(/^تحديث تلقائي/)).not.toBeChecked();
  });

  it("shares the bulletin", async () => {
    const { shareSheet } = await renderDownloaded();

    await tapLabel("مشاركة نشرة اليوم");

    await waitFor(() =>
      expect(shareSheet.shareText).toHaveBeenCalledWith(
        expect.stringContaining("افتتاح جسر جديد"),
      ),
    );
  });
});

import { act, screen, waitFor } from "@testing-library/react-native";

import {
  expectServerTokens,
  listNotificationTitles,
  renderAppWithPush,
} from "../../../../tests/support/push-actions";
import { LEAD_TITLE, tapLabel } from "../../../../tests/support/reader-actions";
import { renderApp, renderScreen } from "../../../../tests/support/render-app";
import { buildStoredArticles } from "../../../../tests/support/stored-articles";

const ERASED_MESSAGE = "مُحيت كل بياناتك من هذا الهاتف";
const FAILED_MESSAGE = "تعذّر محو بعض بياناتك";
const PAYLOAD = { type: "breaking", articleId: "a-1001", title: "الجسر" };

function openSettings(options) {
  return renderScreen("Settings", options);
}

async function confirmErase() {
  await tapLabel("محو كل بياناتي");
  await tapLabel("محو نهائي");
}

async function eraseData() {
  await confirmErase();
  await screen.findByText(ERASED_MESSAGE);
}

it("erases nothing when the reader cancels", async () => {
  const app = await openSettings({ storedRecords: { draft: "نص" } });

  await tapLabel("محو كل بياناتي");
  await tapLabel("إلغاء");

  expect(app.storage.values.has("draft")).toBe(true);
});

it("leaves storage empty, including keys that it does not know", async () => {
  const app = await openSettings({
    isOnline: false,
    storedRecords: {
      "unknown-key": "نص",
      ...buildStoredArticles("saved-articles", 1),
    },
  });
  app.logger.logError("record_dropped");

  await eraseData();

  expect(app.storage.dump()).toBe("");
});

it("resets the settings in memory", async () => {
  await openSettings({ storedRecords: { settings: { theme: "dark" } } });

  await eraseData();

  expect(screen.getByLabelText("حسب الجهاز")).toBeChecked();
});

it("forgets what the reader followed", async () => {
  const follows = [{ kind: "state", code: "GZ", name: "الجزيرة" }];
  await renderApp({ storedRecords: { follows: { follows } } });
  await screen.findByLabelText("أتابع");
  await tapLabel("الإعدادات");

  await eraseData();

  expect(screen.queryByLabelText("أتابع")).toBeNull();
});

it("clears the native cache", async () => {
  const app = await openSettings();

  await eraseData();

  expect(app.nativeCache.clear).toHaveBeenCalledTimes(1);
});

it("dismisses the delivered notifications", async () => {
  const app = await renderAppWithPush();
  await act(async () => app.pushGateway.deliverPayload(PAYLOAD));

  await eraseData();

  expect(listNotificationTitles(app)).toEqual([]);
});

it("stores no response that was in flight", async () => {
  const app = await renderApp();
  app.api.setFault({ type: "hang" }, "article");
  await tapLabel(LEAD_TITLE);
  await tapLabel("رجوع");
  await tapLabel("الإعدادات");

  await eraseData();
  app.api.clearFaults();
  await screen.findByText(LEAD_TITLE);

  expect(app.storage.dump()).not.toContain("bodyHtml");
});

it("does not cover its result with the first-launch sheet", async () => {
  await renderApp();
  await tapLabel("الإعدادات");

  await eraseData();
  await screen.findByText(LEAD_TITLE);

  expect(screen.queryByText("ليس الآن")).not.toBeOnTheScreen();
});

describe("the push token", () => {
  it("is all that an offline erase keeps", async () => {
    const app = await renderAppWithPush();
    await act(async () => app.pushGateway.deliverPayload(PAYLOAD));
    await app.setIsOnline(false);

    await eraseData();

    expect(app.storage.dump()).toBe(
      'push-registration\n{"version":2,"data":{"sentTokens":["fake-device-token"]}}',
    );
  });

  describe("on the reconnection after an offline erase", () => {
    async function eraseOfflineAndReconnect() {
      const app = await renderAppWithPush();
      await app.setIsOnline(false);
      await eraseData();
      await app.setIsOnline(true);
      return app;
    }

    it("leaves the server", async () => {
      await expectServerTokens(await eraseOfflineAndReconnect(), []);
    });

    it("leaves storage", async () => {
      const { storage } = await eraseOfflineAndReconnect();

      await waitFor(() => expect(storage.dump()).not.toContain("fake-dev"));
    });

    it("is revoked on the phone", async () => {
      const { pushGateway } = await eraseOfflineAndReconnect();

      await waitFor(() => expect(pushGateway.isTokenIssued).toBe(false));
    });
  });

  it("is unregistered after a kill during the erase", async () => {
    const app = await renderAppWithPush();
    const { removeItem } = app.storage;
    app.storage.removeItem = jest.fn(() => new Promise(() => {}));
    await confirmErase();
    await waitFor(() => expect(app.storage.removeItem).toHaveBeenCalled());
    app.storage.removeItem = removeItem;

    await app.launch();

    await expectServerTokens(app, []);
  });
});

describe("when a step fails", () => {
  it("still runs the later steps", async () => {
    const app = await openSettings();
    app.storage.removeItem = async () => {
      throw new Error("database is locked");
    };

    await confirmErase();
    await screen.findByText(FAILED_MESSAGE);

    expect(app.nativeCache.clear).toHaveBeenCalled();
  });

  it("offers to retry", async () => {
    const app = await openSettings();
    app.nativeCache.clear.mockRejectedValueOnce(new Error("file is busy"));
    await confirmErase();
    await screen.findByText(FAILED_MESSAGE);

    await tapLabel("إعادة المحاولة");

    expect(await screen.findByText(ERASED_MESSAGE)).toBeOnTheScreen();
  });
});

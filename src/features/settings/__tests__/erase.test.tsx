import { act, screen, waitFor } from "@testing-library/react-native";

import {
  expectServerTokens,
  listNotificationTitles,
  renderAppWithPush,
} from "../../../../tests/support/push-actions";
import {
  LEAD_TITLE,
  openArticle,
  tap,
} from "../../../../tests/support/reader-actions";
import { renderApp } from "../../../../tests/support/render-app";

const ERASED_MESSAGE = "مُحيت كل بياناتك من هذا الهاتف";
const FAILED_MESSAGE = "تعذّر محو بعض بياناتك";
const PAYLOAD = { type: "breaking", articleId: "a-1001", title: "الجسر" };

async function openSettings(options) {
  const app = await renderApp(options);
  await tap("button", "الإعدادات");
  return app;
}

async function confirmErase() {
  await tap("button", "محو كل بياناتي");
  await tap("button", "محو نهائي");
}

async function eraseData() {
  await confirmErase();
  await screen.findByText(ERASED_MESSAGE);
}

it("erases nothing when the reader cancels", async () => {
  const app = await openSettings({ storedRecords: { draft: "نص" } });

  await tap("button", "محو كل بياناتي");
  await tap("button", "إلغاء");

  expect(app.storage.values.has("draft")).toBe(true);
});

it("leaves storage empty, including keys that it does not know", async () => {
  const app = await renderApp({ storedRecords: { "unknown-key": "نص" } });
  await openArticle(LEAD_TITLE);
  await tap("button", "رجوع");
  await tap("button", "الإعدادات");
  await tap("radio", "داكن");
  app.logger.logError("record_dropped");
  await app.setIsOnline(false);

  await eraseData();

  expect(app.storage.dump()).toBe("");
});

it("resets the settings in memory", async () => {
  await openSettings({ storedRecords: { settings: { theme: "dark" } } });

  await eraseData();
  await tap("button", "الإعدادات");

  expect(screen.getByRole("radio", { name: "حسب الجهاز" })).toBeChecked();
});

it("forgets what the reader followed", async () => {
  const follows = [{ kind: "state", code: "GZ", name: "الجزيرة" }];
  await openSettings({ storedRecords: { follows: { follows } } });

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
  await tap("link", LEAD_TITLE);
  await tap("button", "رجوع");
  await tap("button", "الإعدادات");

  await eraseData();
  app.api.clearFaults();
  await screen.findByRole("link", { name: LEAD_TITLE });

  expect(app.storage.dump()).not.toContain("bodyHtml");
});

it("does not cover its result with the first-launch sheet", async () => {
  await openSettings();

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

    await tap("button", "إعادة المحاولة");

    expect(await screen.findByText(ERASED_MESSAGE)).toBeOnTheScreen();
  });
});

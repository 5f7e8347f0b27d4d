import Constants from "expo-constants";
import * as Notifications from "expo-notifications";
import { mapNotification } from "expo-notifications/build/utils/mapNotificationResponse";

import { createExpoPushGateway } from "../expo-push-gateway";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PAYLOAD = { type: "breaking", articleId: "a-1", title: "عنوان" };
const FCM_NOTIFICATION = {
  date: 1000,
  request: {
    identifier: "0:17",
    trigger: { type: "push", remoteMessage: { notification: {} } },
    content: { data: PAYLOAD },
  },
};
// As NotificationSerializer.java writes the data-only message of docs/push.md.
const DATA_ONLY_NOTIFICATION = mapNotification({
  date: 1000,
  request: {
    identifier: "a-1",
    trigger: { type: "push", remoteMessage: { notification: null } },
    content: {
      title: "عاجل",
      body: "عنوان",
      dataString: JSON.stringify(PAYLOAD),
    },
  },
});
const APNS_NOTIFICATION = {
  date: 1000,
  request: {
    identifier: "a-1",
    trigger: { type: "push", payload: PAYLOAD },
    content: { data: null },
  },
};

const createGateway = () => createExpoPushGateway({});

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
});

it.each([
  [undefined, false],
  ["./google-services.json", true],
])("with googleServicesFile %s, isConfigured is %s", (file, expected) => {
  Constants.expoConfig.android = { googleServicesFile: file };

  expect(createGateway().isConfigured).toBe(expected);
});

describe("permission", () => {
  it.each([
    ["granted", true, "granted"],
    ["undetermined", true, "undetermined"],
    ["denied", true, "undetermined"],
    ["denied", false, "denied"],
  ])(
    "maps %s with canAskAgain %s to %s",
    async (status, canAskAgain, expected) => {
      Notifications.getPermissionsAsync.mockResolvedValue({
        status,
        canAskAgain,
      });

      expect(await createGateway().getPermission()).toBe(expected);
    },
  );

  it("is denied when the reader has turned the channel off", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: 2,
    });

    expect(await createGateway().getPermission()).toBe("denied");
  });

  it("is requested after the breaking-news channel is created", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });
    const calls = [];
    Notifications.setNotificationChannelAsync.mockImplementation((id) =>
      calls.push(id),
    );
    Notifications.requestPermissionsAsync.mockImplementation(() =>
      calls.push("prompt"),
    );

    await createGateway().requestPermission();

    expect(calls).toEqual(["breaking-news", "prompt"]);
  });
});

describe("token", () => {
  it("is the native device token", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "fcm" });

    expect(await createGateway().getToken()).toBe("fcm");
  });

  it.each([
    "Unable to get Firebase Messaging instance. Did you configure `googleServicesFile` path in app config?",
    "Fetching the token failed: java.io.IOException: MISSING_INSTANCEID_SERVICE",
    "no valid “aps-environment” entitlement string found for application",
  ])("is null after: %s", async (message) => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error(message));

    expect(await createGateway().getToken()).toBeNull();
  });

  it("rejects after a temporary failure", async () => {
    const error = new Error("Fetching the token failed: SERVICE_NOT_AVAILABLE");
    Notifications.getDevicePushTokenAsync.mockRejectedValue(error);

    await expect(createGateway().getToken()).rejects.toBe(error);
  });

  it("rejects when the system does not answer in 30 seconds", async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(
      new Promise(() => {}),
    );

    const result = createGateway().getToken();
    jest.advanceTimersByTime(30_000);

    await expect(result).rejects.toThrow("no push token after 30000 ms");
  });

  it("reports a change only when the token differs", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "old" });
    const gateway = createGateway();
    const handler = jest.fn();
    gateway.onTokenChange(handler);
    const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;
    await gateway.getToken();

    emitToken({ data: "old" });
    emitToken({ data: "new" });

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe("messages", () => {
  function receiveNotification(notification, handler) {
    createGateway().onMessage(handler);
    const [{ handleNotification }] =
      Notifications.setNotificationHandler.mock.lastCall;
    return handleNotification(notification);
  }

  it.each([
    ["FCM", FCM_NOTIFICATION],
    ["APNs", APNS_NOTIFICATION],
  ])("passes on the payload of an %s message", async (_, notification) => {
    const handler = jest.fn();

    await receiveNotification(notification, handler);

    expect(handler).toHaveBeenCalledWith(PAYLOAD);
  });

  it.each([true, false])("follows a handler that returns %s", async (show) => {
    expect(await receiveNotification(FCM_NOTIFICATION, () => show)).toEqual({
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    });
  });
});

describe("a data-only message in the foreground", () => {
  function emitNotification(notification, handler) {
    createGateway().onMessage(handler);
    const [emit] = Notifications.addNotificationReceivedListener.mock.lastCall;
    emit(notification);
  }

  it("reaches the handler", () => {
    const handler = jest.fn();

    emitNotification(DATA_ONLY_NOTIFICATION, handler);

    expect(handler.mock.calls).toEqual([[PAYLOAD]]);
  });

  it("is drawn if the handler accepts it", () => {
    emitNotification(DATA_ONLY_NOTIFICATION, () => true);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "a-1",
      content: { title: "عاجل", body: "عنوان", data: PAYLOAD },
      trigger: { channelId: "breaking-news" },
    });
  });

  it("is not drawn if the handler refuses it", () => {
    emitNotification(DATA_ONLY_NOTIFICATION, () => false);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it("is not refused as a duplicate of itself while it is drawn", async () => {
    createGateway().onMessage(() => false);
    const [{ handleNotification }] =
      Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handleNotification({
      request: {
        trigger: { channelId: "breaking-news" },
        content: { data: PAYLOAD },
      },
    });

    expect(behavior.shouldShowList).toBe(true);
  });

  it.each([
    ["an FCM notification message", FCM_NOTIFICATION],
    ["an APNs message", APNS_NOTIFICATION],
  ])("is not mistaken for %s, which is drawn already", (_, notification) => {
    emitNotification(notification, () => true);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe("taps", () => {
  const expectedTap = { notificationId: "0:17@1000", payload: PAYLOAD };

  it("reports a tap while the app runs", () => {
    const handler = jest.fn();
    createGateway().onNotificationTap(handler);
    const [emitResponse] =
      Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: FCM_NOTIFICATION });

    expect(handler.mock.calls).toEqual([[expectedTap]]);
  });

  it("reports and clears the tap that launched the app", () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: FCM_NOTIFICATION,
    });
    const handler = jest.fn();

    createGateway().onNotificationTap(handler);

    expect(handler.mock.calls).toEqual([[expectedTap]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it("reports the tap on a data-only message that launched the app", () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: DATA_ONLY_NOTIFICATION,
    });
    const handler = jest.fn();

    createGateway().onNotificationTap(handler);

    expect(handler.mock.calls).toEqual([
      [{ notificationId: "a-1@1000", payload: PAYLOAD }],
    ]);
  });

  it("clears a pending tap along with the notifications", async () => {
    await createGateway().dismissNotifications();

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

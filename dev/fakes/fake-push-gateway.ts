import { AppState, Platform } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createPushTokenRegistry } from "@/api/resources/push-tokens";
import type {
  NotificationTap,
  PushGateway,
  PushPermission,
} from "@/platform/push-gateway";

interface FakeNotification extends NotificationTap {
  title: string;
}

/** The system's side of push. Tests and the admin page assign its fields. */
export interface FakePushGateway extends PushGateway {
  permission: PushPermission;
  /** What the reader answers when the system prompts. */
  promptAnswer: PushPermission;
  promptCount: number;
  /** null stands for a phone that cannot receive pushes. */
  token: string | null;
  /** Whether the app has requested the token and not deleted it. */
  isTokenIssued: boolean;
  /** The notification tray, oldest first. */
  notifications: StoreApi<FakeNotification[]>;
  changeToken(token: string): void;
  deliverPayload(payload: unknown): void;
  dismissNotification(notification: FakeNotification): void;
  /** While the app is not running, the tap waits for its launch. */
  tapNotification(notification: FakeNotification): void;
}

export function createFakePushGateway(apiBaseUrl: string): FakePushGateway {
  const notifications = createStore<FakeNotification[]>(() => []);
  let deliveryCount = 0;
  let launchTap: NotificationTap | undefined;
  let handleMessage: ((payload: unknown) => boolean) | undefined;
  let handleTap: ((tap: NotificationTap) => void) | undefined;
  let handleTokenChange: (() => void) | undefined;

  const gateway: FakePushGateway = {
    ...createPushTokenRegistry(apiBaseUrl, Platform.OS),
    isConfigured: true,
    permission: "undetermined",
    promptAnswer: "granted",
    promptCount: 0,
    token: "fake-device-token",
    isTokenIssued: false,
    notifications,

    getPermission: async () => gateway.permission,
    async requestPermission() {
      if (gateway.permission === "undetermined") {
        gateway.promptCount += 1;
        gateway.permission = gateway.promptAnswer;
      }
      return gateway.permission;
    },
    async getToken() {
      gateway.isTokenIssued = true;
      return gateway.token;
    },
    async deleteToken() {
      gateway.isTokenIssued = false;
    },
    onTokenChange(handler) {
      handleTokenChange = handler;
      return () => (handleTokenChange = undefined);
    },
    onMessage(handler) {
      handleMessage = handler;
      return () => (handleMessage = undefined);
    },
    onNotificationTap(handler) {
      handleTap = handler;
      if (launchTap) handler(launchTap);
      launchTap = undefined;
      return () => (handleTap = undefined);
    },
    async dismissNotifications() {
      launchTap = undefined;
      notifications.setState([], true);
    },

    changeToken(token) {
      gateway.token = token;
      handleTokenChange?.();
    },
    deliverPayload(payload) {
      // As on a phone, the app can refuse a message only in the foreground.
      const isRefused =
        AppState.currentState === "active" &&
        handleMessage?.(payload) === false;
      if (isRefused || gateway.permission !== "granted") return;

      deliveryCount += 1;
      const notification = {
        notificationId: `${Date.now()}-${deliveryCount}`,
        payload,
        title: String((payload as { title?: unknown } | null)?.title ?? ""),
      };
      notifications.setState((tray) => [...tray, notification], true);
    },
    dismissNotification(notification) {
      notifications.setState(
        (tray) => tray.filter((other) => other !== notification),
        true,
      );
    },
    tapNotification(notification) {
      gateway.dismissNotification(notification);
      if (handleTap) handleTap(notification);
      else launchTap = notification;
    },
  };
  return gateway;
}

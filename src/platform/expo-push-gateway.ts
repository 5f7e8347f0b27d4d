import Constants from "expo-constants";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { translate } from "@/i18n/translate";
import { SECOND_MS } from "@/lib/durations";

import type {
  NotificationTap,
  PushGateway,
  PushPermission,
  PushTokenRegistry,
} from "./push-gateway";

// app.config.ts declares the same id as FCM's default channel.
const CHANNEL_ID = "breaking-news";
const TOKEN_TIMEOUT_MS = 30 * SECOND_MS;

// These failures have no error code of their own. In order: no Firebase
// project, no Google Play services, no APNs entitlement.
const PERMANENT_TOKEN_FAILURE =
  /googleServicesFile|MISSING_INSTANCEID_SERVICE|aps-environment/;

/** undefined for a local notification. */
function getPushTrigger({
  request: { trigger },
}: Notifications.Notification):
  Notifications.PushNotificationTrigger | undefined {
  return trigger && "type" in trigger && trigger.type === "push"
    ? trigger
    : undefined;
}

/** Custom APNs keys arrive in trigger.payload, and FCM data in content.data. */
function readPayload(notification: Notifications.Notification): unknown {
  return (
    getPushTrigger(notification)?.payload ?? notification.request.content.data
  );
}

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 reports "denied" before its first prompt.
  if (status !== "granted") return canAskAgain ? "undetermined" : "denied";
  if (Platform.OS !== "android") return "granted";

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  const isMuted = channel?.importance === Notifications.AndroidImportance.NONE;
  return isMuted ? "denied" : "granted";
}

async function requestPermission(): Promise<PushPermission> {
  // Android 13 shows its prompt only after a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: translate("push.channelName"),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return getPermission();
}

/** iOS neither resolves nor rejects the request while APNs is unreachable. */
function fetchDeviceToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no push token after ${TOKEN_TIMEOUT_MS} ms`)),
      TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data), reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Draws a data-only message as expo-notifications does in the background. */
function showDataOnlyMessage({
  request,
}: Notifications.Notification): Promise<string> {
  const { title, body, data } = request.content;
  return Notifications.scheduleNotificationAsync({
    identifier: request.identifier,
    content: { title, body, data },
    trigger: { channelId: CHANNEL_ID },
  });
}

function subscribeToMessages(
  handler: (payload: unknown) => boolean,
): () => void {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      // A local notification is one that showDataOnlyMessage has accepted.
      const shouldShow =
        !getPushTrigger(notification) || handler(readPayload(notification));
      return {
        shouldShowBanner: shouldShow,
        shouldShowList: shouldShow,
        shouldPlaySound: shouldShow,
        shouldSetBadge: false,
      };
    },
  });
  // In the foreground, Android neither draws a data-only message nor passes it
  // to handleNotification.
  const subscription = Notifications.addNotificationReceivedListener(
    (notification) => {
      const fcmMessage = getPushTrigger(notification)?.remoteMessage;
      const isDataOnly = fcmMessage !== undefined && !fcmMessage.notification;
      if (isDataOnly && handler(readPayload(notification)))
        void showDataOnlyMessage(notification);
    },
  );
  return () => {
    Notifications.setNotificationHandler(null);
    subscription.remove();
  };
}

function subscribeToTaps(handler: (tap: NotificationTap) => void): () => void {
  function handleResponse({
    notification,
  }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    handler({
      // The identifier is the tag or collapse id, which two messages can share.
      notificationId: `${notification.request.identifier}@${notification.date}`,
      payload: readPayload(notification),
    });
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/**
 * Uses the native FCM or APNs token. Never call getExpoPushTokenAsync: it makes
 * expo-notifications send the token to Expo's servers from then on.
 */
export function createExpoPushGateway(
  registry: PushTokenRegistry,
): PushGateway {
  let lastToken: string | undefined;

  return {
    ...registry,
    isConfigured:
      Platform.OS !== "android" ||
      Boolean(Constants.expoConfig?.android?.googleServicesFile),
    getPermission,
    requestPermission,
    async getToken() {
      try {
        lastToken = await fetchDeviceToken();
        return lastToken;
      } catch (error) {
        if (PERMANENT_TOKEN_FAILURE.test(String(error))) return null;
        throw error;
      }
    },
    deleteToken: Notifications.unregisterForNotificationsAsync,
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        // Every token request also emits this event.
        if (data === lastToken) return;
        lastToken = data;
        handler();
      });
      return () => subscription.remove();
    },
    onMessage: subscribeToMessages,
    onNotificationTap: subscribeToTaps,
    async dismissNotifications() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}

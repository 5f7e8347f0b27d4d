import { act, screen, waitFor } from "@testing-library/react-native";

import { tap } from "./reader-actions";
import { renderApp } from "./render-app";

export const PUSH_SWITCH = /^إشعارات الأخبار العاجلة/;

/** Launches the app and enables notifications. Settings stays open. */
export async function renderAppWithPush(options) {
  const app = await renderApp(options);
  await tap("button", "الإعدادات");
  await tap("switch", PUSH_SWITCH);
  await screen.findByRole("switch", { name: /للعاجل فقط$/, checked: true });
  return app;
}

export function listNotificationTitles(app) {
  return app.pushGateway.notifications.getState().map(({ title }) => title);
}

/** Taps the newest notification in the tray, and returns it. */
export async function tapNotification(app) {
  const notification = app.pushGateway.notifications.getState().at(-1);
  await act(async () => app.pushGateway.tapNotification(notification));
  return notification;
}

export function expectServerTokens(app, expectedTokens) {
  return waitFor(() => expect([...app.api.pushTokens]).toEqual(expectedTokens));
}

import { dismissAllNotificationsAsync } from "expo-notifications";

import type { PushGateway } from "./push-gateway";

export function createExpoPushGateway(): PushGateway {
  return { dismissNotifications: dismissAllNotificationsAsync };
}

import type { PushGateway } from "@/platform/push-gateway";

export function createFakePushGateway(): PushGateway {
  return { dismissNotifications: async () => undefined };
}

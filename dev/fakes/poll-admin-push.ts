import { SECOND_MS } from "@/lib/durations";
import type { PushPermission } from "@/platform/push-gateway";

import type { FakePushGateway } from "./fake-push-gateway";

const POLL_INTERVAL_MS = SECOND_MS;

interface AdminPushState {
  permission: PushPermission;
  sequence: number;
  payloads: unknown[];
}

/** Feeds gateway from the fake API's admin page. Returns a function that stops. */
export function pollAdminPush(
  apiBaseUrl: string,
  gateway: FakePushGateway,
): () => void {
  let isStopped = false;

  async function fetchPushState(query: string): Promise<void> {
    if (isStopped) return;
    let nextQuery = query;
    try {
      const response = await fetch(`${apiBaseUrl}/admin/push${query}`);
      const state: AdminPushState = await response.json();
      gateway.permission = state.permission;
      state.payloads.forEach(gateway.deliverPayload);
      nextQuery = `?after=${state.sequence}`;
    } catch {
      // The device is offline or the fake API is down. The next poll catches up.
    }
    setTimeout(() => fetchPushState(nextQuery), POLL_INTERVAL_MS);
  }

  void fetchPushState("");
  return () => (isStopped = true);
}

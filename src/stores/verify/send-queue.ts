import { createStore, type StoreApi } from "zustand/vanilla";

import { ApiError } from "@/api/api-error";
import { postSubmission } from "@/api/resources/verify";
import { MINUTE_MS } from "@/lib/durations";
import { createTaskQueue } from "@/lib/task-queue";

import { subscribeToRecovery } from "../runtime/device-status-store";
import type { RuntimeCore } from "../runtime/runtime-core";
import type { RequestStore } from "./request-store";
import { applyFailure, getRemainingBackoffMs } from "./retry-policy";
import {
  type AcceptedRequest,
  isQueued,
  type UnsentRequest,
} from "./verify-request";

// A network monitor that wrongly says offline reports no reconnection.
const OFFLINE_RETRY_DELAY_MS = MINUTE_MS;

interface QueueState {
  /** The localId of the request in flight. */
  sendingId: string | null;
  /** When the backoff that blocks the queue ends, in epoch milliseconds. */
  resumeTime: number | null;
}

export interface SendQueue {
  state: StoreApi<QueueState>;
  /** Sends the queued requests, oldest first and one at a time. */
  sendQueuedRequests(): Promise<void>;
  /** Ends every backoff, and sends the queued requests. */
  sendWithoutDelay(): Promise<void>;
  abortSending(localId: string): void;
}

/** The result holds no contact details. */
function acceptRequest(
  { localId, createdAt, submission }: UnsentRequest,
  serverRef: string,
  now: number,
): AcceptedRequest {
  return {
    localId,
    createdAt,
    status: "submitted",
    submission: { claimText: submission.claimText, source: submission.source },
    serverRef,
    checkedAt: now,
  };
}

export function createSendQueue(
  { clock, dependencies, deviceStatus, httpClient, signal }: RuntimeCore,
  requestStore: RequestStore,
): SendQueue {
  const enqueue = createTaskQueue();
  const state = createStore<QueueState>(() => ({
    sendingId: null,
    resumeTime: null,
  }));
  let attemptController: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // Whether the phone was offline or in the background during the attempt.
  let isInterrupted = false;

  function listQueued(): UnsentRequest[] {
    return requestStore.state.getState().requests.filter(isQueued);
  }

  /** Returns false if the phone, not the server, ended the attempt. */
  async function attemptDelivery(
    request: UnsentRequest,
    attemptSignal: AbortSignal,
  ): Promise<boolean> {
    // Stored first, because a kill in mid-send leaves the outcome unknown.
    const isStillStored = await requestStore.updateRequest({
      ...request,
      mayBeDelivered: true,
    });
    if (!isStillStored) return true;

    try {
      const serverRef = await postSubmission(
        httpClient,
        request.submission,
        request.localId,
        attemptSignal,
      );
      await requestStore.updateRequest(
        acceptRequest(request, serverRef, clock.getCurrentTime()),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (signal.aborted || attemptSignal.aborted) return false;
      if (error.kind === "connection" && isInterrupted) return false;
      dependencies.logger.logError("verify_send_failed", {
        reason: error.message,
      });
      await requestStore.updateRequest(
        applyFailure(request, error, clock.getCurrentTime()),
      );
    }
    return true;
  }

  function scheduleOfflineRetry(): void {
    if (signal.aborted || !deviceStatus.getState().isForeground) return;
    retryTimer = setTimeout(sendQueuedRequests, OFFLINE_RETRY_DELAY_MS);
  }

  async function drainQueue(): Promise<void> {
    clearTimeout(retryTimer);
    state.setState({ resumeTime: null });

    while (!signal.aborted) {
      const { isOnline, isForeground } = deviceStatus.getState();
      const queued = listQueued();
      const oldestRequest = queued.at(-1);
      if (!oldestRequest) return;

      // A backoff delays every request, since they all go to the same server.
      const now = clock.getCurrentTime();
      const delayMs = Math.max(
        ...queued.map((request) => getRemainingBackoffMs(request, now)),
      );
      if (delayMs > 0) {
        retryTimer = setTimeout(sendQueuedRequests, delayMs);
        state.setState({ resumeTime: now + delayMs });
        return;
      }

      // The network monitor can be wrong, so an offline phone tries too.
      isInterrupted = !isOnline || !isForeground;
      attemptController = new AbortController();
      state.setState({ sendingId: oldestRequest.localId });
      const isCompleted = await attemptDelivery(
        oldestRequest,
        attemptController.signal,
      );
      state.setState({ sendingId: null });
      if (!isCompleted) return scheduleOfflineRetry();
    }
  }

  function sendQueuedRequests(): Promise<void> {
    return enqueue(drainQueue);
  }

  deviceStatus.subscribe((status) => {
    if (!status.isOnline || !status.isForeground) isInterrupted = true;
  });
  subscribeToRecovery(deviceStatus, () => void sendQueuedRequests());
  signal.addEventListener("abort", () => clearTimeout(retryTimer));

  return {
    state,
    sendQueuedRequests,
    sendWithoutDelay: () =>
      enqueue(async () => {
        for (const request of listQueued().filter(({ backoff }) => backoff)) {
          await requestStore.updateRequest({ ...request, backoff: undefined });
        }
        await drainQueue();
      }),
    abortSending(localId) {
      if (state.getState().sendingId === localId) attemptController?.abort();
    },
  };
}

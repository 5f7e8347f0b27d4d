import { randomUUID } from "expo-crypto";

import type { FailureKind } from "@/api/api-error";
import type { Submission } from "@/api/resources/verify";
import { createTaskQueue } from "@/lib/task-queue";

import { subscribeToRecovery } from "../runtime/device-status-store";
import type { RuntimeCore } from "../runtime/runtime-core";
import {
  createDraft,
  createDraftStore,
  type DraftFields,
  type DraftStore,
} from "./draft-store";
import { pollVerdicts, refreshStatuses } from "./refresh-statuses";
import { createRequestStore, type RequestStore } from "./request-store";
import { createSendQueue, type SendQueue } from "./send-queue";
import type { UnsentRequest } from "./verify-request";

/** A boolean result tells whether the change was stored. */
export interface VerifyService {
  draftState: DraftStore["state"];
  requestState: RequestStore["state"];
  queueState: SendQueue["state"];
  updateDraft(changes: Partial<DraftFields>): Promise<boolean>;
  discardDraft(): Promise<boolean>;
  /**
   * Queues submission, the validated form of the draft, and clears the draft.
   * Resolves to its localId, or to null if storing failed and the draft stays.
   */
  submitDraft(submission: Submission): Promise<string | null>;
  /** Sends now, whatever wait the server asked for. */
  retryRequest(request: UnsentRequest): Promise<boolean>;
  /** Turns a failed request into the draft, replacing the current one. */
  editRequest(request: UnsentRequest): Promise<boolean>;
  deleteRequest(localId: string): Promise<boolean>;
  refreshStatuses(): Promise<FailureKind | null>;
  /** Polls now and on each resume or reconnection. Later calls do nothing. */
  startVerdictChecks(): void;
  markVerdictSeen(localId: string): Promise<void>;
}

const FIRST_ATTEMPT = {
  status: "queued",
  failureCount: 0,
  isRejected: false,
} as const;

/** Returns at once. The draft and the unsent requests load in the background. */
export function createVerifyService(core: RuntimeCore): VerifyService {
  const draftStore = createDraftStore(core.storage);
  const requestStore = createRequestStore(core.storage);
  const sendQueue = createSendQueue(core, requestStore);
  const enqueuePoll = createTaskQueue();
  let hasStartedChecks = false;

  async function restoreState(): Promise<void> {
    const [draft] = await Promise.all([
      draftStore.readStoredDraft(),
      requestStore.loadUnsent(),
    ]);
    if (draft?.localId && (await requestStore.hasRequest(draft.localId))) {
      // The app was killed between storing the request and clearing the draft.
      await draftStore.saveDraft(createDraft());
    } else if (draft) {
      draftStore.state.setState({ draft });
    }
    draftStore.state.setState({ isLoaded: true });
    await sendQueue.sendQueuedRequests();
  }

  async function submitDraft(submission: Submission): Promise<string | null> {
    // The draft holds localId, so a double tap or a restart reuses the key.
    const { fields, localId = randomUUID() } =
      draftStore.state.getState().draft;
    const isStored =
      (await draftStore.saveDraft({ fields, localId })) &&
      (await requestStore.addRequest({
        ...FIRST_ATTEMPT,
        localId,
        createdAt: new Date(core.clock.getCurrentTime()).toISOString(),
        submission,
        mayBeDelivered: false,
      }));
    if (!isStored) {
      draftStore.state.setState({ hasSaveFailed: true });
      return null;
    }
    void sendQueue.sendQueuedRequests();
    await draftStore.saveDraft(createDraft());
    return localId;
  }

  async function deleteRequest(localId: string): Promise<boolean> {
    sendQueue.abortSending(localId);
    const isRemoved = await requestStore.removeRequest(localId);
    void sendQueue.sendQueuedRequests();
    return isRemoved;
  }

  async function retryRequest(request: UnsentRequest): Promise<boolean> {
    const isStored = await requestStore.addRequest({
      ...request,
      ...FIRST_ATTEMPT,
    });
    void sendQueue.sendWithoutDelay();
    return isStored;
  }

  function startVerdictChecks(): void {
    if (hasStartedChecks || !core.availableFeatures.verify) return;
    hasStartedChecks = true;
    const poll = (): void =>
      void enqueuePoll(() => pollVerdicts(core, requestStore));
    poll();
    subscribeToRecovery(core.deviceStatus, poll);
  }

  if (core.availableFeatures.verify) void restoreState();

  return {
    draftState: draftStore.state,
    requestState: requestStore.state,
    queueState: sendQueue.state,
    updateDraft: (changes) =>
      draftStore.saveDraft({
        fields: { ...draftStore.state.getState().draft.fields, ...changes },
      }),
    discardDraft: () => draftStore.saveDraft(createDraft()),
    submitDraft,
    retryRequest,
    editRequest: async ({ submission, localId }) =>
      (await draftStore.saveDraft(createDraft(submission, localId))) &&
      deleteRequest(localId),
    deleteRequest,
    refreshStatuses: () => refreshStatuses(core, requestStore),
    startVerdictChecks,
    markVerdictSeen: (localId) =>
      requestStore.updateAccepted(localId, (request) => ({
        ...request,
        isVerdictUnseen: false,
      })),
  };
}

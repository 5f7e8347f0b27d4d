import { randomUUID } from "expo-crypto";

import type { FailureKind } from "@/api/api-error";
import type { Submission } from "@/api/resources/verify";

import type { RuntimeCore } from "../runtime/runtime-core";
import {
  createDraft,
  createDraftStore,
  type DraftFields,
  type DraftStore,
} from "./draft-store";
import { refreshStatuses } from "./refresh-statuses";
import { createRequestStore, type RequestStore } from "./request-store";
import { createSendQueue, type SendQueue } from "./send-queue";
import type { UnsentRequest } from "./verify-request";

/** A boolean result tells whether the change was stored. */
export interface VerifyService {
  draftState: DraftStore["state"];
  requestState: RequestStore["state"];
  sendingId: SendQueue["sendingId"];
  updateDraft(changes: Partial<DraftFields>): Promise<boolean>;
  discardDraft(): Promise<boolean>;
  /**
   * Queues submission, the validated form of the draft, and clears the draft.
   * Resolves to its localId, or to null if storing failed and the draft stays.
   */
  submitDraft(submission: Submission): Promise<string | null>;
  retryRequest(request: UnsentRequest): Promise<boolean>;
  /** Turns a failed request into the draft, replacing the current one. */
  editRequest(request: UnsentRequest): Promise<boolean>;
  deleteRequest(localId: string): Promise<boolean>;
  refreshStatuses(): Promise<FailureKind | null>;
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

  async function queueRequest(request: UnsentRequest): Promise<boolean> {
    const isStored = await requestStore.addRequest(request);
    void sendQueue.sendQueuedRequests();
    return isStored;
  }

  async function submitDraft(submission: Submission): Promise<string | null> {
    // The draft holds localId, so a double tap or a restart reuses the key.
    const { fields, localId = randomUUID() } =
      draftStore.state.getState().draft;
    const isStored =
      (await draftStore.saveDraft({ fields, localId })) &&
      (await queueRequest({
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
    await draftStore.saveDraft(createDraft());
    return localId;
  }

  async function deleteRequest(localId: string): Promise<boolean> {
    sendQueue.abortSending(localId);
    const isRemoved = await requestStore.removeRequest(localId);
    void sendQueue.sendQueuedRequests();
    return isRemoved;
  }

  void restoreState();

  return {
    draftState: draftStore.state,
    requestState: requestStore.state,
    sendingId: sendQueue.sendingId,
    updateDraft: (changes) =>
      draftStore.saveDraft({
        fields: { ...draftStore.state.getState().draft.fields, ...changes },
      }),
    discardDraft: () => draftStore.saveDraft(createDraft()),
    submitDraft,
    retryRequest: (request) => queueRequest({ ...request, ...FIRST_ATTEMPT }),
    editRequest: async ({ submission, localId }) =>
      (await draftStore.saveDraft(createDraft(submission, localId))) &&
      deleteRequest(localId),
    deleteRequest,
    refreshStatuses: () => refreshStatuses(core, requestStore),
  };
}

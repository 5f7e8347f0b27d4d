import { createStore, type StoreApi } from "zustand/vanilla";

import { createTaskQueue } from "@/lib/task-queue";
import type { RecordStorage } from "@/storage/record-storage";

import {
  type AcceptedRequest,
  acceptedRequestSchema,
  isAccepted,
  unsentRequestSchema,
  type VerifyRequest,
} from "./verify-request";

// The key tells whether a request is unsent, so launch reads no other record.
const UNSENT_PREFIX = "verify-unsent/";
const ACCEPTED_PREFIX = "verify-accepted/";

interface RequestState {
  /** Newest first. */
  requests: VerifyRequest[];
  hasLoadedAccepted: boolean;
}

/** One record per request. Its operations run one at a time, in call order. */
export interface RequestStore {
  state: StoreApi<RequestState>;
  loadUnsent(): Promise<void>;
  loadAccepted(): Promise<void>;
  hasRequest(localId: string): Promise<boolean>;
  /** Returns whether request is stored. Only a failed request is replaced. */
  addRequest(request: VerifyRequest): Promise<boolean>;
  /** Returns false, and changes nothing, if the request was deleted. */
  updateRequest(request: VerifyRequest): Promise<boolean>;
  /** Applies change to the latest version of an accepted request. */
  updateAccepted(
    localId: string,
    change: (request: AcceptedRequest) => AcceptedRequest,
  ): Promise<void>;
  /** Returns whether the request is gone. */
  removeRequest(localId: string): Promise<boolean>;
}

export function createRequestStore(storage: RecordStorage): RequestStore {
  const enqueue = createTaskQueue();
  const requestsById = new Map<string, VerifyRequest>();
  const state = createStore<RequestState>(() => ({
    requests: [],
    hasLoadedAccepted: false,
  }));

  function publishRequests(): void {
    const requests = [...requestsById.values()].sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
    state.setState({ requests });
  }

  function readAccepted(localId: string): Promise<VerifyRequest | null> {
    return storage.read(ACCEPTED_PREFIX + localId, acceptedRequestSchema.parse);
  }

  async function readUnsent(localId: string): Promise<VerifyRequest | null> {
    const key = UNSENT_PREFIX + localId;
    if (await readAccepted(localId)) {
      // The app was killed between the two steps of writeRequest.
      await storage.remove(key);
      return null;
    }
    return storage.read(key, unsentRequestSchema.parse);
  }

  async function loadRequests(
    prefix: string,
    readRequest: (localId: string) => Promise<VerifyRequest | null>,
  ): Promise<void> {
    const localIds = (await storage.listKeys(prefix))
      .map((key) => key.slice(prefix.length))
      .filter((localId) => !requestsById.has(localId));
    for (const request of await Promise.all(localIds.map(readRequest))) {
      if (request) requestsById.set(request.localId, request);
    }
    publishRequests();
  }

  async function writeRequest(request: VerifyRequest): Promise<boolean> {
    const unsentKey = UNSENT_PREFIX + request.localId;
    if (!isAccepted(request)) return storage.write(unsentKey, request);
    return (
      (await storage.write(ACCEPTED_PREFIX + request.localId, request)) &&
      storage.remove(unsentKey)
    );
  }

  async function replaceRequest(request: VerifyRequest): Promise<void> {
    // If the write fails, the next launch repeats the idempotent request.
    await writeRequest(request);
    requestsById.set(request.localId, request);
    publishRequests();
  }

  return {
    state,
    loadUnsent: () => enqueue(() => loadRequests(UNSENT_PREFIX, readUnsent)),
    loadAccepted: () =>
      enqueue(async () => {
        await loadRequests(ACCEPTED_PREFIX, readAccepted);
        state.setState({ hasLoadedAccepted: true });
      }),
    hasRequest: (localId) =>
      enqueue(
        async () =>
          requestsById.has(localId) || (await readAccepted(localId)) !== null,
      ),
    addRequest: (request) =>
      enqueue(async () => {
        const existingRequest = requestsById.get(request.localId);
        if (existingRequest && existingRequest.status !== "failed") return true;
        if (!(await writeRequest(request))) return false;
        requestsById.set(request.localId, request);
        publishRequests();
        return true;
      }),
    updateRequest: (request) =>
      enqueue(async () => {
        if (!requestsById.has(request.localId)) return false;
        await replaceRequest(request);
        return true;
      }),
    updateAccepted: (localId, change) =>
      enqueue(async () => {
        const request = requestsById.get(localId);
        if (request && isAccepted(request))
          await replaceRequest(change(request));
      }),
    removeRequest: (localId) =>
      enqueue(async () => {
        const isRemoved =
          (await storage.remove(UNSENT_PREFIX + localId)) &&
          (await storage.remove(ACCEPTED_PREFIX + localId));
        if (isRemoved) requestsById.delete(localId);
        publishRequests();
        return isRemoved;
      }),
  };
}

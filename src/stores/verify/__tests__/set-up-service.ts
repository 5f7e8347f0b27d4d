import { ApiError } from "@/api/api-error";
import { createRecordStorage } from "@/storage/record-storage";
import { createStore } from "zustand/vanilla";

import { createMemoryStorage } from "../../../../tests/support/fake-device";
import { createVerifyService } from "../verify-service";

export const CLAIM_TEXT = "هل تأجلت امتحانات الشهادة؟";

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-01-10T12:08Z") }));
afterEach(() => jest.useRealTimers());

/** Runs the timers due within durationMs, and every promise that they start. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/**
 * An in-process server, so that a test controls the order of every step.
 * `outcome` is "accept", "lost-response", "hang" or `{ status, retryAfterMs }`.
 */
function createServer() {
  const server = {
    outcome: "accept",
    bodiesByKey: new Map(),
    postCount: 0,
    review: { status: "in_review" },
    reviewKeys: [],
    async fetchResource({ key }) {
      server.reviewKeys.push(key);
      if (!server.review)
        throw new ApiError("server", "fault", { status: 503 });
      return { value: server.review, fetchedAt: Date.now() };
    },
    async handleRequest({ body, headers }, signals) {
      const { outcome } = server;
      server.postCount += 1;
      if (outcome.status) throw new ApiError("server", "fault", outcome);

      const key = headers["Idempotency-Key"];
      if (!server.bodiesByKey.has(key)) server.bodiesByKey.set(key, body);
      if (outcome === "accept") return { serverRef: `ref-${key}` };
      if (outcome === "hang") {
        await new Promise((resolve) => {
          setTimeout(resolve, 10_000);
          signals.forEach((signal) =>
            signal.addEventListener("abort", resolve),
          );
        });
      }
      throw new ApiError("connection", "no response arrived");
    },
    listClaims: () =>
      [...server.bodiesByKey.values()].map(({ claimText }) => claimText),
  };
  return server;
}

/** A phone that runs only the verify service. */
export async function setUpService({ isOnline = true } = {}) {
  const keyValueStorage = createMemoryStorage();
  const server = createServer();
  const logger = { logError: jest.fn() };
  const deviceStatus = createStore(() => ({ isOnline, isForeground: true }));
  const isLinkUp = () =>
    phone.isMonitorWrong || deviceStatus.getState().isOnline;
  let controller = new AbortController();

  const phone = {
    keyValueStorage,
    server,
    verify: undefined,
    /** Requests get through even while deviceStatus says offline. */
    isMonitorWrong: false,
    /** Kills the running service and starts another on the same storage. */
    async launch() {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      const httpClient = {
        async sendRequest(request) {
          const signals = [signal, request.signal];
          if (!isLinkUp() || signals.some(({ aborted }) => aborted)) {
            throw new ApiError("connection", "request was not sent");
          }
          return server.handleRequest(request, signals);
        },
      };
      phone.verify = createVerifyService({
        signal,
        deviceStatus,
        httpClient,
        resourceLoader: {
          async fetchResource(resource) {
            if (!isLinkUp()) throw new ApiError("connection", "no route");
            return server.fetchResource(resource);
          },
        },
        availableFeatures: { verify: true },
        dependencies: { logger },
        clock: { getCurrentTime: () => Date.now() },
        storage: createRecordStorage({ keyValueStorage, logger, signal }),
      });
      await advanceTime();
    },
    async setDeviceStatus(status) {
      deviceStatus.setState(status);
      await advanceTime();
    },
    async submit(submission = { claimText: CLAIM_TEXT }) {
      void phone.verify.updateDraft(submission);
      const localId = await phone.verify.submitDraft(submission);
      await advanceTime();
      return localId;
    },
    getRequests: () => phone.verify.requestState.getState().requests,
    getStatuses: () => phone.getRequests().map(({ status }) => status),
    getDraftText: () =>
      phone.verify.draftState.getState().draft.fields.claimText,
    /** Kills the service as soon as `changeCount` more writes or removals end. */
    killAfterStorageChanges(changeCount) {
      const armedController = controller;
      let remainingCount = changeCount;
      phone.onStorageChange = () => {
        if (--remainingCount === 0) armedController.abort();
      };
    },
    onStorageChange: () => undefined,
    isRunning: () => !controller.signal.aborted,
  };

  for (const method of ["setItem", "removeItem"]) {
    const applyChange = keyValueStorage[method];
    keyValueStorage[method] = async (...parameters) => {
      await applyChange(...parameters);
      phone.onStorageChange();
    };
  }
  await phone.launch();
  return phone;
}

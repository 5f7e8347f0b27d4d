import { type FailureKind, getFailureKind } from "@/api/api-error";
import { createReviewResource } from "@/api/resources/verify";
import { HOUR_MS } from "@/lib/durations";

import type { RuntimeCore } from "../runtime/runtime-core";
import type { RequestStore } from "./request-store";
import {
  type AcceptedRequest,
  hasVerdict,
  isAccepted,
  isAwaitingVerdict,
} from "./verify-request";

const MIN_POLL_INTERVAL_MS = HOUR_MS;
// Their sum limits the HTTP requests of one refresh.
const NEWEST_REQUEST_COUNT = 10;
const OLDER_REQUEST_COUNT = 5;

type Review = Partial<Pick<AcceptedRequest, "status" | "verdictNote">>;

/**
 * A verdict is unseen again when its status or its note changes. A review that
 * is null or has an unknown status changes only checkedAt.
 */
function applyReview(
  request: AcceptedRequest,
  review: Review | null,
  now: number,
): AcceptedRequest {
  const { status, verdictNote } = review ?? {};
  const isChanged =
    status !== request.status || verdictNote !== request.verdictNote;
  if (!status || !isChanged) {
    const changedAt = request.changedAt ?? request.checkedAt;
    return { ...request, changedAt, checkedAt: now };
  }
  const changedRequest = { ...request, status, verdictNote };
  return {
    ...changedRequest,
    changedAt: now,
    checkedAt: now,
    isVerdictUnseen: hasVerdict(changedRequest),
  };
}

/**
 * Of requests, which is sorted newest first, the newest ones and the least
 * recently checked of the rest. Repeated calls reach every request.
 */
function selectRequestsToCheck(requests: AcceptedRequest[]): AcceptedRequest[] {
  const olderRequests = requests
    .slice(NEWEST_REQUEST_COUNT)
    .sort((first, second) => first.checkedAt - second.checkedAt);
  return [
    ...requests.slice(0, NEWEST_REQUEST_COUNT),
    ...olderRequests.slice(0, OLDER_REQUEST_COUNT),
  ];
}

/** Resolves to the kind of failure, if any. A failure keeps the last status. */
async function fetchReviews(
  { resourceLoader }: RuntimeCore,
  requestStore: RequestStore,
  requests: AcceptedRequest[],
): Promise<FailureKind | null> {
  let failure: FailureKind | null = null;

  for (const { localId, serverRef } of requests) {
    try {
      const { value, fetchedAt } = await resourceLoader.fetchResource(
        createReviewResource(serverRef),
      );
      await requestStore.updateAccepted(localId, (request) =>
        applyReview(request, value, fetchedAt),
      );
    } catch (error) {
      failure = getFailureKind(error);
      // Each remaining request would wait for its own timeout.
      if (failure === "connection") break;
    }
  }
  return failure;
}

/** Also asks about requests that have a verdict, since an editor can correct it. */
export async function refreshStatuses(
  core: RuntimeCore,
  requestStore: RequestStore,
): Promise<FailureKind | null> {
  await requestStore.loadAccepted();
  const requests = selectRequestsToCheck(
    requestStore.state.getState().requests.filter(isAccepted),
  );
  return fetchReviews(core, requestStore, [
    ...requests.filter(isAwaitingVerdict),
    ...requests.filter(hasVerdict),
  ]);
}

/** Asks about the requests that await a verdict, at most once an hour. */
export async function pollVerdicts(
  core: RuntimeCore,
  requestStore: RequestStore,
): Promise<void> {
  await requestStore.loadAccepted();
  const { requests } = requestStore.state.getState();
  const awaitingRequests = selectRequestsToCheck(
    requests.filter(isAwaitingVerdict),
  );
  const now = core.clock.getCurrentTime();
  const isRecent = requests
    .filter(isAccepted)
    .some(
      ({ polledAt = 0 }) => Math.abs(now - polledAt) < MIN_POLL_INTERVAL_MS,
    );
  if (isRecent || awaitingRequests.length === 0) return;

  const failure = await fetchReviews(core, requestStore, awaitingRequests);
  // An attempt in airplane mode does not start the interval.
  if (failure === "connection" && !core.deviceStatus.getState().isOnline)
    return;
  for (const { localId } of awaitingRequests) {
    await requestStore.updateAccepted(localId, (request) => ({
      ...request,
      polledAt: now,
    }));
  }
}

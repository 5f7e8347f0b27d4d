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

type Review = Pick<AcceptedRequest, "status" | "verdictNote">;

/** A verdict counts as new again when its status or its note changes. */
function applyReview(
  request: AcceptedRequest,
  review: Review,
  now: number,
): AcceptedRequest {
  const updatedRequest = { ...request, ...review, checkedAt: now };
  const isChanged =
    review.status !== request.status ||
    review.verdictNote !== request.verdictNote;
  return isChanged
    ? {
        ...updatedRequest,
        changedAt: now,
        isVerdictUnseen: hasVerdict(updatedRequest),
      }
    : { ...updatedRequest, changedAt: request.changedAt ?? request.checkedAt };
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
      if (!value?.status) continue;
      const review = { status: value.status, verdictNote: value.verdictNote };
      await requestStore.updateAccepted(localId, (request) =>
        applyReview(request, review, fetchedAt),
      );
    } catch (error) {
      failure = getFailureKind(error);
      // Each remaining request would wait for its own timeout.
      if (failure === "connection") break;
    }
  }
  return failure;
}

/** Asks about every accepted request, since an editor can correct a verdict. */
export async function refreshStatuses(
  core: RuntimeCore,
  requestStore: RequestStore,
): Promise<FailureKind | null> {
  await requestStore.loadAccepted();
  const requests = requestStore.state.getState().requests.filter(isAccepted);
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
  const awaitingRequests = requests.filter(isAwaitingVerdict);
  const now = core.clock.getCurrentTime();
  const isRecent = requests
    .filter(isAccepted)
    .some(
      ({ polledAt = 0 }) => Math.abs(now - polledAt) < MIN_POLL_INTERVAL_MS,
    );
  if (isRecent || awaitingRequests.length === 0) return;

  const failure = await fetchReviews(core, requestStore, awaitingRequests);
  // An attempt in airplane mode does not use up the hour.
  if (failure === "connection" && !core.deviceStatus.getState().isOnline)
    return;
  for (const { localId } of awaitingRequests) {
    await requestStore.updateAccepted(localId, (request) => ({
      ...request,
      polledAt: now,
    }));
  }
}

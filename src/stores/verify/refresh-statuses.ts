import { type FailureKind, getFailureKind } from "@/api/api-error";
import { createReviewResource } from "@/api/resources/verify";

import type { RuntimeCore } from "../runtime/runtime-core";
import type { RequestStore } from "./request-store";
import { isAwaitingVerdict } from "./verify-request";

/**
 * Asks the server about each request without a verdict, newest first, and
 * resolves to the kind of failure, if any. A failure keeps the last status.
 */
export async function refreshStatuses(
  { resourceLoader }: RuntimeCore,
  requestStore: RequestStore,
): Promise<FailureKind | null> {
  await requestStore.loadAccepted();
  const { requests } = requestStore.state.getState();
  let failure: FailureKind | null = null;

  for (const request of requests.filter(isAwaitingVerdict)) {
    try {
      const { value: review, fetchedAt } = await resourceLoader.fetchResource(
        createReviewResource(request.serverRef),
      );
      if (!review?.status) continue;
      await requestStore.updateRequest({
        ...request,
        status: review.status,
        verdictNote: review.verdictNote,
        checkedAt: fetchedAt,
      });
    } catch (error) {
      failure = getFailureKind(error);
      // Each remaining request would wait for its own timeout.
      if (failure === "connection") break;
    }
  }
  return failure;
}

import type { ApiError } from "@/api/api-error";
import { DAY_MS, SECOND_MS } from "@/lib/durations";

import type { UnsentRequest } from "./verify-request";

/** One delay for each retry. */
const RETRY_DELAYS_MS = [5 * SECOND_MS, 20 * SECOND_MS, 60 * SECOND_MS];
const MAX_RETRY_AFTER_MS = DAY_MS;
// Another 4xx, such as a firewall's 403, says nothing about what was typed.
const REJECTION_STATUSES = [400, 413, 422];

/** Returns request, as it was before an attempt, after that attempt failed. */
export function applyFailure(
  request: UnsentRequest,
  { status = 0, retryAfterMs = 0, isHtmlPage }: ApiError,
  now: number,
): UnsentRequest {
  const isClientError = status >= 400 && status < 500;
  const isRejected = REJECTION_STATUSES.includes(status) && !isHtmlPage;
  const failedRequest: UnsentRequest = {
    ...request,
    status: "failed",
    failureCount: request.failureCount + 1,
    backoff: undefined,
    isRejected,
    mayBeDelivered: request.mayBeDelivered || !isClientError,
  };

  const retryDelayMs = RETRY_DELAYS_MS[request.failureCount];
  if (isRejected || retryDelayMs === undefined) return failedRequest;
  const delayMs = Math.max(
    retryDelayMs,
    Math.min(retryAfterMs, MAX_RETRY_AFTER_MS),
  );
  return {
    ...failedRequest,
    status: "queued",
    backoff: { start: now, end: now + delayMs },
  };
}

export function getRemainingBackoffMs(
  { backoff }: UnsentRequest,
  now: number,
): number {
  // A start in the future means that the clock has been set back since.
  return backoff && backoff.start <= now ? Math.max(backoff.end - now, 0) : 0;
}

import { ApiError } from "@/api/api-error";
import { SECOND_MS } from "@/lib/durations";

// A retry replaces the failure message and its button with the loading state,
// so an immediate one would remove the button as the reader taps it. The delay
// also bounds the retries of a call that keeps failing while others succeed.
const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;

interface QueryFailure {
  error: unknown;
  errorUpdatedAt: number;
}

/**
 * Calls retry no sooner than MIN_RETRY_DELAY_MS after errorUpdatedAt. Schedules
 * nothing while the Retry-After of error has not elapsed.
 */
export function scheduleRetry(
  { error, errorUpdatedAt }: QueryFailure,
  retry: () => void,
): ReturnType<typeof setTimeout> | undefined {
  // The absolute value covers a clock that was set back.
  const elapsedMs = Math.abs(Date.now() - errorUpdatedAt);
  if (error instanceof ApiError && elapsedMs < (error.retryAfterMs ?? 0))
    return undefined;
  return setTimeout(retry, Math.max(0, MIN_RETRY_DELAY_MS - elapsedMs));
}

import { ApiError } from "@/api/api-error";
import type { Resource } from "@/api/resource";
import { SECOND_MS } from "@/lib/durations";
import type { Fetched } from "@/storage/entry-store";

import type { Runtime } from "../runtime/runtime";

// A page of 20 articles of 500 words takes about 20 s at 20 kbit/s.
const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;

export class StorageFullError extends Error {}

/** The state that the steps of one run share. */
export interface DownloadContext {
  runtime: Runtime;
  signal: AbortSignal;
  /** The articles that this run has found to belong in the download. */
  keptIds: Set<string>;
  /** The articles whose current text this run has stored, or found withdrawn. */
  completedIds: Set<string>;
  /** The failures that cost only their own content. */
  failureCount: number;
  /** The download has reached its size limit, so no further body is requested. */
  isAtLimit: boolean;
}

export function fetchForDownload<Value>(
  { runtime, signal }: DownloadContext,
  resource: Resource<Value>,
): Promise<Fetched<Value>> {
  return runtime.resourceLoader.fetchResource(resource, {
    signal,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
}

export function isRateLimitError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 429;
}

/** Runs step, and rejects only for a failure that every later step would meet. */
export async function runStep(
  context: DownloadContext,
  step: () => Promise<void>,
): Promise<void> {
  try {
    await step();
  } catch (error) {
    const isIsolated =
      error instanceof ApiError &&
      error.kind === "server" &&
      !isRateLimitError(error);
    if (!isIsolated) throw error;
    context.failureCount += 1;
  }
}

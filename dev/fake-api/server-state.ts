import type { IncomingHttpHeaders } from "node:http";

import { createContent } from "../fixtures/create-content";
import { FaultRegistry } from "./faults";
import { PushService } from "./push-service";
import type { Content } from "./wire-types";

export const VERIFY_STATUSES = [
  "submitted",
  "in_review",
  "verified_true",
  "verified_false",
  "misleading",
] as const;

export interface VerifyRequest {
  serverRef: string;
  idempotencyKey: string;
  body: Record<string, unknown>;
  /** One of VERIFY_STATUSES, or any string to simulate an unknown status. */
  status: string;
  verdictNote?: string;
}

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  headers: IncomingHttpHeaders;
  /** Null until the response is sent, and forever if none is. */
  status: number | null;
  /** The length of the body as sent, after gzip. */
  responseBytes: number;
}

export interface BandwidthLimit {
  bitsPerSecond: number;
  latencyMs: number;
}

export interface ServerState {
  readonly getCurrentTime: () => number;
  readonly content: Content;
  readonly faults: FaultRegistry;
  readonly push: PushService;
  readonly requests: RecordedRequest[];
  readonly verifyRequests: VerifyRequest[];
  readonly withdrawnArticleIds: Set<string>;
  publishedArticleCount: number;
  isSpecOnly: boolean;
  bandwidthLimit: BandwidthLimit | null;
}

export function createServerState(
  getCurrentTime: () => number,
  archiveSize: number,
): ServerState {
  return {
    getCurrentTime,
    content: createContent(getCurrentTime(), archiveSize),
    faults: new FaultRegistry(),
    push: new PushService(),
    requests: [],
    verifyRequests: [],
    withdrawnArticleIds: new Set(),
    publishedArticleCount: 0,
    isSpecOnly: false,
    bandwidthLimit: null,
  };
}

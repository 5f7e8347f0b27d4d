import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { createApp } from "./create-app";
import {
  type BreakingItemInput,
  publishArticle,
  publishBreakingItem,
  setVerifyStatus,
  withdrawArticle,
  withdrawBreakingItem,
} from "./editor-actions";
import type { Call, Fault } from "./faults";
import type { PushListener } from "./push-service";
import {
  type BandwidthLimit,
  createServerState,
  type RecordedRequest,
  type VerifyRequest,
} from "./server-state";
import type { Article, BreakingItem, Content } from "./wire-types";

interface FakeApiOptions {
  port?: number;
  host?: string;
  getCurrentTime?: () => number;
  /** Generated older articles pad content.articles up to this length. */
  archiveSize?: number;
}

export interface FakeApi {
  readonly baseUrl: string;
  readonly content: Content;
  readonly requests: RecordedRequest[];
  readonly verifyRequests: VerifyRequest[];
  readonly pushTokens: Set<string>;
  close(): Promise<void>;
  /** Without `call`, the fault applies to every call, media included. */
  setFault(fault: Fault, call?: Call): void;
  /** Also resumes the hanging and delayed requests. */
  clearFaults(): void;
  setSpecOnly(isSpecOnly: boolean): void;
  setBandwidthLimit(bandwidthLimit: BandwidthLimit | null): void;
  publishArticle(overrides?: Partial<Article>): Article;
  withdrawArticle(id: string): void;
  publishBreakingItem(input: BreakingItemInput): BreakingItem;
  withdrawBreakingItem(articleId: string): void;
  setVerifyStatus(
    serverRef: string,
    status: string,
    verdictNote?: string,
  ): void;
  /** Returns the unsubscribe function. */
  onPush(listener: PushListener): () => void;
}

export async function startFakeApi({
  port = 0,
  host = "127.0.0.1",
  getCurrentTime = () => Date.now(),
  archiveSize = 0,
}: FakeApiOptions = {}): Promise<FakeApi> {
  const state = createServerState(getCurrentTime, archiveSize);
  const server = createServer(createApp(state));
  // Closing an idle socket races with its reuse and resets a valid request.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), "listening");

  const address = server.address() as AddressInfo;
  const hostname = host === "0.0.0.0" ? "127.0.0.1" : host;

  return {
    baseUrl: `http://${hostname}:${address.port}`,
    content: state.content,
    requests: state.requests,
    verifyRequests: state.verifyRequests,
    pushTokens: state.push.tokens,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
    setFault: (fault, call) => state.faults.setFault(fault, call),
    clearFaults: () => state.faults.clearFaults(),
    setSpecOnly: (isSpecOnly) => {
      state.isSpecOnly = isSpecOnly;
    },
    setBandwidthLimit: (bandwidthLimit) => {
      state.bandwidthLimit = bandwidthLimit;
    },
    publishArticle: (overrides) => publishArticle(state, overrides),
    withdrawArticle: (id) => withdrawArticle(state, id),
    publishBreakingItem: (input) => publishBreakingItem(state, input),
    withdrawBreakingItem: (articleId) => withdrawBreakingItem(state, articleId),
    setVerifyStatus: (serverRef, status, verdictNote) =>
      setVerifyStatus(state, serverRef, status, verdictNote),
    onPush: (listener) => state.push.addListener(listener),
  };
}

import type { RequestHandler, Response } from "express";

import { SECOND_MS } from "../../../src/lib/durations";
import type { RecordedRequest, ServerState } from "../server-state";
import { getFault } from "./apply-fault";

const BITS_PER_BYTE = 8;

/** Withholds the body of `response` until `onEnd` calls `sendBody`. */
function bufferBody(
  response: Response,
  onEnd: (byteCount: number, sendBody: () => void) => void,
): void {
  const chunks: Uint8Array[] = [];
  const endResponse = response.end.bind(response);

  response.write = (chunk: string | Uint8Array) => {
    chunks.push(Buffer.from(chunk));
    return true;
  };
  response.end = ((chunk?: string | Uint8Array) => {
    if (chunk) chunks.push(Buffer.from(chunk));
    const body = Buffer.concat(chunks);
    onEnd(body.length, () => endResponse(body));
    return response;
  }) as Response["end"];
}

/**
 * Records each request, and sends its response over one simulated link.
 * Mount it before compression(), so that it counts compressed bytes.
 */
export function transmitResponse(state: ServerState): RequestHandler {
  // On the timers' clock: a test may freeze or offset state.getCurrentTime.
  let linkIdleTime = 0;

  /** Reserves the link and returns the delay until the last byte arrives. */
  function reserveLink(byteCount: number): number {
    if (!state.bandwidthLimit) {
      linkIdleTime = 0;
      return 0;
    }
    const { bitsPerSecond, latencyMs } = state.bandwidthLimit;
    const transferMs = (byteCount * BITS_PER_BYTE * SECOND_MS) / bitsPerSecond;
    linkIdleTime = Math.max(linkIdleTime, Date.now() + latencyMs) + transferMs;
    return linkIdleTime - Date.now();
  }

  return (request, response, next) => {
    const recordedRequest: RecordedRequest = {
      method: request.method,
      path: request.path,
      query: { ...request.query },
      headers: { ...request.headers },
      status: null,
      responseBytes: 0,
    };
    state.requests.push(recordedRequest);

    bufferBody(response, (byteCount, sendBody) => {
      if (getFault(response)?.type === "lost-response") {
        request.socket.destroy();
        return;
      }
      if (request.socket.destroyed) return;

      const completeResponse = (): void => {
        recordedRequest.status = response.statusCode;
        recordedRequest.responseBytes = byteCount;
        sendBody();
      };
      const delayMs = reserveLink(byteCount);
      if (delayMs === 0) {
        completeResponse();
        return;
      }
      const timer = setTimeout(completeResponse, delayMs);
      response.on("close", () => clearTimeout(timer));
    });
    next();
  };
}

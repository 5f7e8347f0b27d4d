import type { Request, RequestHandler } from "express";

import { corruptBody } from "../corrupt-body";
import type { Call } from "../faults";
import { applyFault, getFault } from "../middleware/apply-fault";
import { serializeBody } from "../serialize-body";
import type { ServerState } from "../server-state";

const UNCACHEABLE_CALLS: Call[] = ["search", "verify-submit", "verify-status"];

/** The handlers of a JSON call whose faultless response is `buildBody`'s. */
export function serveJson(
  state: ServerState,
  call: Call,
  buildBody: (request: Request) => object,
): RequestHandler[] {
  const sendBody: RequestHandler = (request, response) => {
    const fault = getFault(response);
    const json = serializeBody(
      corruptBody(buildBody(request), fault, request.query.cursor),
      {
        origin: `${request.protocol}://${request.host}`,
        isSpecOnly: state.isSpecOnly,
      },
    );
    const isTruncated = fault?.type === "truncated-json";

    if (!UNCACHEABLE_CALLS.includes(call)) {
      response.set("Cache-Control", "no-cache");
    }
    response
      .type("json")
      .send(isTruncated ? json.slice(0, json.length / 2) : json);
  };
  return [applyFault(state.faults, call), sendBody];
}

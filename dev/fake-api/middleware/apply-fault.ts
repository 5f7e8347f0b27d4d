import type { NextFunction, RequestHandler, Response } from "express";

import type { Call, Fault, FaultRegistry } from "../faults";

const CAPTIVE_PORTAL_HTML = `<!doctype html>
<html lang="ar" dir="rtl"><title>نفد رصيدك</title>
<body><h1>نفد رصيد الإنترنت</h1><p>اشحن رصيدك لمتابعة التصفح.</p></body></html>`;

/** The fault that applyFault selected for the request of `response`. */
export function getFault(response: Response): Fault | undefined {
  return response.locals.fault;
}

/** Calls `next` after `delayMs` or on clearFaults, unless the client left. */
function suspendRequest(
  faults: FaultRegistry,
  response: Response,
  next: NextFunction,
  delayMs?: number,
): void {
  const timer =
    delayMs === undefined ? undefined : setTimeout(resumeRequest, delayMs);
  const unsubscribe = faults.onClear(resumeRequest);
  response.on("close", cancelResumption);

  function cancelResumption(): void {
    clearTimeout(timer);
    unsubscribe();
  }

  function resumeRequest(): void {
    cancelResumption();
    next();
  }
}

/** Applies the faults that precede the route, and records the others. */
export function applyFault(faults: FaultRegistry, call: Call): RequestHandler {
  return (request, response, next) => {
    const fault = faults.consumeFault(call);
    response.locals.fault = fault;

    switch (fault?.type) {
      case "delay":
        suspendRequest(faults, response, next, fault.delayMs);
        break;
      case "hang":
        suspendRequest(faults, response, next);
        break;
      case "refusal":
        request.socket.destroy();
        break;
      case "captive-portal":
        response.type("html").send(CAPTIVE_PORTAL_HTML);
        break;
      case "status":
        if (fault.retryAfterSeconds !== undefined) {
          response.set("Retry-After", String(fault.retryAfterSeconds));
        }
        response.status(fault.status).json({ error: `fault on ${call}` });
        break;
      default:
        next();
    }
  };
}

import { z } from "zod/v3";

import {
  datetimeSchema,
  dropInvalidValue,
  textSchema,
} from "@/api/field-schemas";
import { reviewStatusSchema, submissionSchema } from "@/api/resources/verify";

const identitySchema = z.object({
  /** Also the idempotency key, so it never names two different submissions. */
  localId: textSchema,
  createdAt: datetimeSchema,
});

export const unsentRequestSchema = identitySchema.extend({
  status: z.enum(["queued", "failed"]),
  submission: submissionSchema,
  failureCount: z.number().catch(0),
  /** The interval after the last failure in which no attempt may start. */
  backoff: dropInvalidValue(z.object({ start: z.number(), end: z.number() })),
  /** The server refused the last attempt with a status that blames its content. */
  isRejected: z.boolean().catch(false),
  /** An attempt has an unknown outcome, so the server may hold the request. */
  mayBeDelivered: z.boolean().catch(true),
});

export const acceptedRequestSchema = identitySchema.extend({
  status: reviewStatusSchema,
  submission: submissionSchema.pick({ claimText: true, source: true }),
  serverRef: textSchema,
  verdictNote: dropInvalidValue(textSchema),
  /** When the server last answered about it, in epoch milliseconds. */
  checkedAt: z.number(),
  /** When the phone received the current status and note. */
  changedAt: dropInvalidValue(z.number()),
  /** When the app last asked without the reader opening the list. */
  polledAt: dropInvalidValue(z.number()),
  isVerdictUnseen: dropInvalidValue(z.boolean()),
});

export type UnsentRequest = z.infer<typeof unsentRequestSchema>;
export type AcceptedRequest = z.infer<typeof acceptedRequestSchema>;
export type VerifyRequest = UnsentRequest | AcceptedRequest;

export function isAccepted(request: VerifyRequest): request is AcceptedRequest {
  return "serverRef" in request;
}

export function isQueued(request: VerifyRequest): request is UnsentRequest {
  return request.status === "queued";
}

export function isAwaitingVerdict(
  request: VerifyRequest,
): request is AcceptedRequest {
  return request.status === "submitted" || request.status === "in_review";
}

export function hasVerdict(request: AcceptedRequest): boolean {
  return !isAwaitingVerdict(request);
}

export function hasUnseenVerdict(request: VerifyRequest): boolean {
  return isAccepted(request) && request.isVerdictUnseen === true;
}

import { z } from "zod/v3";

import { ApiError, isNotFoundError } from "../api-error";
import { decodeRecord, unwrapBody } from "../content-api/decode-response";
import {
  createEndpointResource,
  type EndpointResource,
} from "../content-api/endpoint";
import { idSchema, dropInvalidValue, textSchema } from "../field-schemas";
import type { HttpClient } from "../http-client";

export const VERIFY_PATH = "/verify";

export const reviewStatusSchema = z.enum([
  "submitted",
  "in_review",
  "verified_true",
  "verified_false",
  "misleading",
]);

/** The body of POST /verify. */
export const submissionSchema = z.object({
  claimText: textSchema,
  source: dropInvalidValue(textSchema),
  contactName: dropInvalidValue(textSchema),
  contactPhone: dropInvalidValue(textSchema),
  contactEmail: dropInvalidValue(textSchema),
});

const receiptSchema = z.object({ serverRef: idSchema });

const reviewSchema = z.object({
  /** Undefined when the server sends a status that this version lacks. */
  status: dropInvalidValue(reviewStatusSchema),
  verdictNote: dropInvalidValue(textSchema),
});

export type Submission = z.infer<typeof submissionSchema>;
type Review = z.infer<typeof reviewSchema>;

/** Resolves to the serverRef, or rejects with an ApiError. */
export async function postSubmission(
  httpClient: HttpClient,
  submission: Submission,
  idempotencyKey: string,
  signal: AbortSignal,
): Promise<string> {
  const body = await httpClient.sendRequest({
    method: "POST",
    url: VERIFY_PATH,
    body: submission,
    headers: { "Idempotency-Key": idempotencyKey },
    signal,
  });
  const receipt = receiptSchema.safeParse(unwrapBody(body));
  if (!receipt.success) {
    throw new ApiError("server", "response has no valid serverRef");
  }
  return receipt.data.serverRef;
}

/** The value is null when the publisher no longer holds the request. */
export function createReviewResource(
  serverRef: string,
): EndpointResource<Review | null> {
  return createEndpointResource({
    name: VERIFY_PATH,
    path: `${VERIFY_PATH}/${encodeURIComponent(serverRef)}`,
    decode: (body, context) =>
      decodeRecord(reviewSchema.nullable(), body, context),
    staleTimeMs: 0,
    isEmptyResult: isNotFoundError,
  });
}

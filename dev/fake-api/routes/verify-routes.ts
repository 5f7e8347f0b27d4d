import { randomInt } from "node:crypto";

import type { Express, Request } from "express";
import { z } from "zod/v3";

import { getVerifyRequest } from "../editor-actions";
import { HttpError } from "../http-error";
import type { ServerState } from "../server-state";
import { serveJson } from "./serve-json";

// Omits 0, 1, I and O, which readers confuse.
const SERVER_REF_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const MIN_CLAIM_LENGTH = 10;
const MAX_TEXT_LENGTH = 2000;

/** A string of `minLength` to MAX_TEXT_LENGTH code points after trimming. */
function createTextSchema(minLength: number): z.ZodType<string> {
  return z.string().refine((text) => {
    const { length } = [...text.trim()];
    return length >= minLength && length <= MAX_TEXT_LENGTH;
  }, `must have ${minLength} to ${MAX_TEXT_LENGTH} characters`);
}

const submissionSchema = z
  .object({
    claimText: createTextSchema(MIN_CLAIM_LENGTH),
    source: createTextSchema(0).nullish(),
    contactName: z.string().nullish(),
    contactPhone: z.string().nullish(),
    contactEmail: z.string().nullish(),
  })
  .passthrough();

function generateServerRef(): string {
  return "XXXX-XXXX-XXXX".replace(/X/g, () =>
    SERVER_REF_ALPHABET.charAt(randomInt(SERVER_REF_ALPHABET.length)),
  );
}

function submitClaim(state: ServerState, request: Request): object {
  const idempotencyKey = request.get("Idempotency-Key");
  if (!idempotencyKey) {
    throw new HttpError(400, "the Idempotency-Key header is required");
  }
  const existingRequest = state.verifyRequests.find(
    (candidate) => candidate.idempotencyKey === idempotencyKey,
  );
  if (existingRequest) return { serverRef: existingRequest.serverRef };

  const serverRef = generateServerRef();
  state.verifyRequests.push({
    serverRef,
    idempotencyKey,
    body: submissionSchema.parse(request.body),
    status: "submitted",
  });
  return { serverRef };
}

export function addVerifyRoutes(app: Express, state: ServerState): void {
  app.post(
    "/verify",
    serveJson(state, "verify-submit", (request) => submitClaim(state, request)),
  );
  app.get(
    "/verify/:serverRef",
    serveJson(state, "verify-status", ({ params }) => {
      const serverRef = String(params.serverRef);
      const { status, verdictNote } = getVerifyRequest(state, serverRef);
      return { status, verdictNote };
    }),
  );
}

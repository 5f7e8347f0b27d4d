import { decodeHTMLStrict } from "entities/decode";

import { countUtf8Bytes, MEGABYTE } from "@/lib/byte-size";

import { ApiError } from "./api-error";

const MAX_RESPONSE_BYTES = 5 * MEGABYTE;

const FIELDS_WITH_ENTITIES = new Set([
  "title",
  "excerpt",
  "snippet",
  "imageCaption",
  "tags",
]);

function decodeEntities(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(decodeEntities);
  return typeof value === "string" && value.includes("&")
    ? decodeHTMLStrict(value)
    : value;
}

/**
 * Parses a JSON response and decodes the HTML entities in its text fields.
 * The schemas do not decode them, because they also run on stored values.
 */
export function parseResponseText(text: string): unknown {
  if (countUtf8Bytes(text) > MAX_RESPONSE_BYTES)
    throw new ApiError(
      "server",
      `response exceeds ${MAX_RESPONSE_BYTES} bytes`,
    );
  if (text === "") return undefined;
  try {
    return JSON.parse(text, (field, value: unknown) =>
      FIELDS_WITH_ENTITIES.has(field) ? decodeEntities(value) : value,
    );
  } catch {
    throw new ApiError("server", "response is not JSON");
  }
}

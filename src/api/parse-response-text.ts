import { countUtf8Bytes, MEGABYTE } from "@/lib/byte-size";

import { ApiError } from "./api-error";

const MAX_RESPONSE_BYTES = 5 * MEGABYTE;

export function parseResponseText(text: string): unknown {
  if (countUtf8Bytes(text) > MAX_RESPONSE_BYTES)
    throw new ApiError(
      "server",
      `response exceeds ${MAX_RESPONSE_BYTES} bytes`,
    );
  if (text === "") return undefined;
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError("server", "response is not JSON");
  }
}

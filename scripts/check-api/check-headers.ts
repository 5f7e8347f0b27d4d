import axios, { type AxiosResponse } from "axios";

import { isReplayable, readDateInterval } from "@/api/http-client";
import { MINUTE_MS, SECOND_MS } from "@/lib/durations";

// Servers leave smaller responses uncompressed by default.
const MIN_COMPRESSED_BYTES = 1024;
const MAX_CLOCK_ERROR_MS = 2 * MINUTE_MS;

type RawResponse = AxiosResponse<ArrayBuffer>;

/** The response as sent, which the app's client hides. Undefined on failure. */
export function fetchRawResponse(
  url: string,
  baseURL?: string,
): Promise<RawResponse | undefined> {
  return axios
    .get<ArrayBuffer>(url, {
      baseURL,
      // The HTTP client on Android accepts no other encoding.
      headers: { "Accept-Encoding": "gzip" },
      decompress: false,
      responseType: "arraybuffer",
      signal: AbortSignal.timeout(10 * SECOND_MS),
    })
    .catch(() => undefined);
}

function findGzipProblems({ headers, data }: RawResponse): string[] {
  return headers["content-encoding"] === "gzip" ||
    data.byteLength < MIN_COMPRESSED_BYTES
    ? []
    : [`${data.byteLength} bytes came without gzip, which readers on 2G need`];
}

function findDateProblems({ headers }: RawResponse): string[] {
  if (!headers.date) return [];
  const serverTime = readDateInterval(headers);
  if (!serverTime)
    return [`Date is invalid, received ${JSON.stringify(headers.date)}`];

  const { earliest, latest } = serverTime;
  const errorMs = Math.max(earliest - Date.now(), Date.now() - latest);
  if (errorMs < MAX_CLOCK_ERROR_MS) return [];
  const direction = earliest > Date.now() ? "ahead of" : "behind";
  return [
    `Date is ${Math.round(errorMs / MINUTE_MS)} minutes ${direction} this computer's clock; the app corrects its clock from Date`,
  ];
}

export function findHeaderProblems(
  response: RawResponse | undefined,
): string[] {
  return response
    ? [...findGzipProblems(response), ...findDateProblems(response)]
    : [];
}

export function findCacheProblems(response: RawResponse | undefined): string[] {
  return response && isReplayable(response.headers)
    ? ["Cache-Control lacks no-cache, so a phone may show an old response"]
    : [];
}

import { type AxiosResponse, create as createAxios } from "axios";

import { SECOND_MS } from "@/lib/durations";

import { ApiError } from "./api-error";
import {
  createOversizedResponseError,
  MAX_RESPONSE_BYTES,
  parseResponseText,
} from "./parse-response-text";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

interface HttpRequest {
  method?: "GET" | "POST" | "DELETE";
  /** The encoded path and query, relative to the API's base URL. */
  url: string;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface HttpClient {
  /** Resolves to the unvalidated JSON body, or rejects with an ApiError. */
  sendRequest(request: HttpRequest): Promise<unknown>;
}

interface HttpClientOptions {
  baseUrl: string;
  getIsOnline: () => boolean;
  onServerTime: (serverTime: number) => void;
  /** Aborts every request of this client. */
  signal: AbortSignal;
}

/** The server's clock in epoch milliseconds, or NaN without a Date header. */
function readServerTime({ headers }: AxiosResponse): number {
  // A CDN repeats the origin's Date and reports the seconds since then in Age.
  return Date.parse(headers.date) + Number(headers.age ?? 0) * SECOND_MS;
}

/** Retry-After holds either seconds or an HTTP date. */
function readRetryAfterMs(response: AxiosResponse): number | undefined {
  const header = response.headers["retry-after"];
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - readServerTime(response);
  return delayMs >= 0 ? delayMs : undefined;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const axios = createAxios({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
    responseType: "text",
    validateStatus: null,
  });

  async function fetchResponse(
    request: HttpRequest,
  ): Promise<AxiosResponse<string>> {
    const signals = [options.signal, request.signal];
    if (!options.getIsOnline() || signals.some((signal) => signal?.aborted)) {
      throw new ApiError("connection", "request was not sent");
    }

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    // The timeout option of axios is unreliable on Android.
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signals.forEach((signal) =>
      signal?.addEventListener("abort", abortRequest),
    );
    let isOversized = false;

    try {
      return await axios.request<string>({
        method: request.method,
        url: request.url,
        data: request.body,
        headers: request.headers,
        signal: controller.signal,
        onDownloadProgress({ loaded, total = 0 }) {
          isOversized = Math.max(loaded, total) > MAX_RESPONSE_BYTES;
          if (isOversized) abortRequest();
        },
      });
    } catch {
      throw isOversized
        ? createOversizedResponseError()
        : new ApiError("connection", "no response arrived");
    } finally {
      clearTimeout(timer);
      signals.forEach((signal) =>
        signal?.removeEventListener("abort", abortRequest),
      );
    }
  }

  return {
    async sendRequest(request) {
      const response = await fetchResponse(request);
      const { status } = response;
      if (status < 200 || status > 299) {
        throw new ApiError("server", `response has status ${status}`, {
          status,
          retryAfterMs: readRetryAfterMs(response),
        });
      }

      const body = parseResponseText(response.data);
      // Read after parsing, so that a captive portal cannot set the clock.
      const serverTime = readServerTime(response);
      if (Number.isFinite(serverTime)) options.onServerTime(serverTime);
      return body;
    },
  };
}

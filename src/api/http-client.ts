import { type AxiosResponse, create as createAxios } from "axios";

import { SECOND_MS } from "@/lib/durations";

import { ApiError } from "./api-error";
import { parseResponseText } from "./parse-response-text";

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const NETWORK_AUTHENTICATION_REQUIRED = 511;
const FORBIDS_REPLAY = /no-store|no-cache|max-age=0\b/i;

interface HttpRequest {
  method?: "GET" | "POST" | "DELETE";
  /** The encoded path and query, relative to baseUrl, or an absolute URL. */
  url: string;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface HttpClient {
  /** Resolves to the unvalidated JSON body, or rejects with an ApiError. */
  sendRequest(request: HttpRequest): Promise<unknown>;
}

/** The bounds of the server's clock, in epoch milliseconds. */
export interface ServerTime {
  earliest: number;
  latest: number;
}

/** A response that came from the server, and so proves the connection. */
export interface ResponseEvent {
  /** When the request was sent, on the clock of performance.now(). */
  sentAt: number;
  isSuccess: boolean;
  serverTime?: ServerTime;
}

interface HttpClientOptions {
  /** Without it, only an absolute url can be requested. */
  baseUrl: string | undefined;
  onResponse?: (event: ResponseEvent) => void;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
}

/** undefined if the phone's HTTP cache may have replayed the Date header. */
function readServerTime(
  { method = "GET", headers: requestHeaders }: HttpRequest,
  { headers }: AxiosResponse,
): ServerTime | undefined {
  const directives = `${requestHeaders?.["Cache-Control"]},${headers["cache-control"]}`;
  if (method === "GET" && !FORBIDS_REPLAY.test(directives)) return undefined;

  // Beside Age, some CDNs repeat the origin's Date and others send their own.
  const earliest = Date.parse(headers.date);
  const latest = earliest + Number(headers.age ?? 0) * SECOND_MS;
  return Number.isFinite(latest) ? { earliest, latest } : undefined;
}

/** Retry-After holds either seconds or an HTTP date. */
function readRetryAfterMs({ headers }: AxiosResponse): number | undefined {
  const header = headers["retry-after"];
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - Date.parse(headers.date);
  return delayMs >= 0 ? delayMs : undefined;
}

/** Throws an ApiError unless response is a success with a JSON or empty body. */
function readBody(response: AxiosResponse<string>): unknown {
  const { status, data: bodyText } = response;
  const isSuccess = status >= 200 && status <= 299;
  const isHtmlPage = /^\s*</.test(bodyText);

  if (status === NETWORK_AUTHENTICATION_REQUIRED || (isSuccess && isHtmlPage))
    throw new ApiError("connection", "response is a web page, not JSON", {
      isHtmlPage,
    });
  if (!isSuccess)
    throw new ApiError("server", `response has status ${status}`, {
      status,
      retryAfterMs: readRetryAfterMs(response),
      isHtmlPage,
      bodyText,
    });
  return parseResponseText(bodyText);
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const axios = createAxios({
    baseURL: options.baseUrl,
    withCredentials: false,
    responseType: "text",
    validateStatus: null,
  });

  // Pass no progress callback: Android then decodes the body in increments,
  // which keeps a byte order mark.
  async function fetchResponse({
    body,
    signal,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    ...request
  }: HttpRequest): Promise<AxiosResponse<string>> {
    // The timeout option of axios is unreliable on Android.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    const signals = [timeout.signal, signal, options.signal];

    try {
      return await axios.request<string>({
        ...request,
        data: body,
        timeout: timeoutMs,
        signal: AbortSignal.any(signals.filter((item) => item !== undefined)),
      });
    } catch {
      throw new ApiError("connection", "no response arrived");
    } finally {
      clearTimeout(timer);
      // Expo's AbortSignal.any removes its listeners only on an abort.
      timeout.abort();
    }
  }

  return {
    async sendRequest(request) {
      const sentAt = performance.now();
      const response = await fetchResponse(request);
      try {
        const body = readBody(response);
        const serverTime = readServerTime(request, response);
        options.onResponse?.({ sentAt, isSuccess: true, serverTime });
        return body;
      } catch (error) {
        if (error instanceof ApiError && error.kind === "server")
          options.onResponse?.({ sentAt, isSuccess: false });
        throw error;
      }
    },
  };
}

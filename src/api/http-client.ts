import { type AxiosResponse, create as createAxios } from "axios";

import { countUtf8Bytes, MEGABYTE } from "@/lib/byte-size";
import { SECOND_MS } from "@/lib/durations";

import { ApiError } from "./api-error";

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RESPONSE_BYTES = 5 * MEGABYTE;
const NETWORK_AUTHENTICATION_REQUIRED = 511;
const FORBIDS_REPLAY = /no-store|no-cache|max-age=0\b/i;

type Headers = AxiosResponse["headers"];

export interface HttpRequest {
  method?: "GET" | "POST" | "DELETE";
  /** The encoded path and query, relative to baseUrl, or an absolute URL. */
  url: string;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Removes what the server prints around its JSON. */
  extractJson?: (bodyText: string) => string;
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

/** Whether the phone's HTTP cache may answer a later GET with this response. */
export function isReplayable(headers: Headers): boolean {
  return !FORBIDS_REPLAY.test(String(headers["cache-control"]));
}

/** undefined if the phone's HTTP cache may have replayed the Date header. */
function readServerTime(
  { method = "GET" }: HttpRequest,
  { headers }: AxiosResponse,
): ServerTime | undefined {
  if (method === "GET" && isReplayable(headers)) return undefined;
  return readDateInterval(headers);
}

/** undefined without a valid Date header. */
export function readDateInterval(headers: Headers): ServerTime | undefined {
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

function parseJson(text: string): unknown {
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

/** Throws an ApiError unless response is a success with a JSON or empty body. */
function readBody(
  { extractJson }: HttpRequest,
  response: AxiosResponse<string>,
): unknown {
  const { status, data } = response;
  const bodyText = extractJson?.(data) ?? data;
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
  return parseJson(bodyText);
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
    method,
    url,
    body,
    headers,
    signal,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  }: HttpRequest): Promise<AxiosResponse<string>> {
    // The timeout option of axios is unreliable on Android.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    const signals = [timeout.signal, signal, options.signal];

    try {
      return await axios.request<string>({
        method,
        url,
        headers,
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
        const body = readBody(request, response);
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

/**
 * "connection": no response came from the server, which includes a captive
 * portal's page. "server": the server's response was unusable.
 */
export type FailureKind = "connection" | "server";

interface ResponseDetails {
  status?: number;
  retryAfterMs?: number;
  isHtmlPage?: boolean;
  bodyText?: string;
}

export class ApiError extends Error {
  readonly kind: FailureKind;
  /** The HTTP status, when it was outside 200-299. */
  readonly status?: number;
  readonly retryAfterMs?: number;
  /** The body is a web page: a host or a firewall answered instead of the API. */
  readonly isHtmlPage: boolean;
  /** The unvalidated body of a response with an error status. */
  readonly bodyText?: string;

  constructor(
    kind: FailureKind,
    message: string,
    details: ResponseDetails = {},
  ) {
    super(message);
    this.name = "ApiError";
    this.kind = kind;
    this.status = details.status;
    this.retryAfterMs = details.retryAfterMs;
    this.isHtmlPage = details.isHtmlPage ?? false;
    this.bodyText = details.bodyText;
  }
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof ApiError ? error.kind : "server";
}

/** A 404 that is a web page comes from the host, and says nothing about the record. */
export function isNotFoundError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === 410 || (error.status === 404 && !error.isHtmlPage))
  );
}

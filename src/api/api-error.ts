/** "connection": no response arrived. "server": the response was unusable. */
export type FailureKind = "connection" | "server";

interface ResponseDetails {
  status?: number;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly kind: FailureKind;
  /** The HTTP status, when it was outside 200-299. */
  readonly status?: number;
  readonly retryAfterMs?: number;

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
  }
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof ApiError ? error.kind : "server";
}

export function isNotFoundError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 404 || error.status === 410)
  );
}

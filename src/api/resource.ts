export interface InvalidRecord {
  /** The record's index in the response's `items`. */
  index: number;
  fields: string[];
}

export type InvalidRecordListener = (record: InvalidRecord) => void;

/** One GET call of the content API. */
export interface Resource<Value> {
  path: string;
  params?: Record<string, string | undefined>;
  /**
   * Validates a response body, and throws if it is unusable. It also validates
   * the cached copy, so it must accept its own result.
   */
  parse(body: unknown, onInvalidRecord?: InvalidRecordListener): Value;
  /** How long a response is shown before the next use requests it again. */
  staleTimeMs: number;
  /** A 404 is passed to parse as null instead of failing. */
  isOptional?: boolean;
  /** The response is never written to storage. */
  isTransient?: boolean;
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export function buildResourceUrl({
  path,
  params = {},
}: Resource<unknown>): string {
  const query = Object.entries(params)
    .flatMap(([name, value]) =>
      value ? `${name}=${encodeURIComponent(value)}` : [],
    )
    .join("&");
  return query ? `${path}?${query}` : path;
}

export function createNextPageResource<Value>(
  firstPage: Resource<Value>,
  cursor: string,
): Resource<Value> {
  return {
    ...firstPage,
    params: { ...firstPage.params, cursor },
    isTransient: true,
  };
}

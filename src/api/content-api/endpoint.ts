import { ApiError } from "../api-error";
import {
  buildUrl,
  createPageSchema,
  type Page,
  type QueryParams,
  type Resource,
  type Schema,
} from "../resource";
import { type DecodeContext, decodePage } from "./decode-response";

/** One GET call of the content API. */
interface Endpoint<Value> extends Pick<
  Resource<Value>,
  "storedSchema" | "mergeStored" | "staleTimeMs"
> {
  path: string;
  /** Replaces path in logs, when path holds an id. */
  name?: string;
  params?: QueryParams;
  /** Converts a response body to the value, and throws if it is unusable. */
  decode(body: unknown, context: DecodeContext): Value;
  /** Selects the failures that mean "none", for which decode receives null. */
  isEmptyResult?: (error: ApiError) => boolean;
}

export type EndpointResource<Value> = Endpoint<Value> & Resource<Value>;

/** The key is the URL of page 1, relative to the content API's address. */
export function createEndpointResource<Value>(
  endpoint: Endpoint<Value>,
): EndpointResource<Value> {
  const { path, name = path, params, isEmptyResult } = endpoint;
  return {
    ...endpoint,
    name,
    key: buildUrl(path, params),
    async load({ contentApiUrl: baseUrl, fetchJson, onInvalidRecord }, cursor) {
      if (!baseUrl) throw new ApiError("server", "contentApiUrl is not set");
      const url = buildUrl(baseUrl.replace(/\/+$/, "") + path, {
        ...params,
        cursor,
      });
      const body = await fetchJson(url).catch((error) => {
        if (isEmptyResult?.(error)) return null;
        throw error;
      });
      return endpoint.decode(body, { baseUrl, onInvalidRecord });
    },
  };
}

/** A call that returns a list of itemSchema, whose page 1 is stored. */
export function createListResource<Item>(
  itemSchema: Schema<Item>,
  endpoint: Omit<Endpoint<Page<Item>>, "decode" | "storedSchema">,
): EndpointResource<Page<Item>> {
  return createEndpointResource({
    ...endpoint,
    decode: (body, context) => decodePage(itemSchema, body, context),
    storedSchema: createPageSchema(itemSchema),
  });
}

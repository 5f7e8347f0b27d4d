import { ZodError } from "zod/v3";

import type { Logger } from "@/platform/dependencies";
import type { EntryStore, Fetched } from "@/storage/entry-store";

import { ApiError, isNotFoundError } from "./api-error";
import type { HttpClient } from "./http-client";
import { buildResourceUrl, type Resource } from "./resource";

export interface ContentApi {
  /** Requests, validates and caches resource, or rejects with an ApiError. */
  fetchResource<Value>(
    resource: Resource<Value>,
    signal?: AbortSignal,
  ): Promise<Fetched<Value>>;
  readCachedResource<Value>(
    resource: Resource<Value>,
  ): Promise<Fetched<Value> | null>;
}

interface ContentApiOptions {
  httpClient: HttpClient;
  responses: EntryStore;
  logger: Logger;
  getCurrentTime: () => number;
}

/** Names the invalid fields without quoting their values. */
function describeParseError(error: unknown): string {
  if (error instanceof ZodError) {
    const fields = error.issues.map((issue) => issue.path.join(".") || "body");
    return `invalid fields: ${fields.join(", ")}`;
  }
  return String(error);
}

export function createContentApi({
  httpClient,
  responses,
  logger,
  getCurrentTime,
}: ContentApiOptions): ContentApi {
  async function fetchBody(
    resource: Resource<unknown>,
    signal?: AbortSignal,
  ): Promise<unknown> {
    try {
      return await httpClient.sendRequest({
        url: buildResourceUrl(resource),
        signal,
      });
    } catch (error) {
      if (resource.isOptional && isNotFoundError(error)) return null;
      throw error;
    }
  }

  function parseBody<Value>(resource: Resource<Value>, body: unknown): Value {
    // The rest of the URL holds what the reader typed or opened.
    const call = resource.path.split("/", 2).join("/");
    try {
      return resource.parse(body, ({ index, fields }) =>
        logger.logError("record_dropped", {
          call,
          index,
          fields: fields.join(", "),
        }),
      );
    } catch (error) {
      const reason = describeParseError(error);
      logger.logError("response_rejected", { call, reason });
      throw new ApiError("server", reason);
    }
  }

  return {
    async fetchResource(resource, signal) {
      const value = parseBody(resource, await fetchBody(resource, signal));
      const fetchedAt = getCurrentTime();
      if (!resource.isTransient) {
        void responses.write(buildResourceUrl(resource), {
          value,
          fetchedAt,
          usedAt: fetchedAt,
        });
      }
      return { value, fetchedAt };
    },
    async readCachedResource(resource) {
      if (resource.isTransient) return null;
      const entry = await responses.read(
        buildResourceUrl(resource),
        resource.parse,
      );
      return entry && { value: entry.value, fetchedAt: entry.fetchedAt };
    },
  };
}

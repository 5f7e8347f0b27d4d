import type { ApiError } from "@/api/api-error";
import {
  unwrapBody,
  unwrapBreakingBody,
} from "@/api/content-api/decode-response";
import {
  createEndpointResource,
  type EndpointResource,
} from "@/api/content-api/endpoint";
import { breakingEndpoint } from "@/api/content-api/news-endpoints";
import { createHttpClient, type HttpClient } from "@/api/http-client";

import { fetchRawResponse } from "./check-headers";
import { inspectBody } from "./inspect-body";
import { addProblems, type Report } from "./report";

/** Describes what is wrong with a response that the app's schema accepts. */
type Rule<Value> = (value: Value, body: unknown) => string[];

export function createNextPageEndpoint<Value>(
  firstPage: EndpointResource<Value>,
  cursor: string,
): EndpointResource<Value> {
  return createEndpointResource({
    ...firstPage,
    params: { ...firstPage.params, cursor },
  });
}

/** Sends GET requests with the app's HTTP client, and collects the report. */
export class ApiChecker {
  readonly report: Report = { calls: [], notes: [] };
  /** Whether each optional feature was found. */
  readonly features: Record<string, boolean> = {};
  private readonly httpClient: HttpClient;

  constructor(private readonly baseUrl: string) {
    this.httpClient = createHttpClient({ baseUrl });
  }

  /** Resolves to the value that the app would use, if there is one. */
  async checkCall<Value>(
    resource: EndpointResource<Value>,
    rule?: Rule<Value>,
  ): Promise<Value | undefined> {
    const url = resource.key;
    let body: unknown = null;
    try {
      body = await this.httpClient.sendRequest({ url });
    } catch (error) {
      if (!resource.isEmptyResult?.(error as ApiError)) {
        this.addProblems(url, [(error as ApiError).message]);
        return undefined;
      }
    }

    const content =
      url === breakingEndpoint.key
        ? unwrapBreakingBody(body)
        : unwrapBody(body);
    const { value, problems } = inspectBody(resource, content, this.baseUrl);
    this.addProblems(url, problems);
    if (value !== undefined && rule)
      this.addProblems(url, rule(value, content));
    return value;
  }

  fetchRawResponse(
    resource: EndpointResource<unknown>,
  ): ReturnType<typeof fetchRawResponse> {
    return fetchRawResponse(resource.key, this.baseUrl);
  }

  addProblems(url: string, problems: string[]): void {
    addProblems(this.report, url, problems);
  }

  /** Marks a feature as found if any sample shows it. */
  recordFeature(name: string, isFound: boolean): void {
    this.features[name] ||= isFound;
  }

  /** Records each field as a feature that is found if any record has it. */
  recordFields<Item extends object>(
    recordName: string,
    records: (Item | null | undefined)[] | undefined,
    fields: (keyof Item & string)[],
  ): void {
    for (const field of fields) {
      const isFound = records?.some((record) => record?.[field] !== undefined);
      this.recordFeature(`${recordName}.${field}`, isFound ?? false);
    }
  }
}
